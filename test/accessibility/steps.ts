import BottomSheet from '@gorhom/bottom-sheet';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { pressButton, renderTab } from '../support/app';

/** Opens the "New trigger" sheet, and returns the calls that screen readers received. */
export async function openSheetAndListEvents() {
  const { announceForAccessibility, sendAccessibilityEvent } = AccessibilityInfo;
  await renderTab('Settings');
  await pressButton('Triggers');
  await pressButton('Add trigger');
  screen.UNSAFE_getByType(BottomSheet).props.onChange(0);

  return {
    focusedTitles: sendAccessibilityEvent.mock.calls.map(([text]) => text.props.children),
    announcements: announceForAccessibility.mock.calls.flat(),
  };
}
