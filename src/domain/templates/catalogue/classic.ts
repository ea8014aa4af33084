import { catalogue, text } from './authoring';

export const classic = catalogue('classic', {
  stamping: text(
    'Number stamped in the body or frame',
    ['Restamped', 'Partly unreadable', 'Welds nearby'],
    {
      severity: 'major',
      hint: 'Copy it exactly and photograph it. A tag on a door moves with the door.',
    },
  ),
  engineCodes: text(
    'Engine casting and date codes',
    ['Dated after the car', 'Not the engine it is sold as'],
    { severity: 'major', hint: 'Write the numbers that you read, not that they match.' },
  ),
});
