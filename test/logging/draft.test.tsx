import { screen } from '@testing-library/react-native';

import { press, pressButton, restartApp, typeText } from '../support/app';
import { buildAttack } from '../support/builders';
import { getCheckbox, getRadio, openEditForm, openNewForm, querySaveButton } from './steps';

describe('Cancel', () => {
  test('closes an unchanged form without a confirmation', async () => {
    await openNewForm();

    await pressButton('Cancel');

    expect(screen.getByText('No attacks logged yet')).toBeOnTheScreen();
  });

  test('keeps the input after "Keep editing"', async () => {
    await openNewForm();
    await press('checkbox', 'White');

    await pressButton('Cancel');
    await pressButton('Keep editing');

    expect(getCheckbox('White')).toBeChecked();
  });

  test('leaves no draft or file after "Discard"', async () => {
    const device = await openNewForm();
    await pressButton('Camera');

    await pressButton('Cancel');
    await pressButton('Discard');

    expect(device.files.storedFiles.size).toBe(0);
    await restartApp(device);
    expect(querySaveButton()).toBeNull();
  });

  test('closes the form even when the draft cannot be deleted', async () => {
    const device = await openNewForm();
    await press('checkbox', 'White');
    device.failStatements(/DELETE FROM app_state/);

    await pressButton('Cancel');
    await pressButton('Discard');

    expect(screen.getByText('No attacks logged yet')).toBeOnTheScreen();
  });
});

describe('after a restart', () => {
  test('a new attack reopens with its input', async () => {
    const device = await openNewForm();
    await press('checkbox', 'White');
    await typeText('Notes', 'At the bus stop');

    await restartApp(device);

    expect(getCheckbox('White')).toBeChecked();
    expect(screen.getByDisplayValue('At the bus stop')).toBeOnTheScreen();
  });

  test('a draft shows its original start time instead of "Now"', async () => {
    const device = await openNewForm();
    await press('checkbox', 'White');

    device.clock.setTime('2026-01-19T09:00:00Z');
    await restartApp(device);

    expect(screen.getByText('Yesterday, 12:00')).toBeOnTheScreen();
    expect(getRadio('Custom')).toBeChecked();
  });

  test('an edit reopens and saves to the same attack', async () => {
    const attack = buildAttack({ severity: 3 });
    const device = await openEditForm({ attacks: [attack] });
    await press('radio', 'Severity 7');

    await restartApp(device);
    await pressButton('Save attack');

    expect(await device.listAttacks()).toMatchObject([{ id: attack.id, severity: 7 }]);
  });

  test('a saved attack does not reopen', async () => {
    const device = await openNewForm();
    await press('checkbox', 'White');
    await pressButton('Save attack');

    await restartApp(device);

    expect(querySaveButton()).toBeNull();
  });

  test('an unchanged form that was behind the camera reopens only once', async () => {
    const device = await openNewForm();
    device.photoSource.pickPhotos.mockReturnValue(new Promise(() => undefined));
    await pressButton('Camera');

    await restartApp(device);
    await pressButton('Cancel');
    await restartApp(device);

    expect(querySaveButton()).toBeNull();
  });
});
