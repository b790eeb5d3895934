export function useInProgressAttack(): object | null {
  return null;
}
