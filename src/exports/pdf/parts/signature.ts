import { formatDateTime } from '../../../domain/basics/text/dates';
import { SIGNATURE_BOX } from '../../../domain/topics/signoff/signoff';
import { t } from '../../../i18n';
import { printColors } from '../../../theme/print';
import type { Content } from '../content';
import { type Html, html } from '../html';
import { notice } from './badges';
import { small, whole } from './blocks';

function ink(signature: string): Html {
  return html`<svg height="72" viewBox="0 0 ${SIGNATURE_BOX.width} ${SIGNATURE_BOX.height}">
    <g fill="none" stroke-width="6" stroke-linecap="round" stroke-linejoin="round">
      <path d="${signature}" stroke="${printColors.navy}" />
    </g>
  </svg>`;
}

function seal({ signed }: Content): Html {
  if (!signed) return notice('advisory', t('report.unsigned'), t('report.unsignedDetail'));
  const { signedAt } = signed.record;
  const when = { time: formatDateTime(signedAt), offset: signedAt.slice(19) };
  const fingerprint = html`<p class="fingerprint">${signed.fingerprint}</p>`;
  if (signed.altered) {
    return notice('fail', t('damage.alteredTitle'), [
      small(t('damage.alteredFingerprint')),
      fingerprint,
    ]);
  }
  return notice('signed', t('report.score.signed', when), [
    small(t('report.score.fingerprint')),
    fingerprint,
  ]);
}

/** A draft may hold a drawn signature, but it is printed only once the record is locked. */
export function signatureBlock(content: Content): Html {
  const { inspector, signoff } = content.report;
  return whole(
    html`<div class="beside spaced" style="align-items: center; gap: 14px">
      <div class="grow">
        <div class="signature">${content.signed && ink(signoff.signature)}</div>
        <p class="two-lines"><b>${inspector.name || t('report.cover.inspector')}</b></p>
        <p class="small two-lines">${inspector.credentials}</p>
      </div>
      <div style="width: 500px">${seal(content)}</div>
    </div>`,
  );
}
