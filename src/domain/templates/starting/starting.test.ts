import { convertTemplate } from '../convertTemplate';
import { fitTemplate } from '../fitTemplate';
import { countItems, type Template, type TemplateItem, templateSchema } from '../template';
import { VEHICLE_CLASSES } from '../vehicleClasses';
import { startingTemplates } from '.';
import { motorcycle } from './motorcycle';

const itemsOf = ({ sections }: Pick<Template, 'sections'>) =>
  sections.flatMap(({ items }) => items);
const ofKind = (items: TemplateItem[], kind: TemplateItem['kind']) =>
  items.filter((item) => item.kind === kind);
const labels = (items: TemplateItem[]) => items.map(({ label }) => label);

test('there is one template for each class, and their usual vehicles see about 600 items in all', () => {
  expect(startingTemplates.map(({ vehicleClass }) => vehicleClass)).toEqual(VEHICLE_CLASSES);
  const counts = startingTemplates.map((template) => countItems(fitTemplate(template)));
  expect(counts).toEqual([114, 119, 111, 113, 82, 111]);
});

describe.each(startingTemplates)('$name', (template) => {
  const items = itemsOf(template);
  const measures = ofKind(items, 'measure');

  test('is valid, and repeats no id or label', () => {
    expect(templateSchema.parse(template)).toEqual(template);
    expect(new Set(items.map(({ id }) => id)).size).toBe(items.length);
    expect(new Set(labels(items)).size).toBe(items.length);
    expect(new Set(template.sections.map(({ id }) => id)).size).toBe(template.sections.length);
  });

  test('has fluids, a test drive, each role once and more than one weight', () => {
    const titles = template.sections.map(({ title }) => title);
    expect(titles).toEqual(
      expect.arrayContaining(['Fluids', expect.stringMatching(/^Test (drive|ride)$/)]),
    );
    expect(template.sections.flatMap(({ role }) => role ?? []).sort()).toEqual([
      'body',
      'brakes',
      'tires',
    ]);
    expect(new Set(template.sections.map(({ weight }) => weight)).size).toBeGreaterThan(2);
  });

  test('has at least 15 measures, each with a test condition, and a unit unless it is a count', () => {
    expect(measures.length).toBeGreaterThanOrEqual(15);
    const counts = ['papers.keys', 'classic.disagreeing'];
    const bare = measures.filter(({ id, unit, hint }) => !hint || !(unit || counts.includes(id)));
    expect(labels(bare)).toEqual([]);
  });

  test('keeps the measures of a section together, for the pad to walk through', () => {
    for (const section of template.sections) {
      const kinds = section.items.map(({ kind }) => (kind === 'measure' ? 'm' : '-')).join('');
      expect(`${section.title}: ${kinds}`).toMatch(/: -*m*-*$/);
    }
  });

  test('leaves the engine cold until the cold start, and reads the brakes while they are hot', () => {
    const ids = items.map(({ id }) => id);
    const firstStart = ids.findIndex((id) => /\.(coldStart|engineRuns)$/.test(id));
    const running = /\brpm\b|\bidle\b|engine running|fully warm|assistance on/i;
    expect(firstStart).toBeGreaterThan(0);
    const early = items.slice(0, firstStart).filter(({ hint }) => running.test(hint));
    // A car's charging is read from the meter that was just connected for cranking.
    expect(labels(early.filter(({ id }) => id !== 'running.chargingVoltage'))).toEqual([]);

    const recheck = template.sections.at(-1)!.items.map(({ id }) => id);
    expect(recheck.slice(1)).not.toContain('wheels.brakeHeat');
  });

  test('names the thing in each label, never its good state', () => {
    const goodState =
      /^No |\b(free of|match(es)?|agrees?|present|works|holds|dry|quiet|undisturbed|unmarked|in place)\b/i;
    expect(labels(items).filter((label) => goodState.test(label))).toEqual([]);
  });

  test('gives every check two to four quick notes', () => {
    const odd = ofKind(items, 'check').filter(
      ({ quickNotes: { length } }) => length < 2 || length > 4,
    );
    expect(labels(odd)).toEqual([]);
  });

  test('gives every check a hint of one line', () => {
    const odd = ofKind(items, 'check').filter(({ hint }) => !hint || hint.length > 56);
    expect(labels(odd)).toEqual([]);
  });

  test('cautions before anyone goes underneath or drives', () => {
    const cautionOver = (pattern) =>
      template.sections
        .filter((section) => section.items.some(({ id }) => pattern.test(id)))
        .map(({ caution }) => caution);
    for (const caution of cautionOver(/^underside\.(?!steeringBoxPlay)|packCase/))
      expect(caution).toContain('held only by a jack');
    expect(cautionOver(/^drive\./)).toEqual([expect.stringContaining('consent')]);
    for (const { caution } of items.filter(({ id }) => id === 'running.compression'))
      expect(caution).toContain('Disable fuel and ignition');
  });

  test('keeps each hint short enough for the pad of a small phone', () => {
    expect(labels(items.filter(({ hint }) => hint.length > 100))).toEqual([]);
  });

  test('words no figure in a unit that converts', () => {
    const converting = /\d\s*(°|(psi|kPa|mi|miles?|mph|km|lb|kg|ft)\b)/;
    const wording = items.flatMap(({ label, hint, quickNotes }) => [label, hint, ...quickNotes]);
    expect(wording.filter((words) => converting.test(words))).toEqual([]);
  });

  test.each(['us', 'metric'] as const)('has its limits in order in %s units', (system) => {
    for (const { id, plausible, failOutside, pass } of itemsOf(convertTemplate(template, system))) {
      const ends = [
        plausible.min,
        failOutside.min,
        pass.min,
        pass.max,
        failOutside.max,
        plausible.max,
      ].filter((end) => end !== null);
      expect([id, ...ends]).toEqual([id, ...[...ends].sort((a, b) => a - b)]);
    }
  });
});

test('a motorcycle is asked nothing about a car', () => {
  const carParts = /door|hood|windshield|seat belt|airbag|power steering|spare|trunk|\bvent/i;
  expect(labels(itemsOf(motorcycle)).filter((label) => carParts.test(label))).toEqual([]);
});
