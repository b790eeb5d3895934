export function CheckInSettingsRows(): null {
  return null;
}
