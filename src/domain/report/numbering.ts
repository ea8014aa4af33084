import { type Assessment, noteOf } from '../basics/assessment';
import { joined, renewed, sameElements } from '../basics/lists';
import { keeper } from '../basics/remembered';
import type { Draft } from '../inspection/draft';
import { type Album, albumOf } from './album';
import { joinerFor } from './evidence';
import type { Evidence, Finding, ReportPhoto } from './finding';
import { headline } from './headline';
import { inPrintOrder } from './printOrder';
import { byRank } from './ranking';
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

const keepFinding = keeper();

function findingOf(
  { faulted, sectionId, severity, penalty, points }: Charge,
  { title: sectionTitle, weight }: ScoreLine,
  number: number,
  photos: ReportPhoto[],
): Finding {
  const inputs = [number, photos, sectionId, sectionTitle, penalty, weight];
  return keepFinding<Finding>(faulted, inputs, (outdated) => {
    const { subject, fault, remarks } = faulted;
    const note = noteOf(faulted);
    return {
      number,
      subject,
      title: outdated?.title ?? headline(faulted, fault, note),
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
  });
}

function numberAll(sheet: ScoreSheet, album: Album, outdated?: NumberedSheet): NumberedSheet {
  const ranked = joined(sheet.filed.map(({ charges }) => charges)).sort(byRank);
  const numbered: NumberedSheet = { findings: [], photos: [], groups: [] };
  const findings = new Map<Assessment<unknown>, Finding>();
  for (const { line, groups } of inPrintOrder(sheet)) {
    ranked.forEach((charge, rank) => {
      if (charge.sectionId !== line?.id) return;
      const { subject, title } = charge.faulted;
      const photos = album(subject, numbered.photos.length + 1, title, line.title);
      const finding = findingOf(charge, line, rank + 1, photos);
      findings.set(charge.faulted, finding);
      numbered.findings[rank] = finding;
      numbered.photos.push(...photos);
    });
    for (const filed of groups) {
      const place = sheet.filed.indexOf(filed);
      const first = numbered.photos.length + 1;
      const group = numberGroup(filed, findings, album, first, outdated?.groups[place]);
      numbered.groups[place] = group;
      numbered.photos.push(...group.photos);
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
