import type { AppDependencies, Services } from './dependencies';

type SystemUiPorts = Pick<
  AppDependencies,
  'photoSource' | 'fileExchange' | 'location' | 'reminders'
>;

/**
 * Wraps the calls that present system UI. Android reports those as the app leaving the foreground,
 * which the app lock must distinguish from the user leaving.
 */
export function trackSystemUi(
  ports: SystemUiPorts,
): SystemUiPorts & Pick<Services, 'isSystemUiOpen'> {
  const { photoSource, fileExchange, location, reminders } = ports;
  let openCount = 0;

  async function trackCall<Result>(call: () => Promise<Result>): Promise<Result> {
    openCount += 1;
    try {
      return await call();
    } finally {
      openCount -= 1;
    }
  }

  return {
    isSystemUiOpen: () => openCount > 0,
    photoSource: {
      ...photoSource,
      pickPhotos: (origin, maxCount) => trackCall(() => photoSource.pickPhotos(origin, maxCount)),
    },
    fileExchange: {
      shareFile: (filePath, kind) => trackCall(() => fileExchange.shareFile(filePath, kind)),
      pickFile: () => trackCall(() => fileExchange.pickFile()),
    },
    location: {
      ...location,
      requestPermission: () => trackCall(() => location.requestPermission()),
    },
    reminders: {
      ...reminders,
      requestPermission: () => trackCall(() => reminders.requestPermission()),
    },
  };
}
