/** Long work that yields its progress, from 0 to 1, so that its runner can let the screen draw. */
export type Task<Result> = Generator<number, Result, void>;

const ITEMS_PER_STEP = 200;

export function* visitInSteps<Item>(
  items: readonly Item[],
  visit: (item: Item, index: number) => void
): Task<void> {
  for (let index = 0; index < items.length; index += 1) {
    if (index % ITEMS_PER_STEP === 0) yield index / items.length;
    visit(items[index] as Item, index);
  }
}

/** Turns each run of items into one piece of a file, so that no piece is large. */
export function* writeInSteps<Item>(
  items: readonly Item[],
  write: (run: Item[], start: number) => string
): Task<string[]> {
  const pieces: string[] = [];

  for (let start = 0; start < items.length; start += ITEMS_PER_STEP) {
    yield start / items.length;
    pieces.push(write(items.slice(start, start + ITEMS_PER_STEP), start));
  }
  return pieces;
}

export const runAtOnce = <Result>(task: Task<Result>): Result => {
  for (;;) {
    const step = task.next();

    if (step.done) return step.value;
  }
};
