import {
  type FigureCheck,
  type FigureField,
  numberField,
} from '../../components/figures/figureField';
import { wallClock } from '../../domain/basics/text/dates';
import {
  DEEPEST_TREAD,
  isLikelySlip,
  isTreadReading,
  tread,
  treadText,
  type TreadUnit,
  treadValue,
} from '../../domain/basics/tread';
import { patchEntry } from '../../domain/inspection/edits';
import type { Report, ReportTire } from '../../domain/report/report';
import { traitsOf } from '../../domain/templates/vehicleClasses';
import { cleanDotCode, readDotCode } from '../../domain/topics/tires/dot';
import { isLow } from '../../domain/topics/tires/tireFlags';
import { t } from '../../i18n';
import { flagsText } from './tireWords';

interface TiresOfReport extends Pick<Report, 'tires' | 'limits' | 'vehicleClass' | 'createdAt'> {
  /** The unit that the next reading is typed in. */
  unit: TreadUnit;
}
type Point = ReportTire['points'][number];
type FieldName = Pick<FigureField, 'id' | 'label'>;

const PAGE_LENGTH = 19;
/** Car tread is all on the first page. The second reaches the end of the gauge, for trucks. */
const GRID_OF_32NDS = [0, DEEPEST_TREAD['32nds'] + 1 - PAGE_LENGTH].map((first) =>
  Array.from({ length: PAGE_LENGTH }, (_, index) => first + index),
);

export function treadFieldName({ subject, name }: ReportTire, point: Point): FieldName {
  return {
    id: `${subject}/${point.point}`,
    label: t('tires.point', { name, point: point.name.toLowerCase() }),
  };
}

export function dotFieldName({ subject, name }: ReportTire): FieldName {
  return { id: `${subject}/dot`, label: t('tires.dot.field', { name }) };
}

function judgeTread(
  report: TiresOfReport,
  { position }: ReportTire,
  { point }: Point,
  value: number | null,
): FigureCheck {
  const { unit, limits } = report;
  if (value === null) return { edit: patchEntry(`tire:${position}`, { [point]: null }) };
  if (!isTreadReading(value, unit)) {
    return { refusal: t(`tires.treadRange.${unit}`, { most: DEEPEST_TREAD[unit] }) };
  }
  const depth = tread(value, unit);
  return {
    edit: patchEntry(`tire:${position}`, { [point]: depth }),
    badge: isLow(depth, limits)
      ? { tone: 'fail', icon: 'close-circle', label: t('tires.low') }
      : undefined,
    question: isLikelySlip(depth, traitsOf(report).newTreadMm)
      ? t('tires.deepTread', { depth: treadText(depth) })
      : undefined,
  };
}

function treadFields(report: TiresOfReport, tire: ReportTire, before?: ReportTire): FigureField[] {
  const { unit } = report;
  // The pad leaves a tire on its last reading, so it tells here what that reading showed.
  const news =
    before?.finding && t('tires.previousTire', { name: before.name, flags: flagsText(before) });
  return tire.points.map((point, index) =>
    numberField({
      ...treadFieldName(tire, point),
      shortLabel: index === 0 ? tire.name : point.name,
      hint: (index === 0 && news) || t(`tires.pointHint.${unit}`),
      run: 'tread',
      grid: unit === '32nds' ? GRID_OF_32NDS : undefined,
      // A reading in the other unit can be replaced, but its digits mean nothing in this one.
      value: point.depth?.unit === unit ? treadValue(point.depth) : null,
      decimals: unit === 'mm' ? 1 : 0,
      mostDecimals: 1,
      unit: t(`tires.unitAfterFigure.${unit}`),
      judge: (value) => judgeTread(report, tire, point, value),
    }),
  );
}

function judgeDot({ position }: ReportTire, text: string, inspectedOn: Date): FigureCheck {
  const edit = patchEntry(`tire:${position}`, { dot: cleanDotCode(text) });
  if (text.trim() === '') return { edit };
  const date = readDotCode(text, inspectedOn);
  switch (date.status) {
    case 'ok':
      return {
        edit,
        badge: { tone: 'primary', label: t('tires.dot.age', { count: date.ageMonths }) },
        question: date.doubtful && t('tires.dot.shortNumber', date),
      };
    case 'pre-2000':
      return { edit, question: t('tires.dot.threeDigits') };
    case 'future':
      return { refusal: t('tires.dot.future', date) };
    case 'no-date':
      return { refusal: t('tires.dot.noDate') };
    case 'invalid':
      return date.impossibleWeek === undefined
        ? { refusal: t('tires.dot.notADate') }
        : { refusal: t('tires.dot.noSuchWeek', { week: date.impossibleWeek }) };
  }
}

/** Two laps of the vehicle: every tread point, and every DOT date. */
export function tireFigures(report: TiresOfReport): FigureField[] {
  const fitted = report.tires.filter(({ notFitted }) => !notFitted);
  return fitted.flatMap((tire, index): FigureField[] => [
    ...treadFields(report, tire, fitted[index - 1]),
    {
      ...dotFieldName(tire),
      shortLabel: tire.name,
      hint: t('tires.dot.hint'),
      run: 'dot',
      isCode: true,
      text: tire.dot,
      judge: (text) => judgeDot(tire, text, wallClock(report.createdAt).toDate()),
    },
  ]);
}
