import { selectionAsync } from 'expo-haptics';

import { playHaptic } from '../../src/platform/haptics';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }));

test('handles the rejection of a device without haptics', () => {
  const rejection = Promise.reject(new Error('haptics are unavailable'));
  const catchSpy = jest.spyOn(rejection, 'catch');
  selectionAsync.mockReturnValue(rejection);
  playHaptic('selection');
  expect(catchSpy).toHaveBeenCalled();
});
