import { screen } from '@testing-library/react-native';

import { createMemoryReader } from '../../dev/node/memoryFileStore';
import { getSettings } from '../../src/data/settings';
import { doublePressButton, pressButton, renderApp, renderTab, runAndSettle } from '../support/app';
import { buildAttack, buildPhoto } from '../support/builders';
import type { DeviceOptions, TestDevice } from '../support/device';
import { buildDiaryJson } from './support';

async function openBackup(options: DeviceOptions = { attacks: [buildAttack()] }) {
  const device = await renderTab('Settings', options);
  await pressButton(/^Backup and restore/);
  return device;
}

async function openRestore(options: DeviceOptions = {}) {
  const device = await openBackup(options);
  await pressButton(/^Restore from a backup/);
  return device;
}

async function chooseFile(device: TestDevice, bytes: Uint8Array) {
  const file = { ...createMemoryReader(bytes), name: 'diary.json', close: jest.fn(async () => {}) };
  device.fileExchange.pickFile.mockResolvedValueOnce(file);
  await pressButton('Choose backup file');
  return file;
}

/** Blocks the next job at its first file write, until the returned function is called. */
function blockNextWriter(device: TestDevice) {
  const { openWriter } = device.files;
  let unblock: () => void;
  const unblocked = new Promise<void>((resolve) => (unblock = resolve));
  jest
    .spyOn(device.files, 'openWriter')
    .mockImplementationOnce((filePath) => unblocked.then(() => openWriter(filePath)));
  return () => runAndSettle(unblock);
}

describe('Backup', () => {
  test('shares one zip after a double tap', async () => {
    const device = await openBackup();

    await doublePressButton('Create backup');

    expect(device.fileExchange.shareFile.mock.calls).toEqual([
      ['backups/mitten-backup-2026-01-18.zip', 'zip'],
    ]);
  });

  test('tracks action:create_backup', async () => {
    const device = await openBackup();

    await pressButton('Create backup');

    expect(device.analytics.track).toHaveBeenCalledWith('action:create_backup');
  });

  test('shows the date of the last backup in Settings', async () => {
    await openBackup();

    await pressButton('Create backup');
    await pressButton("I've saved it");

    expect(screen.getByText('Last backup made 18 Jan 2026')).toBeOnTheScreen();
  });

  test('records no backup that the user has not confirmed as saved', async () => {
    await openBackup();

    await pressButton('Create backup');
    await pressButton('Back');

    expect(screen.queryByText(/Last backup made/)).toBeNull();
  });

  test('reports a photo file that is missing', async () => {
    const device = await openBackup({ attacks: [buildAttack({ photos: [buildPhoto()] })] });
    device.files.storedFiles.clear();

    await pressButton('Create backup');

    expect(screen.getByText(/^1 photo couldn't be found/)).toBeOnTheScreen();
  });

  test('explains a full disk', async () => {
    const device = await openBackup();
    jest.spyOn(device.files, 'openWriter').mockRejectedValueOnce(new Error('ENOSPC'));

    await pressButton('Create backup');

    expect(screen.getByRole('alert')).toHaveTextContent(
      /Couldn't create the backup.*out of storage/,
    );
  });

  test('shares the same file again after the share sheet failed', async () => {
    const device = await openBackup();
    device.fileExchange.shareFile.mockRejectedValueOnce(new Error('no activity'));
    await pressButton('Create backup');

    await pressButton('Save or share');

    expect(device.fileExchange.shareFile).toHaveBeenCalledTimes(2);
  });

  test.each(['Cancel', 'Back'])('"%s" stops the job and leaves no file', async (buttonName) => {
    const device = await openBackup();
    const unblockWriter = blockNextWriter(device);
    await pressButton('Create backup');
    expect(screen.getByRole('progressbar', { name: 'Adding entries…' })).toBeOnTheScreen();

    await pressButton(buttonName);
    await unblockWriter();

    expect(screen.getByRole('button', { name: 'Create backup' })).toBeOnTheScreen();
    expect(device.files.storedFiles.size).toBe(0);
  });

  test('opens no share sheet when the app went to the background during the job', async () => {
    const device = await openBackup();
    const unblockWriter = blockNextWriter(device);
    await pressButton('Create backup');

    await runAndSettle(() => device.lifecycle.setState('background'));
    await unblockWriter();

    expect(screen.getByText('Your backup is ready')).toBeOnTheScreen();
    expect(device.fileExchange.shareFile).not.toHaveBeenCalled();
  });
});

describe('Restore', () => {
  test('shows what it found before it writes', async () => {
    const device = await openRestore();

    await chooseFile(device, buildDiaryJson([buildAttack({ photos: [buildPhoto()] })]));

    expect(screen.getByText('1 new attack')).toBeOnTheScreen();
    expect(screen.getByText('1 photo is missing from this file.')).toBeOnTheScreen();
    expect(await device.listAttacks()).toEqual([]);
  });

  test('merges on confirmation and opens the Diary', async () => {
    const device = await openRestore();
    await chooseFile(device, buildDiaryJson([buildAttack()]));

    await pressButton('Restore');
    await pressButton('Open diary');

    expect(screen.getByRole('button', { name: /Left index/ })).toBeOnTheScreen();
  });

  test('tracks action:restore_backup', async () => {
    const device = await openRestore();
    await chooseFile(device, buildDiaryJson([buildAttack()]));

    await pressButton('Restore');

    expect(device.analytics.track).toHaveBeenCalledWith('action:restore_backup');
  });

  test('completes the first run', async () => {
    const device = await renderApp({ isFirstRun: true });
    await pressButton('I understand');
    await pressButton('Restore from a backup');
    await chooseFile(device, buildDiaryJson([buildAttack()]));

    await pressButton('Restore');
    await pressButton('Open diary');

    expect(screen.getByRole('button', { name: /Left index/ })).toBeOnTheScreen();
    expect(await device.runSql(getSettings)).toMatchObject({ disclaimerAccepted: true });
  });

  test('shows why an empty file is rejected', async () => {
    await chooseFile(await openRestore(), new Uint8Array());

    expect(screen.getByRole('alert')).toHaveTextContent(/^This file is empty/);
  });

  test('closes a rejected file', async () => {
    const file = await chooseFile(await openRestore(), new Uint8Array());

    expect(file.close).toHaveBeenCalledTimes(1);
  });

  test('offers no merge when the diary has everything', async () => {
    const attacks = [buildAttack()];

    await chooseFile(await openRestore({ attacks }), buildDiaryJson(attacks));

    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Restore' })).toBeNull();
  });

  test('succeeds on a retry after a failed merge', async () => {
    const device = await openRestore();
    await chooseFile(device, buildDiaryJson([buildAttack()]));
    device.failStatements(/INTO attacks/);
    await pressButton('Restore');
    expect(screen.getByRole('alert')).toHaveTextContent(/your diary is as it was/);
    device.failStatements(null);

    await pressButton('Restore');

    expect(screen.getByText('Your diary is restored')).toBeOnTheScreen();
  });

  test('closes the picked file when the user leaves', async () => {
    const file = await chooseFile(await openRestore(), buildDiaryJson([buildAttack()]));
    expect(file.close).not.toHaveBeenCalled();

    await pressButton('Back');

    expect(file.close).toHaveBeenCalledTimes(1);
  });

  test('shows no error when the picker is cancelled', async () => {
    await openRestore();

    await pressButton('Choose backup file');

    expect(screen.getByText('Bring your diary back')).toBeOnTheScreen();
  });
});

describe('reminder card', () => {
  const attacks = [buildAttack({ startedAt: '2025-12-01T08:00:00Z' })];

  test('opens the Backup screen', async () => {
    await renderApp({ attacks });

    await pressButton(/^Back up your diary/);

    expect(screen.getByText('No backup made yet')).toBeOnTheScreen();
  });

  test('disappears when dismissed', async () => {
    await renderApp({ attacks });

    await pressButton('Hide backup reminder for a month');

    expect(screen.queryByText('Back up your diary')).toBeNull();
  });
});
