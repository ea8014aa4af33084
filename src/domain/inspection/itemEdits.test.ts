import { gasket, mounts, oil, reportWith, voltage } from '../../../test/drafts';
import { newItem } from '../templates/template';
import {
  addOneOffItem,
  answerAll,
  chooseResult,
  chooseSeverity,
  patchAnswer,
  recordFigure,
  recordFluid,
  remainingChecks,
  removeOneOffItem,
} from './itemEdits';
import { inWords } from '../report/itemTexts';

const itemsAfter = (...edits) => reportWith(edits).sections[0].items.map(inWords);
const after = (item, ...edits) =>
  itemsAfter(...edits).find(({ definition }) => definition.id === item.id);
const figure = (value) => recordFigure(voltage, 0, value);

describe('a measure', () => {
  it('regrades as its figure changes', () => {
    expect(after(voltage, figure(12.1)).finding).toMatchObject({
      advisory: true,
      detail: '0.3 V below the limit.',
    });
    expect(after(voltage, figure(12.1), figure(12.6))).toMatchObject({
      outcome: 'pass',
      finding: null,
    });
  });

  it('marks a different result as the inspector’s call', () => {
    expect(after(voltage, figure(12.1), chooseResult(voltage, 'advisory')).inspectorsCall).toBe(
      false,
    );
    expect(after(voltage, figure(12.8), chooseResult(voltage, 'advisory'))).toMatchObject({
      outcome: 'advisory',
      inspectorsCall: true,
    });
  });

  it('never passes without a figure', () => {
    const pass = chooseResult(voltage, 'pass');
    expect(after(voltage, pass).outcome).toBe('notInspected');
    expect(after(voltage, pass, figure(11)).outcome).toBe('fail');
    expect(after(voltage, figure(12.6), pass, figure(null)).outcome).toBe('notInspected');
  });

  it.each(['advisory', 'fail', 'na'] as const)('takes %s without a figure', (result) => {
    expect(after(voltage, chooseResult(voltage, result)).outcome).toBe(result);
  });
});

describe('a fluid', () => {
  it.each([
    ['ok', 'clean', 'pass'],
    ['low', 'clean', 'advisory'],
    ['high', 'notChecked', 'advisory'],
    ['ok', 'dark', 'advisory'],
    ['low', 'contaminated', 'fail'],
    ['notChecked', 'notChecked', 'notInspected'],
  ] as const)('%s and %s is %s', (level, condition, outcome) => {
    expect(after(oil, recordFluid(oil, { level, condition })).outcome).toBe(outcome);
  });

  it('marks a Pass on half a check as the inspector’s call', () => {
    expect(
      after(oil, recordFluid(oil, { level: 'ok' }), chooseResult(oil, 'pass')).inspectorsCall,
    ).toBe(true);
  });

  it('says which half was not checked, and does not pass on the other', () => {
    expect(after(oil, recordFluid(oil, { level: 'ok' }))).toMatchObject({
      outcome: 'recorded',
      measured: 'Level OK, condition not checked',
    });
  });
});

it('turns an advisory into a fail when a higher severity is picked', () => {
  const advise = chooseResult(gasket, 'advisory');
  expect(after(gasket, advise, chooseSeverity(after(gasket, advise), 'major'))).toMatchObject({
    outcome: 'fail',
    finding: { severity: 'major' },
  });
});

it('prints an optional figure on a check, which answers nothing', () => {
  const noted = after(
    gasket,
    recordFigure(gasket, 0, 2.5),
    patchAnswer(gasket, { figureUnit: 'mm' }),
  );
  expect(noted).toMatchObject({ measured: '2.5 mm', outcome: 'notInspected' });
});

describe('passing the remaining checks', () => {
  it('leaves out measures, fluids and checks that were skipped for a reason', () => {
    const items = itemsAfter(patchAnswer(mounts, { skipReason: 'No access' }));
    expect(remainingChecks(items).map(({ title }) => title)).toEqual(['Gasket']);
  });

  it('is undone without losing what was done since', () => {
    const { apply, undo } = answerAll(remainingChecks(itemsAfter()), 'result', 'pass');
    const edits = [apply, chooseResult(gasket, 'fail'), patchAnswer(mounts, { note: 'New' }), undo];
    expect(after(gasket, ...edits).outcome).toBe('fail');
    expect(after(mounts, ...edits)).toMatchObject({ outcome: 'notInspected', note: 'New' });
  });
});

it('adds one-off items after the template’s own, and removes them with their points', () => {
  const [winch, snorkel] = ['Winch', 'Snorkel'].map((label) =>
    newItem({ id: label, label, kind: 'check' }),
  );
  const added = [
    addOneOffItem('engine-bay', winch),
    addOneOffItem('engine-bay', snorkel),
    chooseResult(winch, 'fail'),
  ];
  expect(
    itemsAfter(...added)
      .slice(-2)
      .map(({ title }) => title),
  ).toEqual(['Winch', 'Snorkel']);
  expect(reportWith(added).score).toBe(92.5);
  expect(reportWith([...added, removeOneOffItem(winch)]).findings).toEqual([]);
});
