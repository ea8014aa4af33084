import { onceSigned, reportWith } from '../../../test/drafts';
import { writeOff } from '../../../test/pdf/frontPages';
import { cleanCar, itemsOf } from '../../../test/pdf/vehicles';
import { type Edit, patchEntry } from '../inspection/edits';
import { patchAnswer } from '../inspection/itemEdits';
import { section, startingTemplate } from '../templates/starting/assemble';
import { newItem } from '../templates/template';
import { findingsByBand, odometerFinding, soundSections } from './frontPage';

const wrecked = reportWith(writeOff.edits, writeOff.template);
const cleanCarWith = (...edits: Edit[]) =>
  reportWith([...cleanCar.edits, ...edits], cleanCar.template);

it('puts every finding in exactly one band of the estimate', () => {
  const bands = findingsByBand(wrecked);
  expect(bands.flatMap(([, findings]) => findings)).toEqual(wrecked.findings);
  expect(bands[0]![1]).toHaveLength(wrecked.safetyCount);
});

it('points from the mileage to a finding that doubts it', () => {
  expect(odometerFinding(wrecked)?.title).toContain('174,200');
  expect(odometerFinding(cleanCarWith())).toBeUndefined();
});

it('knows that finding by its comparison, whatever the items are called', () => {
  const papers = itemsOf(cleanCar.template).find(
    (item) => item.comparison?.with.kind === 'odometer',
  );
  const invoice = { ...papers, label: 'Last invoice' };
  const economy = newItem({ id: 'economy', label: 'Gas mileage display', kind: 'check' });
  const template = startingTemplate('sedan', 'Own', [
    section('All', 'list', 1, [economy, invoice]),
  ]);
  const doubt = (figure) => {
    const edits = [
      patchEntry('details', { odometer: 50_000 }),
      patchAnswer(economy, { result: 'fail' }),
      patchAnswer(invoice, { figures: [figure] }),
    ];
    return odometerFinding(onceSigned(reportWith(edits, template)))?.subject;
  };
  expect([doubt(40_000), doubt(90_000)]).toEqual([undefined, `item:${invoice.id}`]);
});

it.each([
  ['a finding', { padPct: 5 }],
  ['an unrated note', { note: 'Hose is wet' }],
  ['a part that was not seen', { rotor: null }],
  ['a gap', { padPct: null, rotor: null }],
])('calls no section with %s clear', (_, patch) => {
  const sections = soundSections(cleanCarWith(patchEntry('brake:lf', patch)));
  expect(sections.filter(({ clear }) => !clear).map(({ title }) => title)).toEqual(['Brakes']);
});
