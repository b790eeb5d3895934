import fc from 'fast-check';

import { countAttacksToday, listPendingEntries } from '../../dev/watch/watchQueue';
import { getCurrentTime } from '../../src/services/currentTime';
import { createSyncSimulation } from './syncSimulation';

const ACTION_WEIGHTS = {
  record: 4,
  revise: 4,
  transferToPhone: 10,
  transferToWatch: 8,
  transferToFullDisk: 1,
  edit: 2,
  delete: 2,
  wipe: 1,
  restart: 1,
};

const stepArbitrary = fc.record({
  action: fc.oneof(
    ...Object.entries(ACTION_WEIGHTS).map(([name, weight]) => ({
      arbitrary: fc.constant(name),
      weight,
    })),
  ),
  index: fc.nat(100),
  details: fc.record({
    zones: fc.subarray(['hands', 'feet']),
    severity: fc.constantFrom(null, 2, 4, 6, 8, 10),
  }),
  delivery: fc.constantFrom('deliver', 'repeat', 'drop'),
});

/** Runs random steps, reconnects the devices, and passes the simulation to `checkResult`. */
function checkAfterRandomSteps(checkResult) {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 60, size: 'max' });
  return fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const simulation = await createSyncSimulation();
      for (const step of steps) await simulation.runStep(step);
      await simulation.reconnect();
      await checkResult(simulation);
      simulation.device.sqlite.close();
    }),
    { seed: 20260118, numRuns: 100 },
  );
}

test('no entry is lost, duplicated or restored after its deletion', () =>
  checkAfterRandomSteps(async ({ device, expectedDetails }) => {
    const attacks = await device.listAttacks();

    expect(attacks.map(({ id, zones, severity }) => [id, { zones, severity }])).toEqual([
      ...expectedDetails,
    ]);
  }));

test("the watch ends with nothing pending and the phone's count", () =>
  checkAfterRandomSteps(({ device, expectedDetails, getQueue }) => {
    expect(listPendingEntries(getQueue())).toEqual([]);
    expect(countAttacksToday(getQueue(), getCurrentTime(device.clock))).toBe(expectedDetails.size);
  }));
