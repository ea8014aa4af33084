import type { Drawing, Label, Shape } from '../../../domain/drawings/drawing';
import { type DrawingId, drawingOf } from '../../../domain/drawings/drawings';
import { equipped } from '../../../domain/drawings/equipment';
import { type Point, scaled } from '../../../domain/drawings/paths';
import { spreadPins } from '../../../domain/drawings/spreadPins';
import { equipmentOf } from '../../../domain/report/equipmentOf';
import type { Report, ReportPin } from '../../../domain/report/report';
import { pinsOn } from '../../../domain/report/subjects';
import { lightDrawing } from '../../../theme/drawing';
import { printColors } from '../../../theme/print';
import { type Html, html, type Part } from '../html';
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

function leader(spot: Point, disc: Point, scale: number): Html {
  const { text, on } = printColors;
  return html`<g stroke-width="${2 * scale}">
    <circle cx="${spot.x}" cy="${spot.y}" r="${5 * scale}" fill="${text}" stroke="${on}" />
    <line x1="${spot.x}" y1="${spot.y}" x2="${disc.x}" y2="${disc.y}" stroke="${text}" />
  </g>`;
}

function pinDisc({ finding }: ReportPin, { x, y }: Point, scale: number): Html {
  const { ground, ink } = colorsOf(finding.severity, true);
  return html`<g transform="translate(${x} ${y}) scale(${scale})" text-anchor="middle">
    <circle r="${PIN_RADIUS - 1}" fill="${ground}" stroke="${printColors.on}" stroke-width="2" />
    <text y="7" font-size="20" font-weight="700" fill="${ink}">${finding.number}</text>
  </g>`;
}

function pinLayers(pins: ReportPin[], drawing: Drawing, scale: number): Part {
  const spots = pins.map((pin) => scaled(pin, drawing));
  const discs = spreadPins(spots, PIN_RADIUS * scale, drawing);
  const discOf = (index: number): Point => discs[index] as Point;
  return [
    spots.map((spot, index) => discOf(index) !== spot && leader(spot, discOf(index), scale)),
    pins.map((pin, index) => pinDisc(pin, discOf(index), scale)),
  ];
}

/** As vectors, as large as fits the box that it is put in. */
export function drawingSvg(drawing: Drawing, pins: ReportPin[] = [], pinScale = 1): Html {
  const edge = PIN_RADIUS * pinScale;
  const [width, height] = [drawing.width + 2 * edge, drawing.height + 2 * edge];
  return html`<svg viewBox="${-edge} ${-edge} ${width} ${height}" font-weight="600">
    <g stroke-linejoin="round" stroke-linecap="round">${drawing.shapes.map(shape)}</g>
    ${drawing.labels.map(label)}${pinLayers(pins, drawing, pinScale)}
  </svg>`;
}

export function pinnedDrawing(report: Report, id: DrawingId, pinScale = 1): Html {
  const drawing = equipped(drawingOf(id), equipmentOf(report, id));
  return drawingSvg(drawing, pinsOn(report, id), pinScale);
}
