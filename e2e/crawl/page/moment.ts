import { openNavigator } from './navigator';
import { readRows, writeRows } from './rows';
import { scrollOffsets } from './screen';
import { seeThrough, stillFor, until } from './waiting';

const REOPEN_MS = 20_000;

function captureApp({ storage, client }: typeof treadmark) {
  return {
    rows: readRows(storage),
    queries: client
      .getQueryCache()
      .findAll({ fetchStatus: 'idle' })
      .map(({ queryKey, queryHash, state }) => ({ queryKey, queryHash, state })),
    preferences: storage.preferences.getState(),
    plan: storage.plan.state.getState(),
    stack: openNavigator()!.getRootState(),
  };
}
type AppMoment = ReturnType<typeof captureApp>;

export function appIsOpen() {
  return !!openNavigator();
}

/** All that the app knows, except what its components hold themselves. */
export function captureMoment() {
  return {
    knobs: { ...localStorage } as Record<string, string>,
    offsets: scrollOffsets(),
    app: appIsOpen() ? captureApp(treadmark) : null,
  };
}
export type Moment = ReturnType<typeof captureMoment>;

export function restoreKnobs({ knobs }: Moment) {
  const names = Object.keys({ ...localStorage, ...knobs });
  if (names.every((name) => localStorage[name] === knobs[name])) return;
  localStorage.clear();
  Object.assign(localStorage, knobs);
  dispatchEvent(new Event('treadmark-knob'));
}

function restoreMemory({ queries, preferences, plan }: AppMoment) {
  const { client, storage } = treadmark;
  const cache = client.getQueryCache();
  for (const query of cache.getAll()) {
    const known = queries.some(({ queryHash }) => queryHash === query.queryHash);
    // An open inspection has its observers on the queries under its key.
    const watched = cache
      .findAll({ queryKey: query.queryKey })
      .some((one) => one.getObserversCount());
    if (!known && !watched) cache.remove(query);
  }
  for (const { queryKey, state } of queries) {
    const query = cache.build(client, { queryKey });
    if (query.state.data !== state.data || query.state.status !== state.status)
      query.setState(state);
  }
  storage.preferences.setState(preferences, true);
  storage.plan.state.setState(plan, true);
}

export async function restoreData(moment: Moment) {
  restoreKnobs(moment);
  if (!moment.app || !appIsOpen()) return;
  restoreMemory(moment.app);
  await writeRows(treadmark.storage, await moment.app.rows);
}

/** A screen mounts anew when its key changes. This holds the latest key of each. */
const newKeys = new Map<string, string>();
let mounts = 0;

async function restoreScreens(app: AppMoment) {
  const { storage } = treadmark;
  const navigation = openNavigator()!;
  const routes = app.stack.routes.map((route) => ({
    ...route,
    key: newKeys.get(route.key) ?? route.key,
  }));
  const arrived = () =>
    JSON.stringify(navigation.getRootState()?.routes) === JSON.stringify(routes);
  // An open sheet takes the first try as the sign to close.
  for (let tries = 0; tries < 2 && !arrived(); tries++) {
    await writeRows(storage, await app.rows);
    await seeThrough(() => {
      restoreMemory(app);
      navigation.resetRoot({ ...app.stack, routes });
    });
  }
  return arrived();
}

async function reopen() {
  const { storage } = treadmark;
  treadmark.reopen();
  await until(() => treadmark.storage !== storage && appIsOpen(), REOPEN_MS);
  await stillFor();
}

/** What is started anew, to be rid of what it holds itself, such as a file that was made. */
export type Renewed = 'nothing' | 'screen' | 'app';

export async function rewind(moment: Moment, renewed: Renewed = 'nothing') {
  const { app } = moment;
  restoreKnobs(moment);
  if (!app) return;
  const { key, name } = app.stack.routes.at(-1)!;
  if (renewed === 'screen') newKeys.set(key, `${name}-${++mounts}`);
  // The rescue has closed the storage that `reopen` would close again.
  if (!appIsOpen()) throw new Error('Only a relaunch leads back');
  if (renewed === 'app' || !(await restoreScreens(app))) {
    await reopen();
    if (appIsOpen()) await restoreScreens(app);
  }
  treadmark.toast(null);
  await restoreData(moment);
}
