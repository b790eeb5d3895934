import { AppState } from 'react-native';

import { lifecycle } from '../../src/platform/lifecycle';

test.each([
  ['active', 'active'],
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['unknown', 'inactive'],
])('reports the app state %s as %s', (status, expected) => {
  const listener = jest.fn();
  lifecycle.subscribe(listener);
  AppState.addEventListener.mock.lastCall[1](status);
  expect(listener.mock.calls).toEqual([[expected]]);
});
