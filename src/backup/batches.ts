import type { Services } from '../platform/services';
import type { Failure } from '../scoring/result';
import type { Stores } from '../store/openStores';

const MAX_BATCH_DURATION_MS = 40;
/** Also bounds a batch when the clock is set back while it runs. */
const MAX_BATCH_SIZE = 100;

export const CANCELED: Failure = { code: 'canceled', message: 'Stopped before it finished.' };

export interface Progress {
  stage: 'reading' | 'validating' | 'comparing' | 'writing';
  completedCount: number;
  totalCount: number;
}

/** The dependencies and controls of an operation on the whole history. */
export interface TaskContext {
  stores: Stores;
  services: Services;
  /** Aborting ends the operation before its next batch, with the failure `CANCELED`. */
  signal?: AbortSignal;
  onProgress?(progress: Progress): void;
}

/** A timer, because a resolved promise would not let React render or handle a touch. */
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/**
 * Passes `items` to `processBatch` in time slices, and stops at the first failure. Each batch is a
 * lazy iterable that ends when its slice does. A null `stage` reports no progress.
 */
export async function processBatches<Item>(
  { services: { clock }, signal, onProgress }: TaskContext,
  stage: Progress['stage'] | null,
  items: readonly Item[],
  processBatch: (batch: Iterable<Item>) => Failure | null,
): Promise<Failure | null> {
  let completedCount = 0;

  function* takeBatch(): Generator<Item> {
    const deadline = clock.getTime() + MAX_BATCH_DURATION_MS;
    for (const item of items.slice(completedCount, completedCount + MAX_BATCH_SIZE)) {
      completedCount += 1;
      yield item;
      if (clock.getTime() >= deadline) return;
    }
  }

  while (completedCount < items.length) {
    if (stage) onProgress?.({ stage, completedCount, totalCount: items.length });
    await yieldToEventLoop();
    if (signal?.aborted) return CANCELED;
    const failure = processBatch(takeBatch());
    if (failure) return failure;
  }
  return null;
}

/** Like `processBatches`, for work that needs no transaction. */
export function processItems<Item>(
  context: TaskContext,
  stage: Progress['stage'] | null,
  items: readonly Item[],
  processItem: (item: Item) => Failure | null,
): Promise<Failure | null> {
  return processBatches(context, stage, items, (batch) => {
    for (const item of batch) {
      const failure = processItem(item);
      if (failure) return failure;
    }
    return null;
  });
}
