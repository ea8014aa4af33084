import fc from 'fast-check';
import { cleanDotCode, readDotCode } from './dot';

const JUNE_2025 = new Date(2025, 5, 15, 10);
const read = (text: string) => readDotCode(text, JUNE_2025);
const code = (week: number, year: number) =>
  [week, year % 100].map((part) => String(part).padStart(2, '0')).join('');
const weeks = fc.integer({ min: 1, max: 53 });
const pastYears = fc.integer({ min: 2000, max: 2024 });

describe('readDotCode', () => {
  it.each([
    '2219',
    ' 22 19 ',
    '22-19',
    '22.19',
    '２２１９',
    '22I9',
    'D.O.T. 2219',
    'dot 7k4c r2ht 2219',
    '7K4CR2HT2219',
    'DOT 7K4C R2HT 22 19',
    'DOT 7K 0515 (2219)',
  ])('reads %p as week 22 of 2019', (text) => {
    expect(read(text)).toEqual({ status: 'ok', week: 22, year: 2019, ageMonths: 72 });
  });

  it.each(['DOT 7K 4C 2219', '7K4C2219', 'DOT-R ABC 2219', '7K 4C R 2219'])(
    'doubts the date of the short number %p',
    (text) => expect(read(text)).toEqual({ ...read('2219'), doubtful: true }),
  );

  it.each([
    ['DOT M6 9X', { status: 'no-date' }],
    ['DOT 7K4C 7719', { status: 'no-date' }],
    ['DOT 7K4C 2240', { status: 'no-date' }],
    ['DOT 7K4C R219', { status: 'no-date' }],
    ['DOT 17K 4C2219', { status: 'no-date' }],
    ['5419', { status: 'invalid', impossibleWeek: 54 }],
    ['0021', { status: 'invalid', impossibleWeek: 0 }],
    ['22', { status: 'invalid' }],
    ['22190', { status: 'invalid' }],
    ['22A9', { status: 'invalid' }],
    ['DOT 7K4C R2HT', { status: 'no-date' }],
    ['0126', { status: 'future', week: 1, year: 2026 }],
    ['448', { status: 'pre-2000', week: 44 }],
    ['DOT 7K4C R21 448', { status: 'pre-2000', week: 44 }],
  ])('gives %p no age', (text, reading) => {
    expect(read(text)).toEqual(reading);
  });

  it('accepts a week from its Monday on', () => {
    expect(readDotCode('1024', new Date(2024, 2, 3, 23, 59)).status).toBe('future');
    expect(readDotCode('1024', new Date(2024, 2, 4))).toMatchObject({ ageMonths: 0 });
  });

  it('counts only whole months', () => {
    expect(readDotCode('2219', new Date(2025, 4, 26, 23))).toMatchObject({ ageMonths: 71 });
    expect(readDotCode('2219', new Date(2025, 4, 27))).toMatchObject({ ageMonths: 72 });
  });

  it('gives every past week an age within two months of the calendar’s', () => {
    fc.assert(
      fc.property(weeks, pastYears, (week, year) => {
        const reading = read(code(week, year));
        const roughAge = (2025 - year) * 12 + 5.5 - ((week - 1) * 12) / 52;
        expect(reading).toMatchObject({ status: 'ok', week, year });
        return reading.status === 'ok' && Math.abs(reading.ageMonths - roughAge) < 2;
      }),
    );
  });
});

describe('cleanDotCode', () => {
  it('keeps one spelling of a date or a number', () => {
    expect(cleanDotCode(' 22/19')).toBe('2219');
    expect(cleanDotCode('dot 7k4c-r2ht  22i9')).toBe('7K4C R2HT 2219');
  });

  it('never changes how the code reads', () => {
    const typed = fc.string({ unit: fc.constantFrom(...'0122459DOTKi /.'), maxLength: 20 });
    fc.assert(
      fc.property(typed, (text) => void expect(read(cleanDotCode(text))).toEqual(read(text))),
    );
  });
});
