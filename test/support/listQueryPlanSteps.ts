import type { SqlTask } from '../../src/data/database';
import type { TestDevice } from './device';

/** Runs `task`, and returns the EXPLAIN QUERY PLAN lines of each SELECT that it makes. */
export async function listQueryPlanSteps(device: TestDevice, task: SqlTask<unknown>) {
  const planSteps: string[] = [];

  await device.runSql((sql) => {
    async function select(statement, parameters) {
      const plan = await sql.select(`EXPLAIN QUERY PLAN ${statement}`, parameters);
      planSteps.push(...plan.map((step) => step.detail));
      return sql.select(statement, parameters);
    }
    return task({ ...sql, select });
  });
  return planSteps;
}
