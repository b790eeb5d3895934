import { getFileBytes, type MemoryFileStore } from '../../dev/node/memoryFileStore';
import type { LifecycleState, PermissionStatus, Reminder } from '../../src/services/ports/device';
import type { InboxMessage, WatchStatus } from '../../src/services/ports/watch';

function createEmitter<Value = void>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit: (value: Value) => listeners.forEach((listener) => listener(value)),
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** The time changes only by `setTime` and `advanceTime`, not by Jest's fake timers. */
export function createFakeClock(isoTime: string, initialTimeZone: string) {
  let nowMs = Date.parse(isoTime);
  let timeZone = initialTimeZone;
  return {
    getNowMs: () => nowMs,
    getTimeZone: () => timeZone,
    setTime(nextIsoTime: string, nextTimeZone = timeZone) {
      nowMs = Date.parse(nextIsoTime);
      timeZone = nextTimeZone;
    },
    advanceTime(durationMs: number) {
      nowMs += durationMs;
    },
  };
}

export function createFakeLifecycle() {
  const emitter = createEmitter<LifecycleState>();
  let state: LifecycleState = 'active';
  return {
    getState: () => state,
    subscribe: emitter.subscribe,
    setState(nextState: LifecycleState) {
      state = nextState;
      emitter.emit(state);
    },
  };
}

export function createFakeNetwork() {
  const emitter = createEmitter<boolean>();
  let isConnected = true;
  return {
    isConnected: async () => isConnected,
    subscribe: emitter.subscribe,
    setConnected(nextIsConnected: boolean) {
      isConnected = nextIsConnected;
      emitter.emit(isConnected);
    },
  };
}

function createFakePermission(initialStatus: PermissionStatus) {
  let status = initialStatus;
  let dialogAnswer: PermissionStatus = 'granted';
  return {
    getPermission: jest.fn(async () => status),
    requestPermission: jest.fn(async () => {
      if (status === 'undetermined') status = dialogAnswer;
      return status;
    }),
    setPermission(nextStatus: PermissionStatus) {
      status = nextStatus;
    },
    setDialogAnswer(answer: PermissionStatus) {
      dialogAnswer = answer;
    },
  };
}

export function createFakeLocation() {
  return {
    ...createFakePermission('granted'),
    getCoordinates: jest.fn(async () => ({ lat: 51.481583, lon: -3.17909 })),
  };
}

export function createFakeReminders() {
  let scheduledReminders: readonly Reminder[] = [];
  return {
    ...createFakePermission('undetermined'),
    replaceReminders: jest.fn(async (reminders: readonly Reminder[]) => {
      scheduledReminders = reminders;
    }),
    listScheduledReminders: () => scheduledReminders,
  };
}

export function createFakeQuickActions() {
  const emitter = createEmitter();
  let hasLaunchAction = false;
  return {
    subscribe(listener: () => void) {
      if (hasLaunchAction) listener();
      hasLaunchAction = false;
      return emitter.subscribe(listener);
    },
    triggerAction: () => emitter.emit(),
    /** Simulates a cold start by the action. Call it before rendering. */
    setLaunchAction() {
      hasLaunchAction = true;
    },
  };
}

export function createFakeWatchLink() {
  const emitter = createEmitter();
  const sentMessages: string[] = [];
  let inbox: InboxMessage[] = [];
  let receivedCount = 0;
  let status: WatchStatus = 'unsupported';
  return {
    sentMessages,
    getStatus: async () => status,
    readInbox: async () => inbox,
    removeInboxMessage: jest.fn(async (id: string) => {
      inbox = inbox.filter((message) => message.id !== id);
    }),
    sendMessage: jest.fn(async (body: string) => {
      sentMessages.push(body);
    }),
    subscribe: emitter.subscribe,
    setStatus(nextStatus: WatchStatus) {
      status = nextStatus;
      emitter.emit();
    },
    receiveMessage(body: string) {
      receivedCount += 1;
      inbox = [...inbox, { id: String(receivedCount), body }];
      emitter.emit();
    },
  };
}

export const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0x00, 0x10, 0xff, 0xd9);

/** Each pick returns one photo unless a test overrides `pickPhotos`. */
export function createFakePhotoSource(files: MemoryFileStore) {
  return {
    pickPhotos: jest.fn(async () => ({
      status: 'picked',
      temporaryUris: [files.createTemporaryFile(JPEG_BYTES)],
    })),
    getPendingPhotoUris: jest.fn(async () => []),
    encodePhoto: jest.fn(async (temporaryUri: string) => {
      const bytes = getFileBytes(files.temporaryFiles, temporaryUri);
      files.temporaryFiles.delete(temporaryUri);
      return { temporaryUri: files.createTemporaryFile(bytes), width: 1600, height: 1200 };
    }),
    createThumbnailBase64: jest.fn(async (filePath: string) =>
      Buffer.from(getFileBytes(files.storedFiles, filePath)).toString('base64'),
    ),
  };
}
