import { draftWith, reportWith, smallTemplate } from '../../../test/drafts';
import { drawingOf } from '../drawings/drawings';
import { type Edit, patchEntry, replacePhoto } from '../inspection/edits';
import { chooseFact } from '../inspection/factEdits';
import { VEHICLE_CLASSES } from '../templates/vehicleClasses';
import { photosComeNext, stopsAhead, unphotographedFindings, viewStops } from './photoWalk';
import { coverPhoto } from './subjects';

const FILE = { sha256: '', bytes: 1, width: 4, height: 3, imported: false, deleted: false };

function shot(subject, id = 'one', caption = ''): Edit {
  return ({ photos, createdAt: takenAt }) => [
    {
      kind: 'photo',
      photo: { ...FILE, id, subject, caption, takenAt, marks: [], sequence: photos.length },
    },
  ];
}

test.each(VEHICLE_CLASSES)(
  'each view of a %s is taken from a place on its plan',
  (vehicleClass) => {
    const report = reportWith([], { ...smallTemplate, vehicleClass });
    const { width, height } = drawingOf(report.drawings[0]).plan;
    const places = viewStops(report).map(({ guide }) => guide.from);
    expect(places.filter(({ x, y }) => x < width && y < height)).toHaveLength(
      vehicleClass === 'pickup' ? 9 : 8,
    );
  },
);

test('the body adds its view, which stays once it has a photo', () => {
  const added = (...edits) =>
    viewStops(reportWith(edits))
      .slice(8)
      .map(({ title }) => title);
  const [pickup, van] = [chooseFact('body', 'pickup'), chooseFact('body', 'van')];
  expect(added(pickup)).toEqual(['Bed']);
  expect(added(pickup, van)).toEqual(['Cargo area']);
  expect(added(pickup, shot('view:bed'), van)).toEqual(['Bed', 'Cargo area']);
});

test('the walk stands at the first view that is neither taken nor skipped', () => {
  const stops = viewStops(reportWith([shot('view:front-left'), shot('view:rear-right', 'two')]));
  expect(stopsAhead(stops, [])[0].title).toBe('Right front');
  expect(stopsAhead(stops, ['view:front-right'])[0].title).toBe('Left rear');
});

test('the photos come first until they are taken or skipped, or the checklist is begun', () => {
  const all = viewStops(reportWith()).map(({ subject }, index) => shot(subject, `p${index}`));
  expect(photosComeNext(reportWith(all.slice(1)), false)).toBe(true);
  expect(photosComeNext(reportWith(all), false)).toBe(false);
  expect(photosComeNext(reportWith(), true)).toBe(false);
  expect(photosComeNext(reportWith([patchEntry('item:doors', { result: 'pass' })]), false)).toBe(
    false,
  );
});

test('only findings with no photo are walked', () => {
  const failed = (['item:gasket', 'item:doors'] as const).map((key) =>
    patchEntry(key, { result: 'fail' }),
  );
  expect(unphotographedFindings(reportWith([...failed, shot('item:doors')]))).toEqual([
    'item:gasket',
  ]);
});

test('a retake of the cover stays the cover, keeps its caption and can be undone', () => {
  const taken = ['old', 'second', 'new'].map((id) => shot('view:front-left', id, id));
  const retaken = [...taken, replacePhoto('old', 'new')];
  expect(coverPhoto(reportWith(retaken))).toMatchObject({ id: 'new', caption: 'old' });
  const { photos } = draftWith([...retaken, replacePhoto('new', 'old')]);
  expect(photos.filter(({ deleted }) => !deleted)).toEqual(draftWith(taken).photos.slice(0, 2));
});
