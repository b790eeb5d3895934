import { createWatchLink } from '../../src/platform/watchLink';

describe('without the native module', () => {
  const watchLink = createWatchLink(null);

  test('is unsupported and has an empty inbox', async () => {
    expect(await watchLink.getStatus()).toBe('unsupported');
    expect(await watchLink.readInbox()).toEqual([]);
  });

  test('discards a message', async () => {
    await expect(watchLink.sendMessage('{}')).resolves.toBeUndefined();
  });
});

describe('with the native module', () => {
  test('rejects when the inbox is unreadable', async () => {
    const watchLink = createWatchLink({ readInbox: () => Promise.reject(new Error('unreadable')) });
    await expect(watchLink.readInbox()).rejects.toThrow('unreadable');
  });

  test('listens to onChange until it is unsubscribed', () => {
    const listeners = new Map();
    const addListener = (name, listener) => {
      listeners.set(name, listener);
      return { remove: () => listeners.delete(name) };
    };
    const listener = jest.fn();
    const unsubscribe = createWatchLink({ addListener }).subscribe(listener);
    expect(listeners.get('onChange')).toBe(listener);
    unsubscribe();
    expect(listeners.size).toBe(0);
  });
});
