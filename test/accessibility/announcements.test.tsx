import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { AppText } from '../../src/components/common/AppText';

const { announceForAccessibility } = AccessibilityInfo;

beforeEach(() => jest.clearAllMocks());

test('live text announces its new value only', () => {
  render(<AppText aria-live="polite">08:00</AppText>);
  screen.rerender(<AppText aria-live="polite">09:00</AppText>);
  expect(announceForAccessibility.mock.calls).toEqual([['09:00']]);
});

test('other text changes without an announcement', () => {
  render(<AppText>08:00</AppText>);
  screen.rerender(<AppText>09:00</AppText>);
  expect(announceForAccessibility).not.toHaveBeenCalled();
});
