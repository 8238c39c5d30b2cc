// localStorage is the one store that a page writes synchronously, but it cannot append. So each tab
// writes short segments under keys of its own, and a reader merges their entries by time stamp.
import { randomUUID } from 'expo-crypto';

import type { TapLog } from '@/device/tap-log-types';

const PREFIX = 'tap-log:1:';
const SEGMENT_LENGTH = 2048;
// An entry is its stamp, then the text, which starts with a newline, then a tab.
const END = '\t';

interface Entry {
  stamp: number;
  text: string;
}

let segmentKey = '';
let lastStamp = 0;

const keysOf = (prefix: string): string[] =>
  Object.keys(localStorage)
    .filter((key) => key.startsWith(prefix))
    .sort();

const entriesOf = (key: string): Entry[] => {
  let stamp = 0;

  return (localStorage.getItem(key) ?? '').split(END).flatMap((entry) => {
    const start = entry.indexOf('\n');
    if (start < 0) return [];

    // An entry with a damaged stamp stays next to the one before it.
    stamp = Number(entry.slice(0, start)) || stamp;
    return { stamp, text: entry.slice(start) };
  });
};

const write = (logId: string, text: string, canCreate: boolean): void => {
  const prefix = `${PREFIX}${logId}:`;
  let held = segmentKey.startsWith(prefix) ? localStorage.getItem(segmentKey) : null;

  if (held === null && !canCreate && keysOf(prefix).length === 0) {
    throw new Error('The tap log is missing');
  }
  if (held === null || held.length >= SEGMENT_LENGTH) {
    segmentKey = prefix + randomUUID();
    held = '';
  }
  // Later than all that this tab has seen, even if the clock has been put back.
  lastStamp = Math.max(Date.now(), lastStamp + 1);
  localStorage.setItem(segmentKey, `${held}${lastStamp}${text}${END}`);
};

export const tapLog: TapLog = {
  seed: (logId, text) => write(logId, text, true),
  append: (logId, text) => write(logId, text, false),

  read: (logId) => {
    const entries = keysOf(`${PREFIX}${logId}:`)
      .flatMap(entriesOf)
      .sort((a, b) => a.stamp - b.stamp);

    lastStamp = Math.max(lastStamp, entries.at(-1)?.stamp ?? 0);
    return entries.map(({ text }) => text).join('');
  },

  removeIdle: (sinceMs, keptLogIds) => {
    const logIdOf = (key: string): string => key.slice(PREFIX.length, key.lastIndexOf(':'));
    const unnamed = keysOf(PREFIX).filter((key) => !keptLogIds.includes(logIdOf(key)));
    const recent = new Set(
      unnamed.filter((key) => entriesOf(key).some(({ stamp }) => stamp >= sinceMs)).map(logIdOf)
    );

    for (const key of unnamed) if (!recent.has(logIdOf(key))) localStorage.removeItem(key);
  },

  watch: (listener) => {
    const handleStorage = ({ key }: StorageEvent): void => {
      if (key === null || key.startsWith(PREFIX)) listener();
    };

    window.addEventListener('storage', handleStorage);
    return () => window.removeEventListener('storage', handleStorage);
  },
};
