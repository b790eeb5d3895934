import { openDatabaseAsync } from 'expo-sqlite';

import { openSqlConnection } from '../../src/platform/sqlConnection';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

test('binds the parameters and returns the changed row count', async () => {
  const runAsync = jest.fn(async () => ({ changes: 2, lastInsertRowId: 9 }));
  openDatabaseAsync.mockResolvedValue({ runAsync });
  const connection = await openSqlConnection();
  expect(await connection.run('UPDATE attacks SET severity = ?', [null])).toBe(2);
  expect(runAsync).toHaveBeenCalledWith('UPDATE attacks SET severity = ?', [null]);
});

test('rejects when the database cannot be opened', async () => {
  openDatabaseAsync.mockRejectedValue(new Error('unable to open database file'));
  await expect(openSqlConnection()).rejects.toThrow('unable to open');
});
