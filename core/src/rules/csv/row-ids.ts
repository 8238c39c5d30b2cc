import CRC32 from 'crc-32';

import type { RowValues } from './row-reader';
import { plainForm, remembering } from './text';

const UUID = /^[\da-f]{8}-[\da-f]{4}-[1-8][\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/;

export const asUuid = (text: string): string | undefined => {
  const id = text.toLowerCase();

  return UUID.test(id) ? id : undefined;
};

const hex = (value: number, length: number): string =>
  (value >>> 0).toString(16).padStart(length, '0');

/**
 * Gives each row of a file an id that is the same at every import, which is how a row is known
 * again after its session has been edited. It is the row's own uuid, or else a version 8 uuid made
 * of its date, a checksum of where and when it was played, a checksum of its amounts, and how many
 * such rows came before it. Notes and tags are left out, as players revise them in the other app.
 *
 * Changing the recipe would make every earlier import look new.
 */
export const createRowIds = (): ((row: RowValues) => string) => {
  const timesSeen = new Map<string, number>();
  const checksumOf = remembering((name) => CRC32.str(plainForm(name)));

  const countOf = (key: string): number => {
    const count = timesSeen.get(key) ?? 0;

    timesSeen.set(key, count + 1);
    return count;
  };

  return ({ id, play, store, machine }) => {
    const ownId = id && asUuid(id);
    if (ownId && countOf(ownId) === 0) return ownId;

    // Spreadsheets drop the zeros in front of a cabinet number.
    const seat = `${play.cabinet?.replace(/^0+/, '') ?? ''}@${play.startTime ?? ''}`;
    const place = hex(CRC32.str(seat, checksumOf(`${store.name}\0${machine.name}`)), 8);
    // One sum for both kinds of return, so that the id outlives a change of unit in the preview.
    const amounts = hex(
      CRC32.bstr(`${play.investYen}>${play.outUnits + (play.returnYen ?? 0)}`),
      8
    );
    const stem = `${play.date.replace(/-/g, '')}-${place.slice(0, 4)}-8${place.slice(4, 7)}-8${place[7]}${amounts.slice(0, 2)}-${amounts.slice(2)}`;

    return stem + hex(countOf(stem), 6);
  };
};
