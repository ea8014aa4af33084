import Sqlite from 'better-sqlite3';
import { fakeNativeHalf } from './expoModules';
import { pathOf } from './fileSystem';

class NativeStatement {
  prepared: Sqlite.Statement;
  private rows: unknown[] = [];
  private failed = false;

  async runAsync(_database: unknown, params: object) {
    const values = Object.values(params);
    try {
      if (this.prepared.reader) this.rows = this.prepared.raw().all(values);
      else this.prepared.run(values);
    } catch (error) {
      this.failed = true;
      throw new Error((error as Error).message);
    }
    return { firstRowValues: this.rows.shift() ?? [] };
  }
  async getAllAsync() {
    return this.rows;
  }
  async getColumnNamesAsync() {
    return this.prepared.columns().map(({ name }) => name);
  }
  async finalizeAsync() {
    if (this.failed) throw new Error('Error finalizing statement');
  }
}

class NativeDatabase {
  private connection: Sqlite.Database;

  constructor(private uri: string) {}
  async initAsync() {
    this.connection = new Sqlite(pathOf(this.uri));
  }
  async execAsync(sql: string) {
    this.connection.exec(sql);
  }
  async prepareAsync(statement: NativeStatement, sql: string) {
    statement.prepared = this.connection.prepare(sql);
  }
  async closeAsync() {
    this.connection.close();
  }
}

fakeNativeHalf('ExpoSQLite', {
  NativeDatabase,
  NativeStatement,
  ensureDatabasePathExistsAsync: async () => undefined,
});

// In development the library offers each database to Expo's inspector, over a socket.
jest.mock('expo/devtools', () => ({ getDevToolsPluginClientAsync: () => new Promise(() => {}) }));
