import { readTypedCodes } from './typedCodes';

test.each([
  'P0171 U0100',
  ' p0171,u0100. ',
  'P0171;\nU0100 / p0171',
  'P 0171, u-0100',
  'p0171u0100',
  'P0 171 and U\u20110100',
  '1. P0171 2) U0100',
  'P0171-00, U0100:00',
  'P0171-U0100',
  'PO17I UO1OO',
  'Ｐ０１７１、Ｕ０１００',
])('reads %j as people mean it', (text) => {
  expect(readTypedCodes(text)).toEqual({ codes: ['P0171', 'U0100'], rejected: [] });
});

test.each(['P017', 'P01711', 'X0171', 'P01G1', '0171', 'misfire'])(
  'names %s as no code',
  (text) => {
    expect(readTypedCodes(`c1a0f ${text}`)).toEqual({ codes: ['C1A0F'], rejected: [text] });
  },
);

test.each(['P0301-P0304', 'p0301 - p0304', 'P0301...P0304'])('does not guess at %j', (range) => {
  expect(readTypedCodes(`P0171, ${range}`).range).toBe(range);
});

test('the dashes of a pasted list make no range', () => {
  expect(readTypedCodes('- P0301 - P0304')).toEqual({ codes: ['P0301', 'P0304'], rejected: [] });
});

test('drops no suffix that could mean something', () => {
  expect(readTypedCodes('P0301-04, P0171, 74.').rejected).toEqual(['04', '74']);
});
