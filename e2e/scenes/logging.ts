import type { Page } from '@playwright/test';

import { type Attack, createBlankAttack, type Photo } from '../../src/domain/attack';
import { createTemperature } from '../../src/domain/temperature';
import { HOUR_MS } from '../../src/domain/time/calendar';
import { BUILT_IN_TRIGGERS } from '../../src/domain/trigger';
import { listGroupZones } from '../../src/domain/zones';
import { NOW_MS } from '../harness/environment';
import { type AppSetup, restartApp, setStandIns, waitUntilSettled } from '../harness/preview';
import type { Scene } from '../harness/scene';
import { pressButtons } from '../harness/steps';

const MEDICATIONS = [
  { id: 'nifedipine', name: 'Nifedipine', dose: '30 mg' },
  { id: 'gtn', name: 'Glyceryl trinitrate ointment', dose: '0.4%' },
].map((names) => ({ ...names, active: true, startDay: null, stopDay: null, updatedAtMs: 0 }));

function buildPhotos(photoCount: number): Photo[] {
  return Array.from({ length: photoCount }, (_, index) => ({
    id: `photo-${index}`,
    filePath: `photos/photo-${index}.jpg`,
    width: 1600,
    height: 1200,
    createdAtMs: NOW_MS,
  }));
}

function buildSetup(overrides: Partial<Attack>): AppSetup {
  const startedAt = { epochMs: NOW_MS - 11.5 * HOUR_MS, utcOffsetMinutes: 0 };
  const attack = { ...createBlankAttack('attack', startedAt, NOW_MS), ...overrides };
  return {
    settings: { dailyScoreOn: false },
    rows: { attacks: [attack], medications: MEDICATIONS },
  };
}

const FULL_ATTACK: Partial<Attack> = {
  zones: ['left_index_finger', 'left_middle_finger'],
  colors: ['white', 'red'],
  durationBand: '5_to_15_min',
  rewarmBand: '15_to_30_min',
  severity: 6,
  numbness: 7,
  reliefEntries: [
    { id: 'water', measure: 'warm_water', outcome: 'helped' },
    { id: 'gloves', measure: 'gloves', outcome: 'no_help' },
  ],
  triggerIds: BUILT_IN_TRIGGERS.filter(({ label }) => /cold/i.test(label)).map(({ id }) => id),
  medicationIds: ['nifedipine'],
  photos: buildPhotos(2),
  notes: 'Scraping ice off the car.',
  temperature: createTemperature('captured', { tempC: -2 }),
};
const FULL_SETUP = buildSetup(FULL_ATTACK);
const WATCH_SETUP = buildSetup({ source: 'watch', incomplete: true, zones: ['hands'] });

/** Simulates a deletion while the edit form is open. */
const DELETE_ATTACK_ON_DRAFT = `CREATE TRIGGER draft_inserted AFTER INSERT ON app_state
  WHEN new.name = 'attack_drafts' BEGIN DELETE FROM attacks; END`;

async function openDetail(page: Page): Promise<void> {
  await page.getByRole('button', { name: /, severity / }).click();
  await page.getByRole('button', { name: 'Delete attack' }).waitFor();
}

async function openNewForm(page: Page): Promise<void> {
  await pressButtons(page, 'Log attack');
  await page.getByRole('button', { name: 'Save attack' }).waitFor();
}

async function openEditForm(page: Page): Promise<void> {
  await openDetail(page);
  await pressButtons(page, 'Edit');
  await page.getByRole('button', { name: 'Save attack' }).waitFor();
}

async function choose(page: Page, role: 'checkbox' | 'radio' | 'tab', name: string): Promise<void> {
  await page.getByRole(role, { name, exact: true }).click();
}

/** A scene at the phone's height that starts in the form for a new attack. */
function buildFormScene(name: string, open: (page: Page) => Promise<void>): Scene {
  return {
    name,
    setup: FULL_SETUP,
    fullHeight: false,
    async open(page) {
      await openNewForm(page);
      await open(page);
    },
  };
}

export const scenes: Scene[] = [
  { name: 'log-new', open: openNewForm },
  { name: 'log-edit', setup: FULL_SETUP, open: openEditForm },
  { name: 'log-edit-incomplete', setup: WATCH_SETUP, fullHeight: false, open: openEditForm },
  {
    name: 'log-loading',
    async open(page) {
      await setStandIns(page, { database: 'stalled' });
      await pressButtons(page, 'Log attack');
    },
  },
  buildFormScene('log-same-as-last-time', (page) =>
    page.getByRole('button', { name: /^Same as last time/ }).click(),
  ),
  buildFormScene('log-feet', async (page) => {
    await choose(page, 'tab', 'Feet');
    await choose(page, 'checkbox', 'Whole left foot');
    await choose(page, 'checkbox', 'Right big toe');
  }),
  buildFormScene('log-face', async (page) => {
    await choose(page, 'tab', 'Face');
    await choose(page, 'checkbox', 'Nose');
  }),
  buildFormScene('log-hint', (page) => pressButtons(page, 'Save attack')),
  buildFormScene('log-custom-time', (page) => choose(page, 'radio', 'Custom')),
  buildFormScene('log-future-time', async (page) => {
    await choose(page, 'radio', 'Custom');
    await pressButtons(page, '1 hour later', 'Set time');
  }),
  buildFormScene('log-medications', async (page) => {
    await pressButtons(page, 'Choose medications');
    await choose(page, 'checkbox', 'Nifedipine 30 mg');
  }),
  buildFormScene('log-new-medication', (page) =>
    pressButtons(page, 'Choose medications', 'Add new'),
  ),
  buildFormScene('log-camera-denied', async (page) => {
    await setStandIns(page, { cameraPermission: 'denied' });
    await pressButtons(page, 'Camera');
    await page.getByRole('button', { name: 'Open phone settings' }).scrollIntoViewIfNeeded();
  }),
  buildFormScene('log-photo-limit', async (page) => {
    await pressButtons(page, 'Library', 'Library', 'Library');
    await page.getByText('Remove a photo to add another').scrollIntoViewIfNeeded();
  }),
  buildFormScene('log-remove-photo', (page) => pressButtons(page, 'Camera', 'Remove photo 1')),
  buildFormScene('log-notes-too-long', async (page) => {
    await choose(page, 'checkbox', 'White');
    await page.getByRole('textbox', { name: 'Notes' }).fill('Cold again. '.repeat(840));
    await pressButtons(page, 'Save attack');
  }),
  buildFormScene('log-discard', async (page) => {
    await choose(page, 'checkbox', 'Left index finger');
    await pressButtons(page, 'Cancel');
  }),
  buildFormScene('log-resumed', async (page) => {
    await choose(page, 'checkbox', 'Left index finger');
    await waitUntilSettled(page);
    await page.clock.fastForward(2 * HOUR_MS);
    await restartApp(page);
    await page.getByRole('button', { name: 'Save attack' }).waitFor();
  }),
  {
    ...buildFormScene('log-save-error', async (page) => {
      await choose(page, 'checkbox', 'Left index finger');
      await setStandIns(page, { database: 'disk_full' });
      await pressButtons(page, 'Save attack');
      await page.getByRole('alert').waitFor();
    }),
    isTransient: true,
  },
  { name: 'detail-full', setup: FULL_SETUP, open: openDetail },
  { name: 'detail-incomplete', setup: WATCH_SETUP, open: openDetail },
  {
    name: 'detail-many-zones',
    setup: buildSetup({
      startedAt: { epochMs: Date.parse('2026-11-25T07:15:00Z'), utcOffsetMinutes: 0 },
      zones: [...listGroupZones('hands'), 'left_big_toe', 'right_second_toe', 'nose'],
      colors: ['white', 'blue', 'red'],
      severity: 10,
      photos: buildPhotos(6),
    }),
    open: openDetail,
  },
  {
    name: 'detail-not-found',
    setup: { rows: { ...FULL_SETUP.rows, statements: [{ sql: DELETE_ATTACK_ON_DRAFT }] } },
    async open(page) {
      await openEditForm(page);
      await choose(page, 'radio', 'Severity 2');
      await pressButtons(page, 'Save attack', 'OK');
      await page.getByText('Attack not found').waitFor();
    },
  },
  {
    name: 'detail-delete',
    setup: FULL_SETUP,
    fullHeight: false,
    async open(page) {
      await openDetail(page);
      await pressButtons(page, 'Delete attack');
    },
  },
  {
    name: 'detail-photo-viewer',
    setup: FULL_SETUP,
    fullHeight: false,
    async open(page) {
      await openDetail(page);
      await pressButtons(page, 'View photo 2');
      await page.getByText('2 of 2').waitFor();
    },
  },
  {
    name: 'detail-photo-missing',
    setup: {
      ...FULL_SETUP,
      rows: {
        ...FULL_SETUP.rows,
        statements: [
          { sql: "UPDATE photos SET file_path = 'photos/missing.jpg' WHERE position = 0" },
        ],
      },
    },
    expectedError: /404|Failed to load resource/,
    open: openDetail,
  },
];
