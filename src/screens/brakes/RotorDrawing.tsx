import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import type { RotorState } from '../../domain/topics/brakes/brakeEntry';
import { useColors } from '../../providers/theme';
import type { ColorName } from '../../theme/colors';

interface Props {
  state: RotorState;
  ink: ColorName;
  size: number;
  style?: StyleProp<ViewStyle>;
}

const WEAR: Record<RotorState, ReactNode> = {
  good: null,
  lightWear: <Circle r={10} strokeDasharray="3 4.85" strokeLinecap="round" />,
  grooved: (
    <>
      <Circle r={8} />
      <Circle r={11.75} />
    </>
  ),
  lipped: <Circle r={13.75} strokeWidth={4.5} />,
  replace: <Path d="M11 -11L6.5 -9L7.5 -4.5L3 -3M-11 11L-6.5 9L-7.5 4.5L-3 3" strokeWidth={2} />,
};

/** The face of a rotor in one state of wear. Decorative: its name stands beside it. */
export function RotorDrawing({ state, ink, size, style }: Props): ReactNode {
  return (
    <View aria-hidden style={style}>
      <Svg width={size} height={size} viewBox="-18 -18 36 36">
        <G fill="none" stroke={useColors()[ink]} strokeWidth={1.75} strokeLinejoin="round">
          <Circle r={15.5} />
          <Circle r={4} />
          {WEAR[state]}
        </G>
      </Svg>
    </View>
  );
}
