import { screen } from '@testing-library/react-native';

import { listTriggers } from '../../src/data/triggers';
import { pressButton, renderTab, typeText } from '../support/app';
import { buildAttack, buildTrigger } from '../support/builders';

async function openTriggers(options) {
  const device = await renderTab('Settings', options);
  await pressButton('Triggers');
  return device;
}

async function submitLabel(buttonName, label) {
  await pressButton(buttonName);
  await typeText('Trigger name', label);
  await pressButton('Save trigger');
}

async function listCustomTriggers(device) {
  return (await device.runSql(listTriggers)).filter((trigger) => !trigger.builtIn);
}

test('adds a trigger with a trimmed label', async () => {
  const device = await openTriggers();

  await submitLabel('Add trigger', '  Swimming ');

  expect(await listCustomTriggers(device)).toMatchObject([{ label: 'Swimming' }]);
});

test('a label that differs only in letter case unarchives the existing trigger', async () => {
  const trigger = buildTrigger({ label: 'Übung', archived: true });
  const device = await openTriggers({ triggers: [trigger] });

  await submitLabel('Add trigger', 'üBUNG');

  expect(await listCustomTriggers(device)).toEqual([{ ...trigger, archived: false }]);
});

test.each([
  ['blank', '  ', 'Enter a name for the trigger.'],
  ['over-long', 'x'.repeat(61), 'Keep the name to 60 characters or fewer.'],
  ['duplicate', 'COLD', 'You already have a trigger called "Cold".'],
])('rejects a rename to a %s label', async (_, label, expectedMessage) => {
  await openTriggers({ triggers: [buildTrigger()] });

  await submitLabel(/^Freezer aisle/, label);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('an archived trigger stays on its attacks', async () => {
  const trigger = buildTrigger();
  const device = await openTriggers({
    triggers: [trigger],
    attacks: [buildAttack({ triggerIds: [trigger.id] })],
  });

  await pressButton('Archive Freezer aisle');

  expect(screen.getByRole('button', { name: 'Unarchive Freezer aisle' })).toBeOnTheScreen();
  expect(await device.listAttacks()).toMatchObject([{ triggerIds: [trigger.id] }]);
});
