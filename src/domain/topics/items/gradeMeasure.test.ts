import { convertTemplate } from '../../templates/convertTemplate';
import { patchMakersRule } from '../../templates/ruleChoices';
import { startingTemplates } from '../../templates/starting';
import { itemsOf, templateItemSchema } from '../../templates/template';
import { readRuleLimits, showLimits } from '../../templates/typedLimits';
import { readMeasure, showMeasure } from '../../templates/typedMeasure';
import { gradeMeasure } from './gradeMeasure';
import { otherFigureOf } from './otherFigures';
import { ruleLines } from './ruleWords';

/** As a draft holds it: converted, stored and read again. */
function stored(id, system = 'us') {
  const template = startingTemplates.find((one) => itemsOf(one).some((item) => item.id === id));
  const item = itemsOf(convertTemplate(template, system)).find((one) => one.id === id);
  return templateItemSchema.parse(JSON.parse(JSON.stringify(item)));
}

const placard = otherFigureOf(stored('wheels.placardPressure'), { figures: [32, 32] });
const others = { items: { 'wheels.placardPressure': placard } };
const gradeOf = (item, figure, makersLimits = []) =>
  gradeMeasure(item, { figures: [figure], makersLimits }, others).worst.grade;

describe('a limit of “or less” or “or more”', () => {
  it.each([
    ['wheels.padLining', 2, 'fail', 2.05, 'advisory'],
    ['wheels.padLining', 3, 'advisory', 3.000001, 'pass'],
    ['bikeChassis.padLining', 1, 'fail', 1.05, 'advisory'],
    ['engine.restingVoltage', 12, 'fail', 12.004, 'advisory'],
    ['classic.sixVoltResting', 6, 'fail', 6.004, 'advisory'],
    ['fluids.brakeMoisture', 2, 'advisory', 1.95, 'pass'],
    ['fluids.brakeMoisture', 3, 'fail', 2.95, 'advisory'],
    ['running.fuelTrim', 25, 'fail', 24.95, 'advisory'],
    ['running.fuelTrim', -25, 'fail', -24.95, 'advisory'],
    ['classic.hoseAge', 10, 'advisory', 9.5, 'pass'],
  ])('grades %s at %d as %s, and at %d as %s', (id, limit, atLimit, near, nearLimit) => {
    for (const item of [stored(id), stored(id, 'metric')])
      expect([gradeOf(item, limit), gradeOf(item, near)]).toEqual([atLimit, nearLimit]);
  });

  it('holds for a percentage, and for a margin short of the maker’s figure', () => {
    const pressure = stored('wheels.coldPressure');
    expect([24, 24.001].map((psi) => gradeOf(pressure, psi))).toEqual(['fail', 'advisory']);
    const rotor = (mm) =>
      gradeOf(stored('bikeChassis.rotorThickness'), mm, [{ min: 4.5, max: null }]);
    expect([4.499, 4.5, 4.6, 4.605].map(rotor)).toEqual(['fail', 'advisory', 'advisory', 'pass']);
  });

  it('outlasts an edit beside it, and gives way to a limit that is typed over it', () => {
    const lining = stored('wheels.padLining');
    expect(showMeasure(lining)['failOutside.min']).toBe('2.1');
    const edited = readMeasure({ ...showMeasure(lining), 'pass.min': '4' }, lining).value;
    expect([2, 2.05, 4].map((mm) => gradeOf(edited, mm))).toEqual(['fail', 'advisory', 'pass']);

    const { comparison } = stored('wheels.coldPressure');
    const names = ['pass', 'failOutside'];
    const typed = { ...showLimits(names, comparison, 2), 'pass.min': '90' };
    expect(readRuleLimits(names, typed, { unit: '%', decimals: 2 }, comparison).value).toEqual({
      pass: { min: 90, max: 130 },
      failOutside: comparison.failOutside,
    });
  });
});

it.each(['us', 'metric'])('passes boost from 70 to 125 percent of stock, in %s units', (system) => {
  const boost = stored('import.boost', system);
  const grades = [13.9, 14, 25, 25.1].map((peak) => gradeOf(boost, peak, [{ min: 20, max: 20 }]));
  expect(grades).toEqual(['advisory', 'pass', 'pass', 'advisory']);
  expect(ruleLines(boost, []).join(' ')).toContain('more than 30% under it or 25% over it');
});

it('holds boost to an edited advisory margin on both sides', () => {
  const boost = stored('import.boost');
  const edited = (fields) => ({ ...boost, makersRule: patchMakersRule(boost.makersRule, fields) });
  const stock = [{ min: 20, max: 20 }];
  expect(gradeOf(edited({ advisoryPast: 40 }), 28, stock)).toBe('pass');
  expect(gradeOf(edited({ advisoryPast: 30, failPast: 60 }), 25.5, stock)).toBe('advisory');
});
