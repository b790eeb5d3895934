import type { Locator, Page } from '@playwright/test';

import { type Attack, createBlankAttack } from '../../src/domain/attack';
import { type AttackTemperature, createTemperature } from '../../src/domain/temperature';
import { HOUR_MS } from '../../src/domain/time/calendar';
import { NOW_MS } from '../harness/environment';
import type { AppSetup } from '../harness/preview';
import type { Scene } from '../harness/scene';
import { openTab, pressButtons } from '../harness/steps';

const CAPTURED = createTemperature('captured', { tempC: -2.3 });
const MANUAL = createTemperature('manual', { tempC: 4 });
const PENDING = createTemperature('pending', { requestedAtMs: NOW_MS });
const TIMED_OUT = createTemperature('failed', { failure: 'timeout' });
const TOO_OLD = createTemperature('failed', { failure: 'too_old' });
const DENIED = createTemperature('denied');
const OFF = createTemperature('off');

const WITHOUT_SOURCE: AppSetup = { standIns: { temperatureSource: 'none' } };
const UNDETERMINED: AppSetup = { standIns: { locationPermission: 'undetermined' } };
const PERMISSION_DENIED: AppSetup = { standIns: { locationPermission: 'denied' } };
const OFFLINE: AppSetup = { standIns: { isOnline: false } };
const LOCATION_OFF: AppSetup = { settings: { locationOn: false } };

function buildAttack(temperature: AttackTemperature, ageHours = 2): Attack {
  const startedAt = { epochMs: NOW_MS - ageHours * HOUR_MS, utcOffsetMinutes: 0 };
  return {
    ...createBlankAttack(crypto.randomUUID(), startedAt, NOW_MS),
    zones: ['left_index_finger'],
    colors: ['white', 'red'],
    durationBand: '5_to_15_min',
    severity: 6,
    temperature,
  };
}

function getCardHeading(page: Page): Locator {
  return page.getByRole('heading', { name: 'Outdoor temperature' });
}

/** Scrolls to the card, because a form with large text exceeds the height of a screenshot. */
function buildFormScene(name: string, setup: AppSetup, ...buttonNames: string[]): Scene {
  return {
    name: `temperature-form-${name}`,
    setup,
    fullHeight: false,
    isTransient: true,
    async open(page) {
      await pressButtons(page, 'Log attack', ...buttonNames);
      await getCardHeading(page).evaluate((heading) => heading.scrollIntoView());
    },
  };
}

function buildDetailScene(name: string, attack: Attack, setup: AppSetup = {}): Scene {
  return {
    name: `temperature-detail-${name}`,
    setup: { ...setup, rows: { attacks: [attack] } },
    async open(page) {
      await pressButtons(page, /^Left index/);
      await getCardHeading(page).waitFor();
    },
  };
}

function buildSettingsScene(name: string, setup: AppSetup): Scene {
  return { name: `temperature-settings-${name}`, setup, open: (page) => openTab(page, 'Settings') };
}

export const scenes: Scene[] = [
  {
    name: 'temperature-diary-chips',
    setup: {
      ...OFFLINE,
      settings: { dailyScoreOn: false },
      rows: {
        attacks: [PENDING, CAPTURED, TIMED_OUT, OFF].map((temperature, index) =>
          buildAttack(temperature, index + 1),
        ),
      },
    },
  },
  {
    name: 'temperature-diary-offer',
    setup: { ...UNDETERMINED, rows: { attacks: [buildAttack(DENIED)] } },
    fullHeight: false,
  },
  {
    name: 'temperature-diary-offer-sheet',
    setup: { ...UNDETERMINED, rows: { attacks: [buildAttack(DENIED)] } },
    open: (page) => page.getByRole('button', { name: 'Add the outdoor temperature' }).click(),
    fullHeight: false,
  },

  buildFormScene('automatic', {}),
  buildFormScene('offer', UNDETERMINED),
  buildFormScene('denied', PERMISSION_DENIED),
  buildFormScene('no-source', WITHOUT_SOURCE),
  buildFormScene('manual', WITHOUT_SOURCE, 'Set temperature'),
  {
    name: 'temperature-form-replacement',
    setup: { rows: { attacks: [buildAttack(CAPTURED)] } },
    async open(page) {
      await pressButtons(page, /^Left index/, /^Edit/);
      await page.getByRole('radio', { name: 'Now', exact: true }).click();
      await page
        .getByText(/saving replaces/)
        .first()
        .waitFor();
    },
  },

  buildDetailScene('captured', buildAttack(CAPTURED)),
  buildDetailScene('pending', buildAttack(PENDING), OFFLINE),
  buildDetailScene('failed', buildAttack(TIMED_OUT)),
  buildDetailScene('too-old', buildAttack(TOO_OLD, 9)),
  buildDetailScene('expired', buildAttack(createTemperature('offline'), 30)),
  buildDetailScene('offer', buildAttack(DENIED), UNDETERMINED),
  buildDetailScene('denied', buildAttack(DENIED), PERMISSION_DENIED),
  buildDetailScene('off', buildAttack(OFF), LOCATION_OFF),
  buildDetailScene('no-source', buildAttack(OFF), WITHOUT_SOURCE),
  {
    name: 'temperature-sheet',
    setup: { ...WITHOUT_SOURCE, settings: { unit: 'F' }, rows: { attacks: [buildAttack(MANUAL)] } },
    fullHeight: false,
    async open(page) {
      await pressButtons(page, /^Left index/, 'Change temperature');
      await page.getByRole('dialog').waitFor();
    },
  },

  buildSettingsScene('offer', UNDETERMINED),
  buildSettingsScene('denied', PERMISSION_DENIED),
  buildSettingsScene('no-source', WITHOUT_SOURCE),
];
