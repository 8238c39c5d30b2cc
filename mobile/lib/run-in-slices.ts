import type { Task } from '@pachinko-ledger/core/rules/task';

const SLICE_MS = 50;

const letScreenDraw = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));

/** Runs a task a slice at a time. To give it up, throw from `onProgress`. */
export const runInSlices = async <Result>(
  task: Task<Result>,
  onProgress: (progress: number) => void
): Promise<Result> => {
  // A task's first step may be its longest, so the screen gets to say that work has begun.
  for (let progress = 0; ;) {
    onProgress(progress);
    await letScreenDraw();

    for (const end = performance.now() + SLICE_MS; performance.now() < end;) {
      const step = task.next();

      if (step.done) return step.value;
      progress = step.value;
    }
  }
};
