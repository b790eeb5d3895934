import BottomSheet from '@gorhom/bottom-sheet';
import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { AppText } from '../../src/components/common/AppText';
import { openTab, pressButton, renderApp } from '../support/app';

const { announceForAccessibility, sendAccessibilityEvent } = AccessibilityInfo;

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

test("an opened sheet takes VoiceOver's focus, or is announced on Android", async () => {
  await renderApp();
  await openTab('Settings');
  await pressButton('Triggers');
  await pressButton('Add trigger');

  screen.UNSAFE_getByType(BottomSheet).props.onChange(0);

  const focusedTitles = sendAccessibilityEvent.mock.calls.map(([text]) => text.props.children);
  expect({ focusedTitles, announcements: announceForAccessibility.mock.calls.flat() }).toEqual(
    Platform.OS === 'ios'
      ? { focusedTitles: ['New trigger'], announcements: [] }
      : { focusedTitles: [], announcements: ['New trigger'] },
  );
});
