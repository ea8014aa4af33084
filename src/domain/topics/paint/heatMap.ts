import type { Limits } from '../../basics/limits';
import { formatNumber } from '../../basics/text/numbers';
import { BODY_DRAWINGS } from '../../drawings/bodies';
import {
  type Drawing,
  label,
  line,
  type Material,
  type Shape,
  solid,
} from '../../drawings/drawing';
import type { BodyDrawingId } from '../../drawings/drawings';
import { type Equipment, equipped } from '../../drawings/equipment';
import type { Panel } from '../../drawings/panels';
import { box } from '../../drawings/paths';
import type { Spot } from '../../drawings/spots';
import type { PanelResult } from './assessPaint';
import { heatBand } from './heatBands';

const PILL_HEIGHT = 30;
const CHARACTER_WIDTH = 15;

function pill(fill: Material, text: string, [x, y]: Spot): Shape {
  const width = (text.length + 1) * CHARACTER_WIDTH;
  return solid(fill, box(x - width / 2, y - PILL_HEIGHT / 2, width, PILL_HEIGHT, PILL_HEIGHT / 2));
}

/** The body, with each measured panel filled by its band and showing its figure. `active` is ringed. */
export function heatMap(
  { drawing, panels }: { drawing: BodyDrawingId; panels: PanelResult[] },
  equipment: Equipment,
  limits: Limits,
  active?: Panel,
): Drawing {
  const body = equipped(BODY_DRAWINGS[drawing], equipment);
  const bands = new Map(panels.map((panel) => [panel.panel, heatBand(panel, limits)]));
  const shapes = body.shapes.map((shape): Shape => {
    const fill = shape.fill && shape.panel && bands.get(shape.panel);
    // The fills are light in dark mode too, so their seams must stay dark.
    return fill ? { ...shape, fill, stroke: 'figure' } : shape;
  });
  const labels = [...body.labels];
  const ringed = active && shapes.find((shape) => shape.fill && shape.panel === active);
  if (ringed) shapes.push(line('active', 8, ringed.d));

  for (const { panel, microns, percentOff } of panels) {
    const band = bands.get(panel);
    if (!band || microns === null) continue;
    const figure = String(microns);
    if (band === 'outlier' && percentOff !== null) {
      const [spot, leader] = body.tagSpots[panel];
      const tag = `${percentOff > 0 ? '+' : ''}${formatNumber(percentOff)}%`;
      if (leader) shapes.push(line('outline', 2, `M${spot.join()} L${leader.join()}`));
      shapes.push({ ...pill('tag', tag, spot), panel });
      labels.push(label(tag, ...spot, { size: 21, fill: 'onTag' }));
    }
    // A figure that would overhang its panel brings its own ground.
    const overhangs = panel === 'rockers' || figure.length > 3;
    if (overhangs) {
      shapes.push({ ...pill(band, figure, body.panelSpots[panel]), stroke: 'figure', panel });
    }
    const [x, y] = body.panelSpots[panel];
    labels.push(label(figure, x, y, { fill: 'figure', about: { x, y } }));
  }
  return { ...body, shapes, labels };
}
