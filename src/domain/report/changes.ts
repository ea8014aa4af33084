import { SEVERITIES } from '../basics/severity';
import { kindOf } from '../basics/subject';
import { excerpt, whereTheyDiffer } from '../basics/text/excerpts';
import type {
  Baseline,
  StatedPhoto,
  StatedSubject,
  Statement,
  Statements,
} from '../inspection/baseline';
import { coverStatements } from './changesCover';
import { statedSubjects } from './changesSubjects';
import { OUTCOME_NAMES } from '../topics/items/assessItem';
import type { Report } from './report';

/** The signature is no part of it, since a correction always has a new one. */
export function baselineOf(report: Report): Baseline {
  const photos = report.photos.map(({ id, subject, subjectTitle: title, caption, marks }) => {
    const drawn = marks.map(({ shape, color, from, to }) => [
      shape,
      color,
      from.x,
      from.y,
      to.x,
      to.y,
    ]);
    return [id, { subject, title, caption, marks: drawn.join(' ') }] as const;
  });
  return {
    cover: coverStatements(report),
    subjects: statedSubjects(report),
    photos: Object.fromEntries(photos),
  };
}

type Pair<Part> = [key: string, was: Part | undefined, now: Part | undefined];

function paired<Part>(
  before: Record<string, Part> = {},
  after: Record<string, Part> = {},
): Pair<Part>[] {
  return Object.keys({ ...after, ...before }).map((key) => [key, before[key], after[key]]);
}

/** Users' sentences, which would run into ours. */
const QUOTED = ['note', 'answer', 'reason', 'skipReason', 'terms', 'caption', 'name', 'headline'];

function arrow(key: string, before = '', after = ''): string {
  const [was, now] = whereTheyDiffer(before, after).map((text) => {
    if (!text) return key === 'result' ? OUTCOME_NAMES.notInspected : 'none';
    return QUOTED.includes(key) ? `“${text}”` : text;
  });
  return was === now ? 'changed' : `${was} → ${now}`;
}

function differences(before?: Statements, after?: Statements): (Statement & { key: string })[] {
  return paired(before, after).flatMap(([key, was, now]) =>
    (was?.fact ?? was?.text) === (now?.fact ?? now?.text)
      ? []
      : { key, label: (now ?? was)?.label ?? '', text: arrow(key, was?.text, now?.text) },
  );
}

interface SubjectChange {
  line: string;
  /** A finding came, went or took another severity. */
  regraded: boolean;
  worst: number;
}

/** One line, however much of the subject changed. */
function subjectChange([subject, was, now]: Pair<StatedSubject>): SubjectChange[] {
  const found = differences(was?.says, now?.says);
  const latest = now ?? was;
  if (!latest || found.length === 0) return [];
  const findings = [was?.finding, now?.finding].filter((finding) => !!finding);
  const lone = findings.length === 1 ? findings[0] : undefined;
  // These exist only once the inspector makes them, so they have no blank state to compare with.
  const whole = !(was && now) && (kindOf(subject) === 'pin' || 'name' in latest.says);
  const details = found
    .filter(({ key }) => !(lone && key === 'severity'))
    .filter(({ key }) => key !== 'headline' || found.length === 1)
    .map(({ label, text }) => `${label} ${text}`.trim())
    .join('; ');

  let line = `${excerpt(latest.title)}: ${details}`;
  if (lone) {
    const event = `Finding ${now?.finding ? 'added' : 'removed'}: ${lone.headline} (${lone.severity})`;
    line = whole || !details ? event : `${event}; ${details}`;
  } else if (whole) {
    const noun = kindOf(subject) === 'question' ? 'Question' : 'Item';
    line = `${noun} ${now ? 'added' : 'removed'}: ${excerpt(latest.title)}`;
  }
  const worst = Math.max(-1, ...findings.map(({ severity }) => SEVERITIES.indexOf(severity)));
  return [{ line, worst, regraded: found.some(({ key }) => key === 'severity') }];
}

function photoChanges([, was, now]: Pair<StatedPhoto>): string[] {
  const title = excerpt((now ?? was)?.title ?? '');
  if (!was || !now) return [`Photo ${now ? 'added' : 'removed'}: ${title}`];
  const marking = was.marks ? 'changed' : 'added';
  return [
    was.subject !== now.subject && `Photo moved: ${excerpt(was.title)} → ${title}`,
    was.marks !== now.marks && `Photo marks ${now.marks ? marking : 'removed'}: ${title}`,
    was.caption !== now.caption &&
      `Photo caption, ${title}: ${arrow('caption', was.caption, now.caption)}`,
  ].filter((line) => line !== false);
}

function eachOnce(lines: string[]): string[] {
  const counts = new Map<string, number>();
  for (const line of lines) counts.set(line, (counts.get(line) ?? 0) + 1);
  return [...counts].map(([line, count]) => (count > 1 ? `${line} (×${count})` : line));
}

/** What a correction says that its original did not, worst first, in words for the buyer. */
export function changesSince(baseline: Baseline, report: Report): string[] {
  const today = baselineOf(report);
  const subjects = paired(baseline.subjects, today.subjects)
    .flatMap(subjectChange)
    .sort((a, b) => b.worst - a.worst);
  return eachOnce([
    ...subjects.filter(({ regraded }) => regraded).map(({ line }) => line),
    ...differences(baseline.cover, today.cover).map(({ label, text }) => `${label}: ${text}`),
    ...subjects.filter(({ regraded }) => !regraded).map(({ line }) => line),
    ...paired(baseline.photos, today.photos).flatMap(photoChanges),
  ]);
}
