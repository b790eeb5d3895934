export function AttackNowButton(): null {
  return null;
}
