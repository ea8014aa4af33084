import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '../../components/ui/Icon';
import { IconDisc } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
import { layout } from '../../theme/layout';
import type { Tone } from '../../theme/tones';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  detail: string;
  trailing?: ReactNode;
}

/** Looks like a list row, but is not a button and never cuts its words short. */
export function DiscLine({ icon, tone, title, detail, trailing }: Props): ReactNode {
  return (
    <View style={layout.row}>
      <IconDisc icon={icon} tone={tone} />
      <View style={layout.fill}>
        <Text variant="bodyStrong">{title}</Text>
        {detail !== '' && (
          <Text variant="meta" color="muted">
            {detail}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}
