import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { t } from '../../i18n';
import { useColors } from '../../providers/theme';
import { layout, SHORT_SCREEN, SPACE } from '../../theme/layout';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  title: string;
  detail: string;
  icon?: IconName;
  drawing?: ReactNode;
  /** What to do next. */
  children?: ReactNode;
}

/** Fills a screen that is empty, denied or failed. */
export function EmptyState({ title, detail, icon, drawing, children }: Props): ReactNode {
  const colors = useColors();
  // On a short screen the icon would push the action out of sight.
  const roomy = useWindowDimensions().height >= SHORT_SCREEN || !children;
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      {drawing}
      {icon && roomy && (
        <View style={[layout.centered, styles.disc, { backgroundColor: colors.primaryTint }]}>
          <Icon name={icon} size={48} color="primary" />
        </View>
      )}
      <Text role="heading" variant="title" centered>
        {title}
      </Text>
      <Text color="muted" centered>
        {detail}
      </Text>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

export function Busy(): ReactNode {
  return (
    <View style={[layout.fill, layout.centered]}>
      <ActivityIndicator
        size="large"
        color={useColors().primary}
        aria-label={t('common.loading')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    padding: SPACE.wide,
    gap: SPACE.gutter,
  },
  disc: { alignSelf: 'center', width: 104, height: 104, borderRadius: 52 },
  actions: { gap: SPACE.gap, paddingTop: SPACE.gutter },
});
