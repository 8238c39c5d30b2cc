/**
 * Runs `task` one at a time. Calls that come while it runs share a single further run. Each call
 * settles as the last run does.
 */
export const coalesce = (task: () => Promise<void>): (() => Promise<void>) => {
  let running: Promise<void> | undefined;
  let isOwed = false;

  const drain = async (): Promise<void> => {
    try {
      do {
        isOwed = false;
        await task().catch((error: unknown) => {
          if (!isOwed) throw error;
        });
      } while (isOwed);
    } finally {
      running = undefined;
    }
  };

  return () => {
    isOwed = true;
    return (running ??= drain());
  };
};
