import type { SectionIcon } from '../../../domain/templates/template';
import { type Html, html } from '../html';

function ring(x: number, y: number, radius: number): string {
  const half = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${half} ${2 * radius} 0${half} ${-2 * radius} 0`;
}

export type GlyphName = SectionIcon | 'camera' | 'copy' | 'recall' | 'unseen' | 'signature';

/** Outlines in a 24-unit box. */
const GLYPHS: Record<GlyphName, string> = {
  papers: 'M5 3h9l5 5v13H5ZM14 3v5h5M9 13h6M9 17h4',
  engine: 'M8 5h6M11 5v3M7 8h8v3h3l1-2h3v9h-3l-1-2v3h-8l-2-2H5v-7ZM2 10v7M2 13.5h3',
  fluids: 'M12 3l5 7.5a6.5 6.5 0 1 1-10 0Z',
  start: `${ring(16, 8, 5)}M12.5 11.5L3 21M5 19l2.5 2.5M8.5 15.5l2.5 2.5`,
  body: `M4 16H2v-4l3-5h10l3 4l4 1v4h-2M10 16h4M5 11h13${ring(7, 16, 2.5)}${ring(17, 16, 2.5)}`,
  lamps: 'M13 5c12 0 12 14 0 14c-2-4-2-10 0-14ZM2 7h6M2 12h5M2 17h6',
  tires: `${ring(12, 12, 9)}${ring(12, 12, 4)}M12 3v2M12 19v2M3 12h2M19 12h2`,
  brakes: `${ring(12, 12, 6.5)}M12 9v3M12 15v.1M4.5 5a10.5 10.5 0 0 0 0 14M19.5 5a10.5 10.5 0 0 1 0 14`,
  underside: 'M4 3v6M20 3v6M4 15v6M20 15v6M4 6h16M4 18h16M12 6v12',
  cabin: 'M6 3v1M6 7l2 10h10v-3h-7l-2-7ZM8 21h10',
  climate: 'M12 2v20M3.5 7l17 10M3.5 17l17-10M9 3.5l3 3l3-3M9 20.5l3-3l3 3',
  drive: 'M7 4L3 20M17 4l4 16M12 4v2M12 10.5v3M12 18v2',
  recheck: 'M7 14V5a2 2 0 0 1 4 0v9a4 4 0 1 1-4 0ZM15 10l2 2l4-5',
  fuel: 'M4 21V4h10v17ZM4 10h10M14 13h3v5a2 2 0 0 0 4 0V8l-3-3',
  towing: `M5 16H2V6h15v10M11 16h11v-2${ring(8, 17, 2.5)}`,
  battery: 'M3 7h18v13H3ZM6 4h2M16 4h2M6.5 13h3M14.5 13h3M16 11.5v3',
  charging: 'M13 2L5 14h6v8l8-12h-6Z',
  steering: `${ring(12, 12, 9)}${ring(12, 12, 2)}M3 11l7 1M21 11l-7 1M12 14v7`,
  drivetrain: 'M5 4v16M12 4v16M19 4v8H5',
  motorcycle: `${ring(5, 16, 3.5)}${ring(19, 16, 3.5)}M19 16L15 6h-3M5 16h7l4-6H5`,
  tools: 'M8 3a6 6 0 0 1 6.5 8l7 7l-3.5 3.5l-7-7A6 6 0 0 1 3 8l4 2l3-3Z',
  list: 'M3 7l2 2l3-4M3 17l2 2l3-4M12 7h9M12 17h9',
  camera: `M3 7h4l2-3h6l2 3h4v13H3Z${ring(12, 13, 3.5)}`,
  copy: 'M8 7h13v15H8ZM4 17V3h12M11 14.5h7M15 11.5l3 3l-3 3',
  recall: 'M3 9h6l8-5v16l-8-5H3ZM7 15v5M21 10v4',
  unseen: `M2 12c4-9 16-9 20 0c-4 9-16 9-20 0ZM4 3l16 18${ring(12, 12, 2.5)}`,
  signature: 'M3 16C13 6 8 1 6 6s1 14 5 8c2-3 2 2 4 1s2-2 6-1M3 21h18',
};

export function glyph(name: GlyphName, size = 16): Html {
  return html`<svg class="glyph" width="${size}" height="${size}" viewBox="0 0 24 24">
    <path d="${GLYPHS[name]}" />
  </svg>`;
}
