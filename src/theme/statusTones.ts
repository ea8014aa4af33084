import type { Severity } from '../domain/basics/severity';
import type { WheelStatus } from '../domain/report/wheelStatus';
import type { Outcome } from '../domain/topics/items/assessItem';
import type { Recommendation } from '../domain/topics/signoff/signoff';
import type { Tone } from './tones';

export interface StatusTone {
  tone: Tone;
  solid?: boolean;
}

/** Shared by the screens and the PDFs, so that a status has one colour everywhere. */
export const STATUS_TONES: Record<Outcome | Severity | Recommendation, StatusTone> = {
  pass: { tone: 'pass' },
  advisory: { tone: 'advisory' },
  fail: { tone: 'fail' },
  na: { tone: 'neutral' },
  recorded: { tone: 'primary' },
  reference: { tone: 'neutral' },
  ungraded: { tone: 'primary' },
  notInspected: { tone: 'neutral' },
  minor: { tone: 'advisory' },
  moderate: { tone: 'fail' },
  major: { tone: 'fail', solid: true },
  safety: { tone: 'safety', solid: true },
  proceed: { tone: 'pass' },
  negotiate: { tone: 'advisory' },
  walk_away: { tone: 'fail' },
};

/** The outcome whose look a tire's or brake's status takes. */
export const WHEEL_OUTCOMES: Record<WheelStatus, Outcome> = {
  flagged: 'fail',
  noFlags: 'pass',
  noted: 'recorded',
  partlyMeasured: 'notInspected',
  notInspected: 'notInspected',
  notFitted: 'na',
};
