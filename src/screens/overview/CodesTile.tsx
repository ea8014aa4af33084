import type { ReactNode } from 'react';
import { findingsBadge } from '../../components/inspections/tools';
import type { BadgeProps } from '../../components/ui/Badge';
import type { ReportScan } from '../../domain/report/report';
import { useReport } from '../../hooks/useInspection';
import { t } from '../../i18n';
import { ToolTile } from './ToolTile';

function warning(label: string): BadgeProps {
  return { tone: 'advisory', icon: 'alert', label };
}

/** There is room for one fact, so it is the one that matters most. */
function scanBadge({ state, codes, lampOn, clearedNotice, noCodes }: ReportScan): BadgeProps {
  if (state === 'notRecorded') return { label: t('codes.tile.notRecorded') };
  if (state === 'noScan') return { icon: 'minus', label: t('codes.tile.noScan') };
  if (state === 'cleanElsewhere') return { tone: 'primary', label: t('codes.tile.none') };
  if (state === 'partial') return warning(t('codes.tile.partial'));
  const count = t('codes.tile.codes', { count: codes.length });
  if (codes.some(({ kind }) => kind === 'stored')) {
    return { tone: 'fail', icon: 'close-circle', label: count };
  }
  if (lampOn) return warning(t('codes.tile.lampOn'));
  if (clearedNotice) return warning(t('codes.tile.cleared'));
  if (codes.length > 0) return warning(count);
  return { tone: 'primary', label: t(noCodes ? 'codes.tile.none' : 'codes.tile.noneStored') };
}

export function CodesTile(): ReactNode {
  const badge = useReport(
    ({ scan, codes }) =>
      findingsBadge(codes, () => t('codes.tile.codes', { count: codes.length })) ?? scanBadge(scan),
  );
  return <ToolTile screen="Codes" icon="engine-outline" badge={badge} />;
}
