import { draftWith, readyToSign, reportWith, settings } from '../../../test/drafts';
import { patchEntry, putEntry } from '../inspection/edits';
import { strokePath } from '../topics/signoff/signature';
import { buildReport } from './buildReport';
import { signingNeed } from './readiness';

it.each([
  [null, () => []],
  ['vin', patchEntry('identity', { vin: '' })],
  ['results', putEntry('brake:rr', null)],
  ['recommendation', patchEntry('signoff', { recommendation: null })],
  ['reason', patchEntry('signoff', { reason: 'word '.repeat(19) })],
  [
    'signature',
    patchEntry('signoff', {
      signature: strokePath([
        { x: 50, y: 50 },
        { x: 54, y: 52 },
      ]),
    }),
  ],
])('needs %s', (need, edit) => {
  expect(signingNeed(reportWith([readyToSign, edit]))).toBe(need);
});

it('needs the inspector’s name', () => {
  expect(
    signingNeed(buildReport(draftWith([readyToSign]), { ...settings, inspectorName: ' ' })),
  ).toBe('name');
});
