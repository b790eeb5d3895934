import { screen } from '@testing-library/react-native';

import { listMedications } from '../../src/data/medications';
import { parseIsoDate } from '../../src/domain/time/calendar';
import { pickDate, pressButton, runAndSettle, renderTab, typeText } from '../support/app';
import { buildMedication } from '../support/builders';
import type { DeviceOptions } from '../support/device';

async function openMedications(options?: DeviceOptions) {
  const device = await renderTab('Settings', options);
  await pressButton('Medications');
  return device;
}

test('adds a medication with a trimmed name and a start date', async () => {
  const device = await openMedications();

  await pressButton('Add medication');
  await typeText('Name', ' Losartan ');
  await typeText('Dose (optional)', '50 mg');
  await pickDate(device, 'Start date', '2026-01-05');
  await pressButton('Save medication');

  expect(
    screen.getByRole('button', { name: 'Losartan, 50 mg · From 5 Jan 2026' }),
  ).toBeOnTheScreen();
});

test('rejects a name of 61 characters with an inline hint', async () => {
  const device = await openMedications();

  await pressButton('Add medication');
  await typeText('Name', 'x'.repeat(61));
  await pressButton('Save medication');

  expect(screen.getByRole('alert')).toHaveTextContent('Keep the name to 60 characters or fewer.');
  expect(await device.runSql(listMedications)).toEqual([]);
});

test('rejects a stop date before the start date', async () => {
  const medication = buildMedication({ startDay: parseIsoDate('2026-01-10') });
  const device = await openMedications({ medications: [medication] });

  await pressButton(/^Nifedipine/);
  await pickDate(device, 'Stop date', '2026-01-09');
  await pressButton('Save medication');

  expect(screen.getByRole('alert')).toHaveTextContent(
    "The stop date can't be before the start date.",
  );
});

test('corrects a dose in place', async () => {
  const medication = buildMedication();
  const device = await openMedications({ medications: [medication] });

  await pressButton(/^Nifedipine/);
  await typeText('Dose (optional)', '60 mg');
  await pressButton('Correct the dose');

  expect(await device.runSql(listMedications)).toMatchObject([
    { id: medication.id, dose: '60 mg' },
  ]);
});

test.each([
  ['Archive', true],
  ['Unarchive', false],
])('"%s" toggles the active flag', async (verb, active) => {
  const device = await openMedications({ medications: [buildMedication({ active })] });

  await pressButton(`${verb} Nifedipine`);

  expect(await device.runSql(listMedications)).toMatchObject([{ active: !active }]);
});

test('keeps the input when the write fails', async () => {
  const device = await openMedications();
  await pressButton('Add medication');
  await typeText('Name', 'Losartan');
  device.failStatements(/INSERT INTO medications/);

  await pressButton('Save medication');

  expect(screen.getByRole('alert')).toHaveTextContent(/out of storage/);
  expect(screen.getByDisplayValue('Losartan')).toBeOnTheScreen();
});

test('a new dose ends the previous one yesterday and starts today', async () => {
  const medication = buildMedication({ startDay: parseIsoDate('2026-01-01') });
  const device = await openMedications({ medications: [medication] });

  await pressButton(/^Nifedipine/);
  await typeText('Dose (optional)', '60 mg');
  await pressButton('Start new dose today');

  expect(await device.runSql(listMedications)).toMatchObject([
    { id: medication.id, dose: '30 mg', active: false, stopDay: parseIsoDate('2026-01-17') },
    { dose: '60 mg', active: true, startDay: parseIsoDate('2026-01-18'), stopDay: null },
  ]);
});

test('archiving an ongoing medication stops it today', async () => {
  const medication = buildMedication({ startDay: parseIsoDate('2026-01-01') });
  const device = await openMedications({ medications: [medication] });

  await pressButton('Archive Nifedipine');

  expect(await device.runSql(listMedications)).toMatchObject([
    { stopDay: parseIsoDate('2026-01-18') },
  ]);
});

test('unarchiving on the same day removes the stop date', async () => {
  const medication = buildMedication({ startDay: parseIsoDate('2026-01-01') });
  const device = await openMedications({ medications: [medication] });

  await pressButton('Archive Nifedipine');
  await pressButton('Unarchive Nifedipine');

  expect(await device.runSql(listMedications)).toMatchObject([{ stopDay: null }]);
});

test('cancelling the date dialog leaves an empty date empty', async () => {
  const device = await openMedications();
  await pressButton('Add medication');
  await pressButton('Stop date, Not set');

  await runAndSettle(() => device.DatePicker.mock.lastCall[0].onDismiss());

  expect(screen.getByRole('button', { name: 'Stop date, Not set' })).toBeOnTheScreen();
});
