import { formatDateTime } from '../domain/basics/text/dates';
import type { Report } from '../domain/report/report';
import { t } from '../i18n';

type Correction = NonNullable<Report['correction']>;

/** The original stands until its correction is signed. */
export function replacesText({ replacesSignedAt }: Correction, signed: boolean): string {
  const date = formatDateTime(replacesSignedAt);
  return t(signed ? 'files.correction.replaces' : 'files.correction.willReplace', { date });
}
