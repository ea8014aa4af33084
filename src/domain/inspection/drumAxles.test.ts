import fc from 'fast-check';
import { draftWith, reportWith, settings } from '../../../test/drafts';
import { AXLES } from '../basics/wheels';
import { buildReport } from '../report/buildReport';
import { gapsBySection, nextGap } from '../report/gaps';
import { startingTemplate } from '../templates/starting/assemble';
import { motorcycle } from '../templates/starting/motorcycle';
import { sedan } from '../templates/starting/sedan';
import { itemsOf } from '../templates/template';
import { BRAKE_TYPES } from '../topics/brakes/brakeTypes';
import { setPad, setPadNotVisible } from './brakeEdits';
import { settle } from './consequences';
import { setBrakeType } from './drumAxles';
import { applyChanges, type Edit, patchEntry } from './edits';
import { recordFigure } from './itemEdits';
import { inWords } from '../report/itemTexts';

const rearDrums = setBrakeType('rear', 'drum');
const worn = [
  patchEntry('brake:lr', {
    padPct: 10,
    rotor: 'replace',
    note: 'Squeals. Uneven pad wear.',
    findingNotes: ['Uneven pad wear'],
    defects: ['Uneven pad wear'],
    estimate: 200,
  }),
  patchEntry('brake:rr', { rotorMm: 8, rotorMinMm: 9, estimate: 90 }),
];

describe('an axle with drums', () => {
  it('has shoes and drums, and no rotor thickness', () => {
    const { brakes } = reportWith([...worn, rearDrums]);
    expect(brakes.map(({ type }) => type)).toEqual(['disc', 'disc', 'drum', 'drum']);
    expect(brakes[2]).toMatchObject({
      note: 'Squeals. Uneven shoe wear.',
      flags: [{ title: 'Shoe worn out' }, { title: 'Replace drum' }, { title: 'Uneven shoe wear' }],
      finding: { title: 'Left rear brake: uneven shoe wear; shoe worn to 10%', estimate: 200 },
    });
    expect(brakes[3]).toMatchObject({ rotorMm: null, finding: null });
  });

  it('loses nothing, however often it is switched', () => {
    const switches = fc.array(fc.tuple(fc.constantFrom(...AXLES), fc.constantFrom(...BRAKE_TYPES)));
    fc.assert(
      fc.property(switches, (steps) => {
        const edits = [
          ...steps.map((step) => setBrakeType(...step)),
          ...AXLES.map((axle) => setBrakeType(axle, 'disc')),
        ];
        const draft = edits.reduce(
          (now, edit) => applyChanges(now, settle(now, edit, settings).changes),
          draftWith(worn),
        );
        expect(buildReport(draft, settings).brakes).toEqual(reportWith(worn).brakes);
      }),
      { numRuns: 25 },
    );
  });

  it('takes "not removed" as a reason, which Continue passes by', () => {
    const report = reportWith([rearDrums, setPad('front', 50), setPadNotVisible('rear', true)], {
      ...startingTemplate('motorcycle', 'Brakes', []),
      surveys: ['brakes'],
    });
    expect(gapsBySection(report)).toMatchObject([
      { gaps: [{ title: 'Rear brake', reason: 'Drum not removed' }] },
    ]);
    expect(nextGap(report)).toBeNull();
  });

  it.each([
    ['pad lining', sedan, 'padAxles'],
    ['rotor thickness', motorcycle, 'rotorAxles'],
  ] as const)('is not asked for its %s, but keeps a figure', (_, template, field) => {
    const item = itemsOf(template).find((one) => one[field].length > 0)!;
    const after = (...edits: Edit[]) =>
      reportWith([recordFigure(item, 0, 5), ...edits], template)
        .sections.flatMap(({ items }) => items)
        .find(({ subject }) => subject === `item:${item.id}`)!;
    expect(after().partlyChecked).toBe(true);
    expect(after(rearDrums)).toMatchObject({ partlyChecked: false, absentReadings: ['Rear'] });
    expect(inWords(after(rearDrums)).measured).not.toContain('Rear');
    expect(inWords(after(recordFigure(item, 1, 4), rearDrums)).measured).toContain('Rear: 4');
  });
});
