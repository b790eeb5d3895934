import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../../app/App';
import { parseIsoDate } from '../../src/domain/time/calendar';
import { createTestDevice, type DeviceOptions, type TestDevice } from './device';

/** Runs `action` and all the promise work that it starts, including the resulting renders. */
export async function runAndSettle(action: () => unknown = () => undefined) {
  const flushPromises = () => new Promise(jest.requireActual('node:timers').setImmediate);
  await act(async () => {
    await action();
    await flushPromises();
  });
  // The effects of those renders start queries of their own.
  await act(flushPromises);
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

export function openTab(name: 'Diary' | 'Insights' | 'Reports' | 'Settings') {
  return press('tab', name);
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
