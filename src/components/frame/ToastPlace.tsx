import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useLayoutEffect, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, useStore } from 'zustand';
import { t } from '../../i18n';
import { useColors } from '../../providers/theme';
import { useShownToast, useToast } from '../../providers/toasts';
import { layout, RADIUS, SPACE } from '../../theme/layout';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';

/** From back to front. A `part` is a sheet, or a screen's content that docks keys of its own. */
const LAYERS = { app: 0, screen: 1, part: 2, dialog: 3 };

interface Props {
  layer: keyof typeof LAYERS;
  /** With no bar under it, it keeps clear of the home bar itself. */
  atBottom?: boolean;
  style?: StyleProp<ViewStyle>;
}

const places = createStore<{ depth: number }[]>(() => []);

function useIsForemost(layer: Props['layer']): boolean {
  const [place] = useState({ depth: LAYERS[layer] });
  useLayoutEffect(() => {
    places.setState((all) => [...all, place].sort((a, b) => a.depth - b.depth), true);
    return () => places.setState((all) => all.filter((other) => other !== place), true);
  }, [place]);
  return useStore(places, (all) => all.at(-1) === place);
}

/**
 * The foremost of these draws the notice. Put it under what scrolls and above what is docked: the
 * notice then takes its room from the first, and neither covers nor moves a control.
 */
export function ToastPlace({ layer, atBottom, style }: Props): ReactNode {
  const toast = useStore(useShownToast());
  const show = useToast();
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  if (!useIsForemost(layer) || !toast) return null;
  return (
    <View style={[styles.place, atBottom && { paddingBottom: bottom + SPACE.gutter }, style]}>
      <View
        role="alert"
        style={[layout.column, layout.row, styles.toast, { backgroundColor: colors.text }]}
      >
        {toast.icon && <Icon name={toast.icon} size={22} color="surface" />}
        <View style={[layout.fill, styles.words]}>
          <Text variant="bodyStrong" color="surface">
            {toast.title}
          </Text>
          {!!toast.detail && (
            <Text variant="meta" color="surface">
              {toast.detail}
            </Text>
          )}
        </View>
        <Touch
          aria-label={t(toast.undo ? 'common.undo' : 'common.dismiss')}
          style={[layout.centered, styles.action]}
          onPress={() => {
            show(null);
            toast.undo?.();
          }}
        >
          {toast.undo ? (
            <Text variant="item" color="primaryTint">
              {t('common.undo')}
            </Text>
          ) : (
            <Icon name="close" size={20} color="surface" />
          )}
        </Touch>
      </View>
    </View>
  );
}

/** Screens further down the stack stay mounted, and must not take the notice with them. */
export function ScreenToastPlace({ layer = 'screen', ...rest }: Partial<Props>): ReactNode {
  return useIsFocused() && <ToastPlace layer={layer} {...rest} />;
}

const styles = StyleSheet.create({
  place: { paddingHorizontal: SPACE.gutter, paddingVertical: 6 },
  toast: { paddingLeft: SPACE.sheet, borderRadius: RADIUS.card },
  words: { paddingVertical: 6 },
  action: { paddingHorizontal: SPACE.sheet },
});
