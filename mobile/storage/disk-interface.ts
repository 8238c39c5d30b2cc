/** New values and the pointer that makes them the ledger. */
export interface PointerSwitch {
  pointerKey: string;
  /** The pointer as this app last saw it. */
  expected: string | undefined;
  next: string;
  values: [key: string, value: string][];
  staleKeys: string[];
}

/** Text values by key: AsyncStorage on a phone, IndexedDB in a browser. */
export interface Disk {
  keys: () => Promise<string[]>;
  read: (key: string) => Promise<string | undefined>;
  /** A value that is missing or cannot be read comes back undefined. */
  readEach: (keys: string[]) => Promise<(string | undefined)[]>;
  write: (key: string, value: string) => Promise<void>;
  remove: (keys: string[]) => Promise<void>;
  /** False, with nothing written, when another browser tab has moved the pointer. */
  switchPointer: (change: PointerSwitch) => Promise<boolean>;
  onOutsideSwitch: (listener: () => void) => void;
}
