import { SEVERITY_LOOKS } from '../../components/findings/looks';
import type { BadgeProps } from '../../components/ui/Badge';
import type { Flag } from '../../domain/basics/flags';
import type { ReportBrake } from '../../domain/report/report';
import { ROTOR_NAMES } from '../../domain/topics/brakes/brakeEntry';
import { t } from '../../i18n';

export function padText({ type, padPct, padNotVisible }: ReportBrake): string {
  if (padPct !== null) return `${padPct}%`;
  return t(padNotVisible ? `brakes.${type}.unseen` : 'brakes.notMeasured');
}

export function rotorText({ rotor }: ReportBrake): string {
  return rotor ? ROTOR_NAMES[rotor] : t('brakes.notRated');
}

export function rotorLabel({ type, padNotVisible }: ReportBrake): string {
  return t(type === 'disc' && padNotVisible ? 'brakes.rotorOrDrum' : `brakes.${type}.rotor`);
}

export function flagBadge(flag: Flag | null): BadgeProps | undefined {
  return flag ? { ...SEVERITY_LOOKS[flag.severity], label: flag.title } : undefined;
}
