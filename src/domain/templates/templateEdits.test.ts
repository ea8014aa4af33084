import fc from 'fast-check';
import { gasket, smallTemplate } from '../../../test/drafts';
import { removeItems, removeSection, trimTemplate, undoRemoval } from './removals';
import { sedan } from './starting/sedan';
import type { Template } from './template';
import {
  copyName,
  duplicateItem,
  duplicateSection,
  moveItem,
  moveSection,
  patchItem,
  patchSection,
} from './templateEdits';

const itemsOf = ({ sections }: Template) => sections.flatMap(({ items }) => items);
const idsOf = (template: Template) => itemsOf(template).map(({ id }) => id);
const rolesOf = ({ sections }: Template) => sections.map(({ role }) => role);

test('a move swaps neighbours and renumbers them, and stops at either end', () => {
  const moved = moveItem('engine-bay', 'mounts', -1)(smallTemplate);
  expect(itemsOf(moved).slice(0, 2)).toMatchObject([
    { id: 'mounts', order: 0 },
    { id: 'gasket', order: 1 },
  ]);
  expect(moveItem('engine-bay', 'gasket', -1)(smallTemplate)).toEqual(smallTemplate);
  expect(moveSection('bodywork', 1)(smallTemplate)).toEqual(smallTemplate);
});

test('a duplicated item follows its original', () => {
  const [, copy] = itemsOf(duplicateItem('engine-bay', gasket, 'fresh')(smallTemplate));
  expect(copy).toEqual({ ...gasket, id: 'fresh', label: 'Gasket (copy)', order: 1 });
});

test('a duplicated section shares no id and no role with its original', () => {
  let made = 0;
  const doubled = duplicateSection(
    smallTemplate.sections[1]!,
    () => `new-${++made}`,
  )(smallTemplate);
  expect(new Set([...idsOf(doubled), ...doubled.sections.map(({ id }) => id)]).size).toBe(6 + 3);
  expect(rolesOf(doubled)).toEqual([null, 'body', null]);
});

test('only one section holds a role, even after an Undo', () => {
  const takeBody = patchSection('engine-bay', { role: 'body' });
  expect(rolesOf(takeBody(smallTemplate))).toEqual(['body', null]);
  const without = removeSection('bodywork')(smallTemplate);
  expect(rolesOf(undoRemoval(smallTemplate, without)(takeBody(without)))).toEqual(['body', null]);
});

test('a copy’s name is free and within the limit on a label', () => {
  expect(copyName('Van (copy)', ['Van (copy)', 'Van (copy 2)'])).toBe('Van (copy 3)');
  expect(copyName('x'.repeat(200), [])).toHaveLength(200);
});

test('trimming drops an emptied section, unless it holds a role', () => {
  expect(trimTemplate(() => true)(smallTemplate).sections).toMatchObject([
    { title: 'Bodywork', weight: 2, order: 0, items: [] },
  ]);
});

test('Undo keeps the edits made since the deletion', () => {
  const without = removeItems((id) => id === 'mounts')(smallTemplate);
  const rename = patchItem('engine-bay', 'gasket', { label: 'Seal' });
  expect(undoRemoval(smallTemplate, without)(rename(without))).toEqual(rename(smallTemplate));
});

test('Undo takes back any trim exactly', () => {
  fc.assert(
    fc.property(fc.subarray(idsOf(sedan)), (kept) => {
      const trimmed = trimTemplate((id) => !kept.includes(id))(sedan);
      expect(idsOf(trimmed)).toEqual(kept);
      expect(undoRemoval(sedan, trimmed)(trimmed)).toEqual(sedan);
    }),
  );
});
