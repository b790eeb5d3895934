import { getInitialTempC, stepTemperature } from '../../src/domain/capture/manualTemperature';
import { createTemperature, formatTemperature } from '../../src/domain/temperature';
import { setManualTemperature } from '../../src/services/temperature/setManualTemperature';
import { buildAttack } from '../support/builders';
import { createTestServices } from '../support/device';

test.each([
  [2.6, 1, 'C', '4°C'],
  [-2.5, 0, 'C', '−3°C'],
  [0, 1, 'F', '33°F'],
  [58, 5, 'C', '60°C'],
  [-59, -5, 'F', '−76°F'],
])('stepTemperature(%d, %d, %s) gives %s', (tempC, degreeCount, unit, expectedText) => {
  expect(formatTemperature(stepTemperature(tempC, degreeCount, unit), unit)).toBe(expectedText);
});

test('repeated Fahrenheit steps do not drift', () => {
  let tempC = 0;
  for (let index = 0; index < 45; index += 1) tempC = stepTemperature(tempC, 1, 'F');

  expect(tempC).toBe(25);
});

test('the stepper starts at 10 °C in a diary without readings', () => {
  expect(getInitialTempC(null, 'C')).toBe(10);
});

test('a manual value leaves a watch entry open to later revisions', async () => {
  const attack = buildAttack({ source: 'watch', incomplete: true, watchRevision: 2 });
  const { device, services } = await createTestServices({ attacks: [attack] });

  await setManualTemperature(services, attack.id, -4);

  expect(await device.listAttacks()).toEqual([
    {
      ...attack,
      temperature: createTemperature('manual', { tempC: -4 }),
      updatedAtMs: device.clock.getNowMs(),
    },
  ]);
});
