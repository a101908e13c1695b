import { setImmediate } from 'node:timers/promises';

const BATCH_SIZE = 100;

/** Yields items in batches, and lets the event loop serve other requests between them. */
export async function* iterateBatches<Item>(items: Item[]): AsyncGenerator<Item[]> {
  for (let offset = 0; offset < items.length; offset += BATCH_SIZE) {
    yield items.slice(offset, offset + BATCH_SIZE);
    await setImmediate();
  }
}
