export type SqlValue = string | number | null;
export type Query = <Row>(sql: string, params?: SqlValue[]) => Promise<Row[]>;

export interface Connection {
  /** Runs one statement. */
  query: Query;
  /** Writes a copy of the whole database to a new file, at a path of `Files`. */
  snapshot(path: string): Promise<void>;
  close(): Promise<void>;
}

/** Paths of `Files`. Either file may be missing. */
export interface DatabaseFiles {
  main: string;
  /** SQLite's write-ahead log, which holds the latest changes. */
  log: string;
}

export interface Databases {
  /** Opens or creates the database of a data folder. */
  open(folder: string): Promise<Connection>;
  /** Moves a snapshot in, in place of any closed database that the data folder has. */
  adopt(path: string, folder: string): Promise<void>;
  /** Where the bytes of a data folder's database can be read, whether or not it opens. */
  filesOf(folder: string): Promise<DatabaseFiles>;
  /** Removes a data folder's closed database, if it has one. */
  remove(folder: string): Promise<void>;
}
