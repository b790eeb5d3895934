import { planCapture, planTemperature } from '../../src/domain/capture/capturePlan';
import { formatNearestHour, roundCoordinates } from '../../src/domain/capture/captureRequest';
import { createTemperature } from '../../src/domain/temperature';
import { parseIsoTime } from '../../src/domain/time/zonedTime';
import { buildAttack } from '../support/builders';
import { NOW, NOW_MS, ROUNDED_COORDINATES } from './worker';

const CONTEXT = { nowMs: NOW_MS, isCaptureEnabled: true };
const PENDING = createTemperature('pending', { requestedAtMs: NOW_MS });
const TOO_OLD = createTemperature('failed', { failure: 'too_old' });
const CAPTURED = createTemperature('captured', { tempC: 3 });

function planEdit(temperature, startedAt: string, manualTempC: number | null = null) {
  const storedAttack = buildAttack({ startedAt: NOW, temperature });
  return planTemperature(
    { startedAt: parseIsoTime(startedAt), manualTempC },
    storedAttack,
    CONTEXT,
  );
}

test.each([
  ['2026-01-18T06:00:00Z', PENDING],
  ['2026-01-18T05:59:59Z', TOO_OLD],
])('planCapture applies the 6 h limit to %s', (startedAt, expectedTemperature) => {
  expect(planCapture(parseIsoTime(startedAt), CONTEXT)).toEqual(expectedTemperature);
});

test('planCapture returns off when capture is disabled', () => {
  expect(planCapture(parseIsoTime(NOW), { ...CONTEXT, isCaptureEnabled: false }).status).toBe(
    'off',
  );
});

test('a move of exactly 1 h keeps the reading', () => {
  expect(planEdit(CAPTURED, '2026-01-18T11:00:00Z')).toEqual(CAPTURED);
});

test('a move of more than 1 h starts a new capture', () => {
  expect(planEdit(CAPTURED, '2026-01-18T10:59:00Z')).toEqual(PENDING);
});

test('a pending attack that moves to another day discards its position', () => {
  const temperature = { ...PENDING, coordinates: ROUNDED_COORDINATES };

  expect(planEdit(temperature, '2026-01-15T12:00:00Z')).toEqual(TOO_OLD);
});

test('a manual value survives any move', () => {
  const temperature = createTemperature('manual', { tempC: 0 });

  expect(planEdit(temperature, '2026-01-15T12:00:00Z', 0)).toEqual(temperature);
});

test('removing a manual value starts a capture', () => {
  expect(planEdit(createTemperature('manual', { tempC: 0 }), NOW)).toEqual(PENDING);
});

test.each([
  ['2026-01-18T09:29:59Z', '2026-01-18T09:00:00Z'],
  ['2026-01-18T09:30:00Z', '2026-01-18T10:00:00Z'],
  ['2026-01-18T23:45:00Z', '2026-01-19T00:00:00Z'],
  ['2026-01-18T09:10:00+05:30', '2026-01-18T04:00:00Z'],
])('the hour nearest %s is %s', (startedAt, expectedHour) => {
  expect(formatNearestHour(parseIsoTime(startedAt))).toBe(expectedHour);
});

test('roundCoordinates keeps 2 decimal places and no other field', () => {
  const position = { lat: -33.86882, lon: 151.20929, altitude: 58 };

  expect(roundCoordinates(position)).toEqual({ lat: -33.87, lon: 151.21 });
});
