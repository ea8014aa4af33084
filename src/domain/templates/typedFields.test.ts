import {
  readName,
  readPenalty,
  readQuickNotes,
  readReadingLabels,
  readSectionTitle,
  readWeight,
  stepWeight,
} from './typedFields';

test.each([
  ['0', 0],
  [' 1,5 ', 1.5],
  ['3.', 3],
])('%j is a weight', (text, value) => {
  expect(readWeight(text)).toEqual({ value });
});

test.each(['4', '3.01', '-1', '', 'heavy', '1e0'])('%j is no weight', (text) => {
  expect(readWeight(text).problem?.cause).toBe('weight');
});

test('a weight steps to the next quarter, within its range', () => {
  expect([stepWeight(1.1, 1), stepWeight(1.1, -1), stepWeight(3, 1), stepWeight(0, -1)]).toEqual([
    1.25, 1, 3, 0,
  ]);
});

test('a name is trimmed and never blank', () => {
  expect(readName(' Doors ')).toEqual({ value: 'Doors' });
  expect(readName(' \t').problem?.cause).toBe('empty');
});

test('a penalty out of range is refused', () => {
  expect(readPenalty('0,5')).toEqual({ value: 0.5 });
  expect(readPenalty('101').problem?.cause).toBe('penalty');
});

test.each([
  [' tires ', null, 'tires'],
  ['Body', null, 'body'],
  ['Body electrics', null, null],
  ['Brakes', null, null],
  ['Tires', 'body', 'tires'],
  ['Brakes', 'body', 'body'],
  ['Wheels', 'tires', 'tires'],
] as const)('with Brakes taken, the title %j turns the role %s into %s', (text, role, after) => {
  const others = [{ title: 'Stopping', role: 'brakes' } as const];
  expect(readSectionTitle(text, { title: 'New section', role }, others)).toEqual({
    value: { title: text.trim(), role: after },
  });
});

test('commas separate readings but not quick notes', () => {
  expect(readReadingLabels('LF, RF;LR ,')).toEqual({ value: ['LF', 'RF', 'LR'] });
  expect(readQuickNotes('Sealed, no dipstick\r\n\r\nLow')).toEqual({
    value: ['Sealed, no dipstick', 'Low'],
  });
});

test.each([
  ['manyLines', 'a\nb\nc\nd\ne'],
  ['repeatedLine', 'Low\nlow'],
  ['longLine', 'x'.repeat(201)],
])('quick notes are refused for %s', (cause, text) => {
  expect(readQuickNotes(text).problem?.cause).toBe(cause);
});
