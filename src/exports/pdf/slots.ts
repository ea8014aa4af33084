import { Html } from './html';

/**
 * A place in the markup that each print fills in its own way. What fills it stands outside the
 * flow of the page, so every print of a document breaks its pages at the same lines.
 */
export type Slot =
  | { kind: 'photo'; path: string; bytes: number; fit: string }
  | { kind: 'anchor'; id: string; bookmark: string }
  | { kind: 'link'; id: string }
  | { kind: 'runOn'; heading: string }
  | { kind: 'page'; id: string; before: string; after: string };

/** Markup, cut at its slots. */
export type Slotted = (string | Slot)[];

/** Written as a comment, which users' escaped text can neither forge nor close. */
export function slot(value: Slot): Html {
  return new Html(`<!--slot ${JSON.stringify(value).replaceAll('>', '\\u003e')}-->`);
}

export function cutAtSlots(markup: string): Slotted {
  return markup
    .split(/<!--slot ([^>]*)-->/)
    .map((piece, index) => (index % 2 ? (JSON.parse(piece) as Slot) : piece));
}

export function slotsOf(document: Slotted): Slot[] {
  return document.filter((piece) => typeof piece !== 'string');
}

export function filled(document: Slotted, fill: (slot: Slot) => string | undefined): string {
  return document.map((piece) => (typeof piece === 'string' ? piece : fill(piece))).join('');
}
