import { settings } from '../../test/drafts';
import { damageRows } from '../../test/rowDamage';
import { testStorage } from '../../test/testStorage';
import { tread } from '../domain/basics/tread';

const own = {
  ...settings,
  inspectorName: 'Ann "units":"us", Lee',
  units: 'metric',
  treadThreshold: tread(3, 'mm'),
  appearance: 'dark',
} as const;

it.each([
  ['"dark"', '"dank"'],
  ['"dark"', '"da'],
])('keeps every other setting when %s becomes %s', async (good, bad) => {
  const storage = await testStorage();
  storage.preferences.setState({ settings: own });
  const { preferences } = await damageRows(
    storage,
    'UPDATE preferences SET value = replace(value, ?, ?)',
    [good, bad],
  );
  expect(preferences.getState().settings).toEqual({ ...own, appearance: 'system' });
});

it.each(['{', 'null', '7'])('launches with %s in every preference', async (text) => {
  const storage = await testStorage();
  const defaults = storage.preferences.getState();
  const { preferences } = await damageRows(
    storage,
    'INSERT INTO preferences SELECT value, ? FROM json_each(?)',
    [text, JSON.stringify(Object.keys(defaults))],
  );
  expect(preferences.getState()).toEqual(defaults);
});
