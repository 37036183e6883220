const TIME_SLICE_MS = 40;

/** `fraction` runs from 0 to 1. A listener that throws aborts the operation. */
export type ProgressListener = (fraction: number) => void;

export type ProgressCounter = (completedAmount: number) => Promise<void>;

/**
 * Returns a function to await after each chunk of work. Once per time slice it reports progress and yields to the
 * event loop, so that touches and rendering continue.
 */
export function createProgressCounter(totalAmount: number, onProgress?: ProgressListener): ProgressCounter {
  let completedTotal = 0;
  let sliceStartMs = performance.now();
  onProgress?.(0);
  return async (completedAmount) => {
    completedTotal += completedAmount;
    if (performance.now() - sliceStartMs < TIME_SLICE_MS) return;
    onProgress?.(Math.min(completedTotal / totalAmount, 1));
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStartMs = performance.now();
  };
}
