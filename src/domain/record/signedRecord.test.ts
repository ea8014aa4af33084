import { gasket, reportWith, settings } from '../../../test/drafts';
import { printedHtml, RELEASED_IDS, upgradedPhone } from '../../../test/releases';
import { signInspection } from '../../storage/inspections/signInspection';
import { STANDARD_LIMITS } from '../basics/limits';
import { patchEntry } from '../inspection/edits';
import { chooseResult, patchAnswer } from '../inspection/itemEdits';
import { traitsOf, VEHICLE_CLASSES } from '../templates/vehicleClasses';
import { NewerRecordError, readRecord, writeRecord } from './signedRecord';

const SIGNED_AT = '2025-06-15T12:00:00-04:00';

it('holds nothing that was withdrawn, and none of the template’s editing aids', () => {
  const withdrawn = { skipReason: 'No lift', severity: 'major', estimate: 4321 };
  const json = writeRecord(
    reportWith([
      patchAnswer(gasket, { ...withdrawn, result: 'fail', figureUnit: 'furlongs' }),
      chooseResult(gasket, 'pass'),
      patchEntry('brake:lf', { padPct: 57, padNotVisible: true }),
      patchEntry('tire:spare', { dot: '1014', notFitted: true }),
    ]),
    SIGNED_AT,
  );
  expect(json).not.toMatch(/No lift|4321|:"major"|furlongs|:57|1014|hint|quickNotes|plausible/);
  expect(JSON.parse(json)).toMatchObject({
    format: 2,
    signedAt: SIGNED_AT,
    report: { photos: [] },
  });
});

it('says when a record is from a newer release', () => {
  expect(() => readRecord('{"format":3,"anything":"else"}')).toThrow(NewerRecordError);
});

it('prints the same, in either format, whatever becomes of limits, icons and drawings', async () => {
  const storage = await upgradedPhone('format-1');
  for (const id of RELEASED_IDS.filter((name) => name.endsWith('draft'))) {
    await signInspection(storage, id, settings);
  }
  const signed = await Promise.all(RELEASED_IDS.map((id) => storage.inspections.open(id)));
  expect(new Set(signed.map(({ record }) => record.format))).toEqual(new Set([1, 2]));
  const before = signed.map(printedHtml);

  for (const [name, limit] of Object.entries(STANDARD_LIMITS)) {
    jest.replaceProperty(
      STANDARD_LIMITS,
      name,
      name === 'penalties' ? { ...limit, minor: 9 } : limit * 2,
    );
  }
  for (const vehicleClass of VEHICLE_CLASSES) {
    jest.replaceProperty(traitsOf({ vehicleClass }), 'firstDrawings', ['electricUnderside']);
    jest.replaceProperty(traitsOf({ vehicleClass }), 'usual', {});
  }
  try {
    expect(reportWith([patchEntry('brake:lf', { padPct: 30 })])).toMatchObject({
      score: 95,
      paint: null,
    });
    const after = signed.map((inspection) => {
      const record = readRecord(inspection.recordJson.replaceAll('"icon":"', '"icon":"retired-'));
      expect(record.report.sections[0].icon).toBe('list');
      return printedHtml({ ...inspection, record });
    });
    // A retired icon prints as the plain one.
    const withoutIcons = (text) => text.replace(/<svg class="glyph".*?<\/svg>/gs, '');
    expect(after.map(withoutIcons)).toEqual(before.map(withoutIcons));
  } finally {
    jest.restoreAllMocks();
  }
});
