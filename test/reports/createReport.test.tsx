import { act, screen } from '@testing-library/react-native';

import { PRINT_TIMEOUT_MS } from '../../src/services/reports/createPdfReport';
import {
  doublePressButton,
  leaveAndResumeApp,
  pickDate,
  press,
  pressButton,
  runAndSettle,
} from '../support/app';
import { buildAttack, buildCheckIn, buildPhoto } from '../support/builders';
import type { TestDevice } from '../support/device';
import { listStoredReports, openCsvOptions, openPdfOptions, readSharedText } from './steps';

const getCreateButton = () => screen.getByRole('button', { name: 'Create PDF' });

/** Keeps the next print pending until the test calls `finish` or `fail`. */
function deferNextPrint(device: TestDevice) {
  let resolvePrint;
  let rejectPrint;
  device.printer.printToPdf.mockReturnValueOnce(
    new Promise((resolve, reject) => {
      resolvePrint = resolve;
      rejectPrint = reject;
    }),
  );
  return {
    finish: () =>
      runAndSettle(() => resolvePrint(device.files.createTemporaryFile(Uint8Array.of(1)))),
    fail: () => runAndSettle(() => rejectPrint(new Error('printing failed'))),
  };
}

describe('options', () => {
  test('updates the attack count when the range changes', async () => {
    await openPdfOptions({
      attacks: [buildAttack(), buildAttack({ startedAt: '2025-11-01T09:00:00Z' })],
    });
    expect(screen.getByText('2 attacks')).toBeOnTheScreen();

    await press('radio', '4 weeks');

    expect(screen.getByText('1 attack')).toBeOnTheScreen();
    expect(screen.getByText('22 Dec 2025 to 18 Jan 2026')).toBeOnTheScreen();
  });

  test('explains and blocks a range without attacks', async () => {
    await openPdfOptions({ attacks: [buildAttack({ startedAt: '2025-01-01T09:00:00Z' })] });

    expect(screen.getByRole('alert')).toHaveTextContent(/No attacks on these dates/);
    expect(getCreateButton()).toBeDisabled();
  });

  test('reports an attack-free range that has daily scores', async () => {
    const device = await openPdfOptions({
      attacks: [buildAttack({ startedAt: '2025-01-01T09:00:00Z' })],
      checkIns: [buildCheckIn('2026-01-16'), buildCheckIn('2026-01-17')],
    });

    await pressButton('Create PDF');

    expect(readSharedText(device)).toMatch(/>2 days<.{0,80}attack-free/s);
  });

  test('explains and blocks a reversed range', async () => {
    const device = await openPdfOptions();

    await press('radio', 'Custom');
    await pickDate(device, 'To', '2025-01-01');

    expect(screen.getByRole('alert')).toHaveTextContent(/The end date is before the start date/);
    expect(getCreateButton()).toBeDisabled();
  });

  test('explains and blocks a report of photos alone when the range has none', async () => {
    await openPdfOptions();

    for (const name of ['Summary', 'Charts', 'Attack table']) await press('switch', name);

    expect(screen.getByRole('alert')).toHaveTextContent(/would be empty/);
    expect(getCreateButton()).toBeDisabled();
  });

  test('announces the photo limit before the report is created', async () => {
    const attacks = Array.from({ length: 50 }, () => buildAttack({ photos: [buildPhoto()] }));

    await openPdfOptions({ attacks });

    expect(screen.getByText(/Only the latest 48 of 50 photos fit/)).toBeOnTheScreen();
  });

  test('omits a section that is switched off', async () => {
    const device = await openPdfOptions({ attacks: [buildAttack({ notes: 'Private note' })] });

    await press('switch', 'Attack table');
    await pressButton('Create PDF');

    expect(readSharedText(device)).not.toContain('Private note');
  });
});

describe('success', () => {
  test('shares the PDF and returns to Past reports', async () => {
    const device = await openPdfOptions();

    await pressButton('Create PDF');

    expect(device.fileExchange.shareFile).toHaveBeenCalledWith(
      expect.stringMatching(/\/Raynauds-report-2025-10-19-to-2026-01-18\.pdf$/),
      'pdf',
    );
    expect(screen.getByText('PDF report · Today, 12:00')).toBeOnTheScreen();
  });

  test.each([
    ['action:create_pdf', openPdfOptions, 'Create PDF'],
    ['action:create_csv', openCsvOptions, 'Create CSV'],
  ])('tracks %s', async (eventName, openOptions, buttonName) => {
    const device = await openOptions();

    await pressButton(buttonName);

    expect(device.analytics.track).toHaveBeenCalledWith(eventName);
  });

  test('creates one report on a double tap', async () => {
    const device = await openPdfOptions();

    await doublePressButton('Create PDF');

    expect(await listStoredReports(device)).toHaveLength(1);
  });

  test('shows progress while printing', async () => {
    deferNextPrint(await openPdfOptions());

    await pressButton('Create PDF');

    expect(screen.getByRole('progressbar', { name: 'Laying out the pages…' })).toBeOnTheScreen();
  });
});

describe('failure', () => {
  test('offers a retry that creates the report', async () => {
    const device = await openPdfOptions();
    device.printer.printToPdf.mockRejectedValueOnce(new Error('printing failed'));
    await pressButton('Create PDF');
    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn't create report/);

    await pressButton('Try again');

    expect(await listStoredReports(device)).toHaveLength(1);
  });

  test('suggests a smaller report after the printer timeout', async () => {
    deferNextPrint(await openPdfOptions());
    await pressButton('Create PDF');

    await act(() => jest.advanceTimersByTimeAsync(PRINT_TIMEOUT_MS));

    expect(screen.getByRole('alert')).toHaveTextContent(
      /^Couldn't create report. It took too long/,
    );
  });

  test('keeps the report when sharing fails', async () => {
    const device = await openPdfOptions();
    device.fileExchange.shareFile.mockRejectedValueOnce(new Error('no activity found'));

    await pressButton('Create PDF');

    expect(screen.getByText(/Your report is saved in Past reports/)).toBeOnTheScreen();
    expect(await listStoredReports(device)).toHaveLength(1);
  });
});

describe('leaving during generation', () => {
  test('lists the finished report without opening the share sheet', async () => {
    const device = await openPdfOptions();
    const printer = deferNextPrint(device);
    await pressButton('Create PDF');

    await pressButton('Back');
    await printer.finish();

    expect(screen.getByText('PDF report · Today, 12:00')).toBeOnTheScreen();
    expect(device.fileExchange.shareFile).not.toHaveBeenCalled();
  });

  test('shows a failure as a toast', async () => {
    const printer = deferNextPrint(await openPdfOptions());
    await pressButton('Create PDF');

    await pressButton('Back');
    await printer.fail();

    expect(screen.getByText(/^Couldn't create report/)).toBeOnTheScreen();
  });

  test('opens no share sheet after the app was in the background', async () => {
    const device = await openPdfOptions();
    const printer = deferNextPrint(device);
    await pressButton('Create PDF');

    await leaveAndResumeApp(device);
    await printer.finish();

    expect(screen.getByText('Your PDF report is ready in Past reports')).toBeOnTheScreen();
    expect(device.fileExchange.shareFile).not.toHaveBeenCalled();
  });
});
