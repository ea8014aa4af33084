import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { useGrabPage } from '../../components/frame/reveal';
import { Text } from '../../components/ui/Text';
import type { Point } from '../../domain/drawings/paths';
import { SIGNATURE_BOX } from '../../domain/topics/signoff/signoff';
import { t } from '../../i18n';
import { useColors } from '../../providers/theme';
import { layout, RADIUS } from '../../theme/layout';
import { Pen } from './pen';

interface Props {
  signature: string;
  /** Left out once signed. */
  onStroke?: (path: string) => void;
}

const { width: BOX_WIDTH, height: BOX_HEIGHT } = SIGNATURE_BOX;

export function SignaturePad({ signature, onStroke }: Props): ReactNode {
  const colors = useColors();
  const [width, setWidth] = useState(BOX_WIDTH);
  const grabPage = useGrabPage();
  const [pen] = useState(() => new Pen(grabPage));
  const drawn = signature + useStore(pen.wetInk);

  const move = ({ x, y, absoluteY }: Point & { absoluteY: number }): void =>
    pen.move({ x: (x * BOX_WIDTH) / width, y: (y * BOX_WIDTH) / width }, absoluteY);
  const writing = Gesture.Pan()
    .enabled(onStroke !== undefined)
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(move)
    .onUpdate(move)
    .onFinalize(() => {
      const ink = pen.lift();
      if (ink !== '') onStroke?.(ink);
    });

  return (
    <GestureDetector gesture={writing}>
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
