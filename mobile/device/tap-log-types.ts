/** Where tap logs are kept. Every call is synchronous, and throws when it fails. */
export interface TapLog {
  /** Appends, making the log if it is missing. */
  seed: (logId: string, text: string) => void;
  /** Refuses a missing log, which would start from zero. The cost is the same at any length. */
  append: (logId: string, text: string) => void;
  /** A missing log is empty. */
  read: (logId: string) => string;
  /** Deletes the logs that are not named and that nothing has written to since `sinceMs`. */
  removeIdle: (sinceMs: number, keptLogIds: string[]) => void;
  /** Reports writes made elsewhere: on the Live Activity, or in another browser tab. */
  watch: (listener: () => void) => () => void;
}
