import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { standInStore } from '../standIns/standInStore';
import { WatchPanel } from '../watch/previewWatch';
import { PanelButton, PanelRow, PanelSection, StandInChoice } from './PanelControls';
import { PermissionChoices } from './PermissionChoices';

/** The stand-ins for what a browser lacks. A phone uses its real adapters instead. */
export function PreviewSections(): ReactElement {
  const [nextReminderMs] = useStore(standInStore, (states) => states.reminderTimesMs);
  const nextReminder =
    nextReminderMs === undefined ? 'none' : new Date(nextReminderMs).toLocaleString();

  return (
    <>
      <WatchPanel />
      <PanelSection title="Phone">
        <StandInChoice title="Network" name="isOnline" options={{ Online: true, Offline: false }} />
        <StandInChoice
          title="Position"
          name="hasPosition"
          options={{ Known: true, Unknown: false }}
        />
        <StandInChoice
          title="App state"
          name="lifecycle"
          options={{ Active: 'active', 'App switcher': 'inactive', Background: 'background' }}
        />
        <StandInChoice
          title="Unlocking"
          name="authentication"
          options={{
            Succeeds: 'success',
            Cancelled: 'cancelled',
            Fails: 'failed',
            'No passcode': 'unavailable',
          }}
        />
        <PanelRow title={`Home screen (next reminder: ${nextReminder})`}>
          <PanelButton
            label="Use the quick action"
            onPress={() => standInStore.setState({ hasPendingQuickAction: true })}
          />
        </PanelRow>
      </PanelSection>
      <PanelSection title="Permissions">
        <PermissionChoices />
        <StandInChoice
          title="When asked"
          name="permissionAnswer"
          options={{ Allow: 'granted', Deny: 'denied' }}
        />
      </PanelSection>
      <PanelSection title="Photos and files">
        <StandInChoice
          title="Photo picker"
          name="photoPicker"
          options={{
            'Choose files': 'file_chooser',
            Samples: 'samples',
            Cancelled: 'cancelled',
            Fails: 'error',
          }}
        />
        <StandInChoice
          title="File storage"
          name="fileStore"
          options={{ Works: 'working', 'Disk full': 'disk_full' }}
        />
        <StandInChoice
          title="Printer"
          name="printer"
          options={{ Works: 'working', Stalled: 'stalled', Fails: 'error' }}
        />
        <StandInChoice
          title="Share sheet"
          name="shareSheet"
          options={{ Downloads: 'working', Fails: 'error' }}
        />
      </PanelSection>
    </>
  );
}
