import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { WatchLink, WatchStatus } from '../../src/services/ports/watch';
import { PanelButton, PanelRow, PanelSection } from '../panel/PanelControls';
import { WatchFace } from './WatchFace';
import {
  clearQueue,
  resendAllEntries,
  sendToPhone,
  sendToWatch,
  setConnection,
  watchStore,
} from './watchStore';

const STATUSES_BY_LABEL: Record<string, WatchStatus> = {
  Ready: 'ready',
  'Not installed': 'not_installed',
  'Not paired': 'not_paired',
  Unsupported: 'unsupported',
};

export const previewWatchLink: WatchLink = {
  getStatus: async () => watchStore.getState().status,
  readInbox: async () => watchStore.getState().phoneInbox,
  removeInboxMessage: async (id) =>
    watchStore.setState(({ phoneInbox }) => ({
      phoneInbox: phoneInbox.filter((message) => message.id !== id),
    })),
  sendMessage: async (body) => sendToWatch(body),
  subscribe: (listener) =>
    watchStore.subscribe((state, previousState) => {
      const hasNewMessage = state.phoneInbox.length > previousState.phoneInbox.length;
      const hasConnectionChanged =
        state.status !== previousState.status || state.isInRange !== previousState.isInRange;
      if (hasNewMessage || hasConnectionChanged) listener();
    }),
};

export function WatchPanel(): ReactElement {
  const { status, isInRange } = useStore(watchStore);
  return (
    <PanelSection title="Watch">
      <WatchFace />
      <PanelRow title="Range">
        {[true, false].map((value) => (
          <PanelButton
            key={String(value)}
            label={value ? 'In range' : 'Out of range'}
            isChecked={value === isInRange}
            onPress={() => setConnection({ isInRange: value })}
          />
        ))}
      </PanelRow>
      <PanelRow title="Queue">
        <PanelButton label="Resend all" onPress={resendAllEntries} />
        <PanelButton label="Send malformed" onPress={() => sendToPhone(['{"version":1,'])} />
        <PanelButton label="Clear" onPress={clearQueue} />
      </PanelRow>
      <PanelRow title="Pairing">
        {Object.entries(STATUSES_BY_LABEL).map(([label, value]) => (
          <PanelButton
            key={value}
            label={label}
            isChecked={value === status}
            onPress={() => setConnection({ status: value })}
          />
        ))}
      </PanelRow>
    </PanelSection>
  );
}
