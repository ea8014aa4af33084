import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

/** An unseen field that lets a hardware keyboard, a scanner or a paste type into our keypads. */
export function KeyCatcher(props: TextInputProps): ReactNode {
  const input = useRef<TextInput>(null);
  // Tapping an on-screen key can take the focus away, and every such tap redraws this.
  useEffect(() => {
    if (!input.current?.isFocused()) input.current?.focus();
  });
  return (
    <TextInput
      ref={input}
      showSoftInputOnFocus={false}
      autoCorrect={false}
      autoComplete="off"
      caretHidden
      submitBehavior="submit"
      blurOnSubmit={false}
      style={styles.unseen}
      {...props}
    />
  );
}

// Tiny rather than untouchable: iOS may refuse the focus to a field that takes no touches.
const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
