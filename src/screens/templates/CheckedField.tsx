import type { ReactNode } from 'react';
import type { StyleProp, TextInputProps, ViewStyle } from 'react-native';
import { FieldProblem } from '../../components/ui/FieldProblem';
import { TextField } from '../../components/ui/TextField';
import { dotted } from '../../domain/basics/text/phrases';
import type { Problem } from '../../domain/templates/typedFields';
import { t } from '../../i18n';
import { type CheckedSource, useChecked } from './useChecked';

export function problemText(problem: Problem | undefined): string | undefined {
  return problem && t(`templates.problems.${problem.cause}`, { most: problem.most });
}

/** Under a row of fields that are each too narrow for a sentence. */
export function ProblemLine({ problem }: { problem: Problem | undefined }): ReactNode {
  return <FieldProblem text={problemText(problem)} />;
}

interface Props<Value>
  extends
    CheckedSource<Value, string>,
    Pick<TextInputProps, 'autoFocus' | 'multiline' | 'numberOfLines' | 'placeholder'> {
  hideLabel?: boolean;
  /** Names the group that it is in, where several fields share its label. */
  within?: string;
  style?: StyleProp<ViewStyle>;
}

/** A text field that saves what is valid, and says what is wrong with the rest. */
export function CheckedField<Value>({
  saved,
  show,
  read,
  onSave,
  within,
  ...field
}: Props<Value>): ReactNode {
  const input = useChecked({ label: dotted(within, field.label), saved, show, read, onSave });
  return (
    <TextField
      {...field}
      selectTextOnFocus={field.autoFocus}
      value={input.typed}
      error={problemText(input.problem)}
      onChangeText={input.type}
      onBlur={input.leave}
    />
  );
}
