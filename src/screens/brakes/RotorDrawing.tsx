import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import type { RotorState } from '../../domain/topics/brakes/brakeEntry';
import type { BrakeType } from '../../domain/topics/brakes/brakeTypes';
import { useColors } from '../../providers/theme';
import type { ColorName } from '../../theme/colors';

interface Props {
  type: BrakeType;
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

/** A drum is cut through, open side up, so that its two braking walls show. */
const DRUM_WEAR: Record<RotorState, ReactNode> = {
  good: null,
  lightWear: <Path d="M-7 -2H7" strokeDasharray="2 4" strokeLinecap="round" />,
  grooved: <Path d="M-11 -5H11M-11 1H11" />,
  lipped: <Path d="M-11 -9.5H11" strokeWidth={4.5} />,
  replace: <Path d="M2 -11L-2 -5L3 -1L-2 4L1 11" strokeWidth={2} />,
};

/** A rotor or a drum in one state of wear. Decorative: its name stands beside it. */
export function RotorDrawing({ type, state, ink, size, style }: Props): ReactNode {
  return (
    <View aria-hidden style={style}>
      <Svg width={size} height={size} viewBox="-18 -18 36 36">
        <G fill="none" stroke={useColors()[ink]} strokeWidth={1.75} strokeLinejoin="round">
          {type === 'disc' ? (
            <>
              <Circle r={15.5} />
              <Circle r={4} />
              {WEAR[state]}
            </>
          ) : (
            <>
              <Path d="M-15.5 -11H15.5V7L11.5 11H-11.5L-15.5 7ZM-11 -11V7H11V-11" />
              {DRUM_WEAR[state]}
            </>
          )}
        </G>
      </Svg>
    </View>
  );
}
