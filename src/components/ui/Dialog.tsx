import { type ReactNode, useEffect, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { t } from '../../i18n';
import { useColors } from '../../providers/theme';
import { layout, RADIUS, SPACE } from '../../theme/layout';
import { ToastPlace } from '../frame/ToastPlace';
import { openDialogs } from '../frame/UnderDialogs';
import { Button, type ButtonProps } from './Button';
import { takeTap } from './secondTouch';
import { Text } from './Text';

interface Props {
  title: string;
  detail?: string;
  onDismiss: () => void;
  dismissLabel?: string;
  action?: ButtonProps;
  /** Drawn above the navigator, so it takes its data as props, not from a screen's hooks. */
  children?: ReactNode;
}

const WIDEST = 440;

/** Open while it is mounted. */
export function Dialog({
  title,
  detail,
  onDismiss,
  dismissLabel = t('common.cancel'),
  action,
  children,
}: Props): ReactNode {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  useEffect(() => openDialogs.join(), []);
  useEffect(() => {
    // An earlier keyboard would cover the buttons.
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <View style={layout.fill} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
          <Modal
            visible
            onDismiss={() => takeTap() && onDismiss()}
            overlayAccessibilityLabel={t('common.close')}
            // Not a maxWidth, which on iOS Paper gives to the wrong one of its two layers.
            style={{
              paddingVertical: SPACE.sheet,
              paddingHorizontal: Math.max(SPACE.sheet, (width - WIDEST) / 2),
            }}
            contentContainerStyle={[styles.dialog, { backgroundColor: colors.surface }]}
          >
            <View
              role="dialog"
              aria-label={title}
              style={[styles.content, { borderColor: colors.line }]}
            >
              <ScrollView contentContainerStyle={styles.words} keyboardShouldPersistTaps="handled">
                <Text role="heading" variant="title">
                  {title}
                </Text>
                {!!detail && <Text color="muted">{detail}</Text>}
                {children}
              </ScrollView>
              <View style={layout.row}>
                <Button look="tint" grow={1} label={dismissLabel} onPress={onDismiss} />
                {action && <Button grow={1} {...action} />}
              </View>
            </View>
          </Modal>
        </View>
        <ToastPlace layer="dialog" atBottom style={{ backgroundColor: colors.scrim }} />
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: '100%', borderRadius: RADIUS.sheet },
  // In the dark, only its edge tells a dialog from the cards under the scrim.
  content: {
    flexShrink: 1,
    padding: SPACE.sheet - 1,
    gap: SPACE.sheet,
    borderWidth: 1,
    borderRadius: RADIUS.sheet,
  },
  words: { gap: SPACE.gutter },
});
