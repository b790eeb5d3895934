import { parseArgs } from 'node:util';

import type { DeviceLocale } from '../../src/domain/settings';
import { type DayRange, isEmptyRange, parseIsoDate } from '../../src/domain/time/calendar';

const USAGE =
  'usage: npm run report -- --input FILE --from YYYY-MM-DD --to YYYY-MM-DD --output-directory DIR [--region GB]';

export interface ReportArguments {
  inputPath: string;
  range: DayRange;
  outputDirectory: string;
  locale: DeviceLocale;
}

export function parseReportArguments(args: string[]): ReportArguments {
  const { values } = parseArgs({
    args,
    options: {
      input: { type: 'string' },
      from: { type: 'string' },
      to: { type: 'string' },
      'output-directory': { type: 'string' },
      region: { type: 'string', default: 'GB' },
    },
  });

  function getValue(name: keyof typeof values): string {
    const value = values[name];
    if (!value) throw new Error(`--${name} is required\n${USAGE}`);
    return value;
  }

  const inputPath = getValue('input');
  const range = { startDay: parseIsoDate(getValue('from')), endDay: parseIsoDate(getValue('to')) };
  if (isEmptyRange(range)) {
    throw new RangeError(`--from must not be after --to, received ${values.from} and ${values.to}`);
  }
  if (!/^[A-Z]{2}$/.test(values.region)) {
    throw new RangeError(`--region must be 2 capital letters, received "${values.region}"`);
  }

  return {
    inputPath,
    range,
    outputDirectory: getValue('output-directory'),
    // The backup's settings replace temperatureUnit and firstWeekday.
    locale: {
      languageTag: `en-${values.region}`,
      regionCode: values.region,
      uses24HourClock: true,
      temperatureUnit: 'C',
      firstWeekday: 1,
    },
  };
}
