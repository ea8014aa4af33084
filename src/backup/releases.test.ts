import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { everythingIn, restore } from '../../test/backups';
import { testStorage } from '../../test/testStorage';
import { reportOf } from '../domain/inspection/inspection';
import { templateSchema } from '../domain/templates/template';
import { listInspections } from '../storage/inspections/listing';

it('opens the sample inspection of format 1, signed and as a draft', async () => {
  const storage = await restore(
    await testStorage(),
    new Uint8Array(gunzipSync(readFileSync('test/releases/format-1.tar.gz'))),
  );
  const { settings, damage } = await everythingIn(storage);
  expect([settings.inspectorName, damage]).toEqual(['Sample inspector', [null, null]]);

  const listed = await listInspections(storage.database.query, 'civic', 0);
  const [signed, draft] = await Promise.all(listed.map(({ id }) => storage.inspections.open(id)));
  expect(createHash('sha256').update(signed.recordJson).digest('hex')).toBe(signed.fingerprint);
  for (const report of [signed, draft].map((inspection) => reportOf(inspection, settings))) {
    expect(report).toMatchObject({
      score: 47.5,
      photos: [{ marks: [{ shape: 'arrow' }] }],
      scan: { codes: [{ code: 'P0456' }] },
      recalls: { state: 'done' },
    });
  }

  const [{ template }] = await storage.database.query('SELECT template FROM templates');
  expect(templateSchema.parse(JSON.parse(template)).name).toBe('Small');
});
