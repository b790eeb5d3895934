import { createSqlJsConnection, createSqlJsDatabase } from '../../dev/node/sqlJsConnection';
import { createDatabase } from '../../src/data/database';
import { migrateSchema, NewerSchemaError } from '../../src/data/migrations';
import { openDatabase } from '../../src/data/openDatabase';
import { selectValue } from '../../src/data/statements';

async function createCounterDatabase() {
  const connection = createSqlJsConnection(await createSqlJsDatabase());
  await connection.execute('CREATE TABLE counters (value INTEGER)');
  return createDatabase(connection);
}

const insertCounter = (sql) => sql.run('INSERT INTO counters VALUES (1)');
const countCounters = (sql) => selectValue(sql, 'SELECT count(*) FROM counters');

async function insertCounterAndFail(sql) {
  await insertCounter(sql);
  throw new Error('task failed');
}

describe('transactions', () => {
  test('a failed task leaves no row', async () => {
    const database = await createCounterDatabase();
    await expect(database.write(insertCounterAndFail)).rejects.toThrow('task failed');
    expect(await database.read(countCounters)).toBe(0);
  });

  test('a failed task does not roll back a concurrent one', async () => {
    const database = await createCounterDatabase();
    await Promise.allSettled([database.write(insertCounterAndFail), database.write(insertCounter)]);
    expect(await database.read(countCounters)).toBe(1);
  });

  test('keeps the original error when SQLite has already rolled back', async () => {
    const database = await createCounterDatabase();
    const write = database.write(async (sql) => {
      await sql.execute('ROLLBACK');
      throw new Error('database or disk is full');
    });
    await expect(write).rejects.toThrow('disk is full');
  });

  test.each([
    ['a commit', 1, (database) => database.write(insertCounter)],
    ['a failed write', 0, (database) => database.write(insertCounterAndFail)],
    ['a silent write', 0, (database) => database.writeSilently(insertCounter)],
  ])('%s notifies a subscriber %i times', async (_, expectedCallCount, runWrite) => {
    const database = await createCounterDatabase();
    const listener = jest.fn();
    database.subscribe(listener);

    await Promise.allSettled([runWrite(database)]);

    expect(listener).toHaveBeenCalledTimes(expectedCallCount);
  });
});

describe('migrations', () => {
  const CREATE_SCRIPT = 'CREATE TABLE counters (value INTEGER)';
  const INSERT_SCRIPT = 'INSERT INTO counters VALUES (1)';

  test('applies only the outstanding scripts', async () => {
    const connection = createSqlJsConnection(await createSqlJsDatabase());
    await migrateSchema(connection, [CREATE_SCRIPT, INSERT_SCRIPT]);
    await migrateSchema(connection, [CREATE_SCRIPT, INSERT_SCRIPT, INSERT_SCRIPT]);
    expect(await countCounters(connection)).toBe(2);
  });

  test('a failed script leaves the file unchanged', async () => {
    const sqlite = await createSqlJsDatabase();
    const connection = createSqlJsConnection(sqlite);
    await migrateSchema(connection, [CREATE_SCRIPT]);
    const expectedBytes = sqlite.export();

    await expect(
      migrateSchema(connection, [CREATE_SCRIPT, INSERT_SCRIPT, 'INVALID']),
    ).rejects.toThrow('syntax error');

    expect(sqlite.export()).toEqual(expectedBytes);
  });

  test('a newer schema is rejected and left unchanged', async () => {
    const sqlite = await createSqlJsDatabase();
    sqlite.exec('PRAGMA user_version = 999');
    const expectedBytes = sqlite.export();

    await expect(openDatabase(createSqlJsConnection(sqlite))).rejects.toThrow(NewerSchemaError);

    expect(sqlite.export()).toEqual(expectedBytes);
  });
});
