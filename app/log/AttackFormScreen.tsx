export function AttackFormScreen(): null {
  return null;
}
