export const DEFAULT_BATCH_SIZE = 250;

/**
 * Calls `mapBatch` on slices of `items`, awaits `onProgress(fraction)` after
 * each, and resolves to the joined results.
 */
export const mapInBatches = async (
  items,
  mapBatch,
  onProgress,
  batchSize = DEFAULT_BATCH_SIZE,
) => {
  const results = [];
  for (let index = 0; index < items.length; index += batchSize) {
    const batch = items.slice(index, index + batchSize);
    results.push(mapBatch(batch));
    await onProgress((index + batch.length) / items.length);
  }
  return results.flat();
};
