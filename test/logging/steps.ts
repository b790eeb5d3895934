import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../support/app';
import type { DeviceOptions } from '../support/device';

export async function openNewForm(options?: DeviceOptions) {
  const device = await renderApp(options);
  await pressButton('Log attack');
  return device;
}

/** Opens the diary's only attack. */
export async function openDetail(options: DeviceOptions) {
  const device = await renderApp(options);
  await pressButton(/, severity /);
  return device;
}

export async function openEditForm(options: DeviceOptions) {
  const device = await openDetail(options);
  await pressButton('Edit');
  return device;
}

export function getCheckbox(name: string) {
  return screen.getByRole('checkbox', { name });
}

export function getRadio(name: string) {
  return screen.getByRole('radio', { name });
}

export function querySaveButton() {
  return screen.queryByRole('button', { name: 'Save attack' });
}
