import { listDraftPhotoPaths } from './attacks/drafts';
import { recoverPendingPhotos } from './attacks/photos';
import { eraseResidualData } from './deleteAllData';
import type { AppDependencies, Services } from './dependencies';
import { openDiary } from './openDiary';
import { trackSystemUi } from './systemUi';

/** Completes the clean-up of operations that the previous launch left unfinished. */
async function recoverInterruptedWork(services: Services): Promise<void> {
  await recoverPendingPhotos(services).catch(services.logError);
  await eraseResidualData(services, await services.database.read(listDraftPhotoPaths));
}

export async function startServices(dependencies: AppDependencies): Promise<Services> {
  const database = await openDiary(await dependencies.openConnection(), dependencies.getLocale());
  const services: Services = { ...dependencies, ...trackSystemUi(dependencies), database };
  // A failed clean-up must not fail the launch, since the diary is intact.
  await recoverInterruptedWork(services).catch(services.logError);
  return services;
}
