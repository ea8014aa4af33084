export type SqlValue = string | number | null;
export type Query = <Row>(sql: string, params?: SqlValue[]) => Promise<Row[]>;

export interface Connection {
  /** Runs one statement. */
  query: Query;
  close(): Promise<void>;
}

export interface Databases {
  /** Opens or creates the database of a data folder. */
  open(folder: string): Promise<Connection>;
}
