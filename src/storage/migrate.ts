import { UserError } from '../domain/basics/userError';
import type { Query } from '../services/database';
import { ifDamaged } from './damagedRows';
import type { Database } from './database';
import { MIGRATIONS } from './migrations';

export class NewerDataError extends UserError {
  constructor() {
    super('This data was saved by a newer release of Treadmark. Update the app to open it.');
  }
}

async function hasOrphans(query: Query): Promise<boolean> {
  return (await query('PRAGMA foreign_key_check')).length > 0;
}

export async function migrate(database: Database, migrations = MIGRATIONS): Promise<void> {
  const [stored] = await database.query<{ user_version: number }>('PRAGMA user_version');
  const version = stored?.user_version ?? 0;
  if (version > migrations.length) throw new NewerDataError();
  if (version === migrations.length) return;

  // Damage from before the upgrade must not keep the inspector out.
  const wasDamaged = await hasOrphans(database.query).catch(ifDamaged(() => true));
  // With foreign keys on, rebuilding a table would cascade and delete the rows that refer to it.
  await database.query('PRAGMA foreign_keys = OFF');
  try {
    await database.transaction(async (query) => {
      for (const statement of migrations.slice(version).flat()) await query(statement);
      if (!wasDamaged && (await hasOrphans(query))) {
        throw new Error('The upgrade would leave records without a parent.');
      }
      await query(`PRAGMA user_version = ${migrations.length}`);
    });
  } finally {
    await database.query('PRAGMA foreign_keys = ON');
  }
}
