import { randomUUID } from 'node:crypto';

import {
  addEntry,
  applyPhoneMessage,
  EMPTY_QUEUE,
  encodeEntry,
  type EntryDetails,
  listPendingEntries,
  reviseEntry,
} from '../../dev/watch/watchQueue';
import { MINUTE_MS } from '../../src/domain/time/calendar';
import { deleteAttack } from '../../src/services/attacks/deleteAttack';
import { getCurrentTime } from '../../src/services/currentTime';
import { deleteAllData } from '../../src/services/deleteAllData';
import { startWatchSync } from '../../src/services/watch/startWatchSync';
import { editAttack } from '../support/editAttack';
import { runAndSync, startSyncedPhone } from './support';

export interface Step {
  action: string;
  /** Selects an entry, attack or message, modulo their count. */
  index: number;
  details: EntryDetails;
  /** `repeat` delivers a message and leaves it in transit. */
  delivery: 'deliver' | 'repeat' | 'drop';
}

const EDITED_DETAILS = { zones: ['nose'], severity: 1 };

function selectItem<Item>(items: Item[], index: number): Item | undefined {
  return items[index % items.length];
}

/** Returns the bodies that arrive: none or one. */
function takeMessages(inTransit: string[], { index, delivery }: Step) {
  const body = selectItem(inTransit, index);
  if (body === undefined) return [];
  if (delivery !== 'repeat') inTransit.splice(index % inTransit.length, 1);
  return delivery === 'drop' ? [] : [body];
}

/** The phone's real services and a model of the watch, joined by an unreliable transport. */
export async function createSyncSimulation() {
  const phone = await startSyncedPhone();
  const { device, services } = phone;
  const toWatch = device.watchLink.sentMessages;
  const toPhone: string[] = [];
  const expectedDetails = new Map<string, object>();
  const editedIds = new Set<string>();
  let queue = EMPTY_QUEUE;

  function sendPendingEntries() {
    toPhone.push(...listPendingEntries(queue).map(encodeEntry));
  }

  function deliverToPhone(bodies: string[]) {
    return runAndSync(() => bodies.forEach(device.watchLink.receiveMessage));
  }

  function deliverToWatch(bodies: string[]) {
    queue = bodies.reduce(applyPhoneMessage, queue);
  }

  const actions = {
    record() {
      const id = randomUUID();
      queue = addEntry(queue, id, getCurrentTime(device.clock));
      expectedDetails.set(id, { zones: [], severity: null });
      sendPendingEntries();
    },
    revise({ index, details }: Step) {
      const entry = selectItem(queue.entries, index);
      if (!entry) return;
      queue = reviseEntry(queue, entry.id, details);
      if (expectedDetails.has(entry.id) && !editedIds.has(entry.id)) {
        expectedDetails.set(entry.id, details);
      }
      sendPendingEntries();
    },
    transferToPhone: (step: Step) => deliverToPhone(takeMessages(toPhone, step)),
    transferToWatch: (step: Step) => deliverToWatch(takeMessages(toWatch, step)),
    async transferToFullDisk(step: Step) {
      device.failStatements(/COMMIT/);
      await deliverToPhone(takeMessages(toPhone, step));
      device.failStatements(null);
    },
    async edit({ index }: Step) {
      const attack = selectItem(await device.listAttacks(), index);
      if (!attack) return;
      await editAttack(services, attack.id, EDITED_DETAILS);
      expectedDetails.set(attack.id, EDITED_DETAILS);
      editedIds.add(attack.id);
    },
    async delete({ index }: Step) {
      const attack = selectItem(await device.listAttacks(), index);
      if (!attack) return;
      await deleteAttack(services, attack.id);
      expectedDetails.delete(attack.id);
    },
    async wipe() {
      await deleteAllData(services);
      expectedDetails.clear();
    },
    restart() {
      phone.stopSync();
      phone.stopSync = startWatchSync(services);
    },
  };

  return {
    device,
    /** The zones and severity that the diary must end with, by attack id. */
    expectedDetails,
    getQueue: () => queue,
    async runStep(step: Step) {
      device.clock.advanceTime(MINUTE_MS);
      await runAndSync(() => actions[step.action](step));
    },
    /** The watch resends what is pending, and everything in transit arrives, newest first. */
    async reconnect() {
      device.clock.advanceTime(MINUTE_MS);
      sendPendingEntries();
      await deliverToPhone(toPhone.splice(0).reverse());
      device.clock.advanceTime(MINUTE_MS);
      await runAndSync(() => device.watchLink.setStatus('ready'));
      deliverToWatch(toWatch.splice(0).reverse());
    },
  };
}
