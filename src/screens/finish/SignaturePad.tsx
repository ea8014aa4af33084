import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { createStore, useStore } from 'zustand';
import { Text } from '../../components/ui/Text';
import { type PenPoint, strokePath } from '../../domain/topics/signoff/signature';
import { SIGNATURE_BOX } from '../../domain/topics/signoff/signoff';
import { t } from '../../i18n';
import { useColors } from '../../providers/theme';
import { layout, RADIUS } from '../../theme/layout';

interface Props {
  signature: string;
  /** Left out once signed. */
  onStroke?: (path: string) => void;
}

const { width: BOX_WIDTH, height: BOX_HEIGHT } = SIGNATURE_BOX;

export function SignaturePad({ signature, onStroke }: Props): ReactNode {
  const colors = useColors();
  const [width, setWidth] = useState(BOX_WIDTH);
  // A store, because the stroke can end before React has drawn its last points.
  const [stroke] = useState(() => createStore<{ points: PenPoint[] }>(() => ({ points: [] })));
  const drawn = signature + strokePath(useStore(stroke).points);

  const extend = ({ x, y }: PenPoint): void => {
    const point = { x: (x * BOX_WIDTH) / width, y: (y * BOX_WIDTH) / width };
    stroke.setState(({ points }) => ({ points: [...points, point] }));
  };
  const pen = Gesture.Pan()
    .enabled(onStroke !== undefined)
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(extend)
    .onUpdate(extend)
    .onFinalize(() => {
      onStroke?.(strokePath(stroke.getState().points));
      stroke.setState({ points: [] });
    });

  return (
    <GestureDetector gesture={pen}>
      <View
        accessible
        role="group"
        aria-label={t('finish.signaturePad')}
        collapsable={false}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width || BOX_WIDTH)}
        style={[layout.centered, styles.pad, { borderColor: colors.outline }]}
      >
        {drawn === '' && <Text color="muted">{t('finish.signHere')}</Text>}
        <View style={[StyleSheet.absoluteFill, styles.ink]}>
          <Svg width="100%" height="100%" viewBox={`0 0 ${BOX_WIDTH} ${BOX_HEIGHT}`}>
            <Path
              d={`M24 ${BOX_HEIGHT - 36}H${BOX_WIDTH - 24}`}
              stroke={colors.outline}
              strokeWidth={1.5}
            />
            {drawn !== '' && (
              <Path
                d={drawn}
                fill="none"
                stroke={colors.text}
                strokeWidth={4}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            )}
          </Svg>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pad: { aspectRatio: BOX_WIDTH / BOX_HEIGHT, borderWidth: 1, borderRadius: RADIUS.field },
  ink: { pointerEvents: 'none' },
});
