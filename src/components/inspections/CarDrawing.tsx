import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useColors } from '../../providers/theme';

const BODY =
  'M16 176 C12 164 14 150 24 142 C46 130 76 124 108 121 C130 105 152 92 182 90 C214 88 244 94 276 116 C298 118 316 120 326 124 C331 140 332 158 326 172 L292 178 A29 29 0 1 0 236 178 L104 178 A29 29 0 1 0 48 180 Z';
const WINDOWS =
  'M122 124 C140 109 158 99 186 97 L184 123 Z M192 97 C214 97 238 102 258 119 L191 123 Z';
const SEAMS =
  'M114 127 C110 140 111 156 114 170 L226 170 M188 126 L186 170 M252 122 C250 132 244 138 238 144 M168 135 H178 M230 133 H240 M24 148 C36 146 46 142 54 135 M306 126 L326 138 M18 164 H38';
const SPOKES = 'M0 0 V-11 M0 0 L10.5 -3.4 M0 0 L6.5 8.9 M0 0 L-6.5 8.9 M0 0 L-10.5 -3.4';
const CAMERA = 'M-9 -5 H-5 L-3 -8 H3 L5 -5 H9 V7 H-9 Z';

export function CarDrawing(): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="0 0 344 240">
        <Circle cx={172} cy={120} r={118} fill={colors.primaryTint} />
        <G strokeLinecap="round" strokeLinejoin="round" strokeWidth={2} stroke={colors.text}>
          <Path d={BODY} fill={colors.surface} />
          <Path d={WINDOWS} fill={colors.primaryTint} strokeWidth={1.5} />
          <Path d={SEAMS} fill="none" strokeWidth={1.5} />
          <Path d="M4 196 H340" />
          {[76, 264].map((x) => (
            <G key={x} transform={`translate(${x} 172)`}>
              <Circle r={19} fill={colors.fill} strokeWidth={9} />
              <Path d={SPOKES} stroke={colors.outline} strokeWidth={3} />
            </G>
          ))}
          <G transform="translate(62 72)" stroke={colors.pass}>
            <Path d="M0 18 V50" />
            <Circle r={18} fill={colors.pass} />
            <Path d="M-7 0 L-2 5 L7 -5" fill="none" stroke={colors.on} strokeWidth={4} />
          </G>
          <G transform="translate(256 40)" stroke={colors.primary}>
            <Path d="M0 18 V56" />
            <Circle r={18} fill={colors.primary} />
            <Path d={CAMERA} fill={colors.on} stroke={colors.on} />
            <Circle r={3.5} cy={0.5} fill="none" />
          </G>
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: 344, aspectRatio: 344 / 240, alignSelf: 'center' },
});
