import { SEVERITIES } from '../../src/domain/basics/severity';
import { SIZE_LIMITS } from '../../src/domain/basics/sizeLimits';
import { PANELS } from '../../src/domain/drawings/panels';
import { patchEntry } from '../../src/domain/inspection/edits';
import { patchAnswer } from '../../src/domain/inspection/itemEdits';
import { section, startingTemplate } from '../../src/domain/templates/starting/assemble';
import { newItem } from '../../src/domain/templates/template';
import { traitsOf } from '../../src/domain/templates/vehicleClasses';
import { readyToSign } from '../drafts';
import { BUSINESS } from './frontPages';
import type { Scenario } from './printJob';
import { depths, photosOf, RECALLS, troubledScan } from './vehicles';

export const AWKWARD = `<script>alert(1)</script> =1+1 "it's" ../ Zoë 点検済み </head> $& {{count}}`;

/** Numbered words that fill a note, so that a test can tell if any one of them is lost. */
export function longestNote(word: string) {
  const length = Math.floor(SIZE_LIMITS.noteCharacters / `${word}1000 `.length);
  return Array.from({ length }, (_, index) => `${word}${1000 + index}`);
}

function longestLabel(start: string) {
  return `${start} ${AWKWARD} `.padEnd(SIZE_LIMITS.labelCharacters, 'W');
}

const items = Array.from({ length: 170 }, (_, index) =>
  newItem({
    id: `item-${index}`,
    label: index % 20 === 3 ? longestLabel('Label') : `Item ${index}`,
    kind: 'check',
  }),
);

/** A pickup with more than 150 findings, and every text at its limit. */
export const overflowing: Scenario = {
  template: startingTemplate('pickup', 'Everything', [
    section(longestLabel('Section'), 'list', 2.75, items),
  ]),
  signed: true,
  settings: {
    inspectorName: longestLabel('Inspector'),
    inspectorCredentials: longestLabel('Credentials'),
    ...BUSINESS,
    businessName: longestLabel('Business'),
    businessTerms: longestNote('term').join(' '),
  },
  logo: true,
  edits: [
    readyToSign,
    patchEntry('identity', { vin: '車台-WWWWWWWWWWWWWWWWWWWW/1', nonStandard: true }),
    patchEntry('facts', {
      chosen: {
        power: 'plugIn',
        transmission: 'cvt',
        drive: 'front',
        roof: 'convertible',
      },
    }),
    patchEntry('details', {
      clientName: longestLabel('Client'),
      location: longestLabel('Location'),
      overrides: { make: longestLabel('Make'), body: longestLabel('Body') },
      odometer: 1_999_999,
      dualRear: true,
    }),
    ...items
      .slice(0, 150)
      .map((item, index) =>
        patchAnswer(item, { result: 'fail', severity: SEVERITIES[index % 4], estimate: 9999.99 }),
      ),
    patchAnswer(items[0]!, { note: `Note ${AWKWARD}\nSecond line` }),
    patchAnswer(items[3]!, { note: longestNote('fault').join(' ') }),
    patchAnswer(items[150]!, { result: 'pass', note: longestNote('sound').join(' ') }),
    ...traitsOf({ vehicleClass: 'pickup' }).dualTires!.map((position) =>
      patchEntry(`tire:${position}`, { ...depths(1, 10.5, 12.5, 'mm'), dot: '229' }),
    ),
    ...PANELS.map((panel, index) => patchEntry(`panel:${panel}`, { microns: 250 + 20 * index })),
    ...PANELS.map((place, index) =>
      patchEntry(`pin:${place}`, { place, x: index / 13, y: index / 13 }),
    ),
    ...(['lf', 'rf', 'lr', 'rr'] as const).map((corner) =>
      patchEntry(`brake:${corner}`, { rotor: 'lightWear', rotorMm: 23.45 }),
    ),
    patchEntry('brake:lf', { note: longestLabel('Unrated') }),
    patchEntry('question:longest', {
      text: `Question ${AWKWARD} `.padEnd(SIZE_LIMITS.questionCharacters, 'W'),
      answer: longestNote('answer').join(' '),
    }),
    troubledScan,
    patchEntry('recalls', RECALLS),
    patchEntry('signoff', { reason: longestNote('WHY').join(' ') }),
  ],
  photos: [
    { subject: 'view:front-left' },
    { subject: 'question:longest' },
    ...photosOf('item:item-7', 30),
  ],
};
