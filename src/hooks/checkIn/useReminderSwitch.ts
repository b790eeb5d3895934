import { useEffect, useState } from 'react';

import { updateSettings } from '../../data/settings';
import { subscribeToForeground } from '../../services/lifecycle';
import type { PermissionStatus } from '../../services/ports/device';
import { useAction } from '../useAction';
import { useServices } from '../useServices';

export interface ReminderSwitch {
  /** The notification permission. Undefined until it is read. */
  permission: PermissionStatus | undefined;
  /** Turning it on requests the permission. After a denial it stays on, for a later grant. */
  setReminderOn: (reminderOn: boolean) => void;
}

export function useReminderSwitch(): ReminderSwitch {
  const { database, lifecycle, logError, reminders } = useServices();
  const [permission, setPermission] = useState<PermissionStatus>();

  useEffect(() => {
    function readPermission(): void {
      reminders.getPermission().then(setPermission, logError);
    }
    readPermission();
    return subscribeToForeground(lifecycle, readPermission);
  }, [lifecycle, logError, reminders]);

  const switchAction = useAction(async (reminderOn: boolean) => {
    if (reminderOn) setPermission(await reminders.requestPermission());
    await database.write((sql) => updateSettings(sql, { reminderOn }));
  }, "Couldn't change the reminder.");

  return { permission, setReminderOn: switchAction.run };
}
