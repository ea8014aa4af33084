import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { markPath, markStrokes } from '../../domain/photos/marks';
import type { ReportPhoto } from '../../domain/photos/photo';
import { MARK_COLORS, MARK_EDGE } from '../../theme/drawing';

/** A photo's arrows and circles, cropped to cover the parent exactly as the photo is. */
export function MarkLayer({ photo }: { photo: ReportPhoto }): ReactNode {
  const strokes = markStrokes(photo);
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
              <Path d={d} fill="none" stroke={MARK_EDGE} strokeWidth={strokes.edge} />
              <Path
                d={d}
                fill="none"
                stroke={MARK_COLORS[mark.color]}
                strokeWidth={strokes.color}
              />
            </G>
          );
        })}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ layer: { overflow: 'hidden', pointerEvents: 'none' } });
