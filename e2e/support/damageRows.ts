import type { Inspector } from './inspector';

/** Changes rows as a failing disk would, past the locks, and launches again. */
export async function damageRows(app: Inspector, ...statements: string[]) {
  const locks = await app.sql("SELECT name, sql FROM sqlite_master WHERE type = 'trigger'");
  const unlock = locks.map(({ name }) => `DROP TRIGGER ${name}`);
  for (const sql of [...unlock, ...statements, ...locks.map((lock) => lock.sql)])
    await app.sql(sql);
  await app.page.reload();
}
