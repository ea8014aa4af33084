import type { DrawingId } from '../drawings/drawings';
import type { Equipment } from '../drawings/equipment';
import { towing } from '../templates/catalogue/towing';
import { wheels } from '../templates/catalogue/wheels';
import type { TemplateItem } from '../templates/template';
import { valuesOf } from '../topics/vehicle/knownFacts';
import type { Report, ReportItem } from './report';
import { pinsOn } from './subjects';

const ROOF_RACK = ['Left roof rack', 'Right roof rack'];
const GLASS_BEHIND_CAB = [
  'Left side door window',
  'Right side door window',
  'Left quarter window',
  'Right quarter window',
  'Rear window',
];

function answerTo({ sections }: Report, { id }: TemplateItem): ReportItem | undefined {
  return sections.flatMap(({ items }) => items).find(({ subject }) => subject === `item:${id}`);
}

function hasHitch(report: Report): boolean {
  const outcome = answerTo(report, towing.hitch)?.outcome;
  return outcome === 'pass' || outcome === 'advisory' || outcome === 'fail';
}

/** It takes a reading, since a finding or a note may say that the spare is missing. */
function hasSpare(report: Report): boolean {
  const spare = report.tires.find(({ position }) => position === 'spare');
  if (spare?.notFitted) return false;
  const pressure = answerTo(report, wheels.sparePressure)?.readings[0]?.figure ?? null;
  return pressure !== null || !!(spare?.dot || spare?.points.some(({ depth }) => depth));
}

function carriesPassengers({ vehicle }: Report): boolean {
  const body = vehicle.fields.body.value;
  return /mini-?van|passenger|wagon/i.test(body) && !/cargo/i.test(body);
}

/** A part that only some such vehicles have is drawn once the report shows it, or has a pin on it. */
export function equipmentOf(report: Report, drawing: DrawingId): Equipment {
  const unvouched = [
    ...ROOF_RACK,
    ...(hasHitch(report) ? [] : ['Trailer hitch']),
    ...(hasSpare(report) ? [] : ['Spare tire']),
    ...(drawing === 'van' && !carriesPassengers(report) ? GLASS_BEHIND_CAB : []),
  ];
  const pinned = pinsOn(report, drawing).map(({ place }) => place);
  return {
    unseen: unvouched.filter((part) => !pinned.includes(part)),
    foldingTop: valuesOf(report.facts).roof === 'convertible',
  };
}
