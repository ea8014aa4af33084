import { heatBand } from '../paint/heatBands';
import type { Panel } from '../paint/panels';
import type { ReportPanel } from '../paint/reportPaint';
import { formatNumber } from '../text/numbers';
import { BODY } from './body';
import { type Drawing, label, line, type Material, type Shape, solid } from './drawing';
import { box } from './paths';
import { PANEL_SPOTS, type Spot } from './spots';

/** Where an outlier's tag goes, clear of every figure, and where a leader from it ends. */
const TAGS: Record<Panel, [tag: Spot, leader?: Spot]> = {
  'front-bumper': [
    [446, 26],
    [380, 40],
  ],
  hood: [[300, 158]],
  'lf-fender': [
    [158, 100],
    [110, 156],
  ],
  'lf-door': [[94, 219]],
  roof: [[300, 378]],
  'lr-door': [[104, 388]],
  'lr-quarter': [
    [166, 524],
    [124, 502],
  ],
  trunk: [[300, 486]],
  'rear-bumper': [
    [444, 580],
    [380, 564],
  ],
  'rr-quarter': [
    [434, 524],
    [476, 502],
  ],
  'rr-door': [[496, 388]],
  'rf-door': [[506, 219]],
  'rf-fender': [
    [442, 100],
    [490, 156],
  ],
  rockers: [
    [128, 305],
    [72, 305],
  ],
};

const PILL_HEIGHT = 30;
const CHARACTER_WIDTH = 15;

function pill(fill: Material, text: string, [x, y]: Spot): Shape {
  const width = (text.length + 1) * CHARACTER_WIDTH;
  return solid(fill, box(x - width / 2, y - PILL_HEIGHT / 2, width, PILL_HEIGHT, PILL_HEIGHT / 2));
}

/** The body, with each measured panel filled by its band and showing its figure. `active` is ringed. */
export function heatMap(panels: ReportPanel[], active?: Panel): Drawing {
  const bands = new Map(panels.map((panel) => [panel.panel, heatBand(panel)]));
  const shapes = BODY.shapes.map((shape): Shape => {
    const fill = shape.fill && shape.panel && bands.get(shape.panel);
    // The fills are light in dark mode too, so their seams must stay dark.
    return fill ? { ...shape, fill, stroke: 'figure' } : shape;
  });
  const labels = [...BODY.labels];
  const ringed = active && shapes.find((shape) => shape.fill && shape.panel === active);
  if (ringed) shapes.push(line('active', 8, ringed.d));

  for (const { panel, microns, percentOff } of panels) {
    const band = bands.get(panel);
    if (!band || microns === null) continue;
    const figure = String(microns);
    if (band === 'outlier' && percentOff !== null) {
      const [spot, leader] = TAGS[panel];
      const tag = `${percentOff > 0 ? '+' : ''}${formatNumber(percentOff)}%`;
      if (leader) shapes.push(line('outline', 2, `M${spot.join()} L${leader.join()}`));
      shapes.push({ ...pill('tag', tag, spot), panel });
      labels.push(label(tag, ...spot, { size: 21, fill: 'onTag' }));
    }
    // A figure that would overhang its panel brings its own ground.
    const overhangs = panel === 'rockers' || figure.length > 3;
    if (overhangs) {
      shapes.push({ ...pill(band, figure, PANEL_SPOTS[panel]), stroke: 'figure', panel });
    }
    labels.push(label(figure, ...PANEL_SPOTS[panel], { fill: 'figure' }));
  }
  return { ...BODY, shapes, labels };
}
