import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, renderApp, restartApp, runAndSettle } from '../support/app';
import { buildAttack, buildMedication, buildPhoto, buildTrigger } from '../support/builders';
import { openDetail } from './steps';

test('shows every field, with archived triggers and medications', async () => {
  const trigger = buildTrigger({ archived: true });
  const medication = buildMedication({ active: false });
  const attack = buildAttack({
    zones: ['left_index_finger', 'left_middle_finger'],
    colors: ['white', 'red'],
    durationBand: '5_to_15_min',
    rewarmBand: 'still_cold',
    severity: 6,
    numbness: 7,
    functionLoss: 0,
    reliefEntries: [{ id: 'relief', measure: 'gloves', outcome: 'no_help' }],
    triggerIds: [trigger.id],
    medicationIds: [medication.id],
    notes: 'Scraping ice',
  });

  await openDetail({ attacks: [attack], triggers: [trigger], medications: [medication] });

  const expectedTexts = [
    'Today, 08:30',
    'Sunday 18 January · severity 6 of 10',
    'Left index, middle',
    'White, red',
    '5–15 min',
    'Still cold',
    '7 of 10',
    '0 of 10',
    'Gloves',
    "Didn't help",
    'Freezer aisle',
    'Nifedipine 30 mg',
    'Scraping ice',
  ];
  for (const text of expectedTexts) expect(screen.getByText(text)).toBeOnTheScreen();
});

test('shows "Not recorded" for each unanswered field', async () => {
  await openDetail({
    attacks: [buildAttack({ incomplete: true, zones: [], colors: [], tempC: 4 })],
  });

  expect(screen.getAllByText('Not recorded')).toHaveLength(10);
});

test('draws only the affected limbs', async () => {
  await openDetail({ attacks: [buildAttack({ zones: ['left_big_toe', 'hands'] })] });

  expect(screen.getByRole('img', { name: /^Affected/ })).toHaveAccessibleName(
    'Affected: Left big toe',
  );
});

test('offers a retry when the attack cannot be read', async () => {
  const device = await renderApp({ attacks: [buildAttack()] });
  device.failStatements(/FROM triggers/);
  await pressButton(/, severity /);
  device.failStatements(null);

  await pressButton('Try again');

  expect(screen.getByText('Today, 08:30')).toBeOnTheScreen();
});

describe('Delete attack', () => {
  test('keeps the attack when the confirmation is cancelled', async () => {
    const device = await openDetail({ attacks: [buildAttack()] });

    await pressButton('Delete attack');
    await pressButton('Cancel');

    expect(await device.listAttacks()).toHaveLength(1);
  });

  test('tracks action:delete_attack', async () => {
    const device = await openDetail({ attacks: [buildAttack()] });

    await pressButton('Delete attack');
    await pressButton('Delete');

    expect(device.analytics.track).toHaveBeenCalledWith('action:delete_attack');
  });

  test('shows an error when the write fails', async () => {
    const device = await openDetail({ attacks: [buildAttack()] });
    device.failStatements(/DELETE FROM attacks/);

    await pressButton('Delete attack');
    await pressButton('Delete');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn't delete the attack/);
  });
});

describe('photos', () => {
  const photos = [buildPhoto(), buildPhoto(), buildPhoto()];
  const attacks = [buildAttack({ photos })];

  test('open at the tapped one and change by taps', async () => {
    await openDetail({ attacks });

    await pressButton('View photo 2');
    await pressButton('Next photo');

    expect(screen.getByLabelText('Photo 3 of 3')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Next photo' })).toBeDisabled();
  });

  test('change by a swipe', async () => {
    await openDetail({ attacks });
    await pressButton('View photo 1');
    const pager = screen.getByLabelText('Photos');
    fireEvent(pager, 'layout', { nativeEvent: { layout: { width: 390 } } });

    fireEvent.scroll(pager, { nativeEvent: { contentOffset: { x: 390 } } });

    expect(screen.getByText('2 of 3')).toBeOnTheScreen();
  });

  test('close back to the detail', async () => {
    await openDetail({ attacks });
    await pressButton('View photo 1');

    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Delete attack' })).toBeOnTheScreen();
  });

  test('open after the documents directory has moved', async () => {
    const device = await renderApp({ attacks });
    device.files.moveRoot('file:///moved');
    await restartApp(device);

    await pressButton(/, severity /);

    expect(screen.getByLabelText('Photo 1')).toHaveProp('source', {
      uri: `file:///moved/${photos[0].filePath}`,
    });
  });

  test('show a notice for a file that cannot be read', async () => {
    await openDetail({ attacks });

    await runAndSettle(() => fireEvent(screen.getByLabelText('Photo 2'), 'error'));

    expect(screen.getByText('Photo missing')).toBeOnTheScreen();
  });
});
