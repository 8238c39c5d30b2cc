// The tap log's line format. TapRecord.swift reads and writes the same bytes.
import CRC32 from 'crc-32';

/**
 * - `add` moves a cell by a signed amount, and `undo` is an `add` that takes a step back.
 * - `set` replaces a cell's value, and `seed` does so only if no earlier record names the cell.
 * - `show` names the state that the player has switched to.
 */
export type TapAction = 'add' | 'undo' | 'set' | 'seed' | 'show';

export interface TapRecord {
  action: TapAction;
  cell: string;
  amount: number;
}

const VERSION = 1;
const LINE = /^(1 (add|undo|set|seed|show) ([0-9A-Za-z/-]{1,80}) (-?\d{1,7})) ([0-9a-f]{8})$/;

const checksum = (body: string): string => (CRC32.bstr(body) >>> 0).toString(16).padStart(8, '0');

/** The newline in front closes a line that an earlier writer left unfinished. */
export const encodeRecords = (records: readonly TapRecord[]): string =>
  records
    .map(({ action, cell, amount }) => `${VERSION} ${action} ${cell} ${amount}`)
    .map((body) => `\n${body} ${checksum(body)}\n`)
    .join('');

const decodeLine = (line: string): TapRecord | null => {
  const [, body, action, cell, amount, sum] = LINE.exec(line) ?? [];

  return body && cell && checksum(body) === sum
    ? { action: action as TapAction, cell, amount: Number(amount) }
    : null;
};

/** Skips every line that is torn, corrupt or of another version, and an unfinished last one. */
export const decodeRecords = (log: string): TapRecord[] => {
  // A day's taps repeat a few dozen lines, so each is checked once.
  const decoded = new Map<string, TapRecord | null>();
  const records: TapRecord[] = [];

  for (const line of log.split('\n').slice(0, -1)) {
    if (line === '') continue;

    let record = decoded.get(line);
    if (record === undefined) decoded.set(line, (record = decodeLine(line)));
    if (record) records.push(record);
  }
  return records;
};
