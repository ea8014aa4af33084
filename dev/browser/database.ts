import { openDatabaseAsync } from 'expo-sqlite';
import { connectionTo } from '../../src/device/database';
import type { Databases, Query } from '../../src/services/database';
import { beforeWrite } from './disk';

export const browserDatabases: Databases = {
  async open(folder) {
    const database = await openDatabaseAsync(`${folder}.db`).catch((error: unknown) => {
      const taken = /NoModificationAllowed|Access Handle/i.test(String(error));
      throw taken
        ? new Error('It is open in another tab. Close that tab and reload this one.')
        : error;
    });
    const connection = connectionTo(database);
    const query: Query = async (sql, params) => {
      if (/^\s*(INSERT|UPDATE|DELETE)/.test(sql)) await beforeWrite();
      return connection.query(sql, params);
    };
    return { ...connection, query };
  },
};
