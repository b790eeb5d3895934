import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { App } from '../../app/App';
import { parseIsoDate } from '../../src/domain/time/calendar';
import { createTestDevice, type DeviceOptions, type TestDevice } from './device';

const SETTLE_STEP_MS = 20;
const SETTLE_STEP_COUNT = 3;

type TabName = 'Diary' | 'Insights' | 'Reports' | 'Settings';

/** Runs `action` and the work that it starts, including renders and the queries of their effects. */
export async function runAndSettle(action: () => unknown = () => undefined) {
  await act(async () => {
    await action();
  });
  for (let step = 0; step < SETTLE_STEP_COUNT; step += 1) {
    await act(() => jest.advanceTimersByTimeAsync(SETTLE_STEP_MS));
  }
}

export async function launchApp(device: TestDevice) {
  render(<App dependencies={device} />);
  await runAndSettle();
}

export async function renderApp(options?: DeviceOptions) {
  const device = await createTestDevice(options);
  await launchApp(device);
  return device;
}

/** Ends the app without any clean-up of its own, and launches it again on the same device. */
export async function restartApp(device: TestDevice) {
  screen.unmount();
  await launchApp(device);
}

export async function press(role: string, name: string | RegExp) {
  const control = await screen.findByRole(role, { name });
  await runAndSettle(() => fireEvent.press(control));
}

export function pressButton(name: string | RegExp) {
  return press('button', name);
}

export function openTab(name: TabName) {
  return press('tab', name);
}

export async function renderTab(name: TabName, options?: DeviceOptions) {
  const device = await renderApp(options);
  await openTab(name);
  return device;
}

/** Both presses arrive before the next render. */
export async function doublePressButton(name: string) {
  const button = await screen.findByRole('button', { name });
  await runAndSettle(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export function pressAndroidBack() {
  return runAndSettle(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

/** Moves the app to the background, runs `action`, and moves it back to the foreground. */
export function leaveAndResumeApp(device: TestDevice, action?: () => void) {
  return runAndSettle(() => {
    device.lifecycle.setState('background');
    action?.();
    device.lifecycle.setState('active');
  });
}

export async function typeText(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  await runAndSettle(() => fireEvent.changeText(input, text));
}

/** Opens the DateField named `label` and selects `isoDate` in the fake picker. */
export async function pickDate(device: TestDevice, label: string, isoDate: string) {
  await pressButton(new RegExp(`^${label}, `));
  const [pickerProps] = device.DatePicker.mock.lastCall;
  await runAndSettle(() => pickerProps.onSelect(parseIsoDate(isoDate)));
}
