/**
 * A report and its corrections form a chain, in the order of `place`. Each has a row of its own, so
 * deleting one takes nothing from the others. It is unlocked, since a signed report gets replaced.
 */
export const VERSION_2 = [
  `CREATE TABLE chains (
    inspection_id TEXT NOT NULL REFERENCES inspections (id) ON DELETE CASCADE PRIMARY KEY,
    chain_id TEXT NOT NULL,
    place INTEGER NOT NULL,
    replaced_at TEXT
  )`,
  'CREATE INDEX chains_in_order ON chains (chain_id, place)',
];
