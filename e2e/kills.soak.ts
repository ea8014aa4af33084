import fc from 'fast-check';
import { createHash } from 'node:crypto';
import {
  answerReplace,
  backUp,
  chooseBackup,
  openSettings,
  signWithPhotos,
  storedData,
} from './support/backup';
import type { Inspector } from './support/inspector';
import { launchKillable } from './support/killableBrowser';
import { expect, test } from './support/test';

const KILLS = Number(process.env.KILLS ?? 100);
/** 300 ms, and 50 for the write itself. */
const SAVED_WITHIN_MS = 350;
const ITEM = 'Engine mounts';

type Stored = Awaited<ReturnType<typeof storedData>>;

/** Work that is ready to start. The browser is killed at some moment within `lastsMs` of that. */
interface Activity {
  lastsMs: number;
  run(): Promise<unknown>;
  /** Checks what is stored after the kill, and names how it came out. */
  check(after: Stored, mustBeSavedBefore: number): string;
}

const ids = ({ inspections }: Stored) => inspections.map(({ id }) => id);

async function openNewDraft(app: Inspector) {
  await app.start();
  await app.openSection('Engine bay');
  await app.answer(ITEM, 'Fail');
  const [{ id }] = await app.sql('SELECT id FROM inspections ORDER BY created_ms DESC LIMIT 1');
  return (rows) => rows.filter((row) => (row.inspection_id ?? row.id) === id);
}

async function typing(app: Inspector): Promise<Activity> {
  const own = await openNewDraft(app);
  await app.openItem(ITEM);
  await app.field('Note').focus();
  const note = 'The right mount has split and is weeping. '.repeat(3);
  const typedAt: number[] = [];
  return {
    lastsMs: 2500,
    async run() {
      for (const character of note) {
        await app.page.keyboard.type(character);
        typedAt.push(Date.now());
        await app.page.waitForTimeout(30);
      }
    },
    check(after, deadline) {
      const saved = JSON.parse(
        own(after.entries).find(({ key }) => key === 'item:engine.mounts').entry,
      );
      expect(saved).toMatchObject({ result: 'fail', note: note.slice(0, saved.note.length) });
      expect(saved.note.length).toBeGreaterThanOrEqual(
        typedAt.filter((at) => at < deadline).length,
      );
      return `${Math.max(0, typedAt.length - saved.note.length)} characters lost`;
    },
  };
}

async function photographing(app: Inspector): Promise<Activity> {
  const own = await openNewDraft(app);
  await app.tap(`Photograph ${ITEM}`);
  const shownAt: number[] = [];
  return {
    lastsMs: 2500,
    async run() {
      while (shownAt.length < 50) {
        await app.tap('Take photo');
        await app.text(`Photo ${shownAt.length + 1} saved`).waitFor();
        shownAt.push(Date.now());
      }
    },
    check(after, deadline) {
      const kept = own(after.photos).length;
      expect(kept).toBeGreaterThanOrEqual(shownAt.filter((at) => at < deadline).length);
      return `${Math.max(0, shownAt.length - kept)} photos lost`;
    },
  };
}

async function signing(app: Inspector): Promise<Activity> {
  const own = await openNewDraft(app);
  await app.photograph(ITEM, 2);
  await app.back();
  await app.tap('Finish');
  await app.prepareToSign();
  await app.tap('Sign and lock');
  const before = await storedData(app);
  return {
    lastsMs: 250,
    run: () => app.tap(/^Sign (now|anyway)$/),
    check(after) {
      expect([after.entries, after.photos]).toEqual([before.entries, before.photos]);
      return own(after.records).length > 0 ? 'signed' : 'still a draft';
    },
  };
}

async function restoring(
  app: Inspector,
  backup: { bytes: Buffer; data: Stored },
  early: boolean,
): Promise<Activity> {
  await app.start();
  await app.back();
  const before = await storedData(app);
  await openSettings(app, 'Restore a backup');
  if (!early) await chooseBackup(app, backup.bytes);
  return {
    lastsMs: early ? 400 : 1000,
    run: () => (early ? chooseBackup(app, backup.bytes) : answerReplace(app)),
    check(after) {
      expect([before, backup.data]).toContainEqual(after);
      return ids(after).length === ids(before).length ? 'all the old data' : 'all the new data';
    },
  };
}

async function expectSound(app: Inspector) {
  expect(await app.sql('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
  expect(await app.sql('PRAGMA foreign_key_check')).toEqual([]);
  const stored = await storedData(app);
  expect(stored.fileHashes).toEqual(stored.photos.map(({ sha256 }) => sha256));
  expect(stored.records.map((row) => row.inspection_id)).toEqual(
    stored.inspections.filter((row) => row.signed_at).map(({ id }) => id),
  );
  for (const { record, fingerprint } of stored.records) {
    expect(createHash('sha256').update(record).digest('hex')).toBe(fingerprint);
  }
  return stored;
}

test(`nothing is lost over ${KILLS} kills`, async ({ appUrl }, testInfo) => {
  const launch = () => launchKillable(testInfo.outputPath('profile'), appUrl);
  let browser = await launch();
  await signWithPhotos(browser.app);
  const backup = { bytes: await backUp(browser.app), data: await storedData(browser.app) };
  const round = fc.record({
    prepare: fc.constantFrom(typing, photographing, signing, restoring),
    early: fc.boolean(),
    permille: fc.integer({ min: 0, max: 1000 }),
  });
  const outcomes: Record<string, number> = {};

  for (const { prepare, early, permille } of fc.sample(fc.noBias(round), {
    seed: Number(process.env.SEED ?? 1981),
    numRuns: KILLS,
  })) {
    await browser.app.page.evaluate(() =>
      treadmark.storage.preferences.setState({ openScreens: [] }),
    );
    await browser.app.relaunch();
    const activity = await prepare(browser.app, backup, early);
    const before = await storedData(browser.app);
    // The kill is what ends it.
    const running = activity.run().catch(() => undefined);
    await new Promise((resolve) => setTimeout(resolve, (activity.lastsMs * permille) / 1000));
    const killedAt = Date.now();
    await browser.kill();
    await running;

    browser = await launch();
    const after = await expectSound(browser.app);
    if (prepare !== restoring) expect(ids(after)).toEqual(ids(before));
    const outcome = `${prepare.name}: ${activity.check(after, killedAt - SAVED_WITHIN_MS)}`;
    outcomes[outcome] = (outcomes[outcome] ?? 0) + 1;
  }
  await browser.close();
  console.table(Object.entries(outcomes).sort());
});
