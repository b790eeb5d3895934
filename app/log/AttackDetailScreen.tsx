export function AttackDetailScreen(): null {
  return null;
}
