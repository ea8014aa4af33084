import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import type { FactValue } from '../../domain/basics/facts';
import { useColors } from '../../providers/theme';
import type { ColorName } from '../../theme/colors';

interface SideView {
  /** From the foot of the nose, over the roof, to the foot of the tail. */
  outline: string;
  windows: string;
  wheels: [rear: number, front: number];
}

const BOX = { width: 72, height: 32 };
const AXLE_HEIGHT = 24;
const ARCH = 7.2;

const SIDE_VIEWS: Record<FactValue<'body'>, SideView> = {
  sedan: {
    outline:
      'M3 24V19.5Q3 16.5 7 15.8L19 14L26 8Q27.5 7 30 7H44Q46.5 7 48 8.2L55 13.5L66 14.5Q69 15 69 18V24',
    windows: 'M23 14L28.5 9.3H36V14ZM38 9.3H45L51 14H38Z',
    wheels: [55, 15],
  },
  twoDoor: {
    outline:
      'M4 24V20.5Q4 17.7 8 17L23 14.8L30 9.8Q32 8.5 35 8.5H41Q47 8.5 57 14L66 15.5Q68 16 68 19V24',
    windows: 'M27 15L33 10.8H42Q46 11 51 15Z',
    wheels: [55, 16],
  },
  suv: {
    outline: 'M5 24V17Q5 14 9 13.4L19 12L25 5.2Q26 4 29 4H58Q61 4 62 6L66.5 13Q67 14 67 16V24',
    windows: 'M23 12L28 6.3H37V12ZM39 6.3H49V12H39ZM51 6.3H59L62.5 12H51Z',
    wheels: [55, 17],
  },
  pickup: {
    outline: 'M2 24V15.5Q2 13 5 12.7L16 12L21.5 5Q22.5 4 24 4H44Q46 4 46 6V13H70V24',
    windows: 'M19.5 12L24 6.3H32V12ZM34 6.3H43.5V12H34Z',
    wheels: [57, 13],
  },
  twoDoorPickup: {
    outline: 'M3 24V15.5Q3 13 6 12.7L17 12L22.5 5Q23.5 4 25 4H35Q37 4 37 6V13H69V24',
    windows: 'M20.5 12L25 6.3H34.5V12Z',
    wheels: [55, 14],
  },
  van: {
    outline: 'M4 24V17Q4 14.5 7 13.5L12 12L19 2.6Q20 1 23 1H65Q68 1 68 4V24',
    windows: 'M15.5 12L21.5 4H30V12Z',
    wheels: [55, 15],
  },
};

interface Props {
  body: FactValue<'body'>;
  color: ColorName;
  width?: number;
}

export function BodyIcon({ body, color, width = BOX.width }: Props): ReactNode {
  const ink = useColors()[color];
  const { outline, windows, wheels } = SIDE_VIEWS[body];
  const arches = wheels.map((x) => `H${x + ARCH}a${ARCH} ${ARCH} 0 0 0 ${-2 * ARCH} 0`).join('');
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * BOX.height) / BOX.width}
      viewBox={`0 0 ${BOX.width} ${BOX.height}`}
    >
      <Path d={`${outline}${arches}Z${windows}`} fill={ink} fillRule="evenodd" />
      {wheels.map((x) => (
        <Circle key={x} cx={x} cy={AXLE_HEIGHT} r={4} fill="none" stroke={ink} strokeWidth={3.2} />
      ))}
    </Svg>
  );
}
