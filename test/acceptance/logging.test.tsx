import { screen } from '@testing-library/react-native';

import { getCheckbox, openDetail, openNewForm } from '../logging/steps';
import { press, pressButton } from '../support/app';
import { buildAttack, buildPhoto } from '../support/builders';

test('acceptance 2: an attack without a zone or color is blocked with a hint', async () => {
  const device = await openNewForm();

  await pressButton('Save attack');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one area or color.');
  expect(await device.listAttacks()).toEqual([]);
});

test('acceptance 3: a logged attack appears at the top with its severity', async () => {
  await openNewForm({ attacks: [buildAttack({ zones: ['nose'], severity: 2 })] });

  await press('checkbox', 'Left index finger');
  await press('checkbox', 'White');
  await press('checkbox', 'Red');
  await press('radio', 'Duration 5–15 min');
  await press('radio', 'Severity 6');
  await pressButton('Save attack');

  const [firstRow] = screen.getAllByRole('button', { name: /, severity / });
  expect(firstRow).toHaveAccessibleName(
    'Left index, Today, 12:00, severity 6, 5–15 min, White, Red',
  );
});

test('acceptance 4: "Didn\'t notice" deselects white', async () => {
  await openNewForm();
  await press('checkbox', 'White');

  await press('checkbox', "Didn't notice");

  expect(getCheckbox('White')).not.toBeChecked();
  expect(getCheckbox("Didn't notice")).toBeChecked();
});

test('acceptance 11: deleting an attack with 2 photos removes the row and both files', async () => {
  const attack = buildAttack({ photos: [buildPhoto(), buildPhoto()] });
  const device = await openDetail({ attacks: [attack] });

  await pressButton('Delete attack');
  await pressButton('Delete');

  expect(screen.getByText('No attacks logged yet')).toBeOnTheScreen();
  expect(await device.listAttacks()).toEqual([]);
  expect(device.files.storedFiles.size).toBe(0);
});
