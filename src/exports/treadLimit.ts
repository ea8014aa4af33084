import { thresholdText, type Tread, treadText } from '../domain/basics/tread';
import { t } from '../i18n';

/** A limit in its own unit, and in the other one too if any of `readings` was typed in that. */
export function treadLimitText(
  limit: Tread,
  readings: (Tread | null)[],
  write = thresholdText,
): string {
  const other = readings.find((reading) => reading && reading.unit !== limit.unit);
  if (!other) return write(limit);
  return t('report.tires.inBothUnits', {
    own: write(limit),
    other: treadText({ ...limit, unit: other.unit }),
  });
}
