import type { Drawing, Label, Shape } from '../../../domain/drawings/drawing';
import { type DrawingId, drawingOf } from '../../../domain/drawings/drawings';
import type { Report, ReportPin } from '../../../domain/report/report';
import { pinsOn } from '../../../domain/report/subjects';
import { lightDrawing } from '../../../theme/drawing';
import { printColors } from '../../../theme/print';
import { type Html, html } from '../html';
import { colorsOf } from './badges';

/** In the drawing's units. The same room is left around it, for a pin on its very edge. */
const PIN_RADIUS = 21;

function shape({ d, fill, stroke, strokeWidth, dash }: Shape): Html {
  return html`<path
    d="${d}"
    fill="${fill ? lightDrawing[fill] : 'none'}"
    stroke="${stroke ? lightDrawing[stroke] : 'none'}"
    stroke-width="${strokeWidth}"
    stroke-dasharray="${dash ?? 'none'}"
  />`;
}

function label({ text, x, y, size, anchor, fill }: Label): Html {
  return html`<g font-size="${size}" text-anchor="${anchor}" fill="${lightDrawing[fill]}">
    <text x="${x}" y="${y}">${text}</text>
  </g>`;
}

function pin({ x, y, finding }: ReportPin, { width, height }: Drawing, scale: number): Html {
  const { ground, ink } = colorsOf(finding.severity, true);
  return html`<g
    transform="translate(${x * width} ${y * height}) scale(${scale})"
    text-anchor="middle"
  >
    <circle r="${PIN_RADIUS - 1}" fill="${ground}" stroke="${printColors.on}" stroke-width="2" />
    <text y="7" font-size="20" font-weight="700" fill="${ink}">${finding.number}</text>
  </g>`;
}

/** As vectors, as large as fits the box that it is put in. */
export function drawingSvg(drawing: Drawing, pins: ReportPin[] = [], pinScale = 1): Html {
  const edge = PIN_RADIUS * pinScale;
  const [width, height] = [drawing.width + 2 * edge, drawing.height + 2 * edge];
  return html`<svg viewBox="${-edge} ${-edge} ${width} ${height}" font-weight="600">
    <g stroke-linejoin="round" stroke-linecap="round">${drawing.shapes.map(shape)}</g>
    ${drawing.labels.map(label)}${pins.map((placed) => pin(placed, drawing, pinScale))}
  </svg>`;
}

export function pinnedDrawing(report: Report, id: DrawingId, pinScale = 1): Html {
  return drawingSvg(drawingOf(id), pinsOn(report, id), pinScale);
}
