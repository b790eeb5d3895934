import type { ReactElement } from 'react';

import { StandInChoice } from './PanelControls';

const OPTIONS = { Ask: 'undetermined', Allowed: 'granted', Denied: 'denied' } as const;

export function PermissionChoices(): ReactElement {
  return (
    <>
      <StandInChoice title="Location" name="locationPermission" options={OPTIONS} />
      <StandInChoice title="Camera" name="cameraPermission" options={OPTIONS} />
      <StandInChoice title="Notifications" name="notificationPermission" options={OPTIONS} />
    </>
  );
}
