import { findAttack } from '../../src/data/attackQueries';
import { type Answers, createEditDraft, updateDraft } from '../../src/domain/logging/draft';
import { saveAttack } from '../../src/services/attacks/saveAttack';
import type { Services } from '../../src/services/dependencies';

export async function editAttack(services: Services, attackId: string, changes: Partial<Answers>) {
  const attack = await services.database.read((sql) => findAttack(sql, attackId));
  await saveAttack(services, updateDraft(createEditDraft(attack), changes));
}
