import { screen } from '@testing-library/react-native';

import * as cardModule from '../../src/components/common/Card';
import { deleteAttackRow } from '../../src/data/attackWrites';
import { BUILT_IN_TRIGGERS } from '../../src/domain/trigger';
import { listDigitZones } from '../../src/domain/zones';
import { doublePressButton, press, pressButton, typeText } from '../support/app';
import { buildAttack, buildMedication, buildPhoto, buildTrigger } from '../support/builders';
import { getCheckbox, getRadio, openDetail, openEditForm, openNewForm } from './steps';

async function saveForm(device) {
  await pressButton('Save attack');
  return (await device.listAttacks()).at(-1);
}

describe('answers', () => {
  test('are stored from every card', async () => {
    const medication = buildMedication();
    const device = await openNewForm({ medications: [medication] });

    await press('checkbox', 'Right thumb');
    await press('tab', 'Feet');
    await press('checkbox', 'Left big toe');
    await press('tab', 'Face');
    await press('checkbox', 'Nose');
    await press('checkbox', 'Blue');
    await press('radio', 'Duration 1–2 h');
    await press('radio', 'Rewarming Still cold');
    await press('radio', 'Severity 8');
    await press('radio', 'Numbness 10');
    await press('radio', 'Loss of function 0');
    await press('checkbox', 'Warm water');
    await press('radio', 'Helped');
    await press('checkbox', 'Gloves');
    await press('checkbox', 'Cold');
    await pressButton('Choose medications');
    await press('checkbox', 'Nifedipine 30 mg');
    await pressButton('Done');
    await pressButton('Camera');
    await typeText('Notes', 'At the bus stop');

    expect(await saveForm(device)).toMatchObject({
      zones: ['right_thumb', 'left_big_toe', 'nose'],
      colors: ['blue'],
      durationBand: '1_to_2_h',
      rewarmBand: 'still_cold',
      severity: 8,
      numbness: 10,
      functionLoss: 0,
      reliefEntries: [
        { measure: 'warm_water', outcome: 'helped' },
        { measure: 'gloves', outcome: 'unsure' },
      ],
      triggerIds: [BUILT_IN_TRIGGERS[0].id],
      medicationIds: [medication.id],
      photos: [{ width: 1600, height: 1200 }],
      notes: 'At the bus stop',
    });
  });

  test('re-render only their own card', async () => {
    await openNewForm({ attacks: [buildAttack()] });
    const renderCard = jest.spyOn(cardModule, 'Card');

    await press('radio', 'Severity 6');
    await press('checkbox', 'Left thumb');

    expect(renderCard.mock.calls.map(([props]) => props.title)).toEqual(['Severity', 'Where?']);
    renderCard.mockRestore();
  });

  test('a zone announces its side, name and checked state', async () => {
    await openNewForm();

    await press('checkbox', 'Left index finger');

    expect(getCheckbox('Left index finger')).toBeChecked();
    expect(getCheckbox('Right index finger')).not.toBeChecked();
  });

  test('"Whole left hand" completes a partly selected hand', async () => {
    const device = await openNewForm();
    await press('checkbox', 'Left thumb');

    await press('checkbox', 'Whole left hand');

    expect((await saveForm(device)).zones).toEqual(listDigitZones('hands', 'left'));
  });

  test.each([
    ['checkbox', 'Whole right hand'],
    ['radio', 'Duration <5 min'],
    ['checkbox', 'Massage'],
  ])('a second tap clears the %s "%s"', async (role, name) => {
    await openNewForm();
    await press(role, name);

    await press(role, name);

    expect(screen.getByRole(role, { name })).not.toBeChecked();
  });

  test('a color deselects "Didn\'t notice"', async () => {
    await openNewForm();
    await press('checkbox', "Didn't notice");

    await press('checkbox', 'Red');

    expect(getCheckbox("Didn't notice")).not.toBeChecked();
  });

  test('"Same as last time" copies only zones and colors', async () => {
    const previousAttack = buildAttack({ zones: ['left_big_toe'], colors: ['blue'], severity: 9 });
    const device = await openNewForm({ attacks: [previousAttack] });

    await pressButton(/^Same as last time/);

    expect(getCheckbox('Left big toe')).toBeChecked();
    expect(await saveForm(device)).toMatchObject({
      zones: ['left_big_toe'],
      colors: ['blue'],
      severity: null,
    });
  });
});

describe('triggers and medications', () => {
  const trigger = buildTrigger({ archived: true });
  const medication = buildMedication({ active: false });
  const archivedRows = { triggers: [trigger], medications: [medication] };

  test('a new trigger is selected', async () => {
    await openNewForm();

    await pressButton('Add trigger');
    await typeText('Trigger name', 'Swimming');
    await pressButton('Save trigger');

    expect(getCheckbox('Swimming')).toBeChecked();
  });

  test('"Add new" replaces the picker, and its medication is selected', async () => {
    await openNewForm({ medications: [buildMedication()] });
    await pressButton('Choose medications');

    await pressButton('Add new');
    expect(screen.getAllByRole('button', { name: 'Close' })).toHaveLength(1);
    await typeText('Name', 'Losartan');
    await pressButton('Save medication');

    expect(getCheckbox('Losartan')).toBeChecked();
  });

  test('archived ones are not offered for a new attack', async () => {
    await openNewForm(archivedRows);

    expect(screen.queryByRole('checkbox', { name: 'Freezer aisle' })).toBeNull();
    expect(screen.queryByRole('button', { name: 'Choose medications' })).toBeNull();
  });

  test('archived ones stay on an edited attack', async () => {
    const ids = { triggerIds: [trigger.id], medicationIds: [medication.id] };
    const device = await openEditForm({ ...archivedRows, attacks: [buildAttack(ids)] });

    await press('radio', 'Severity 2');

    expect(getCheckbox('Freezer aisle')).toBeChecked();
    expect(getCheckbox('Nifedipine 30 mg')).toBeChecked();
    expect(await saveForm(device)).toMatchObject(ids);
  });
});

describe('photos', () => {
  test('a denied camera gets an explanation that links to the settings', async () => {
    const device = await openNewForm();
    device.photoSource.pickPhotos.mockResolvedValue({ status: 'denied' });

    await pressButton('Camera');
    await pressButton('Open phone settings');

    expect(screen.getByRole('alert')).toHaveTextContent(/isn't allowed to use the camera/);
    expect(device.openSystemSettings).toHaveBeenCalled();
  });

  test('a photo that cannot be read gets an error', async () => {
    const device = await openNewForm();
    device.photoSource.encodePhoto.mockRejectedValue(new Error('unsupported image format'));

    await pressButton('Library');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn't add the photo/);
  });

  test('a photo stays when its removal is not confirmed', async () => {
    await openNewForm();
    await pressButton('Camera');

    await pressButton('Remove photo 1');
    await pressButton('Keep photo');

    expect(screen.getByRole('button', { name: 'View photo 1' })).toBeOnTheScreen();
  });

  test('a seventh can be added only after one is removed', async () => {
    const photos = Array.from({ length: 6 }, () => buildPhoto());
    await openEditForm({ attacks: [buildAttack({ photos })] });
    expect(screen.queryByRole('button', { name: 'Camera' })).toBeNull();

    await pressButton('Remove photo 3');
    await pressButton('Remove');

    expect(screen.getByRole('button', { name: 'Camera' })).toBeOnTheScreen();
  });
});

describe('saving', () => {
  test('the hint disappears once a color is chosen', async () => {
    await openNewForm();
    await pressButton('Save attack');

    await press('checkbox', 'White');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('notes over the limit get a hint and are not saved', async () => {
    const device = await openNewForm();
    await press('checkbox', 'White');

    await typeText('Notes', 'x'.repeat(10_002));

    expect(await saveForm(device)).toBeUndefined();
    expect(screen.getByRole('alert')).toHaveTextContent(/Remove 2 characters to save/);
  });

  test('a double tap saves and tracks once', async () => {
    const device = await openNewForm();
    await press('checkbox', 'White');

    device.analytics.track.mockClear();

    await doublePressButton('Save attack');

    expect(await device.listAttacks()).toHaveLength(1);
    expect(device.analytics.track.mock.calls).toEqual([['action:save_attack'], ['screen:Diary']]);
  });

  test('a failed write shows an error and keeps the form for a retry', async () => {
    const device = await openNewForm();
    await press('checkbox', 'White');
    await pressButton('Camera');
    device.failStatements(/INSERT INTO photos/);

    expect(await saveForm(device)).toBeUndefined();
    expect(screen.getByRole('alert')).toHaveTextContent(/out of storage/);

    device.failStatements(null);
    expect(await saveForm(device)).toMatchObject({ colors: ['white'], photos: [{}] });
  });

  test('an edit opens with the stored answers', async () => {
    await openEditForm({ attacks: [buildAttack({ severity: 3 })] });

    expect(getRadio('Severity 3')).toBeChecked();
  });

  test('an edit returns to the updated detail', async () => {
    await openEditForm({ attacks: [buildAttack({ severity: 3 })] });
    await press('radio', 'Severity 7');

    await pressButton('Save attack');

    expect(screen.getByText('Sunday 18 January · severity 7 of 10')).toBeOnTheScreen();
  });

  test('an edit of an attack that was deleted meanwhile shows an error', async () => {
    const attack = buildAttack();
    const device = await openEditForm({ attacks: [attack] });
    await device.runSql((sql) => deleteAttackRow(sql, attack.id));

    await pressButton('Save attack');

    expect(screen.getByRole('alert')).toHaveTextContent(/was deleted/);
    expect(screen.getByText('Attack not found')).toBeOnTheScreen();
  });
});

describe('an incomplete entry', () => {
  const attack = buildAttack({ source: 'watch', incomplete: true, zones: ['hands'], colors: [] });

  test('loses its badge when a finger is added', async () => {
    await openDetail({ attacks: [attack] });

    await pressButton('Add details');
    await press('checkbox', 'Left index finger');
    await pressButton('Save attack');

    expect(screen.getByText('Left index')).toBeOnTheScreen();
    expect(screen.queryByText('Incomplete')).toBeNull();
  });

  test('can be saved with its coarse zone cleared', async () => {
    const device = await openEditForm({ attacks: [attack] });

    await press('checkbox', 'Hands, not sure which fingers');

    expect(await saveForm(device)).toMatchObject({ zones: [], incomplete: true });
  });
});
