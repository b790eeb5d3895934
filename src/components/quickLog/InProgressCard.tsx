export function InProgressCard(_props: { inProgressAttack: object }): null {
  return null;
}
