import type { ReportBrake } from '../domain/brakes/reportBrakes';
import { isPartlyMeasured } from '../domain/report/partlyChecked';
import type { ReportTire } from '../domain/tires/reportTires';
import { t } from '../i18n';

/** Figures within their limits are "No flags", as on screen, which claims less than a pass. */
export function unflaggedResult(wheel: ReportTire | ReportBrake): string {
  if (wheel.inspected) return t('tires.wheel.noFlags');
  return t(isPartlyMeasured(wheel) ? 'report.partlyMeasured' : 'findings.outcome.notInspected');
}
