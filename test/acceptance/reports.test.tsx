import { openCsvOptions, readSharedText } from '../reports/steps';
import { pickDate, press, pressButton } from '../support/app';
import { buildAttack } from '../support/builders';

test('acceptance 10: the shared CSV has a header and one row per attack in range', async () => {
  const device = await openCsvOptions({
    attacks: [
      buildAttack({ id: 'before', startedAt: '2026-01-04T23:59:00Z' }),
      buildAttack({ id: 'first', startedAt: '2026-01-05T00:00:00Z' }),
      buildAttack({ id: 'last', startedAt: '2026-01-11T23:59:00Z' }),
      buildAttack({ id: 'after', startedAt: '2026-01-12T00:00:00Z' }),
    ],
  });

  await press('radio', 'Custom');
  await pickDate(device, 'From', '2026-01-05');
  await pickDate(device, 'To', '2026-01-11');
  await pressButton('Create CSV');

  expect(device.fileExchange.shareFile).toHaveBeenCalledWith(
    expect.stringMatching(/\/Raynauds-attacks-2026-01-05-to-2026-01-11\.csv$/),
    'csv',
  );
  const lines = readSharedText(device).split('\r\n');
  expect(lines.map((line) => line.split(',')[0])).toEqual(['\uFEFFid', 'first', 'last', '']);
});
