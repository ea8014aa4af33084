import { PRINT_AREA, printColors as color } from '../../../theme/print';
import { Html } from '../html';

/** In pixels. */
export const HEIGHTS = { reasonLine: 19, briefRow: 29, strip: 48 };
const PIN_LIST_WIDTH = 236;

export const FRONT_STYLES = new Html(`<style>
.running-head { height: 32px; padding-bottom: 6px; border-bottom: 2px solid ${color.navy}; font-size: 12px }
.running-head + * { break-before: page; page-break-before: always }
.running-head > b { color: ${color.navy} }
.running-head > span.one-line { max-width: 40% }
.glyph { fill: none; stroke: currentColor; stroke-width: 2; stroke-linecap: round; stroke-linejoin: round }

.dateline { gap: 24px; padding-bottom: 8px; font-size: 12px; line-height: 16px }
.dateline > p { text-align: right }
.letterhead { min-height: 56px; padding: 8px 16px 8px 10px; gap: 12px; border-radius: 10px; background: ${color.navy}; color: ${color.on} }
.letterhead b { font-size: 17px; line-height: 22px }
.letterhead .fine { font-size: 12px; line-height: 16px; color: ${color.line} }
.letterhead .contact { max-width: 62%; text-align: right }
.letterhead .contact b { font-size: 14px; line-height: 20px }
.emblem { min-width: 40px; height: 40px; padding: 3px; border-radius: 7px; background: ${color.on}; color: ${color.navy};
  display: flex; align-items: center; justify-content: center; font-size: 16px; font-weight: 700 }

.subject { display: flex; gap: 20px; padding-top: 10px }
.subject > .words { flex: 1 1 0; min-width: 0; display: flex; flex-direction: column }
.subject > .picture { flex: none; border-radius: 10px }
.subject h1 { font-size: 30px; line-height: 36px }
.subject h1.modest { font-size: 22px; line-height: 27px }
.subject .vin { display: flex; flex-wrap: wrap; align-items: center; gap: 2px 8px; padding: 3px 0 6px }
.particulars { display: flex; gap: 28px; margin-top: auto; padding-top: 6px; border-top: 1px solid ${color.line} }
.particulars > div { flex: none }
.particulars > :last-child { flex: 1 1 0; min-width: 0 }
.particulars b { color: ${color.navy}; font-size: 16px; line-height: 22px; font-weight: 700 }

.crowded .two-lines { -webkit-line-clamp: 1 }
.crowded .if-room { display: none }
.crowded .letterhead { min-height: 0; padding-top: 4px; padding-bottom: 4px }
.crowded .notice { margin-top: 3px; padding: 2px 12px; border-radius: 7px; line-height: 16px }
.crowded .notice svg { margin-top: 0 }

.verdict { margin-top: 10px; padding: 11px 14px 8px; border: 1px solid ${color.line}; border-radius: 10px }
.verdict .call { flex: none; min-width: 146px; max-width: 180px }
.verdict .call .badge { display: flex; justify-content: center; margin: 3px 0 }
.verdict .call .one-line { width: 146px }
.reason { font-size: 13.5px; line-height: ${HEIGHTS.reasonLine}px }
.cut-note { position: absolute; width: 100%; max-height: ${HEIGHTS.reasonLine}px; overflow: hidden; background: ${color.on}; font-weight: 600 }
.measures { margin-top: 9px; padding-top: 7px; gap: 12px; border-top: 1px solid ${color.line}; font-size: 12px; line-height: 16px }
.measures .shortfall { font-size: 14px; line-height: 20px; font-weight: 700 }
.measures .sum { min-width: 128px; padding-left: 14px; border-left: 1px solid ${color.line} }
.measures .sum b { color: ${color.navy}; font-size: 22px; line-height: 30px; font-weight: 700 }
.measures .bands { min-width: 226px; line-height: 21px; white-space: nowrap }
.bands .line { gap: 6px }
.bands .line > :last-child { margin-left: auto }

.alerts { display: flex; gap: 8px; padding-top: 8px }
.alerts > * { flex: 1 1 0; min-width: 0; display: grid }
.alert { height: 100%; padding: 7px 10px; gap: 7px; align-items: flex-start; border-radius: 10px; font-size: 12px; line-height: 16px }
.alert p { color: ${color.text}; font-size: 11.5px }

.topline { padding: 12px 0 4px; align-items: baseline; border-bottom: 1px solid ${color.navy} }
/* WebKit would keep room in a sheet for a break that never comes. */
.sheet { contain: strict }
.sheet > .topline:first-child { padding-top: 0 }
.topline.major { padding-top: 0; margin-top: 18px }
.entry { padding: 4px 0; border-bottom: 1px solid ${color.line}; font-size: 12px; line-height: 16px }
.entry .headline { color: ${color.navy}; font-size: 13px; line-height: 17px; font-weight: 600; text-align: left }
.entry .place { width: 84px; line-height: 12px }
.entry .grade { width: 88px }
.entry .price { min-width: 66px; text-align: right; white-space: nowrap }
.entry .price b { font-size: 13px }
.entry .folio { width: 36px; text-align: right; white-space: nowrap }
.entry.foremost { padding: 5px 0; align-items: flex-start }
.entry.foremost .headline { font-size: 14px; line-height: 18px; padding: 2px 0; font-weight: 700 }
.entry.foremost .price { min-width: 88px; line-height: 20px }
.entry.brief { min-height: ${HEIGHTS.briefRow}px; padding: 2px 0 }
.entry.closing { height: ${HEIGHTS.briefRow}px; padding: 0; border: 0 }

/* If its foot hung out of it, WebKit would set page 2 beside the foot and shrink every page. */
.first-page { display: flow-root }
.first-page .whole { display: flow-root; width: 100% }
.page-foot { float: left; clear: left; width: 100%; display: flex; flex-direction: column; justify-content: flex-end }
/* Uncontained, the rows out of sight would make Chromium shrink the page to take them in. */
.rest-of-page { contain: strict; display: flex; flex-direction: column }
.rest-of-page > * { flex: none }
.rest-of-page > .fitting { flex: 0 1 auto; min-height: 0; padding-bottom: ${HEIGHTS.briefRow}px; overflow: hidden; display: flex; flex-direction: column }
.fitting > div { position: relative; min-height: 0; display: flex; flex-flow: column wrap }
/* Lets even the first row wrap away. */
.fitting > div::before { content: ''; flex: none; width: 100%; height: 1px }
.fitting > div > div { flex: none; width: 100% }
.carried, .carried > div, .hung { position: absolute; width: 100% }
.carried { height: 100%; margin-left: -${PRINT_AREA.width}px }
.carried > div { top: 100% }
.pin-list { flex: none; width: ${PIN_LIST_WIDTH}px; font-size: 12px; justify-content: center }
.pin-list > .fitting { padding-bottom: 18px }
.pin-list .line { padding-bottom: 2px }
.pin-list .carried { margin-left: -${PIN_LIST_WIDTH}px }

.strip { margin-top: 6px; padding: 5px 10px; min-height: 32px; border-radius: 10px; background: ${color.fill}; font-size: 12px; line-height: 16px }

.question { padding: 7px 0; border-top: 1px solid ${color.line} }
.topline + * .question { border: 0 }
.asked { color: ${color.navy}; font-weight: 700 }
.beside > .asked { width: 200px }
.glance { display: flex; gap: 6px; padding-top: 6px }
.glance > * { width: ${(PRINT_AREA.width - 18) / 4}px; display: grid; grid-template-columns: 100% }
.glance .card { min-height: 58px; height: 100%; padding: 7px 8px; gap: 4px; border: 1px solid ${color.line}; border-radius: 10px;
  display: flex; flex-direction: column; justify-content: space-between; font-size: 12px; line-height: 16px }
.glance .card .line { gap: 6px }
.glance .card .state { gap: 0; justify-content: space-between; min-height: 20px; white-space: nowrap }
.sound { display: flex; flex-wrap: wrap; column-gap: 18px; font-size: 12px }
.sound > .line { width: ${(PRINT_AREA.width - 36) / 3}px; height: 22px; gap: 5px; border-bottom: 1px solid ${color.line} }
</style>`);
