import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme/layout';

interface Props {
  /** Width over height. */
  aspect: number;
  children: ReactNode;
}

/** The largest box of the given shape that fits the space left on the screen, centred in it. */
export function FittedBox({ aspect, children }: Props): ReactNode {
  const [space, setSpace] = useState({ width: 0, height: 0 });
  const width = Math.min(space.width, space.height * aspect);
  return (
    <View
      style={[layout.fill, layout.centered, styles.space]}
      onLayout={(event) => setSpace(event.nativeEvent.layout)}
    >
      <View style={[styles.box, { width, height: width / aspect }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ space: { overflow: 'hidden' }, box: { position: 'absolute' } });
