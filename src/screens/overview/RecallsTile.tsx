import type { ReactNode } from 'react';
import type { BadgeProps } from '../../components/ui/Badge';
import type { ReportRecalls } from '../../domain/topics/recalls/reportRecalls';
import { useLookups } from '../../hooks/useLookups';
import { t } from '../../i18n';
import { ToolTile } from './ToolTile';

function recallsBadge({ outcome, campaigns, similar }: ReportRecalls): BadgeProps {
  const count = campaigns.length || similar.length;
  const label = t(`recalls.tile.${outcome}`, { count });
  if (outcome === 'pending') return { icon: 'clock-outline', label };
  if (outcome === 'failed') return { icon: 'cloud-alert', tone: 'advisory', label };
  if (outcome === 'unmatched') return { tone: 'advisory', label };
  if (outcome !== 'found') return { label };
  if (campaigns.length === 0)
    return { tone: 'advisory', label: t('recalls.tile.similar', { count }) };
  return campaigns.some(({ warnings }) => warnings.length > 0)
    ? { icon: 'alert-octagon', tone: 'safety', solid: true, label }
    : { icon: 'alert', tone: 'advisory', label };
}

export function RecallsTile(): ReactNode {
  const { recalls, afterSigning } = useLookups();
  const caption = afterSigning.recalls ? t('recalls.afterSigning') : undefined;
  return (
    <ToolTile
      screen="Recalls"
      icon="bullhorn-outline"
      badge={recallsBadge(recalls)}
      caption={caption}
    />
  );
}
