import { onceSigned, reportWith } from '../../test/drafts';
import { patchEntry } from '../domain/inspection/edits';
import { section, startingTemplate } from '../domain/templates/starting/assemble';
import { newItem } from '../domain/templates/template';
import { pinRows } from './csv/bodyRows';
import { itemRows } from './csv/itemRows';
import { brakeRows } from './csv/wheelRows';
import { fullReport } from './pdf/fullReport';
import { html } from './pdf/html';
import { summary } from './pdf/summary';

const band = (min = null, max = null) => ({ min, max });
const measure = (id, unit, rules) =>
  newItem({ id, label: id, kind: 'measure', unit, decimals: 0, ...rules });
const percentOf = (itemId) => ({
  with: { kind: 'item', itemId, readings: [] },
  as: 'percent',
  name: '',
  pass: band(75),
  failOutside: band(60),
});
const readings = ['Front', 'Rear'];
const makersRule = {
  gives: 'min',
  perReading: true,
  as: 'difference',
  advisoryPast: -2,
  failPast: 0,
};
const template = startingTemplate('sedan', 'Figures', [
  section('All', 'list', 1, [
    measure('rating', 'A', { reference: true }),
    measure('amps', 'A', { comparison: percentOf('rating') }),
    measure('placard', 'psi', { reference: true, readings }),
    measure('pressure', 'psi', { comparison: percentOf('placard'), readings }),
    measure('oil', 'psi', { pass: band(10), makersRule }),
    measure('pumps', 'psi', { pass: band(10), makersRule, readings }),
  ]),
]);
const type = (id, figures, makersLimits = []) =>
  patchEntry(`item:${id}`, { figures, makersLimits });

function exported(...edits) {
  const report = onceSigned(reportWith(edits, template));
  const content = {
    report,
    signed: null,
    addendum: null,
    pictures: { jpegs: new Map(), damaged: [] },
  };
  const [full, brief] = [fullReport, summary].map(({ pages }) => html`${pages(content)}`.text);
  const rows = (id) => itemRows(report.sections[0].items.find(({ title }) => title === id));
  return { report, full, brief, rows };
}

it('prints the working, with the limit in the figure’s own unit', () => {
  const { full, brief, rows } = exported(type('rating', [750]), type('amps', [430]));
  expect(full).toContain('430 A, 57% of the 750 A rating');
  expect(brief.match(/430 A, 57% of the 750 A rating/g)).toHaveLength(1);
  expect(full).toContain('To pass: Min 563 A');
  expect(full).not.toContain('Typical limit');
  expect(full).toContain('For reference');
  expect(rows('rating')).toMatchObject([{ result: 'For reference', typical_limit: '' }]);
});

it('gives each reading’s row its own limit, working and reason', () => {
  expect(
    exported(type('placard', [60, 80]), type('pressure', [60, 40])).rows('pressure'),
  ).toMatchObject([
    {
      typical_limit: 'Min 45 psi',
      fail_limit: 'Fails under 36 psi',
      working: '100% of the 60 psi placard',
    },
    {
      typical_limit: 'Min 60 psi',
      fail_limit: 'Fails under 48 psi',
      working: '50% of the 80 psi placard',
    },
  ]);
  const { full, rows } = exported(type('placard', [60]), type('pressure', [60, 40]));
  expect(rows('pressure').map((row) => row.grading_note)).toEqual([
    '',
    'Not graded: needs the placard',
  ]);
  expect(full).toContain('Not graded: needs the placard');
});

it('never calls a maker’s limit typical, and says when a pass had none', () => {
  expect(exported(type('oil', [12], [band(15)])).brief).toContain(
    'Maker’s limit, typed by the inspector: Min 15 psi',
  );
  const { full, rows } = exported(type('pumps', [20, 12], [band(15)]));
  expect(rows('pumps')).toMatchObject([
    { typical_limit: '', makers_limit: 'Min 15 psi', grading_note: 'To pass: Min 18 psi' },
    { typical_limit: 'Min 10 psi', makers_limit: '', grading_note: 'Maker’s figure not entered' },
  ]);
  expect(full).toContain('Rear: Maker’s figure not entered');
});

it('exports a pin’s size, and a rotor’s thickness only where it was taken', () => {
  const { report, full, brief } = exported(
    patchEntry('pin:a', { type: 'dent', size: { value: 2, unit: 'in' } }),
    patchEntry('brake:lf', { rotorMm: 23.4, rotorMinMm: 22 }),
    patchEntry('brake:rf', { rotorMm: 23.4 }),
  );
  for (const text of [full, brief]) expect(text).toContain(': dent, 2 in');
  expect(brief.match(/23\.4 mm\*?/g)).toEqual(['23.4 mm', '23.4 mm*']);
  expect(brief).toContain('* Not graded: stamped minimum not entered');
  expect(pinRows(report.pins[0])).toMatchObject([{ figure: 2, unit: 'in', severity: 'Minor' }]);
  const rows = report.brakes.flatMap((brake) => brakeRows(brake, report.limits));
  expect(rows.filter(({ reading }) => reading === 'Rotor thickness')).toMatchObject([
    {
      figure: 23.4,
      makers_limit: 'Min 22.0 mm',
      working: '1.4 mm above the 22.0 mm stamped minimum',
    },
    { figure: 23.4, grading_note: 'Only recorded: stamped minimum not entered' },
  ]);
});
