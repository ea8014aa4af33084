import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLiveRegion } from '../../components/frame/useLiveRegion';
import { Card } from '../../components/ui/Card';
import type { IconName } from '../../components/ui/Icon';
import { IconDisc } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
import { layout, SPACE } from '../../theme/layout';
import type { Tone } from '../../theme/tones';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  detail: string;
  children?: ReactNode;
}

/** The first card of the screen, which says where a backup or restore stands. */
export function Lead({ icon, tone, title, detail, children }: Props): ReactNode {
  const live = useLiveRegion(title);
  return (
    <Card>
      <View style={styles.top}>
        <IconDisc icon={icon} tone={tone} />
        <View {...live} style={[layout.fill, styles.words]}>
          <Text role="heading" variant="item">
            {title}
          </Text>
          <Text color="muted">{detail}</Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', gap: SPACE.gutter },
  words: { gap: 2 },
});
