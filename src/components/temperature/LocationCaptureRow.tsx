export function LocationCaptureRow(): null {
  return null;
}
