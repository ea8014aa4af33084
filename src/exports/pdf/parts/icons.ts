import { type Html, html } from '../html';

const DISC = 'M12 2a10 10 0 1 0 0 20a10 10 0 1 0 0-20Z';
const BANG = 'M10.7 6.5h2.6v7h-2.6ZM10.7 15.2h2.6v2.6h-2.6Z';
const CROSS = 'M12 10l3-3l2 2l-3 3l3 3l-2 2l-3-3l-3 3l-2-2l3-3l-3-3l2-2Z';

/** Paths in a 24-unit box. An icon font would put stray characters into the PDF's text. */
const ICONS = {
  check: 'M2.5 13l3-3l4 4l9-9l3 3l-12 12Z',
  triangle: 'M12 2l11 19h-22ZM10.8 9h2.4v6h-2.4ZM10.8 16.5h2.4v2.4h-2.4Z',
  alert: DISC + BANG,
  cross: DISC + CROSS,
  octagon: `M8 2h8l6 6v8l-6 6h-8l-6-6v-8Z${BANG}`,
  info: `${DISC}M10.7 6.2h2.6v2.6h-2.6ZM10.7 10.5h2.6v7h-2.6Z`,
  minus: 'M5 10.7h14v2.6h-14Z',
  ring: `${DISC}M12 4.6a7.4 7.4 0 1 0 0 14.8a7.4 7.4 0 1 0 0-14.8Z`,
  pencil: 'M3 21v-4.5l10.5-10.5l4.5 4.5l-10.5 10.5ZM15 4.5l2.5-2.5l4.5 4.5l-2.5 2.5Z',
  exchange: 'M3 6h12v-4l7 5.5l-7 5.5v-4h-12ZM21 15h-12v-4l-7 5.5l7 5.5v-4h12Z',
  noEntry: `${DISC}M6 10.3h12v3.4h-12Z`,
  lock: 'M4.5 9h2.5v-2a5 5 0 0 1 10 0v2h2.5v13h-15ZM9.4 9h5.2v-2a2.6 2.6 0 0 0-5.2 0ZM12 13.5a2 2 0 1 0 0 4a2 2 0 1 0 0-4Z',
};
export type IconName = keyof typeof ICONS;

export function icon(name: IconName, size = 13): Html {
  return html`<svg width="${size}" height="${size}" viewBox="0 0 24 24">
    <path d="${ICONS[name]}" fill="currentColor" fill-rule="evenodd" />
  </svg>`;
}
