import BottomSheet from '@gorhom/bottom-sheet';
import { usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useRef } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { t } from '../../i18n';
import { useColors } from '../../providers/theme';
import { layout, RADIUS, SPACE } from '../../theme/layout';
import type { FigureField } from '../figures/figureField';
import { FigurePad } from '../figures/FigurePad';
import { PadProvider } from '../figures/padController';
import { usePadController } from '../figures/usePadController';
import { Button } from '../ui/Button';
import { takeTap } from '../ui/secondTouch';
import { Text } from '../ui/Text';
import { BottomBar } from './BottomBar';
import { InSheet } from './inSheet';
import { ScrollBody } from './ScrollBody';
import { ScreenToastPlace } from './ToastPlace';
import { UnsavedNotice } from './UnsavedNotice';

interface Props {
  title: string;
  subtitle?: string;
  /** Beside the title. */
  action?: ReactNode;
  /** A button to the left of Done. */
  secondary?: ReactNode;
  /** Where the sheet moves from subject to subject, each one starts at the top. */
  subject?: string;
  figures?: FigureField[];
  height?: `${number}%`;
  /** Off for a sheet that is about something shown above it. */
  dimmed?: boolean;
  onClose: () => void;
  children: ReactNode;
}

const QUICK_SLIDE = { duration: 160 };

function Handle(): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[
        layout.centered,
        styles.lip,
        { backgroundColor: colors.surface, borderColor: colors.line },
      ]}
    >
      <View style={[styles.handle, { backgroundColor: colors.outline }]} />
    </View>
  );
}

/** Edits one subject of an inspection. Open while it is mounted; it has no Save, only Done. */
export function Sheet({
  title,
  subtitle,
  action,
  secondary,
  subject,
  figures = [],
  height = '90%',
  dimmed = true,
  onClose,
  children,
}: Props): ReactNode {
  const colors = useColors();
  const sheet = useRef<BottomSheet>(null);
  const pad = usePadController(figures);
  // On a small phone the figure being typed needs the heading's room.
  const padOpen = useStore(pad.state, ({ fieldId }) => fieldId !== null);
  const close = (): void => {
    Keyboard.dismiss();
    // A figure that needs an answer keeps the sheet up, even after a swipe down.
    if (!pad.leave(onClose)) sheet.current?.expand();
  };
  usePreventRemove(true, close);

  return (
    <View id="sheet" style={[StyleSheet.absoluteFill, styles.clipped]}>
      <Pressable
        role="button"
        aria-label={t('common.close')}
        onPress={() => takeTap() && close()}
        style={[layout.fill, dimmed && { backgroundColor: colors.scrim }]}
      />
      <BottomSheet
        ref={sheet}
        snapPoints={[height]}
        topInset={useSafeAreaInsets().top}
        animationConfigs={QUICK_SLIDE}
        enableDynamicSizing={false}
        enableContentPanningGesture={false}
        enablePanDownToClose
        enableOverDrag={false}
        overDragResistanceFactor={0}
        keyboardBlurBehavior="restore"
        // The library's defaults present the whole sheet to a screen reader as one slider.
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        backgroundComponent={null}
        handleComponent={Handle}
        onClose={close}
      >
        <InSheet value>
          <PadProvider value={pad}>
            <View
              role="dialog"
              aria-label={title}
              style={[layout.fill, { backgroundColor: colors.surface }]}
            >
              <View style={[layout.column, layout.row, styles.title]}>
                <View style={layout.fill}>
                  <Text role="heading" variant="title" numberOfLines={padOpen ? 1 : 3}>
                    {title}
                  </Text>
                  {!!subtitle && !padOpen && (
                    <Text variant="meta" color="muted" numberOfLines={1}>
                      {subtitle}
                    </Text>
                  )}
                </View>
                {action}
              </View>
              <UnsavedNotice />
              <ScrollBody key={subject} style={styles.body}>
                {children}
              </ScrollBody>
              <ScreenToastPlace layer="part" />
              <FigurePad
                fields={figures}
                whenClosed={
                  <BottomBar>
                    {secondary}
                    <Button grow={2} label={t('common.done')} onPress={close} />
                  </BottomBar>
                }
              />
            </View>
          </PadProvider>
        </InSheet>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden' },
  lip: {
    // Overlaps the content, or a hairline of the backdrop shows between the two.
    marginBottom: -1,
    height: 24,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  handle: { width: 40, height: 4, borderRadius: 2 },
  title: { paddingHorizontal: SPACE.sheet, paddingBottom: SPACE.tight },
  body: { paddingHorizontal: SPACE.sheet, paddingTop: SPACE.gap, gap: SPACE.gutter },
});
