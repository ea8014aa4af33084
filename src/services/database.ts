export type SqlValue = string | number | null;
export type Query = <Row>(sql: string, params?: SqlValue[]) => Promise<Row[]>;

export interface Connection {
  /** Runs one statement. */
  query: Query;
  /** Writes a copy of the whole database to a new file, at a path of `Files`. */
  snapshot(path: string): Promise<void>;
  close(): Promise<void>;
}

export interface Databases {
  /** Opens or creates the database of a data folder. */
  open(folder: string): Promise<Connection>;
  /** Moves a snapshot in, as the database of a data folder that has none yet. */
  adopt(path: string, folder: string): Promise<void>;
  /** Removes a data folder's closed database, if it has one. */
  remove(folder: string): Promise<void>;
}
