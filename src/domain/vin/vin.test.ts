import fc from 'fast-check';
import { correctionCandidates } from './candidates';
import { expectedCheckDigit, hasValidCheckDigit, isWellFormedVin } from './checkDigit';
import { decodeVin, yearText } from './decode';
import {
  cleanNonStandard,
  extractAsWritten,
  extractVin,
  fitKeyed,
  readPaste,
  toVinCharacters,
} from './input';

const TODAY = new Date(2025, 5, 15);
const CIVIC = '2HGFC2F61KH541938';
const ACCORD = '1HGCM82633A004352';
const LEGAL = 'ABCDEFGHJKLMNPRSTUVWXYZ0123456789';
const LOOKALIKE = new Map(
  ['S5', 'B8', 'Z2', 'G6', 'D0'].flatMap(([a, b]) => [[a, b] as const, [b, a] as const]),
);

const run = (characters: string, length: number) =>
  fc.string({ unit: fc.constantFrom(...characters), minLength: length, maxLength: length });
const put = (vin: string, index: number, character: string) =>
  vin.slice(0, index) + character + vin.slice(index + 1);

const anySeventeen = run(LEGAL, 17);
const issuedVin = fc
  .tuple(
    fc.constantFrom('1HG', '1FA', 'JTD', 'WBA', 'KMH'),
    run(LEGAL, 6),
    run('ABCDEFGHJKLMNPRS', 1),
    run(LEGAL, 1),
    run('0123456789', 6),
  )
  .map((parts) => parts.join(''))
  .map((vin) => put(vin, 8, expectedCheckDigit(vin)));

describe('the check digit', () => {
  test.each([CIVIC, ACCORD, 'JH2PC400X8M112345'])('passes %s', (vin) => {
    expect(hasValidCheckDigit(vin)).toBe(true);
  });

  test.each(['', CIVIC.slice(1), `${CIVIC}0`, CIVIC.toLowerCase(), '1HGCM82633AO04352'])(
    'refuses "%s"',
    (vin) => expect(hasValidCheckDigit(vin)).toBe(false),
  );

  test('agrees with the regulation’s table, written out', () => {
    const rows = ['0', '1AJ', '2BKS', '3CLT', '4DMU', '5ENV', '6FW', '7GPX', '8HY', '9RZ'];
    const weights = [8, 7, 6, 5, 4, 3, 2, 10, 0, 9, 8, 7, 6, 5, 4, 3, 2];
    fc.assert(
      fc.property(anySeventeen, (vin) => {
        const values = [...vin].map((character) =>
          rows.findIndex((row) => row.includes(character)),
        );
        const rest = values.reduce((sum, value, at) => sum + value * weights[at]!, 0) % 11;
        const passing = [...LEGAL].filter((digit) => hasValidCheckDigit(put(vin, 8, digit)));
        expect(passing).toEqual([rest === 10 ? 'X' : String(rest)]);
      }),
    );
  });
});

describe('candidates', () => {
  test('put an unknown maker after a known one, though its swap comes first', () => {
    fc.assert(
      fc.property(issuedVin, (issued) => {
        const known = correctionCandidates(`2HG${issued.slice(3)}`, TODAY)
          .filter(({ recomputed }) => !recomputed)
          .map(({ vin }) => decodeVin(vin, TODAY).maker !== null);
        expect(known).toEqual([...known].sort().reverse());
      }),
      { numRuns: 500 },
    );
  });

  test.each([
    ['one digit', '2HGFC2F61KH54193B', CIVIC, [16]],
    ['three digits', '1HGCM82633A0D43SZ', ACCORD, [12, 15, 16]],
    ['a digit and the maker code', '1H6CM82633A00435Z', ACCORD, [2, 16]],
    ['the check digit and a digit', '2HGFC2F6LKH54L938', CIVIC, [8, 13]],
  ])('start with the true VIN when %s were misread', (_name, typed, vin, changedIndexes) => {
    expect(correctionCandidates(typed, TODAY)[0]).toEqual({
      vin,
      changedIndexes,
      recomputed: false,
    });
  });

  test('are only the true VIN when its serial was read as letters', () => {
    fc.assert(
      fc.property(issuedVin, (vin) => {
        const typed = vin.slice(0, 13) + vin.slice(13).replace(/./g, (d) => LOOKALIKE.get(d) ?? d);
        fc.pre(!hasValidCheckDigit(typed));
        expect(correctionCandidates(typed, TODAY)).toMatchObject([{ vin, recomputed: false }]);
      }),
    );
  });

  test('end with the recomputed check digit when a place is left', () => {
    expect(correctionCandidates(put(ACCORD, 8, '4'), TODAY).at(-1)).toEqual({
      vin: ACCORD,
      changedIndexes: [8],
      recomputed: true,
    });
  });

  test('are not offered for a VIN that passes or is unfinished', () => {
    expect(correctionCandidates(CIVIC, TODAY)).toEqual([]);
    expect(correctionCandidates(CIVIC.slice(0, 16), TODAY)).toEqual([]);
  });

  test('are one to three different valid VINs, each naming its changes', () => {
    fc.assert(
      fc.property(anySeventeen, (typed) => {
        fc.pre(!hasValidCheckDigit(typed));
        const candidates = correctionCandidates(typed, TODAY);
        expect([1, 2, 3]).toContain(candidates.length);
        expect(new Set(candidates.map(({ vin }) => vin)).size).toBe(candidates.length);
        expect(candidates.slice(0, -1).some(({ recomputed }) => recomputed)).toBe(false);
        for (const { vin, changedIndexes } of candidates) {
          expect(hasValidCheckDigit(vin)).toBe(true);
          expect(vin.slice(14)).not.toMatch(/[SBZGD]/);
          expect(
            changedIndexes.reduce((undone, at) => put(undone, at, typed.charAt(at)), vin),
          ).toBe(typed);
        }
      }),
    );
  });

  test('catch every lookalike typo, and list the true VIN unless three others outrank it', () => {
    fc.assert(
      fc.property(issuedVin, (vin) => {
        for (const [index, character] of [...vin].entries()) {
          const slip = LOOKALIKE.get(character);
          if (!slip) continue;
          const swaps = correctionCandidates(put(vin, index, slip), TODAY)
            .filter(({ recomputed }) => !recomputed)
            .map((candidate) => candidate.vin);
          expect(swaps.includes(vin) || swaps.length === 3).toBe(true);
        }
      }),
    );
  });
});

describe('the offline decode', () => {
  test.each([
    [CIVIC, '2019', 'North America', /Honda/],
    [ACCORD, '2003', 'North America', /Honda/],
    ['7SAYGDEE0PF123456', '2023', 'North America', /Tesla/],
    ['WBAAM3D401F123456', '2001', 'Europe', /BMW/],
    ['WAUZZZ8V5KA123451', '1989 or 2019', 'Europe', /Audi/],
    ['JH2PC4000MM112345', '1991 or 2021', 'Asia', /Honda/],
  ])('reads %s as %s, %s', (vin, year, region, maker) => {
    const facts = decodeVin(vin, TODAY);
    expect(yearText(facts)).toBe(year);
    expect(facts).toMatchObject({ region, maker: expect.stringMatching(maker) });
  });

  test('gives an import both possible years', () => {
    expect(yearText(decodeVin(CIVIC, TODAY, true))).toBe('2019 or 1989');
  });

  test('leaves out what it does not know', () => {
    expect(decodeVin(put(CIVIC, 9, 'U'), TODAY).year).toBeNull();
    expect(decodeVin('1A9', TODAY)).toMatchObject({ maker: null, region: 'North America' });
    expect(decodeVin('', TODAY)).toEqual({
      year: null,
      otherYear: null,
      region: null,
      maker: null,
    });
  });

  test('never gives a year before 1980 or after next year', () => {
    fc.assert(
      fc.property(anySeventeen, fc.boolean(), (vin, imported) => {
        const { year, otherYear } = decodeVin(vin, TODAY, imported);
        expect([year, otherYear].filter((y) => y !== null && (y < 1980 || y > 2026))).toEqual([]);
      }),
    );
  });
});

describe('input', () => {
  test('maps I, O and Q, folds width and drops separators', () => {
    expect(toVinCharacters(' io-q ａ１/z')).toBe('100A1Z');
  });

  test('keeps a non-standard number as typed, upper-cased', () => {
    expect(cleanNonStandard(' ｂｎｒ32-io/q ')).toBe('BNR32-IO/Q');
    expect(cleanNonStandard('\u202a 7r01\u200bc \u202c')).toBe('7R01C');
  });

  test.each(['?', ' ??? ', '-', '- / -', '…'])('takes %j for no number at all', (text) => {
    expect(cleanNonStandard(text)).toBe('');
  });

  test('drops the I that a scanner keys before a VIN, but not an I keyed for its first 1', () => {
    fc.assert(fc.property(issuedVin, (vin) => fitKeyed(`I${vin}`) === vin));
    expect(fitKeyed('IHGCM82633A0043522')).toBe('IHGCM82633A004352');
    expect(fitKeyed(`${CIVIC}8`)).toBe(CIVIC);
  });

  test.each([
    ['vin: 2hg–fc2f61–kh541938', CIVIC],
    ['VIN 2HGFC2F61KH541', '2HGFC2F61KH541'],
    [' sv30-0169266\n', 'SV30-0169266'],
    ['See you at 5', null],
    ['Thanks', null],
    [`${CIVIC}8`, null],
    ['', null],
  ])('reads the paste %j as %s', (text, found) => expect(readPaste(text)).toBe(found));

  test.each([
    ['an import mark', `I${ACCORD}`],
    ['an I misread for the first 1', `I${ACCORD.slice(1)}`],
    ['a small L misread for 1', `l${ACCORD.slice(1)}`],
    ['a line break', 'VIN 1HGCM8263\n3AOO4352'],
    ['a label', `MFD 10/02 GVWR 4300LBS\nV.I.N. ${ACCORD}\nPASSENGER CAR`],
  ])('finds the VIN despite %s', (_, text) => expect(extractVin(text)).toBe(ACCORD));

  test.each(['', ACCORD.slice(0, 12), 'COLD TIRE PRESSURE FRONT 220KPA 32PSI REAR 210KPA 30PSI'])(
    'finds none in "%s"',
    (text) => expect(extractVin(text)).toBeNull(),
  );

  test('hands on a misread, with its letters as they were written', () => {
    expect(extractVin('vin: 2HGFC2F6IKH54193B')).toBe('2HGFC2F61KH54193B');
    expect(extractAsWritten('vin: 2HGFC2F6IKH54193B')).toBe('2HGFC2F6IKH54193B');
  });

  test('finds any issued VIN in any usual wrapping', () => {
    const wrapping = fc.constantFrom(
      '#',
      '*I#*',
      'VIN#',
      ']C0#\r\n',
      '4471,#,RED',
      'a.test/?vin=#&b',
    );
    fc.assert(
      fc.property(issuedVin, wrapping, (vin, text) => {
        expect(extractVin(text.replace('#', vin))).toBe(vin);
        expect(extractVin(text.replace('#', vin.toLowerCase()))).toBe(vin);
      }),
    );
  });

  test('gives a well-formed VIN or nothing, whatever the text', () => {
    const piece = fc.oneof(fc.string({ unit: 'binary' }), run(`${LEGAL}IOQloß`, 17), issuedVin);
    fc.assert(
      fc.property(fc.array(piece), (pieces) => {
        const text = pieces.join(' ');
        const [vin, written] = [extractVin(text), extractAsWritten(text)];
        expect(vin === null || isWellFormedVin(vin)).toBe(true);
        expect(written && toVinCharacters(written)).toBe(vin);
      }),
    );
  });
});
