import type { Finding } from '../../domain/findings/finding';
import type { Severity } from '../../domain/findings/severity';
import type { Outcome } from '../../domain/items/reportItem';
import type { Recommendation } from '../../domain/signing/signoff';
import { formatDollars, formatPoints } from '../../domain/text/numbers';
import { dotted } from '../../domain/text/phrases';
import { t } from '../../i18n';
import type { Tone } from '../../theme/tones';
import type { BadgeProps } from '../ui/Badge';
import type { IconName } from '../ui/Icon';

/** A status is always an icon and a word as well as a colour. */
interface Look {
  tone: Tone;
  icon: IconName;
  solid?: boolean;
}

export const OUTCOME_LOOKS: Record<Outcome, Look> = {
  pass: { tone: 'pass', icon: 'check-bold' },
  advisory: { tone: 'advisory', icon: 'alert' },
  fail: { tone: 'fail', icon: 'close-thick' },
  na: { tone: 'neutral', icon: 'minus' },
  recorded: { tone: 'primary', icon: 'pencil' },
  notInspected: { tone: 'neutral', icon: 'eye-off-outline' },
};

export const SEVERITY_LOOKS: Record<Severity, Look> = {
  minor: { tone: 'advisory', icon: 'alert-circle' },
  moderate: { tone: 'fail', icon: 'close-circle' },
  major: { tone: 'fail', icon: 'close-circle', solid: true },
  safety: { tone: 'safety', icon: 'alert-octagon', solid: true },
};

export const RECOMMENDATION_LOOKS: Record<Recommendation, Look> = {
  proceed: { tone: 'pass', icon: 'thumb-up' },
  negotiate: { tone: 'advisory', icon: 'handshake' },
  walk_away: { tone: 'fail', icon: 'walk' },
};

export function outcomeBadge(outcome: Outcome): BadgeProps {
  return { ...OUTCOME_LOOKS[outcome], label: t(`findings.outcome.${outcome}`) };
}

export function findingBadge({ advisory, severity }: Finding): BadgeProps {
  if (advisory) return outcomeBadge('advisory');
  return { ...SEVERITY_LOOKS[severity], label: t(`findings.severity.${severity}`) };
}

export function recommendationBadge(recommendation: Recommendation): BadgeProps {
  return {
    ...RECOMMENDATION_LOOKS[recommendation],
    label: t(`findings.recommendation.${recommendation}`),
  };
}

export function safetyBadge(count: number): BadgeProps {
  return { ...(count > 0 && SEVERITY_LOOKS.safety), label: t('findings.safetyCount', { count }) };
}

export function statusBadge(signed: boolean): BadgeProps {
  return signed
    ? { icon: 'lock', label: t('common.signed') }
    : { icon: 'pencil', tone: 'primary', label: t('common.draft') };
}

/** "−7.5 · $280" */
export function findingCost({ points, estimate }: Finding): string {
  return dotted(formatPoints(points), estimate !== null && formatDollars(estimate));
}
