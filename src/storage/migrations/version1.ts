const OWNER = 'inspection_id TEXT NOT NULL REFERENCES inspections (id) ON DELETE CASCADE';

const TABLES = [
  `CREATE TABLE inspections (
    id TEXT PRIMARY KEY NOT NULL,
    created_at TEXT NOT NULL,
    created_ms INTEGER NOT NULL,
    search_text TEXT NOT NULL DEFAULT '',
    signed_at TEXT,
    summary TEXT
  )`,
  'CREATE INDEX inspections_by_date ON inspections (created_ms)',
  `CREATE TABLE frozen_templates (${OWNER} PRIMARY KEY, template TEXT NOT NULL)`,
  `CREATE TABLE entries (
    ${OWNER}, key TEXT NOT NULL, entry TEXT NOT NULL, PRIMARY KEY (inspection_id, key)
  )`,
  `CREATE TABLE photos (
    ${OWNER},
    id TEXT NOT NULL,
    subject TEXT NOT NULL,
    sha256 TEXT NOT NULL,
    bytes INTEGER NOT NULL,
    deleted INTEGER NOT NULL,
    details TEXT NOT NULL,
    PRIMARY KEY (inspection_id, id)
  )`,
  'CREATE INDEX photos_to_purge ON photos (inspection_id) WHERE deleted = 1',
  `CREATE TABLE signed_records (${OWNER} PRIMARY KEY, fingerprint TEXT NOT NULL, record TEXT NOT NULL)`,
  `CREATE TABLE addenda (${OWNER} PRIMARY KEY, search_text TEXT NOT NULL, addendum TEXT NOT NULL)`,
  `CREATE TABLE lookup_jobs (
    ${OWNER},
    type TEXT NOT NULL,
    attempts INTEGER NOT NULL,
    next_ms INTEGER NOT NULL,
    PRIMARY KEY (inspection_id, type)
  )`,
  'CREATE TABLE templates (id TEXT PRIMARY KEY NOT NULL, template TEXT NOT NULL)',
  'CREATE TABLE preferences (name TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL)',
  'CREATE TABLE trash (path TEXT PRIMARY KEY NOT NULL)',
];

/** The rowid lookups stop OR REPLACE, which removes a row without firing its delete trigger. */
function lock(table: string, owner: string, events: ('INSERT' | 'UPDATE' | 'DELETE')[]): string[] {
  const replaced = `(SELECT ${owner} FROM ${table} WHERE rowid = NEW.rowid)`;
  const touched = {
    INSERT: `NEW.${owner}, ${replaced}`,
    UPDATE: `OLD.${owner}, NEW.${owner}, ${replaced}`,
    DELETE: `OLD.${owner}`,
  };
  return events.map(
    (event) => `CREATE TRIGGER lock_${table}_${event.toLowerCase()} BEFORE ${event} ON ${table}
      WHEN EXISTS (SELECT 1 FROM inspections WHERE id IN (${touched[event]}) AND signed_at NOT NULL)
      BEGIN SELECT RAISE(ABORT, 'This inspection is signed and locked'); END`,
  );
}

// Deleting a whole inspection passes: its row is gone by the time the cascade reaches the rest.
export const VERSION_1 = [
  ...TABLES,
  ...lock('inspections', 'id', ['INSERT', 'UPDATE']),
  ...['frozen_templates', 'entries', 'photos', 'signed_records'].flatMap((table) =>
    lock(table, 'inspection_id', ['INSERT', 'UPDATE', 'DELETE']),
  ),
];
