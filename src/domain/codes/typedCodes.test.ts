import { readTypedCodes } from './typedCodes';

test.each([
  'P0171 U0100',
  ' p0171,u0100. ',
  'P0171;\nU0100 / p0171',
  'P 0171, u-0100',
  'p0171u0100',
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
