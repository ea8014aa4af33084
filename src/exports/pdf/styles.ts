import { PRINT_AREA, PRINT_FONT, printColors as color } from '../../theme/print';
import { Html } from './html';

/** The print engines fit slightly different amounts on a page. */
const SHEET_SLACK = 14;
export const SHEET_HEIGHT = PRINT_AREA.height - SHEET_SLACK;

/**
 * WebKit cuts through flex boxes and table rows at a page's end. So whatever may break is plain
 * blocks, and flex appears only inside a `.whole` block or a `.sheet`, which never break. The
 * body's fixed width makes WebKit shrink the page to the scale that Chromium prints at.
 */
export const STYLES = new Html(`<style>
* { box-sizing: border-box; margin: 0; padding: 0 }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none }
body { width: ${PRINT_AREA.width}px; color: ${color.text}; overflow-wrap: anywhere;
  font: 13px/18px '${PRINT_FONT}', sans-serif; font-variant-ligatures: none; text-rendering: geometricPrecision }
a { color: inherit; text-decoration: none }
b { font-weight: 600 }
svg { display: block; flex: none }
h1, h2, h3 { color: ${color.navy}; font-weight: 700 }
h1 { font-size: 32px; line-height: 38px; letter-spacing: -0.5px }
h2 { font-size: 20px; line-height: 26px }
h3 { font-size: 14px; line-height: 20px }

.muted, .small, .label { color: ${color.muted} }
.small, .label { font-size: 11px; line-height: 16px; font-weight: 400 }
.label { font-weight: 600; letter-spacing: 0.3px; text-transform: uppercase }
.low { color: ${color.fail}; font-weight: 700 }
.fail { color: ${color.fail}; font-weight: 600 }
.advisory { color: ${color.advisory}; font-weight: 600 }
.typed { white-space: pre-wrap }
.typed > [dir] { display: block }
.one-line { overflow: hidden; white-space: nowrap; text-overflow: ellipsis }
.two-lines { overflow: hidden; display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2 }

.whole { break-inside: avoid; page-break-inside: avoid }
.lead-in { padding-bottom: 64px; margin-bottom: -64px }
.run-on { position: relative; margin-top: -30px; padding-top: 30px }
.run-on > h3 { position: absolute; top: 4px; width: 100%; height: 26px }
.run-on > h3:not(:empty) { border-bottom: 1px solid ${color.navy} }
.new-page { break-before: page; page-break-before: always }
.new-page > :first-child .chapter, .sheet > :first-child .heading { margin-top: 0 }
.sheet { height: ${SHEET_HEIGHT}px; overflow: hidden; display: flex; flex-direction: column }
.sheet > * { flex: none }
.sheet > .elastic { flex: 1 1 0; min-height: 0; overflow: hidden }
.sheet > .foot { margin-top: auto }
.line { display: flex; align-items: center; gap: 8px }
.beside { display: flex; gap: 20px }
.line > *, .beside > * { flex: none }
.line > .grow, .beside > .grow { flex: 1 1 0; min-width: 0 }
.spaced { padding-top: 8px }
.apart { margin-top: 12px }

.chapter { margin: 24px 0 6px }
.heading { margin: 14px 0 2px }
.heading > .small { max-width: 72%; text-align: right }
.ruled { padding-bottom: 2px; border-bottom: 1px solid ${color.navy} }
.untouched { margin-top: 20px; padding: 8px 14px; border-radius: 10px; background: ${color.fill} }
.untouched + .untouched { margin-top: 6px }
.untouched h3 { max-width: 45% }

.row { border-top: 1px solid ${color.line}; padding: 4px 0; font-size: 12px; line-height: 20px }
.row.head { padding: 2px 0; border-top: 0; border-bottom: 1px solid ${color.navy} }
.head + .row, .head + * > .row, .ruled + * > .tick { border-top: 0 }
.whole + .whole > .head { margin-top: 6px }
.row.total { border-top-color: ${color.navy}; font-weight: 600 }
.thirds > .tile { padding: 0 14px 0 0 }
.tile .small { white-space: nowrap }
.row.gap { margin-top: 8px; padding-bottom: 0 }
.dense .row { padding: 2px 0 }
.cell { display: inline-block; vertical-align: middle; padding-right: 8px }
.cell.right { text-align: right; padding-right: 0 }
.cell .line { line-height: 16px }
.tick { display: inline-block; vertical-align: top; width: 48.5%; padding: 3px 0 3px 22px;
  border-top: 1px solid ${color.line}; font-size: 12px }
.tick + .tick { margin-left: 3% }
.tick > svg { float: left; margin: 2px 0 0 -22px; color: ${color.pass} }
.remarks { padding: 0 0 8px 12px; font-size: 12px }

.piece { border: solid ${color.line}; border-width: 0 1px; padding: 8px 14px 0 }
.piece.first { margin-top: 10px; padding-top: 12px; border-top-width: 1px; border-top-left-radius: 10px; border-top-right-radius: 10px }
.piece.last { padding-bottom: 12px; border-bottom-width: 1px; border-bottom-left-radius: 10px; border-bottom-right-radius: 10px }
.card-words { display: flex; flex-direction: column }
.card-facts { margin-top: auto }
.notice { margin-top: 8px; padding: 8px 12px; border-radius: 10px; font-size: 12px }
.notice > .line { align-items: flex-start }
.notice svg { margin-top: 1px }
.fact { display: inline-block; vertical-align: top; max-width: 100%; padding: 8px 20px 0 0 }
.thirds > .fact { width: 33.3% }
.quarters > .fact { width: 25%; padding-right: 12px }
.hanging { padding-left: 104px; font-size: 12px }
.hanging > .label { float: left; margin: 1px 0 0 -104px }

.badge { display: inline-flex; align-items: center; gap: 4px; vertical-align: top; height: 20px; padding: 0 8px;
  border-radius: 10px; font-size: 11px; font-weight: 600; white-space: nowrap }
.badge + .badge { margin-left: 4px }
.line > .badge + .badge { margin-left: 0 }
.badge.large { height: 40px; padding: 0 12px; gap: 8px; font-size: 18px; font-weight: 700 }
.disc { display: inline-block; vertical-align: top; min-width: 22px; padding: 0 4px; border-radius: 11px;
  font-size: 11px; line-height: 22px; font-weight: 700; text-align: center; white-space: nowrap }

.photos { font-size: 0; line-height: 0; white-space: nowrap }
figure { display: inline-block; vertical-align: top; white-space: normal }
figure + figure { margin-left: 8px }
figcaption { padding-top: 3px }
.caption { font-weight: 600; font-size: 11px; line-height: 16px }
.picture { position: relative; overflow: hidden; border-radius: 6px; background: ${color.fill} }
.picture > * { position: absolute; top: 0; left: 0; width: 100%; height: 100% }
.blank { display: flex; flex-direction: column; align-items: center; justify-content: center; gap: 4px; text-align: center }
.fitted { position: relative }
.fitted > * { position: absolute; top: 0; left: 0; width: 100%; height: 100% }

.diagram { display: flex; flex-direction: column; text-align: center }
.diagram > .fitted { flex: 1 }
.signature { border-bottom: 1px solid ${color.text}; height: 72px; margin-bottom: 4px }
.fingerprint { font-size: 11px; line-height: 16px; white-space: nowrap }
</style>`);
