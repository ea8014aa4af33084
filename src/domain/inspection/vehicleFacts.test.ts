import fc from 'fast-check';
import { draftWith, gasket, mounts, onceSigned, reportWith, settings } from '../../../test/drafts';
import { ASKED_FACTS, applies, FACT_VALUES } from '../basics/facts';
import { buildReport } from '../report/buildReport';
import { firstStep } from '../report/firstSteps';
import { signingChecks } from '../report/signingChecks';
import { findSubject } from '../report/subjects';
import { engine } from '../templates/catalogue/engine';
import { startingTemplates } from '../templates/starting';
import { section, startingTemplate } from '../templates/starting/assemble';
import { classic } from '../templates/starting/classic';
import { motorcycle } from '../templates/starting/motorcycle';
import { sedan } from '../templates/starting/sedan';
import { settle } from './consequences';
import { setBrakeType } from './drumAxles';
import { applyChanges, patchEntry } from './edits';
import { chooseFact } from './factEdits';
import {
  answerAll,
  bringBack,
  chooseResult,
  patchAnswer,
  recordFigure,
  remainingChecks,
} from './itemEdits';
import { addPin } from './pinEdits';
import { overrideField } from './vehicleEdits';
import { placesOf } from '../drawings/places';
import { patchSection } from '../templates/templateEdits';
import { askedFactsOf, factsOf, offeredFactsOf } from './vehicleFacts';

const electric = chooseFact('power', 'electric');
const edited = (draft, edit) => applyChanges(draft, settle(draft, edit, settings).changes);
const listed = (report) => report.sections.flatMap(({ items }) => items);
const passRemaining = (items) => answerAll(remainingChecks(items), 'result', 'pass').apply;
const photograph =
  (subject) =>
  ({ photos: { length } }) => {
    const file = { takenAt: '', sha256: '', bytes: 1, width: 4, height: 3, imported: false };
    const photo = {
      ...file,
      id: `p${length}`,
      sequence: length,
      subject,
      marks: [],
      caption: '',
      deleted: false,
    };
    return [{ kind: 'photo', photo }];
  };

const anyChangeOfFacts = fc.oneof(
  ...ASKED_FACTS.map((fact) =>
    fc
      .tuple(fc.constantFrom(...FACT_VALUES[fact]), fc.boolean())
      .map(([value, chosen]) =>
        chosen ? chooseFact(fact, value) : patchEntry('decode', { facts: { [fact]: value } }),
      ),
  ),
  fc.boolean().map((notFitted) => patchEntry('tire:spare', { notFitted })),
  fc.boolean().map((dualRear) => patchEntry('details', { dualRear })),
  fc
    .tuple(fc.constantFrom('front', 'rear'), fc.constantFrom('disc', 'drum'))
    .map(([axle, type]) => setBrakeType(axle, type)),
  fc.constantFrom('1969', '2003', '2019').map((year) => overrideField('year', year)),
);

const nth = (list, index) => list[index % list.length];
const WORK = {
  fail: (report, at) =>
    chooseResult(
      nth(
        listed(report).filter(({ kind }) => kind === 'check'),
        at,
      ).definition,
      'fail',
    ),
  figure: (report, at) =>
    recordFigure(
      nth(
        listed(report).filter(({ kind }) => kind === 'measure'),
        at,
      ).definition,
      0,
      12,
    ),
  note: (report, at) => patchAnswer(nth(listed(report), at).definition, { note: 'Seen' }),
  photo: (report, at) =>
    photograph(nth(nth([listed(report), [...report.views, ...report.pins]], at), at >> 1).subject),
  bulk: (report, at) => passRemaining(nth(report.sections, at).items),
  pin: (report, at) =>
    addPin(`pin${report.pins.length}`, nth(report.drawings, at), {
      x: (at % 97) / 97,
      y: (at % 89) / 89,
    }),
};
const anyWork = fc.tuple(fc.constantFrom(...Object.keys(WORK)), fc.nat(100_000));

/** All of the inspector's work that the report shows. */
function workIn(report) {
  return {
    answers: listed(report)
      .filter(({ answer }) => answer.result || answer.note || answer.figures.length > 0)
      .map(({ subject, answer }) => [subject, answer]),
    photos: report.photos.map(({ id }) => id).sort(),
    pins: report.pins.map(({ id }) => id).sort(),
  };
}
const passesIn = (report) => listed(report).filter(({ outcome }) => outcome === 'pass');

it('never loses an answer, a photo or a pin to a change of facts, nor passes what does not apply', () => {
  const steps = fc.array(fc.tuple(fc.array(anyWork, { maxLength: 5 }), anyChangeOfFacts), {
    minLength: 4,
    maxLength: 10,
  });
  let keptAgainstTheFacts = 0;
  fc.assert(
    fc.property(fc.nat(startingTemplates.length - 1), steps, (template, rounds) => {
      let draft = draftWith([], startingTemplates[template]);
      let report = buildReport(draft, settings);
      const make = (edit) => {
        const passed = passesIn(report).map(({ subject }) => subject);
        draft = edited(draft, edit);
        report = buildReport(draft, settings);
        return passesIn(report).filter(({ subject }) => !passed.includes(subject));
      };
      const notApplying = (items) =>
        items.filter(({ definition }) => !applies(definition.appliesTo, factsOf(draft)));
      for (const [work, change] of rounds) {
        for (const [kind, at] of work) make(WORK[kind](report, at));
        const before = workIn(report);
        expect(notApplying(make(change))).toEqual([]);
        expect(workIn(report)).toEqual(before);
        const needed = listed(report).map(({ needs }) => needs);
        expect(report.leftOut.filter(({ subject }) => needed.includes(subject))).toEqual([]);
      }
      expect(notApplying(make(passRemaining(listed(report))))).toEqual([]);
      keptAgainstTheFacts += notApplying(listed(report)).length;
    }),
    { numRuns: 60 },
  );
  expect(keptAgainstTheFacts).toBeGreaterThan(10);
});

describe('an item that does not apply', () => {
  const [gasGasket, gasMounts] = [gasket, mounts].map((item) => ({
    ...item,
    appliesTo: { power: ['gas'] },
  }));
  const template = startingTemplate('sedan', 'Small', [
    section('Engine bay', 'engine', 1, [gasGasket]),
    section('Brakes', 'brakes', 1, [gasMounts]),
  ]);
  const titles = (lines) => lines.map(({ title }) => title);

  it('leaves the count, and takes its section along unless that holds a survey', () => {
    const report = reportWith([electric], template);
    expect(titles(report.leftOut)).toEqual(['Gasket', 'Mounts']);
    expect(titles(report.sections)).toEqual(['Brakes']);
    expect(titles(report.breakdown)).not.toContain('Engine bay');
    expect(report.coverage.total).toBe(reportWith([], template).coverage.total - 2);
    expect(onceSigned(report)).toMatchObject({ facts: report.facts, leftOut: report.leftOut });
  });

  it('is like any other once it is brought back', () => {
    const report = reportWith([electric, bringBack('item:gasket', true)], template);
    expect(titles(remainingChecks(listed(report)))).toEqual(['Gasket']);
  });

  it.each([
    ['note', patchAnswer(gasket, { note: 'Damp' })],
    ['photo', photograph('item:gasket')],
    ['half-typed figure', patchEntry('pending:item:gasket/0', { text: '1' })],
  ])('stays for its %s, is not passed in bulk, and is named before signing', (_what, work) => {
    const draft = draftWith([work, electric], template);
    const report = buildReport(draft, settings);
    expect([titles(listed(report)), remainingChecks(listed(report))]).toEqual([['Gasket'], []]);
    expect(
      titles(signingChecks(report, draft).find(({ kind }) => kind === 'ruledOut').items),
    ).toEqual(['Gasket']);
  });

  it('comes back with the figure that it is compared with', () => {
    const rating = (...edits) =>
      findSubject(reportWith([electric, ...edits], sedan), `item:${engine.ratedAmps.id}`);
    expect(rating()).toBeNull();
    expect(rating(bringBack(`item:${engine.measuredAmps.id}`, true))).not.toBeNull();
  });
});

it.each([
  ['body power transmission drive', sedan, []],
  ['body power drive', sedan, [electric]],
  ['body power transmission drive roof', sedan, [chooseFact('body', 'twoDoor')]],
  ['body power transmission drive voltage', classic, []],
  ['transmission finalDrive', motorcycle, []],
])('asks for %s', (facts, template, edits) => {
  expect(askedFactsOf(draftWith(edits, template)).map(({ fact }) => fact)).toEqual(
    facts.split(' '),
  );
});

it('gives an electric car no clutch, whatever was chosen before', () => {
  const manual = chooseFact('transmission', 'manual');
  expect(reportWith([manual, electric], sedan).leftOut).toEqual(
    reportWith([electric], sedan).leftOut,
  );
});

it('puts the inspector’s choice before a later lookup, and says what is assumed', () => {
  const lookup = patchEntry('decode', { facts: { body: 'suv', power: 'diesel' } });
  expect(reportWith([chooseFact('body', 'van'), lookup], sedan).facts.map(Object.values)).toEqual([
    ['body', 'van', 'chosen'],
    ['power', 'diesel', 'lookup'],
    ['transmission', 'automatic', 'assumed'],
    ['drive', 'front', 'assumed'],
  ]);
});

it('assumes nothing on a list that is the same for every vehicle', () => {
  expect(reportWith().facts).toEqual([]);
});

it('keeps the same facts through an answer', () => {
  const draft = draftWith([electric]);
  expect(factsOf(edited(draft, chooseResult(gasket, 'pass')))).toBe(factsOf(draft));
});

it.each([
  ['facts', []],
  ['photos', [patchEntry('details', { factsSeen: true })]],
  ['photos', [patchEntry('decode', { facts: { body: 'suv', power: 'electric', drive: 'awd' } })]],
  [null, [chooseResult(gasket, 'pass')]],
])('leads Continue to %s', (step, edits) => {
  expect(firstStep(reportWith(edits), draftWith(edits))).toBe(step);
});

it('does not count as left out a check that is asked in other words', () => {
  const leftOut = (...edits) => reportWith(edits, sedan).leftOut.map(({ title }) => title);
  expect(leftOut().filter((title) => /^Brake|^Tailgate/.test(title))).toEqual([]);
  expect(leftOut(electric)).not.toContain('Brake and fuel lines');
  expect(leftOut(electric)).toContain('Engine oil');
});

it('names no section after an engine that is not there, unless the user did', () => {
  const titles = (edits, template) =>
    reportWith(edits, template).sections.map(({ title }) => title);
  expect(titles([], sedan)).toContain('Engine bay');
  expect(titles([electric], sedan).join()).not.toMatch(/engine|cold start/i);
  const renamed = patchSection('engine-bay', { title: 'Motor room' })(sedan);
  expect(titles([electric], renamed)).toContain('Motor room');
});

it('lets an SUV say that its top folds, without making it answer', () => {
  const suv = draftWith([chooseFact('body', 'suv')], sedan);
  const hasRoof = (known) => known.some(({ fact }) => fact === 'roof');
  expect([offeredFactsOf(suv), askedFactsOf(suv)].map(hasRoof)).toEqual([true, false]);
});

it('measures no paint on a convertible’s roof, unless it holds work', () => {
  const panels = (...edits) =>
    reportWith([...edits, chooseFact('roof', 'convertible')]).paint.panels.map(
      ({ panel }) => panel,
    );
  expect(panels()).toHaveLength(13);
  expect(panels()).not.toContain('roof');
  expect(panels(patchEntry('panel:roof', { microns: 110 }))).toContain('roof');
  expect(panels(photograph('panel:roof'))).toContain('roof');
});

it('gives a 1969 car no converter, no scan to miss and no air conditioning passed in bulk', () => {
  const draft = draftWith([overrideField('year', '1969')], classic);
  const report = buildReport(draft, settings);
  const parts = report.drawings.flatMap(placesOf).map(({ name }) => name);
  const passed = remainingChecks(listed(report)).map(({ title }) => title);
  expect(parts.filter((name) => /Driveshaft|converter/.test(name))).toEqual(['Driveshaft']);
  expect(passed.filter((title) => /by hand/.test(title))).toEqual(['Heater, by hand']);
  expect(signingChecks(report, draft)).not.toContainEqual({ kind: 'noScan' });
});
