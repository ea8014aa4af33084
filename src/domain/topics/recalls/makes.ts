/** Makes that capitalising each word would get wrong, or that people type without the hyphen. */
const SPELLINGS = [
  'AM General',
  'AMC',
  'BMW',
  'BYD',
  'Can-Am',
  'CFMOTO',
  'DeLorean',
  'GMC',
  'Harley-Davidson',
  'KTM',
  'LiveWire',
  'McLaren',
  'Mercedes-Benz',
  'MG',
  'MINI',
  'MV Agusta',
  'Rolls-Royce',
  'SRT',
  'TVR',
  'VinFast',
];

function fold(name: string): string {
  return name.toUpperCase().replace(/[^\p{L}\p{N}]/gu, '');
}

const KNOWN = new Map([
  ...SPELLINGS.map((make) => [fold(make), make] as const),
  ['CHEVY', 'Chevrolet'],
  ['HARLEY', 'Harley-Davidson'],
  ['MERCEDES', 'Mercedes-Benz'],
  ['VW', 'Volkswagen'],
]);

/** A make as people write it and NHTSA files it, from NHTSA's upper case or from hasty typing. */
export function readableMake(make: string): string {
  return (
    KNOWN.get(fold(make)) ??
    make.toLowerCase().replace(/(^|[\s/(.-])\p{L}/gu, (start) => start.toUpperCase())
  );
}
