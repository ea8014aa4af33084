import type { ReportBrake } from '../../domain/report/report';
import { ROTOR_NAMES } from '../../domain/topics/brakes/brakeEntry';
import { t } from '../../i18n';

export function padText({ padPct, padNotVisible }: ReportBrake): string {
  if (padPct !== null) return `${padPct}%`;
  return t(padNotVisible ? 'brakes.notVisible' : 'brakes.notMeasured');
}

export function rotorText({ rotor }: ReportBrake): string {
  return rotor ? ROTOR_NAMES[rotor] : t('brakes.notRated');
}

export function rotorLabel({ padNotVisible }: ReportBrake): string {
  return t(padNotVisible ? 'brakes.rotorOrDrum' : 'brakes.rotor');
}
