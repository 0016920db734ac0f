/**
 * Receives the completed fraction, 0 to 1, between batches of work. Reading waits for the returned
 * promise, so the caller can let the UI repaint, and stops if it rejects.
 */
export type ProgressListener = (fraction: number) => Promise<void>;

const BATCH_SIZE = 2000;

/** Maps the 0 to 1 of one phase onto `startFraction` to `endFraction` of `listener`. */
export function scaleProgress(
  listener: ProgressListener,
  startFraction: number,
  endFraction: number,
): ProgressListener {
  return (fraction) => listener(startFraction + fraction * (endFraction - startFraction));
}

export async function forEachInBatches<Item>(
  items: readonly Item[],
  onProgress: ProgressListener,
  visitItem: (item: Item, index: number) => void,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    await onProgress(startIndex / items.length);
    items
      .slice(startIndex, startIndex + BATCH_SIZE)
      .forEach((item, offset) => visitItem(item, startIndex + offset));
  }
}
