import type { ReactNode } from 'react';
import { Text } from './Text';
import { useAnnounce } from './useAnnounce';

/** Why a field's input was refused. With no text it draws nothing. */
export function FieldProblem({ text }: { text: string | null | undefined }): ReactNode {
  useAnnounce(text);
  return (
    !!text && (
      <Text role="alert" variant="metaStrong" color="fail">
        {text}
      </Text>
    )
  );
}
