import type { Sql } from '../../data/database';

export function listDraftPhotoPaths(_sql: Sql): Promise<string[]> {
  return Promise.resolve([]);
}
