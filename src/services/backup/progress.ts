import { yieldToEventLoop } from '../scheduling';

const BATCH_SIZE = 500;

export interface BackupProgress {
  step: 'entries' | 'photos';
  /** The completed part of the step, from 0 to 1. */
  fraction: number;
}

export type ProgressListener = (progress: BackupProgress) => void;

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
