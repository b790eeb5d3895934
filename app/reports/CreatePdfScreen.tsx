export function CreatePdfScreen(): null {
  return null;
}
