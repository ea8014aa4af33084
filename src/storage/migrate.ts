import { UserError } from '../domain/basics/userError';
import type { Database } from './database';
import { MIGRATIONS } from './migrations';

export class NewerDataError extends UserError {
  constructor() {
    super('This data was saved by a newer release of Treadmark. Update the app to open it.');
  }
}

export async function migrate(database: Database, migrations = MIGRATIONS): Promise<void> {
  const [stored] = await database.query<{ user_version: number }>('PRAGMA user_version');
  const version = stored?.user_version ?? 0;
  if (version > migrations.length) throw new NewerDataError();
  if (version === migrations.length) return;

  // With foreign keys on, rebuilding a table would cascade and delete the rows that refer to it.
  await database.query('PRAGMA foreign_keys = OFF');
  try {
    await database.transaction(async (query) => {
      for (const statement of migrations.slice(version).flat()) await query(statement);
      const orphans = await query('PRAGMA foreign_key_check');
      if (orphans.length > 0) throw new Error('The upgrade would leave records without a parent.');
      await query(`PRAGMA user_version = ${migrations.length}`);
    });
  } finally {
    await database.query('PRAGMA foreign_keys = ON');
  }
}
