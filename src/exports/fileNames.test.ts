import fc from 'fast-check';
import { reportWith } from '../../test/drafts';
import { patchEntry } from '../domain/inspection/edits';
import { exportName, namePart } from './fileNames';

test.each([
  ['../../etc/passwd', 'etc-passwd'],
  ['Brake, tail & turn lamps. ', 'Brake-tail-turn-lamps'],
  ['Citroe\u0308n 2CV', 'Citroën-2CV'],
  ['スカイライン GT-R', 'スカイライン-GT-R'],
  ['?*🚗', ''],
])('%s is named %s', (text, name) => {
  expect(namePart(text)).toBe(name);
});

test('any model and VIN give a name that every file system takes', () => {
  const anyText = fc.string({ unit: 'binary', maxLength: 200, size: 'max' });
  fc.assert(
    fc.property(anyText, fc.string({ maxLength: 25 }), (model, vin) => {
      const report = reportWith([
        patchEntry('identity', { vin, nonStandard: true }),
        patchEntry('details', { overrides: { model } }),
      ]);
      const name = exportName(report, 'DRAFT', 'Full-size photos');
      expect(name).toMatch(/^DRAFT_[^\p{C}\s<>:"/\\|?*%#.]+$/u);
      expect(Buffer.byteLength(`${name}_Part-1-of-2.zip`)).toBeLessThan(255);
    }),
  );
});
