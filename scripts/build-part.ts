/** One folder of `dist`. */
export interface BuildPart {
  name: string;
  /** Globs from the project's root, besides `core` and the lock file. */
  inputs: string[];
  /** Whatever else ends up in the output. */
  settings?: string;
  build: (folder: string) => Promise<void>;
}

/** Keeps Expo's commands off the network and out of the browser. */
export const EXPO_ENV = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};
