import { loadAttackForm } from '../../src/services/attacks/loadAttackForm';
import type { Services } from '../../src/services/dependencies';
import { createAttackFormStore } from '../../src/stores/attackFormStore';

/** Opens the log form without its screen, and returns the getter of its state. */
export async function openFormStore(services: Services, attackId?: string) {
  const data = await services.database.read((sql) => loadAttackForm(sql, attackId));
  return createAttackFormStore(services, data).getState;
}
