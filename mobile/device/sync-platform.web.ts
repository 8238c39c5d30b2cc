export const onReturn = (listener: () => void): void => {
  document.addEventListener('visibilitychange', () => !document.hidden && listener());
  window.addEventListener('online', listener);
};

/** Tabs share one ledger, so they take turns. A page served over plain HTTP has no locks. */
export const exclusively = (pass: () => Promise<void>): Promise<unknown> =>
  navigator.locks?.request('sync', pass) ?? pass();
