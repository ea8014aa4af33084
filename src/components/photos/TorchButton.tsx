import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n';
import { layout, RADIUS, SPACE } from '../../theme/layout';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';

export function TorchButton({
  on,
  onChange,
}: {
  on: boolean;
  onChange: (on: boolean) => void;
}): ReactNode {
  const ink = on ? 'onAmber' : 'text';
  return (
    <Touch
      role="switch"
      aria-label={t('photos.torch')}
      aria-checked={on}
      ground={on ? 'amber' : 'fill'}
      style={[layout.centered, styles.pill]}
      onPress={() => onChange(!on)}
    >
      <Icon name={on ? 'flashlight' : 'flashlight-off'} size={20} color={ink} />
      <Text variant="bodyStrong" color={ink}>
        {t(on ? 'photos.on' : 'photos.off')}
      </Text>
    </Touch>
  );
}

const styles = StyleSheet.create({
  pill: { flexDirection: 'row', gap: SPACE.tight, minWidth: 76, borderRadius: RADIUS.chip },
});
