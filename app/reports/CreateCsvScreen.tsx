export function CreateCsvScreen(): null {
  return null;
}
