import { type Assessment, type Coverage, coverageOf } from '../basics/assessment';
import type { Limits } from '../basics/limits';
import { keeper, remembered } from '../basics/remembered';
import { idOf, kindOf, type SubjectKind } from '../basics/subject';
import { wallClock } from '../basics/text/dates';
import { axleOf } from '../basics/wheels';
import type { Panel } from '../drawings/panels';
import { leavesOut } from '../templates/surveys';
import type { SectionRole } from '../templates/template';
import { traitsOf } from '../templates/vehicleClasses';
import { viewsFor } from '../templates/views';
import { assessBrake, type BrakeResult } from '../topics/brakes/assessBrake';
import { assessCode, type CodeResult } from '../topics/codes/assessCode';
import { assessScan, reportCodes, type ScanResult } from '../topics/codes/assessScan';
import type { JudgedItem } from '../topics/items/assessItem';
import { assessPanel, type PanelResult, summarizePaint } from '../topics/paint/assessPaint';
import type { PanelEntry } from '../topics/paint/panelEntry';
import { assessPins, type PinResult } from '../topics/pins/assessPins';
import type { QuestionResult } from '../topics/questions/questionEntry';
import { assessTire, type TireResult } from '../topics/tires/assessTire';
import { assessSections } from './assessSections';
import { type Draft, withoutAnswers } from './draft';
import { paintDrawingOf, paintedPanels, pinsOf, shownDrawings } from './draftDrawings';
import { brakeTypeOf } from './drumAxles';
import { hasDualRear } from './dualRear';
import { entriesOfKind, entryOrBlank } from './entries';
import type { LeftOut } from './listedItems';
import { factsOf } from './vehicleFacts';

/** Subjects of one kind that print and count together. */
export interface SubjectGroup<Result> {
  /** A section, the section that holds a role, or a heading, which is scored once it has a finding. */
  under: { sectionId: string } | { role: SectionRole } | { heading: string };
  subjects: Assessment<Result>[];
  coverage?: Coverage;
  /** Those that this vehicle does not have. */
  leftOut?: LeftOut[];
}

/** What each kind of subject says of itself in the Report. */
export interface SubjectResults {
  view: Record<never, never>;
  question: QuestionResult;
  item: JudgedItem;
  tire: TireResult;
  brake: BrakeResult;
  panel: PanelResult;
  pin: PinResult;
  scan: ScanResult;
  code: CodeResult;
}

/** Nearly every photo is an item's, so the subjects of the others are picked out once. */
const photographedBesideItems = remembered((photos: Draft['photos']) =>
  photos
    .filter((photo) => !photo.subject.startsWith('item:') && !photo.deleted)
    .map(({ subject }) => subject),
);

function photographed({ photos }: Draft, kind: Exclude<SubjectKind, 'item'>): string[] {
  return photographedBesideItems(photos)
    .filter((subject) => kindOf(subject) === kind)
    .map(idOf);
}

/** For each kind: which subjects a draft has, and its topic's rules applied to their entries. */
const KINDS: {
  [Kind in SubjectKind]: (draft: Draft, limits: Limits) => SubjectGroup<SubjectResults[Kind]>[];
} = {
  view(draft) {
    const views = viewsFor(
      traitsOf(draft.template).views,
      factsOf(draft),
      photographed(draft, 'view'),
    );
    const subjects = views.map(({ id, title }) => ({
      subject: `view:${id}` as const,
      title,
      result: {},
    }));
    return [{ under: { heading: 'Vehicle' }, subjects }];
  },

  question({ entries }) {
    const subjects = entriesOfKind(entries, 'question')
      .sort(([, a], [, b]) => a.order - b.order)
      .map(([id, { text, answer }], index) => ({
        subject: `question:${id}` as const,
        title: text.trim() || `Question ${index + 1}`,
        result: { answer: answer.trim() },
      }));
    return [{ under: { heading: 'Client questions' }, subjects }];
  },

  item(draft, limits) {
    const [brakes] = assessOnce('brake', draft, limits);
    return assessSections(draft, brakes?.subjects ?? []);
  },

  tire(draft, limits) {
    const { tires, dualTires = tires, treadPointNames: pointNames } = traitsOf(draft.template);
    const dualRear = hasDualRear(draft);
    const rules = {
      ...limits,
      pointNames,
      dualRear,
      inspectedOn: wallClock(draft.createdAt).toDate(),
    };
    const subjects = (dualRear ? dualTires : tires).map((position) =>
      assessTire(position, entryOrBlank(draft.entries, `tire:${position}`), rules),
    );
    const fitted = subjects.filter(({ result }) => !result.notFitted);
    const coverage = coverageOf(fitted.map(({ result }) => result.inspected));
    return [{ under: { role: 'tires' }, subjects, coverage }];
  },

  brake(draft, limits) {
    const subjects = traitsOf(draft.template).brakes.map((corner) =>
      assessBrake(
        corner,
        brakeTypeOf(draft, axleOf(corner)),
        entryOrBlank(draft.entries, `brake:${corner}`),
        limits,
      ),
    );
    const coverage = coverageOf(subjects.map(({ result }) => result.inspected));
    return [{ under: { role: 'brakes' }, subjects, coverage }];
  },

  panel(draft, limits) {
    const drawing = paintDrawingOf(draft);
    if (!drawing) return [];
    const entryOf = (panel: Panel): PanelEntry => entryOrBlank(draft.entries, `panel:${panel}`);
    const panels = paintedPanels(draft);
    const { median } = summarizePaint(panels.map(entryOf), limits);
    const subjects = panels.map((panel) =>
      assessPanel(panel, entryOf(panel), { drawing, median, limits }),
    );
    // The whole survey counts once.
    return [{ under: { role: 'body' }, subjects, coverage: coverageOf([median !== null]) }];
  },

  pin(draft) {
    const pins = pinsOf(draft);
    const subjects = shownDrawings(draft).flatMap((drawing) => assessPins(pins, drawing));
    return [{ under: { role: 'body' }, subjects }];
  },

  scan(draft) {
    const { entries } = draft;
    const { odometerUnit } = entryOrBlank(entries, 'details');
    const hasPhotos = photographed(draft, 'scan').length > 0;
    const tooOld = factsOf(draft).modelYear === 'before1975';
    const subjects = [
      assessScan(entryOrBlank(entries, 'scan'), { odometerUnit, hasPhotos, tooOld }),
    ];
    return [{ under: { heading: 'Codes' }, subjects }];
  },

  code(draft) {
    const { entries } = draft;
    const scanned = reportCodes(entryOrBlank(entries, 'scan'));
    // A code that the inspector worked on outlives the read that found it.
    const codes = new Set([
      ...scanned.map(({ code }) => code),
      ...entriesOfKind(entries, 'code').flatMap(([code, { note, severityChoice }]) =>
        note.trim() || severityChoice ? code : [],
      ),
      ...photographed(draft, 'code'),
    ]);
    const subjects = [...codes].map((code) =>
      assessCode(code, entryOrBlank(entries, `code:${code}`), scanned),
    );
    return [{ under: { heading: 'Codes' }, subjects }];
  },
};

const keeperFor = remembered(keeper);

/** Only items are shown the items' answers, so an answer regrades no other kind. */
function assessOnce<Kind extends SubjectKind>(
  kind: Kind,
  draft: Draft,
  limits: Limits,
): SubjectGroup<SubjectResults[Kind]>[] {
  const assess = KINDS[kind];
  const shown = kind === 'item' ? draft : withoutAnswers(draft);
  return keeperFor(assess)(shown, [limits], () => assess(shown, limits));
}

export function assessKind<Kind extends SubjectKind>(
  kind: Kind,
  draft: Draft,
  limits: Limits,
): SubjectGroup<SubjectResults[Kind]>[] {
  return leavesOut(draft.template, kind) ? [] : assessOnce(kind, draft, limits);
}
