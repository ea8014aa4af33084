import type { Severity } from '../../domain/basics/severity';
import { formatDollars, formatPoints } from '../../domain/basics/text/numbers';
import { dotted } from '../../domain/basics/text/phrases';
import type { Finding } from '../../domain/report/finding';
import type { Outcome } from '../../domain/topics/items/assessItem';
import type { Recommendation } from '../../domain/topics/signoff/signoff';
import { t } from '../../i18n';
import { STATUS_TONES, type StatusTone } from '../../theme/statusTones';
import type { BadgeProps } from '../ui/Badge';
import type { IconName } from '../ui/Icon';

/** A status is always an icon and a word as well as a colour. */
interface Look extends StatusTone {
  icon: IconName;
}

export const OUTCOME_LOOKS: Record<Outcome, Look> = {
  pass: { ...STATUS_TONES.pass, icon: 'check-bold' },
  advisory: { ...STATUS_TONES.advisory, icon: 'alert' },
  fail: { ...STATUS_TONES.fail, icon: 'close-thick' },
  na: { ...STATUS_TONES.na, icon: 'minus' },
  recorded: { ...STATUS_TONES.recorded, icon: 'pencil' },
  reference: { ...STATUS_TONES.reference, icon: 'information-outline' },
  ungraded: { ...STATUS_TONES.ungraded, icon: 'help-circle-outline' },
  notInspected: { ...STATUS_TONES.notInspected, icon: 'eye-off-outline' },
};

export const SEVERITY_LOOKS: Record<Severity, Look> = {
  minor: { ...STATUS_TONES.minor, icon: 'alert-circle' },
  moderate: { ...STATUS_TONES.moderate, icon: 'close-circle' },
  major: { ...STATUS_TONES.major, icon: 'close-circle' },
  safety: { ...STATUS_TONES.safety, icon: 'alert-octagon' },
};

const RECOMMENDATION_LOOKS: Record<Recommendation, Look> = {
  proceed: { ...STATUS_TONES.proceed, icon: 'thumb-up' },
  negotiate: { ...STATUS_TONES.negotiate, icon: 'handshake' },
  walk_away: { ...STATUS_TONES.walk_away, icon: 'walk' },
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

export function damageBadge(damage: 'altered' | 'unopenable'): BadgeProps {
  return { icon: 'file-alert', tone: 'fail', label: t(`damage.${damage}`) };
}

export interface Standing {
  signed: boolean;
  corrects: boolean;
  replaced: boolean;
}

export function statusBadge({ signed, corrects, replaced }: Standing): BadgeProps {
  if (replaced) return { icon: 'history', tone: 'advisory', label: t('corrections.replaced') };
  return signed
    ? { icon: 'lock', label: t(corrects ? 'corrections.corrected' : 'common.signed') }
    : {
        icon: 'pencil',
        tone: 'primary',
        label: t(corrects ? 'corrections.draftTitle' : 'common.draft'),
      };
}

export function pointsCost(points: number): string {
  return points > 0 ? formatPoints(points) : t('findings.noPoints');
}

/** "−7.5 · $280" */
export function findingCost({ points, estimate }: Finding): string {
  return dotted(pointsCost(points), estimate !== null && formatDollars(estimate));
}
