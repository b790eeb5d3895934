/** Closes `file` whether or not `task` succeeds. */
export async function runAndClose<File extends { close(): Promise<void> }, Result>(
  file: File,
  task: (file: File) => Promise<Result>,
): Promise<Result> {
  try {
    return await task(file);
  } finally {
    await file.close();
  }
}
