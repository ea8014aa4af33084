import { t } from '.';
import { formatNumber } from '../domain/basics/text/numbers';

/** "62% over median" */
export function againstMedian(percentOff: number): string {
  if (percentOff === 0) return t('paint.atMedian');
  const percent = formatNumber(Math.abs(percentOff));
  return t(percentOff > 0 ? 'paint.overMedian' : 'paint.underMedian', { percent });
}
