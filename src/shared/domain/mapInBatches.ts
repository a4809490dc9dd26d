const BATCH_SIZE = 2000;

export type ProgressListener = (doneCount: number, totalCount: number) => void;

/** Like `Array.map`, but yields to the event loop between batches so that input is handled. */
export async function mapInBatches<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Result,
  onProgress?: ProgressListener,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    if (results.length > 0 && results.length % BATCH_SIZE === 0) {
      onProgress?.(results.length, items.length);
      await new Promise<void>(resolve => setTimeout(resolve, 0));
    }
    results.push(mapItem(item, results.length));
  }
  onProgress?.(results.length, items.length);
  return results;
}
