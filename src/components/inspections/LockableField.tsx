import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLockedNotice } from '../../hooks/useEdit';
import { useOpenInspection } from '../../hooks/useInspection';
import { layout } from '../../theme/layout';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { Touch } from '../ui/Touch';

/** A text field of an inspection. Once that is signed, it is plain text that says so on a tap. */
export function LockableField(props: ComponentProps<typeof TextField>): ReactNode {
  const { locked } = useOpenInspection();
  const showLocked = useLockedNotice();
  if (!locked) return <TextField {...props} />;
  return (
    <Touch style={[styles.field, props.style]} onPress={showLocked}>
      {!props.hideLabel && (
        <View style={layout.spread}>
          <Text variant="metaStrong" color="muted">
            {props.label}
          </Text>
          {props.aside}
        </View>
      )}
      <Text variant="input">{props.value.trim() || '–'}</Text>
    </Touch>
  );
}

const styles = StyleSheet.create({ field: { justifyContent: 'center', gap: 2 } });
