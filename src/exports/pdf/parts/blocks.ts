import { runsRightToLeft } from '../../../domain/basics/text/direction';
import { type Html, html, type Part } from '../html';
import { anchor } from '../navigation';

/** A page may end between two blocks. The first of a run is always short, so it can be kept whole. */
export type Blocks = Html[];

export const DASH = '–';

const LONG_TEXT = { characters: 600, lines: 8 };

/** Long text has to flow over pages, so it is never put inside a block that is kept whole. */
export function isLong(text: string): boolean {
  return text.length > LONG_TEXT.characters || text.split('\n').length > LONG_TEXT.lines;
}

/** Text with its own spacing and line breaks, short of whole pages of empty lines. */
export function typed(text: string): Html {
  const lines = text.replace(/\n\s*\n/g, '\n\n').match(/[^\n]*\n?/g) ?? [];
  const directed = lines.map((line) =>
    runsRightToLeft(line) ? html`<span dir="rtl">${line}</span>` : line,
  );
  return html`<span class="typed">${directed}</span>`;
}

export function small(text: Part): Part {
  return text && html`<p class="small">${text}</p>`;
}

export function whole(...parts: Part[]): Html {
  return html`<div class="whole">${parts}</div>`;
}

/** Keeps a heading with the block after it, since iOS has no `break-after: avoid`. */
export function under(head: Html, [first, ...rest]: Blocks): Blocks {
  return [whole(head, first), ...rest];
}

/** Goes before flowing text, and moves to the next page unless a few lines fit under it. */
export function leadIn(...parts: Part[]): Html {
  return html`<div class="whole lead-in">${parts}</div>`;
}

export function newPage(blocks: Blocks): Html {
  return html`<section class="new-page">${blocks}</section>`;
}

/** Exactly one page. An `.elastic` child takes whatever height the others leave. */
export function sheet(...parts: Part[]): Html {
  return newPage([html`<div class="sheet">${parts}</div>`]);
}

/** A heading's words, which links and a bookmark lead to. */
export function bookmarked(id: string, title: string): Part {
  return [anchor(id, title), title];
}

export function chapter(title: Part, subtitle: Part = '', aside: Part = ''): Html {
  return html`<div class="chapter line">
    <div class="grow">
      <h2>${title}</h2>
      <div class="muted">${subtitle}</div>
    </div>
    <div>${aside}</div>
  </div>`;
}

export function heading(title: string, aside: Part = ''): Html {
  return html`<div class="heading line">
    <h3 class="grow">${title}</h3>
    ${small(aside)}
  </div>`;
}

/** Text of any length under its heading. */
export function textUnder(head: Html, text: string): Blocks {
  const paragraph = html`<p style="font-size: 12px">${typed(text)}</p>`;
  return isLong(text) ? [leadIn(head), paragraph] : [whole(head, paragraph)];
}

/** Names run together under what they have in common, or nothing if there are none. */
export function namesUnder(common: string, aside: string, names: string[]): Blocks {
  const head = html`<p class="row gap">
    <b>${common}</b> ${aside && html`<span class="muted">· ${aside}</span>`}
  </p>`;
  return names.length > 0 ? textUnder(head, names.join('; ')) : [];
}

/** An outlined box, drawn a block at a time so that it can run on over pages. */
export function card(parts: Part[]): Blocks {
  return parts.map((part, index) => {
    const ends = [index === 0 && 'first whole', index === parts.length - 1 && 'last'];
    return html`<div class="piece ${ends.filter(Boolean).join(' ')}">${part}</div>`;
  });
}

/** A card whose first part leads into flowing text. */
export function flowingCard(parts: Part[]): Blocks {
  const [first, ...rest] = card(parts);
  return [leadIn(first), ...rest];
}

/** A card that stays on one page if it `fits`, and otherwise keeps its first two parts together. */
export function keptCard(parts: Part[], fits: boolean): Blocks {
  const pieces = card(parts);
  const kept = fits ? pieces.length : 2;
  return [whole(pieces.slice(0, kept)), ...pieces.slice(kept)];
}

export function fact(label: string, value: Part, detail: Part = ''): Html {
  return html`<div class="fact">
    <p class="label">${label}</p>
    <b>${value}</b>${small(detail)}
  </div>`;
}

/** A name and its status, for `inThirds`. */
export function tile(name: Part, status: Html): Html {
  return html`<div class="fact tile">
    <div class="row line">
      <div class="grow">${name}</div>
      ${status}
    </div>
  </div>`;
}

function inColumns(facts: Html[], count: number, name: string): Blocks {
  return Array.from(
    { length: Math.ceil(facts.length / count) },
    (_, row) =>
      html`<div class="whole ${name}">${facts.slice(row * count, (row + 1) * count)}</div>`,
  );
}

export function inThirds(facts: Html[]): Blocks {
  return inColumns(facts, 3, 'thirds');
}

export function inQuarters(facts: Html[]): Blocks {
  return inColumns(facts, 4, 'quarters');
}
