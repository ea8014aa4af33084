import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TappableDrawing } from '../../components/diagrams/TappableDrawing';
import { useKeptInView } from '../../components/frame/reveal';
import { Card } from '../../components/ui/Card';
import type { Drawing } from '../../domain/drawings/drawing';
import type { Point } from '../../domain/drawings/paths';
import type { ReportPin } from '../../domain/report/report';
import { SPACE, TARGET } from '../../theme/layout';
import { PinLayer } from './PinLayer';

interface Props {
  drawing: Drawing;
  label: string;
  pins: ReportPin[];
  selected: ReportPin | undefined;
  /** The height left above the sheet while that is up. */
  room: number | undefined;
  onAdd: (fraction: Point) => void;
  onOpen: (pin: ReportPin) => void;
  onDrop: (pin: ReportPin, fraction: Point) => void;
}

/** Any smaller and the drawing cannot be read, so it scrolls to the pin instead. */
const LEAST_HEIGHT = 190;
const MARGINS = 2 * (SPACE.gutter + SPACE.tight);

function KeptInView({ x, y }: Point): ReactNode {
  return (
    <View
      ref={useKeptInView(true)}
      collapsable={false}
      style={[styles.spot, { left: `${x * 100}%`, top: `${y * 100}%` }]}
    />
  );
}

/** The drawing and its pins. It shrinks to stay in sight above a pin's sheet. */
export function PinBoard({
  drawing,
  label,
  pins,
  selected,
  room,
  onAdd,
  onOpen,
  onDrop,
}: Props): ReactNode {
  const shrunk = room !== undefined && {
    maxWidth: (Math.max(LEAST_HEIGHT, room - MARGINS) * drawing.width) / drawing.height,
  };
  return (
    <Card style={shrunk && styles.tight}>
      <TappableDrawing
        drawing={drawing}
        label={label}
        onTap={onAdd}
        style={shrunk}
        overlay={(size) => (
          <>
            {shrunk && selected && <KeptInView key={selected.y} x={selected.x} y={selected.y} />}
            <PinLayer pins={pins} size={size} selected={selected} onOpen={onOpen} onDrop={onDrop} />
          </>
        )}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  tight: { paddingVertical: SPACE.tight },
  spot: { position: 'absolute', width: 1, height: TARGET.least, marginTop: -TARGET.least / 2 },
});
