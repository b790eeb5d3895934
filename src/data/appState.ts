import type { Sql } from './database';
import { insertRows, selectValue } from './statements';

/** One JSON value in the app_state table. Its name and shape are part of the database format. */
export interface StateEntry<Value> {
  getValue: (sql: Sql) => Promise<Value | null>;
  setValue: (sql: Sql, value: Value) => Promise<void>;
  clearValue: (sql: Sql) => Promise<void>;
}

export function defineStateEntry<Value>(name: string): StateEntry<Value> {
  return {
    async getValue(sql) {
      const json = await selectValue<string>(sql, 'SELECT json FROM app_state WHERE name = ?', [
        name,
      ]);
      return json === null ? null : (JSON.parse(json) as Value);
    },
    setValue: (sql, value) =>
      insertRows(sql, 'app_state', [{ name, json: JSON.stringify(value) }], 'name'),
    async clearValue(sql) {
      await sql.run('DELETE FROM app_state WHERE name = ?', [name]);
    },
  };
}
