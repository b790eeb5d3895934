import type { AttackFields } from '../../domain/attack';
import { formatNearestHour, roundCoordinates } from '../../domain/capture/captureRequest';
import {
  type AttackTemperature,
  type CaptureFailure,
  type Coordinates,
  createTemperature,
  MAX_TEMP_C,
  MIN_TEMP_C,
} from '../../domain/temperature';
import type { Services } from '../dependencies';
import type { TemperatureSource } from '../ports/temperature';
import { applyTimeout, TimeoutError } from '../scheduling';
import { isCaptureActive, storeCaptureResult, type TemperatureServices } from './pendingCapture';

const LOCATION_TIMEOUT_MS = 10_000;
export const CAPTURE_TIMEOUT_MS = 10_000;

export type CaptureServices = TemperatureServices &
  Pick<Services, 'location' | 'network' | 'lifecycle' | 'logError'>;

/** `deferred` leaves the request pending. `ended` includes a request that was superseded. */
export type AttemptOutcome = 'ended' | 'deferred';

/** Returns null, which defers the capture, if being offline or in the background explains it. */
async function classifyFailure(
  { network, lifecycle }: CaptureServices,
  failure: CaptureFailure,
): Promise<AttackTemperature | null> {
  const isTransient = lifecycle.getState() === 'background' || !(await network.isConnected());
  return isTransient ? null : createTemperature('failed', { failure });
}

async function findCoordinates(services: CaptureServices): Promise<Coordinates | null> {
  try {
    const coordinates = await applyTimeout(services.location.getCoordinates(), LOCATION_TIMEOUT_MS);
    return coordinates && roundCoordinates(coordinates);
  } catch (error) {
    if (!(error instanceof TimeoutError)) services.logError(error);
    return null;
  }
}

async function requestReading(
  services: CaptureServices,
  source: TemperatureSource,
  coordinates: Coordinates,
  isoHour: string,
): Promise<AttackTemperature | null> {
  try {
    const reply = await applyTimeout(
      source.getHourlyTemp(coordinates.lat, coordinates.lon, isoHour),
      CAPTURE_TIMEOUT_MS,
    );
    if ('error' in reply && reply.error === 'offline') return null;
    const isPlausible =
      'tempC' in reply &&
      Number.isFinite(reply.tempC) &&
      reply.tempC >= MIN_TEMP_C &&
      reply.tempC <= MAX_TEMP_C;
    return isPlausible
      ? createTemperature('captured', { tempC: reply.tempC, coordinates })
      : createTemperature('failed', { failure: 'source_error' });
  } catch (error) {
    if (error instanceof TimeoutError) return classifyFailure(services, 'timeout');
    services.logError(error);
    return classifyFailure(services, 'source_error');
  }
}

/** Makes one attempt at the pending `attack`. It never opens a permission dialog. */
export async function attemptCapture(
  services: CaptureServices,
  attack: AttackFields,
): Promise<AttemptOutcome> {
  const { temperatureSource, location, network, database } = services;
  const isActive = (): Promise<boolean> =>
    database.read((sql) => isCaptureActive(services, sql, attack));

  async function endAttempt(result: AttackTemperature | null): Promise<AttemptOutcome> {
    if (result === null) return 'deferred';
    await storeCaptureResult(services, attack, result);
    return 'ended';
  }

  if (temperatureSource === null || !(await isActive())) return 'ended';

  // A one-time grant expires to `undetermined`. The position that it supplied stays usable.
  const permission = await location.getPermission();
  let { coordinates } = attack.temperature;
  if (permission === 'denied' || (permission === 'undetermined' && coordinates === null)) {
    return endAttempt(createTemperature('denied'));
  }

  if (coordinates === null) {
    coordinates = await findCoordinates(services);
    if (coordinates === null) return endAttempt(await classifyFailure(services, 'no_location'));
    await storeCaptureResult(services, attack, { ...attack.temperature, coordinates });
  }

  if (!(await network.isConnected())) return 'deferred';
  // The user may have edited the attack or turned capture off while the position was obtained.
  if (!(await isActive())) return 'ended';
  const isoHour = formatNearestHour(attack.startedAt);
  return endAttempt(await requestReading(services, temperatureSource, coordinates, isoHour));
}
