import { type Assessment, noteOf } from '../basics/assessment';
import { renewed, sameElements } from '../basics/lists';
import { keeper } from '../basics/remembered';
import type { Draft } from '../inspection/draft';
import { type Album, albumOf } from './album';
import { joinerFor } from './evidence';
import type { Evidence, Finding, ReportPhoto } from './finding';
import { headline } from './headline';
import { inPrintOrder } from './printOrder';
import type { Charge, Filed, ScoreLine, ScoreSheet } from './scoreSheet';

interface NumberedGroup {
  /** All that it was made from. */
  inputs: unknown[];
  subjects: Assessment<unknown>[];
  /** One for each subject. */
  evidence: Evidence[];
  /** Those of the subjects that are no finding. */
  photos: ReportPhoto[];
}

interface NumberedSheet {
  /** Worst first. */
  findings: Finding[];
  byFault: Map<Assessment<unknown>, Finding>;
  photos: ReportPhoto[];
  /** As they were filed. */
  groups: NumberedGroup[];
}

function evidenceOf(
  { subjects, evidence }: NumberedGroup,
  assessment: Assessment<unknown>,
  likelyIndex: number,
): Evidence | undefined {
  return evidence[
    subjects[likelyIndex] === assessment ? likelyIndex : subjects.indexOf(assessment)
  ];
}

function numberGroup(
  { kind, line: { title: sectionTitle }, subjects, charges }: Filed,
  findings: Map<Assessment<unknown>, Finding>,
  album: Album,
  first: number,
  outdated: NumberedGroup | undefined,
): NumberedGroup {
  const ownFindings = charges.map(({ faulted }) => findings.get(faulted));
  const inputs = [subjects, sectionTitle, album, first, ...ownFindings];
  if (outdated && sameElements(outdated.inputs, inputs)) return outdated;

  const join = joinerFor(kind);
  const numbered: ReportPhoto[] = [];
  const evidence = subjects.map((assessment, index) => {
    const { subject, title, fault } = assessment;
    const finding = (fault && findings.get(assessment)) ?? null;
    const photos = finding?.photos ?? album(subject, first + numbered.length, title, sectionTitle);
    if (!finding && photos.length > 0) numbered.push(...photos);
    const before = outdated && evidenceOf(outdated, assessment, index);
    const holds = before?.photos === photos && before.finding === finding;
    return holds && before.sectionTitle === sectionTitle
      ? before
      : join(assessment, sectionTitle, photos, finding);
  });
  return { inputs, subjects, evidence: renewed(outdated?.evidence, evidence), photos: numbered };
}

function findingOf(
  { faulted, severity, penalty, points }: Charge,
  { id: sectionId, title: sectionTitle, weight }: ScoreLine,
  number: number,
  photos: ReportPhoto[],
  before: Finding | undefined,
): Finding {
  const holds = before?.number === number && before.photos === photos;
  // The fault and the frozen template settle all the rest.
  if (holds && before.penalty === penalty && before.sectionTitle === sectionTitle) return before;
  const { subject, fault, remarks } = faulted;
  const note = noteOf(faulted);
  return {
    number,
    subject,
    title: before?.title ?? headline(faulted, fault, note),
    detail: fault.detail,
    note,
    sectionId,
    sectionTitle,
    severity,
    advisory: fault.advisory ?? false,
    penalty,
    weight,
    points,
    estimate: remarks?.estimate ?? null,
    photos,
  };
}

function numberAll(sheet: ScoreSheet, album: Album, outdated?: NumberedSheet): NumberedSheet {
  const numbered: NumberedSheet = { findings: [], byFault: new Map(), photos: [], groups: [] };
  const { findings, byFault, photos, groups } = numbered;
  for (const chapter of inPrintOrder(sheet)) {
    chapter.findings.forEach(({ charge, line, number }) => {
      const { faulted } = charge;
      const own = album(faulted.subject, photos.length + 1, faulted.title, line.title);
      const finding = findingOf(charge, line, number, own, outdated?.byFault.get(faulted));
      findings[number - 1] = finding;
      byFault.set(faulted, finding);
      photos.push(...own);
    });
    for (const filed of chapter.groups) {
      const place = sheet.filed.indexOf(filed);
      const group = numberGroup(filed, byFault, album, photos.length + 1, outdated?.groups[place]);
      groups[place] = group;
      photos.push(...group.photos);
    }
  }
  return numbered;
}

const keepSheet = keeper();

/** Numbers the findings and photos of a full sheet. What an edit left alone stays the same object. */
export function numberSheet(sheet: ScoreSheet, { template, photos }: Draft): NumberedSheet {
  return keepSheet<NumberedSheet>(template, [sheet, photos], (outdated) =>
    numberAll(sheet, albumOf(photos), outdated),
  );
}
