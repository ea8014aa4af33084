import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import type { ReportPhoto } from '../../domain/report/finding';
import { markPath, markStrokes } from '../../domain/topics/photos/marks';
import { MARK_COLORS, MARK_EDGE } from '../../theme/drawing';

interface Props {
  photo: ReportPhoto;
  /** For a thumbnail, where a line in true proportion would be too thin to see. */
  bold: boolean;
}

/** A photo's arrows and circles, cropped to cover the parent exactly as the photo is. */
export function MarkLayer({ photo, bold }: Props): ReactNode {
  const strokes = markStrokes(photo);
  const weight = bold ? 2.5 : 1;
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${photo.width} ${photo.height}`}
        preserveAspectRatio="xMidYMid slice"
      >
        {photo.marks.map((mark, index) => {
          const d = markPath(mark, photo);
          return (
            <G key={index} strokeLinecap="round" strokeLinejoin="round">
              <Path d={d} fill="none" stroke={MARK_EDGE} strokeWidth={strokes.edge * weight} />
              <Path
                d={d}
                fill="none"
                stroke={MARK_COLORS[mark.color]}
                strokeWidth={strokes.color * weight}
              />
            </G>
          );
        })}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ layer: { overflow: 'hidden', pointerEvents: 'none' } });
