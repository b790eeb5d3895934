import type { SqlConnection, SqlValue } from '../../src/data/database';
import { createSimulatedError, type StandInStates } from './standInStates';
import { standInStore, waitWhileStalled } from './standInStore';

const SLOW_READ_DELAY_MS = 700;

function hasFault(fault: StandInStates['database']): boolean {
  return standInStore.getState().database === fault;
}

/** Opens a connection that fails or waits as the `database` stand-in state says. */
export async function openFaultyConnection(
  openConnection: () => Promise<SqlConnection>,
): Promise<SqlConnection> {
  if (hasFault('open_error')) throw createSimulatedError('unable to open database file');
  const connection = await openConnection();
  return {
    ...connection,
    async run(statement, parameters) {
      if (hasFault('disk_full')) throw createSimulatedError('database or disk is full');
      return connection.run(statement, parameters);
    },
    async select<Row>(statement: string, parameters?: readonly SqlValue[]) {
      await waitWhileStalled('database');
      if (hasFault('slow')) await new Promise((resolve) => setTimeout(resolve, SLOW_READ_DELAY_MS));
      if (hasFault('read_error')) throw createSimulatedError('disk I/O error');
      if (hasFault('newer_schema') && statement === 'PRAGMA user_version') {
        return connection.select<Row>('SELECT 999 AS user_version');
      }
      return connection.select<Row>(statement, parameters);
    },
  };
}
