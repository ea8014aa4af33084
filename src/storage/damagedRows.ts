import { failureKind } from '../domain/basics/failures';
import type { Query } from '../services/database';

/** For `catch`: gives way to `instead` when a page of the database cannot be read. */
export function ifDamaged<Result>(instead: () => Result): (error: unknown) => Result {
  return (error) => {
    if (failureKind(error) !== 'damagedData') throw error;
    return instead();
  };
}

/**
 * One inspection's rows of a table. A row on an unreadable page comes back with only its key,
 * which the table's index still holds. If it is the index that is unreadable, the table is searched.
 */
export function readOwnRows<Row, Key extends keyof Row & string>(
  query: Query,
  table: string,
  key: Key,
  inspectionId: string,
): Promise<(Pick<Row, Key> & Partial<Row>)[]> {
  type Found = Pick<Row, Key> & Partial<Row>;
  const select = (what: string): Promise<Found[]> =>
    query(`SELECT ${what} WHERE inspection_id = ?`, [inspectionId]);
  async function oneByOne(): Promise<Found[]> {
    const rows: Found[] = [];
    for (const bare of await select(`${key} FROM ${table}`)) {
      const whole = query<Found>(`SELECT * FROM ${table} WHERE inspection_id = ? AND ${key} = ?`, [
        inspectionId,
        String(bare[key]),
      ]);
      rows.push(...(await whole.catch(ifDamaged(() => [bare]))));
    }
    return rows;
  }
  return select(`* FROM ${table}`)
    .catch(ifDamaged(oneByOne))
    .catch(ifDamaged(() => select(`* FROM ${table} NOT INDEXED`)));
}
