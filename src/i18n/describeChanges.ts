import { t } from '.';
import type { ReportCorrection } from '../domain/report/report';

/** One line for each change, and never none. */
export function changeLines({ changes, takesInAddendum }: ReportCorrection): string[] {
  const lines = takesInAddendum ? [...changes, t('corrections.takesInAddendum')] : changes;
  return lines.length > 0 ? lines : [t('corrections.noChanges')];
}
