/** Reports a failure through the exit code instead of throwing, so one run lists all of them. */
export function runCheck(title: string, assertCondition: () => void): void {
  try {
    assertCondition();
    console.log(`PASS ${title}`);
  } catch (error) {
    console.error(`FAIL ${title}\n${String(error)}`);
    process.exitCode = 1;
  }
}
