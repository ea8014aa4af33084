import type { Gap } from '../domain/report/gaps';
import { t } from '.';

/** Why it was not inspected; empty when no reason was given. */
export function gapReason({ reason, partlyMeasured }: Gap): string {
  return partlyMeasured ? t('findings.wheelStatus.partlyMeasured') : reason;
}
