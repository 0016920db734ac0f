/** A pause costs about a frame, so pausing after every batch would slow a large import. */
const REPAINT_INTERVAL_MS = 50;

/** Yields the JavaScript thread, so that pending renders and taps are handled. */
export function waitForRepaint(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Returns an `onProgress` that pauses to show progress, and rejects once `signal` is aborted. */
export function createProgressListener(
  showProgress: (fraction: number) => void,
  signal: AbortSignal,
): (fraction: number) => Promise<void> {
  let lastRepaintTime = performance.now();
  return async (fraction) => {
    if (signal.aborted) throw new Error('signal was aborted while the file was being read');
    if (performance.now() - lastRepaintTime < REPAINT_INTERVAL_MS) return;
    showProgress(fraction);
    await waitForRepaint();
    lastRepaintTime = performance.now();
  };
}
