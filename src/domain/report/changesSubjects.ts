import { type Flagged, isDefect } from '../basics/flags';
import { SEVERITY_NAMES } from '../basics/severity';
import { SUBJECT_KINDS, type SubjectKind } from '../basics/subject';
import { formatDateTime } from '../basics/text/dates';
import { formatDollars, formatFigure, withUnit } from '../basics/text/numbers';
import { midSentence } from '../basics/text/phrases';
import { treadText } from '../basics/tread';
import { ROTOR_NAMES } from '../topics/brakes/brakeEntry';
import { isUnanswered, OUTCOME_NAMES } from '../topics/items/assessItem';
import { PIN_TYPE_NAMES } from '../topics/pins/pinEntry';
import { allStated, type Baseline, stated, type Statements } from '../inspection/baseline';
import { type Evidence, hasOwnSeverity } from './finding';
import type { Report, ReportBrake, ReportItem, ReportPin, ReportScan, ReportTire } from './report';

function figure(
  key: string,
  label: string,
  value: number | null,
  unit = '',
  decimals = 0,
): Statements {
  const text = value !== null && withUnit(formatFigure(value, decimals), unit);
  return stated(key, label, text, [value, unit]);
}

function itemSays(item: ReportItem): Statements[] {
  const { outcome, readings } = item;
  const makersLimits = readings.map(({ makersLimit }) => [makersLimit.min, makersLimit.max]);
  return [
    stated('name', 'name', item.oneOff && item.title),
    stated('result', '', !isUnanswered(item) && OUTCOME_NAMES[outcome], outcome),
    ...readings.map(({ label, figure: value }, index) =>
      figure(`figure:${index}`, label || 'figure', value, item.unit, item.decimals),
    ),
    stated('words', '', item.words),
    stated('makersLimit', 'maker’s limit', item.makersLimit, makersLimits),
    stated('skipReason', 'reason', item.skipReason),
  ];
}

function tireSays({ notFitted, points, dot }: ReportTire): Statements[] {
  return [
    stated('notFitted', 'marked', notFitted && 'not fitted', notFitted),
    ...points.map(({ point, name, depth }) =>
      stated(point, `${midSentence(name)} tread`, depth && treadText(depth), [
        depth?.mm,
        depth?.unit,
      ]),
    ),
    stated('dot', 'DOT', dot.trim()),
  ];
}

function brakeSays(brake: ReportBrake): Statements[] {
  const drum = brake.type === 'drum';
  const [pad, rotor] = drum ? ['shoe', 'drum'] : ['pad', 'rotor'];
  return [
    stated('type', '', drum ? 'Drum' : 'Disc', brake.type),
    brake.padNotVisible
      ? stated('pad', pad, 'not seen', null)
      : figure('pad', pad, brake.padPct, '%'),
    stated('rotor', rotor, brake.rotor && ROTOR_NAMES[brake.rotor], brake.rotor),
    figure('rotorMm', 'rotor thickness', brake.rotorMm, 'mm'),
    figure('rotorMinMm', 'rotor minimum', brake.rotorMinMm, 'mm'),
  ];
}

function pinSays({ type, size, place, drawing, x, y }: ReportPin): Statements[] {
  return [
    stated('type', '', PIN_TYPE_NAMES[type], type),
    figure('size', 'size', size?.value ?? null, size?.unit),
    stated('place', 'position', place || 'on the diagram', [drawing, x, y, place]),
  ];
}

function scanSays({ state, headline, adapter, codes, noScanReason }: ReportScan): Statements[] {
  const read = adapter && `${formatDateTime(adapter.readAt)} with ${adapter.name}`;
  return [
    stated('state', '', headline, state),
    ...codes.map(({ code, kind, source }) =>
      stated(
        `${kind}:${code}`,
        `${kind} code`,
        source === 'manual' ? `${code} (typed)` : code,
        source,
      ),
    ),
    stated('read', 'read', read, [adapter?.readAt, adapter?.name]),
    stated('skipReason', 'reason', noScanReason),
  ];
}

/**
 * Its wording is not compared. Two choices show nowhere else: tapped defects, and a severity that
 * was raised to what the figures now give, which puts the note before them.
 */
function headlineSays(part: Evidence & Partial<Flagged>): Statements {
  const { finding, flags = [] } = part;
  const defects = flags.filter(isDefect).map(({ code }) => code);
  const noteLeads = flags.length > 0 && !hasOwnSeverity(part) && finding?.title.includes('; ');
  return stated('headline', 'headline', finding?.title, [defects, noteLeads]);
}

function remarks({ finding, note }: Evidence): Statements[] {
  const estimate = finding?.estimate ?? null;
  return [
    stated('severity', 'severity', finding && SEVERITY_NAMES[finding.severity], finding?.severity),
    stated('estimate', 'estimate', estimate !== null && formatDollars(estimate), estimate),
    stated('note', 'note', note.trim()),
  ];
}

type Said = [Evidence, Statements[]];

function each<Part extends Evidence>(parts: Part[], says: (part: Part) => Statements[]): Said[] {
  return parts.map((part) => [part, says(part)]);
}

const SAID: Record<SubjectKind, (report: Report) => Said[]> = {
  view: ({ views }) => each(views, () => []),
  question: ({ questions }) =>
    each(questions, ({ title, answer }) => [
      stated('name', 'question', title),
      stated('answer', 'answer', answer),
    ]),
  item: ({ sections }) => sections.flatMap(({ items }) => each(items, itemSays)),
  tire: ({ tires }) => each(tires, tireSays),
  brake: ({ brakes }) => each(brakes, brakeSays),
  panel: ({ paint }) =>
    each(paint?.panels ?? [], ({ microns }) => [figure('microns', 'thickness', microns, 'µm')]),
  pin: ({ pins }) => each(pins, pinSays),
  scan: ({ scan }) => each([scan], scanSays),
  // The scan lists them.
  code: ({ codes }) => each(codes, () => []),
};

/** What the report says of each subject. One of which it says nothing is left out. */
export function statedSubjects(report: Report): Baseline['subjects'] {
  const all = SUBJECT_KINDS.flatMap((kind) => SAID[kind](report));
  const uses = new Map<string, number>();
  for (const [{ title }] of all) uses.set(title, (uses.get(title) ?? 0) + 1);
  const subjects = all.map(([part, own]) => {
    const { subject, finding, sectionTitle } = part;
    const state = {
      title: uses.get(part.title) === 1 ? part.title : `${part.title} (${sectionTitle})`,
      ...(finding && { finding: { headline: finding.title, severity: finding.severity } }),
      says: allStated([...own, ...remarks(part), headlineSays(part)]),
    };
    return [subject, state] as const;
  });
  return Object.fromEntries(subjects.filter(([, { says }]) => Object.keys(says).length > 0));
}
