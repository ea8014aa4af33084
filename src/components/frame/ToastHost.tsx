import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { dotted } from '../../domain/basics/text/phrases';
import { t } from '../../i18n';
import { useColors } from '../../providers/theme';
import { type Toast, ToastProvider } from '../../providers/toasts';
import { layout, RADIUS, SPACE, TARGET } from '../../theme/layout';
import { FAB_CLEARANCE, fabsInSight } from '../ui/Fab';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';
import { useAnnounce } from '../ui/useAnnounce';

const SHOWN_MS = { lock: 3000, 'alert-circle': 10_000, plain: 6000 };
const BOTTOM_BAR_HEIGHT = 64;

export function ToastHost({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);
  const colors = useColors();
  const barTop = Math.max(useSafeAreaInsets().bottom, SPACE.gutter) + BOTTOM_BAR_HEIGHT;
  const bottom = barTop + (fabsInSight.useAny() ? FAB_CLEARANCE - SPACE.sheet : 0);

  useAnnounce(toast && dotted(toast.title, toast.detail));
  useEffect(() => {
    const timer = toast && setTimeout(() => setToast(null), SHOWN_MS[toast.icon ?? 'plain']);
    return () => clearTimeout(timer ?? undefined);
  }, [toast]);

  return (
    <ToastProvider value={setToast}>
      {children}
      {toast && (
        <View style={[layout.page, styles.frame, { bottom }]}>
          <View role="alert" style={[layout.row, styles.toast, { backgroundColor: colors.text }]}>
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
                setToast(null);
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
      )}
    </ToastProvider>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', pointerEvents: 'box-none' },
  toast: { minHeight: TARGET.main, paddingLeft: SPACE.sheet, borderRadius: RADIUS.card },
  words: { paddingVertical: SPACE.gap },
  action: { paddingHorizontal: SPACE.sheet },
});
