import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '../data/database';

const DATABASE_NAME = 'mitten.db';

export async function openSqlConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  return {
    execute: (script) => database.execAsync(script),
    async run(statement, parameters = []) {
      const { changes } = await database.runAsync(statement, [...parameters]);
      return changes;
    },
    select: (statement, parameters = []) => database.getAllAsync(statement, [...parameters]),
    close: () => database.closeAsync(),
  };
}
