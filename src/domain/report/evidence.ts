import { type Assessment, noteOf } from '../basics/assessment';
import type { SubjectKind } from '../basics/subject';
import type { JudgedItem } from '../topics/items/assessItem';
import { optionalReading } from '../topics/items/observeItem';
import type { Evidence, Finding, ReportPhoto } from './finding';
import type { DraftItem } from './report';

type Joiner<Result> = (
  assessment: Assessment<Result>,
  sectionTitle: string,
  photos: ReportPhoto[],
  finding: Finding | null,
) => Evidence;

const joinResult: Joiner<unknown> = (assessment, sectionTitle, photos, finding) => {
  const { subject, title, result } = assessment;
  const note = noteOf(assessment);
  return Object.assign({ subject, title, sectionTitle, note, photos, finding }, result);
};

const NO_FIGURE = [optionalReading(null)];
const NONE_ABSENT: string[] = [];

/** Spelled out, since most items are bare checks, and with no JIT a literal's constants cost nothing. */
const joinItem: Joiner<JudgedItem> = (assessment, sectionTitle, photos, finding) => {
  const { result } = assessment;
  const { definition, answer, particulars } = result;
  const bare: DraftItem = {
    subject: assessment.subject,
    title: assessment.title,
    sectionTitle,
    note: answer.note && noteOf(assessment),
    photos,
    finding,
    kind: definition.kind,
    definition,
    answer,
    others: result.others,
    grade: result.grade,
    outcome: result.outcome,
    penalties: assessment.fault?.penalties ?? definition.penalty,
    skipReason: '',
    oneOff: false,
    inspectorsCall: false,
    readings: NO_FIGURE,
    absentReadings: NONE_ABSENT,
    working: '',
    checksOdometer: false,
    whyUngraded: '',
    unit: '',
    decimals: 0,
    words: '',
    makersLimit: null,
    partlyChecked: false,
  };
  return particulars ? Object.assign(bare, particulars) : bare;
};

/** Makes a subject of the Report from its assessment and its evidence. */
export function joinerFor(kind: SubjectKind): Joiner<unknown> {
  return kind === 'item' ? (joinItem as Joiner<unknown>) : joinResult;
}
