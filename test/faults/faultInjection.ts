import { startServices } from '../../src/services/startServices';
import type { TestDevice } from '../support/device';

/** `error` fails one step. `crash` also fails every later step, as if the process had ended. */
export type FaultKind = 'error' | 'crash';

/**
 * Returns the dependencies of `device`, with a fault before database or file step `faultIndex`.
 * Steps count from the call of `enableFault`.
 */
export function injectFault(device: TestDevice, kind: FaultKind, faultIndex: number) {
  let isEnabled = false;
  let stepCount = 0;

  function checkStep() {
    if (!isEnabled) return;
    const stepIndex = stepCount;
    stepCount += 1;
    if (kind === 'crash' ? stepIndex >= faultIndex : stepIndex === faultIndex) {
      throw new Error(`injected ${kind} at step ${stepIndex}`);
    }
  }

  function wrapMethods<Target extends object>(
    target: Target,
    methodNames: (keyof Target)[],
  ): Target {
    const wrappers = methodNames.map((name) => [
      name,
      async (...parameters: unknown[]) => {
        checkStep();
        return target[name](...parameters);
      },
    ]);
    return { ...target, ...Object.fromEntries(wrappers) };
  }

  const files = {
    ...device.files,
    openWriter: async (filePath: string) =>
      wrapMethods(await device.files.openWriter(filePath), ['write', 'close']),
  };

  return {
    dependencies: {
      ...device,
      openConnection: async () =>
        wrapMethods(await device.openConnection(), ['execute', 'run', 'select']),
      files: wrapMethods(files, [
        'hasFile',
        'openReader',
        'openWriter',
        'importFile',
        'deleteFile',
        'clearCache',
      ]),
      printer: wrapMethods(device.printer, ['printToPdf']),
      photoSource: wrapMethods(device.photoSource, ['encodePhoto']),
    },
    enableFault() {
      isEnabled = true;
    },
    getStepCount: () => stepCount,
    /** Starts the services again, without the fault. */
    async restartServices() {
      // SQLite discards the open transaction of an ended process. This connection stays open.
      if (kind === 'crash')
        await Promise.allSettled([device.runSql((sql) => sql.execute('ROLLBACK'))]);
      await startServices(device);
    },
  };
}
