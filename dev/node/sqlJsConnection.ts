import initSqlJs, { type Database } from 'sql.js';

import type { SqlConnection, SqlValue } from '../../src/data/database';

/** Opens an in-memory SQLite database, which is empty unless `fileBytes` is given. */
export async function createSqlJsDatabase(fileBytes?: Uint8Array): Promise<Database> {
  const sqlJs = await initSqlJs();
  return new sqlJs.Database(fileBytes);
}

/** Closing the connection keeps `database` open, so that a simulated restart can reconnect. */
export function createSqlJsConnection(database: Database): SqlConnection {
  return {
    async execute(script) {
      database.exec(script);
    },
    async run(statement, parameters = []) {
      return database.run(statement, [...parameters]).getRowsModified();
    },
    async select<Row>(statement: string, parameters: readonly SqlValue[] = []) {
      const preparedStatement = database.prepare(statement, [...parameters]);
      try {
        const rows: Row[] = [];
        // getAsObject would decode the column names again for every row.
        const columnNames = preparedStatement.getColumnNames();
        while (preparedStatement.step()) {
          const values = preparedStatement.get();
          const row: Record<string, unknown> = {};
          columnNames.forEach((name, index) => (row[name] = values[index]));
          rows.push(row as Row);
        }
        return rows;
      } finally {
        preparedStatement.free();
      }
    },
    close: () => Promise.resolve(),
  };
}
