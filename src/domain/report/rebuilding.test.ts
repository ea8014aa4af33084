import fc from 'fast-check';
import { draftWith, settings } from '../../../test/drafts';
import { ruledTemplate } from '../../../test/ruledTemplate';
import { FACT_VALUES } from '../basics/facts';
import { SEVERITIES } from '../basics/severity';
import { tread } from '../basics/tread';
import { settle } from '../inspection/consequences';
import { patchEntry, putEntry } from '../inspection/edits';
import { addOneOffItem, chooseResult, patchAnswer, recordFigure } from '../inspection/itemEdits';
import { sedan } from '../templates/starting/sedan';
import { itemsOf, newItem } from '../templates/template';
import { RESULTS } from '../topics/items/itemEntry';
import { buildReport } from './buildReport';

const oneOff = newItem({ id: 'one-off', label: 'Tow hitch', kind: 'check' });
const stricter = { ...settings, treadThreshold: tread(7, '32nds') };
const any = fc.constantFrom;
const edit = (make, ...parts) => fc.tuple(...parts).map((drawn) => make(...drawn));
const patch = (key, fields) => edit(patchEntry, key, fc.record(fields));
const asRead = (value) => JSON.parse(JSON.stringify(value));

const photograph = (sequence, subject, deleted) => () => [
  {
    kind: 'photo',
    photo: { id: `photo-${sequence}`, sequence, subject, deleted, caption: '', marks: [] },
  },
];

/** On a few items at a time, so that the edits meet. */
function editsOf(template) {
  const all = itemsOf(template);
  const countedOnce = all.filter(({ id }) => /padLining|hotVent|heating/.test(id));
  return fc.shuffledSubarray(all, { minLength: 6, maxLength: 6 }).chain((few) => {
    const item = any(...few, ...countedOnce, oneOff);
    const others = any('view:front', 'tire:lf', 'brake:lf', 'panel:roof', 'pin:a', 'scan');
    const subject = fc.oneof(
      item.map(({ id }) => `item:${id}`),
      others,
    );
    const answer = edit(chooseResult, item, any(null, ...RESULTS));
    const figure = edit(recordFigure, item, any(0, 0, 1), any(null, 1, 30, 80, 90_000));
    const photo = edit(photograph, fc.nat(5), subject, any(false, false, true));
    const elsewhere = fc.oneof(
      patch(any('facts'), {
        chosen: fc.record({ power: any(...FACT_VALUES.power), roof: any(...FACT_VALUES.roof) }),
      }),
      patch(any('facts'), { drumAxles: any([], ['rear']) }),
      patch(any('details'), { odometer: any(null, 100, 120_000) }),
      patch(any('tire:lf', 'tire:spare'), { outer: any(null, tread(6, '32nds')) }),
      patch(any('tire:spare'), { notFitted: fc.boolean() }),
      patch(any('brake:lf', 'brake:rr'), { padPct: any(10, 80) }),
      patch(any('pin:a', 'pin:b'), { severity: any(...SEVERITIES) }),
      edit(addOneOffItem, any(...template.sections.map(({ id }) => id)), any(oneOff)),
    );
    const step = fc.oneof(
      ...[answer, figure, photo, elsewhere].map((arbitrary) => ({ arbitrary, weight: 3 })),
      edit(patchAnswer, item, fc.record({ note: any('', 'Wet.'), severity: any(...SEVERITIES) })),
      edit(patchAnswer, item, fc.record({ broughtBack: fc.boolean() })),
      edit(
        putEntry,
        item.map(({ id }) => `pending:item:${id}/0`),
        any(null, { text: '1' }),
      ),
      any(settings, stricter),
    );
    return fc.array(step, { minLength: 20, maxLength: 30 });
  });
}

it.each([sedan, ruledTemplate])('rebuilds $name edit by edit as it would afresh', (template) => {
  fc.assert(
    fc.property(editsOf(template), (steps) => {
      let draft = draftWith([], template);
      let chosen = settings;
      const moments = steps.map((step) => {
        const before = draft;
        if (typeof step === 'function') draft = settle(draft, step, chosen).draft;
        else chosen = step;
        return { before, step, chosen, report: buildReport(draft, chosen) };
      });
      // Compared afterwards, which also shows that no rebuilding altered an earlier Report.
      for (const { before, step, chosen, report } of moments) {
        const read = asRead(before);
        const fresh = typeof step === 'function' ? settle(read, step, chosen).draft : read;
        expect(JSON.stringify(report)).toBe(
          JSON.stringify(buildReport(asRead(fresh), asRead(chosen))),
        );
      }
    }),
    { numRuns: 6 },
  );
});

it('rebuilds only what an answer touched', () => {
  const draft = draftWith([], sedan);
  const before = buildReport(draft, settings);
  const { definition, subject } = before.sections[1].items.find(({ kind }) => kind === 'check');
  const after = buildReport(
    settle(draft, chooseResult(definition, 'pass'), settings).draft,
    settings,
  );
  const renewed = (listOf) => listOf(after).filter((part) => !listOf(before).includes(part));
  expect(renewed(({ sections }) => sections)).toEqual([after.sections[1]]);
  expect(renewed(({ sections }) => sections.flatMap(({ items }) => items))).toMatchObject([
    { subject },
  ]);
  expect(
    renewed(({ tires, brakes, paint, vehicle }) => [...tires, ...brakes, ...paint.panels, vehicle]),
  ).toEqual([]);
});

it('stays the same Report while digits are typed, until the figure counts', () => {
  const measure = itemsOf(sedan).find(({ label }) => label === 'Battery voltage at rest');
  const draft = draftWith([], sedan);
  const before = buildReport(draft, settings);
  const after = (change) => buildReport(settle(draft, change, settings).draft, settings);
  expect(after(putEntry(`pending:item:${measure.id}/0`, { text: '11' }))).toBe(before);
  expect(after(recordFigure(measure, 0, 11)).findings).toHaveLength(1);
});

it('keeps the items around one that joins the list, a one-off and a thin lining among them', () => {
  const lining = itemsOf(sedan).find(({ padAxles }) => padAxles.length > 0);
  const { id } = sedan.sections.find(({ items }) => items.includes(lining));
  const draft = draftWith([recordFigure(lining, 0, 1), addOneOffItem(id, oneOff)], sedan);
  const itemsIn = (state) => buildReport(state, settings).sections.flatMap(({ items }) => items);
  const before = itemsIn(draft);
  const { subject } = buildReport(draft, settings).leftOut.find(
    ({ sectionId }) => sectionId === id,
  );
  const after = itemsIn(settle(draft, patchEntry(subject, { broughtBack: true }), settings).draft);
  expect(after.filter((item) => !before.includes(item))).toMatchObject([{ subject }]);
});
