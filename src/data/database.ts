export type SqlValue = string | number | null;

/**
 * Runs statements inside one task of a Database. expo-sqlite may bind a number as REAL, so a
 * statement that divides by a parameter must CAST it to INTEGER.
 */
export interface Sql {
  /** Runs a script of one or more statements. */
  execute(script: string): Promise<void>;
  /** Returns the number of changed rows. */
  run(statement: string, parameters?: readonly SqlValue[]): Promise<number>;
  select<Row>(statement: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
}

export interface SqlConnection extends Sql {
  close(): Promise<void>;
}

/** A task must not await its own Database, whose queue is waiting for that task. */
export type SqlTask<Result> = (sql: Sql) => Promise<Result>;

/** Serializes access to one connection, so that a transaction absorbs no unrelated statement. */
export interface Database {
  read<Result>(task: SqlTask<Result>): Promise<Result>;
  /** Runs `task` in a transaction, and notifies subscribers after the commit. */
  write<Result>(task: SqlTask<Result>): Promise<Result>;
  /** Like `write`, without the notification. For rows that no screen observes. */
  writeSilently<Result>(task: SqlTask<Result>): Promise<Result>;
  /** Removes deleted content from the database file and its write-ahead log. */
  compact(): Promise<void>;
  subscribe(listener: () => void): () => void;
  close(): Promise<void>;
}

export type DatabaseReader = Pick<Database, 'read'>;

export async function runTransaction<Result>(sql: Sql, task: SqlTask<Result>): Promise<Result> {
  await sql.execute('BEGIN IMMEDIATE');
  try {
    const result = await task(sql);
    await sql.execute('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite may have rolled back already. ROLLBACK then
    // fails, and must not hide the original error.
    await Promise.allSettled([sql.execute('ROLLBACK')]);
    throw error;
  }
}

export function createDatabase(connection: SqlConnection): Database {
  const listeners = new Set<() => void>();
  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueueTask<Result>(task: SqlTask<Result>): Promise<Result> {
    const result = queueTail.then(() => task(connection));
    queueTail = Promise.allSettled([result]);
    return result;
  }

  function writeSilently<Result>(task: SqlTask<Result>): Promise<Result> {
    return enqueueTask((sql) => runTransaction(sql, task));
  }

  return {
    read: enqueueTask,
    writeSilently,
    async write(task) {
      const result = await writeSilently(task);
      listeners.forEach((listener) => listener());
      return result;
    },
    compact: () => enqueueTask((sql) => sql.execute('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);')),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => enqueueTask(() => connection.close()),
  };
}
