import { formatDateTime } from '../../../domain/basics/text/dates';
import { t } from '../../../i18n';
import { changeLines } from '../../../i18n/describeChanges';
import { printColors } from '../../../theme/print';
import { replacesText } from '../../correctionWords';
import type { Content } from '../content';
import { glyph } from '../front/glyphs';
import { type Html, html, type Part } from '../html';
import { type Blocks, heading, small, textUnder, typed, whole } from './blocks';
import { shorten } from './shorten';

const FINGERPRINT_START = 8;
/** Three lines. */
const LETTERS_OF_REASON = 340;
const CHANGES_BY_SIGNATURE = 6;
const LINES_IN_BRIEF = 3;
const LETTERS_OF_LINE = 135;

/** For page 1. The full report has a long reason whole, beside the signature. */
export function correctionNotices({ report: { correction }, signed }: Content): Html[] {
  if (!correction) return [];
  const reason = shorten(correction.reason, LETTERS_OF_REASON);
  const start = correction.replacesFingerprint.slice(0, FINGERPRINT_START);
  return [
    html`<div class="whole notice" style="background: ${printColors.primaryTint}">
      <div class="line">
        <span style="color: ${printColors.primary}">${glyph('copy')}</span>
        <div class="grow">
          <div class="line">
            <b class="grow" style="color: ${printColors.primary}; font-size: 13px"
              >${replacesText(correction, !!signed)}</b
            >
            ${small(t('files.correction.fingerprintStart', { start }))}
          </div>
          <p>
            <b>${t('files.correction.reason')}:</b> ${typed(reason.text)}
            ${reason.cut && html`<span class="muted">${t('files.correction.reasonCut')}</span>`}
          </p>
        </div>
      </div>
    </div>`,
  ];
}

/** For the full report: what stays on the signature's page, and what may run on from it. */
export function correctionBlocks({ report: { correction }, signed }: Content): [Blocks, Blocks] {
  if (!correction) return [[], []];
  const { reason, changes, replacesFingerprint } = correction;
  // What follows the counted changes is a remark, and must not pass for one more.
  const rows = changeLines(correction).map((line, index) =>
    whole(html`<p class="${index < changes.length ? 'entry' : 'small spaced'}">${typed(line)}</p>`),
  );
  const kept = [
    heading(replacesText(correction, !!signed)),
    html`<p class="fingerprint">
      <span class="muted">${t('files.correction.fingerprint')}</span> ${replacesFingerprint}
    </p>`,
    html`<p class="entry">
      <b>${t('files.correction.changes', { count: changes.length })}</b>
      <span class="muted">· ${t('files.correction.workedOut')}</span>
    </p>`,
    ...rows.slice(0, CHANGES_BY_SIGNATURE),
  ];
  const wholeReason = shorten(reason, LETTERS_OF_REASON).cut
    ? textUnder(heading(t('files.correction.wholeReason')), reason)
    : [];
  return [kept, [...rows.slice(CHANGES_BY_SIGNATURE), ...wholeReason]];
}

/** For the summary, in a fixed height: the worst changes, and a count of the rest. */
export function correctionInBrief({ report: { correction } }: Content): Part {
  if (!correction) return null;
  const lines = changeLines(correction);
  const date = formatDateTime(correction.replacesSignedAt);
  const count = lines.length - LINES_IN_BRIEF;
  return html`<div class="spaced" style="font-size: 11px; line-height: 15px">
    <p>
      <b>${t('files.correction.since', { date })}</b>
      ${count > 0 && html`<span class="muted">· ${t('files.correction.more', { count })}</span>`}
    </p>
    ${lines.slice(0, LINES_IN_BRIEF).map((line) => html`<p class="one-line">• ${shorten(line, LETTERS_OF_LINE).text}</p>`)}
    <p class="fingerprint">
      <span class="muted">${t('files.correction.fingerprint')}</span>
      ${correction.replacesFingerprint}
    </p>
  </div>`;
}
