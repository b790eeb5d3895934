import { type ReactElement, useState } from 'react';

import { updateSettings } from '../../data/settings';
import { useAction } from '../../hooks/useAction';
import { useAppLock } from '../../hooks/useAppLock';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useSettings';
import { useToast } from '../../hooks/useToast';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { SwitchRow } from '../common/SwitchRow';

export function AppLockRow(): ReactElement {
  const { database } = useServices();
  const { authenticate } = useAppLock();
  const showToast = useToast();
  const [isPasscodeSheetOpen, setIsPasscodeSheetOpen] = useState(false);
  const closeSheet = (): void => setIsPasscodeSheetOpen(false);

  const switchAction = useAction(async (appLockOn: boolean) => {
    const result = await authenticate(appLockOn ? 'Turn on app lock' : 'Turn off app lock');
    if (result === 'cancelled') return;
    if (result === 'failed') {
      showToast({ tone: 'error', message: "Couldn't confirm that it's you. Please try again." });
    } else if (result === 'unavailable' && appLockOn) {
      setIsPasscodeSheetOpen(true);
    } else {
      await database.write((sql) => updateSettings(sql, { appLockOn }));
    }
  }, "Couldn't change the app lock.");

  return (
    <>
      <SwitchRow
        icon="lock-closed-outline"
        title="App lock"
        description="Opens with your face, fingerprint or passcode."
        isOn={useSetting('appLockOn')}
        onChange={switchAction.run}
      />
      {isPasscodeSheetOpen && (
        <Sheet title="Set a passcode first" onClose={closeSheet}>
          <AppText color="textSecondary">
            App lock uses your phone's passcode, and this phone has none. Set one in your phone's
            settings, then come back.
          </AppText>
          <Button label="OK" onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
