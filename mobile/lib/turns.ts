/** Gives a function that runs work one piece at a time, in order. A failure holds up nothing. */
export const createTurns = (): (<T>(work: () => Promise<T>) => Promise<T>) => {
  let lastTurn: Promise<unknown> = Promise.resolve();

  return (work) => {
    const result = lastTurn.then(work);

    lastTurn = result.catch(() => undefined);
    return result;
  };
};
