import { nextTask } from './next-task';

const SLICE_MS = 25;

/** Await it between short steps: it lets the screen run once a slice is used up, and throws once cancelled. */
export type Pace = () => Promise<void>;

export function createPacer(signal?: AbortSignal): Pace {
  let sliceStart = performance.now();
  return async () => {
    if (performance.now() - sliceStart >= SLICE_MS) {
      await nextTask();
      sliceStart = performance.now();
    }
    if (signal?.aborted) throw new Error('Cancelled');
  };
}
