import { draftWith, settings, smallTemplate } from '../../../test/drafts';
import { tread } from '../basics/tread';
import { buildReport } from '../report/buildReport';
import type { Photo } from '../topics/photos/photo';
import type { Draft } from './draft';
import { innerTireRecords, setDualRear } from './dualRear';
import { applyChanges, type Edit, patchEntry, patchPhoto, reversal } from './edits';

const pickup = (...edits: Edit[]) => draftWith(edits, { ...smallTemplate, vehicleClass: 'pickup' });
const namesOf = (draft: Draft) => buildReport(draft, settings).tires.map(({ name }) => name);

const photo: Photo = {
  id: 'sidewall',
  subject: 'tire:rr-inner',
  sequence: 1,
  takenAt: '2025-06-15T10:40:00-04:00',
  sha256: '0'.repeat(64),
  bytes: 1,
  width: 4,
  height: 3,
  imported: false,
  marks: [],
  caption: '',
  deleted: false,
};
const recorded: Edit[] = [
  setDualRear(true),
  patchEntry('tire:lr', { outer: tread(9, '32nds') }),
  patchEntry('tire:lr-inner', { outer: tread(0, '32nds'), dot: '2219', note: 'Cords showing' }),
  () => [{ kind: 'photo', photo }],
];

describe('dual rear tires', () => {
  it('add two tires to a pickup, and none to a car', () => {
    expect(namesOf(pickup(setDualRear(true))).slice(2)).toEqual([
      'Left rear outer',
      'Left rear inner',
      'Right rear outer',
      'Right rear inner',
      'Spare',
    ]);
    expect(namesOf(draftWith([setDualRear(true)]))).toHaveLength(5);
  });

  it('count what going back to single tires would delete', () => {
    expect(innerTireRecords(pickup(setDualRear(true)))).toBeNull();
    expect(innerTireRecords(pickup(...recorded))).toEqual({ readings: 2, notes: 1, photos: 1 });
  });

  it('leave nothing hidden when removed, and the outer tires as they were', () => {
    const single = pickup(...recorded, setDualRear(false));
    const report = buildReport(single, settings);
    expect(innerTireRecords(single)).toBeNull();
    expect(report).toMatchObject({ findings: [], photos: [] });
    expect(report.tires).toHaveLength(5);
    expect(report.tires[2]!.points[0]!.depth).toEqual(tread(9, '32nds'));
  });

  it('come back whole with Undo', () => {
    const before = pickup(...recorded);
    const removal = setDualRear(false)(before);
    const after = applyChanges(before, removal);
    expect(applyChanges(after, reversal(before, removal)(after))).toEqual(before);
  });

  it('are in the report whenever one of their photos is', () => {
    const draft = pickup(...recorded, setDualRear(false), patchPhoto(photo.id, { deleted: false }));
    expect(buildReport(draft, settings).photos).toMatchObject([
      { subjectTitle: 'Right rear inner tire' },
    ]);
  });
});
