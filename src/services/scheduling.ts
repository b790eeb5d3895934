const BATCH_SIZE = 500;

export class TimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`operation did not settle within ${timeoutMs} ms`);
    this.name = 'TimeoutError';
  }
}

/** Rejects with a TimeoutError unless `promise` settles within `timeoutMs`. */
export function applyTimeout<Result>(promise: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new TimeoutError(timeoutMs)), timeoutMs);
    promise.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}

/** Lets touches and rendering run between the batches of a long operation. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Visits `items` in batches of bounded size, and lets the UI render between them. */
export async function visitBatches<Item>(
  items: readonly Item[],
  visitBatch: (batch: Item[], startIndex: number) => Promise<void> | void,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    await visitBatch(items.slice(startIndex, startIndex + BATCH_SIZE), startIndex);
    await yieldToEventLoop();
  }
}

/**
 * Returns a function that requests a run of `task`. Runs never overlap, and all requests made
 * during one run result in a single further run.
 */
export function createSerialRunner(
  task: () => Promise<void>,
  logError: (error: unknown) => void,
): () => void {
  let isRunning = false;
  let isRequested = false;

  async function runUntilIdle(): Promise<void> {
    isRunning = true;
    while (isRequested) {
      isRequested = false;
      await task().catch(logError);
    }
    isRunning = false;
  }

  return () => {
    isRequested = true;
    if (!isRunning) runUntilIdle().catch(logError);
  };
}
