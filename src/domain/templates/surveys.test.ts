import { reportWith } from '../../../test/drafts';
import { gapsBySection } from '../report/gaps';
import { rebuildTemplate } from './rebuildTemplate';
import { undoRemoval } from './removals';
import { section, startingTemplate } from './starting/assemble';
import { removeSurveys } from './surveys';
import { newItem, SURVEYS, templateSchema } from './template';

const items = Array.from({ length: 20 }, (_, n) =>
  newItem({ id: `${n}`, label: `Part ${n}`, kind: 'check' }),
);
const whole = startingTemplate('sedan', 'Trade-in', [
  section('Walk', 'list', 1, items),
  section('Tires', 'tires', 2, []),
]);
const bare = removeSurveys([...SURVEYS])(whole);

describe('a template’s surveys', () => {
  it.each([
    ['tires', 25],
    ['brakes', 26],
    ['paint', 29],
  ] as const)('without %s it counts %d', (survey, total) => {
    expect(reportWith([], removeSurveys([survey])(whole)).coverage.total).toBe(total);
  });

  it('leave no trace once all are left out', () => {
    const report = reportWith([], bare);
    expect(report).toMatchObject({ coverage: { total: 20 }, tires: [], brakes: [], paint: null });
    expect(gapsBySection(report).map(({ sectionTitle }) => sectionTitle)).toEqual(['Walk']);
    expect(report.breakdown.map(({ title }) => title)).toEqual(['Walk', 'Body']);
  });

  it('come back with Undo, at their weight', () => {
    expect(undoRemoval(whole, bare)(bare)).toEqual(whole);
  });

  it('are all there in a template stored without the field', () => {
    expect(templateSchema.parse({ ...whole, surveys: undefined }).surveys).toEqual(SURVEYS);
  });

  it('stay in a rebuilt draft that has readings in them', () => {
    expect(rebuildTemplate('{', ['tire:lf'], [bare], 'us').surveys).toEqual(['tires']);
  });
});
