import { preferencesOf } from '@pachinko-ledger/core/rules/ledger';
import type { Timeline } from '@pachinko-ledger/core/rules/timeline';
import type { Ledger } from '@pachinko-ledger/core/schemas/ledger';
import type { Preferences } from '@pachinko-ledger/core/schemas/preferences';

import type { Disk } from '@/storage/disk-interface';
import { parseFields, POINTER_KEY } from '@/storage/ledger-format';

const COVER_KEY = 'ledger/cover';
// Raise it whenever a total is computed differently, or `Timeline` changes.
const COVER_VERSION = 1;
const COVER_SESSIONS = 40;
/** A ledger this small opens as quickly without a cover. */
const SMALL_LEDGER = 200;
// Android cannot read back a larger value.
const COVER_LENGTH = 1_500_000;

/** What the first screen needs: every total, and the newest sessions. A cache, never the truth. */
export interface Cover {
  timeline: Timeline;
  preferences: Preferences;
}

const withNewestSessions = ({ totals, months }: Timeline): Timeline => {
  let room = COVER_SESSIONS;

  return {
    totals,
    months: months.map((month) => ({
      ...month,
      days: month.days.map((day) => {
        const sessions = day.sessions.slice(0, room);

        room -= sessions.length;
        return { ...day, sessions };
      }),
    })),
  };
};

export const writeCover = (
  disk: Disk,
  pointerText: string | undefined,
  { ledger, timeline }: { ledger: Ledger; timeline: Timeline }
): Promise<void> => {
  const text =
    ledger.sessions.size > SMALL_LEDGER &&
    JSON.stringify({
      version: COVER_VERSION,
      pointerText,
      preferences: preferencesOf(ledger),
      timeline: withNewestSessions(timeline),
    });

  return text && text.length <= COVER_LENGTH
    ? disk.write(COVER_KEY, text)
    : disk.remove([COVER_KEY]);
};

/** The cover, only if it was made from exactly the ledger that is on the disk now. */
export const readCover = async (disk: Disk): Promise<Cover | undefined> => {
  const [pointerText, text] = await disk.readEach([POINTER_KEY, COVER_KEY]);
  const fields = parseFields(text);
  const isCurrent =
    fields?.version === COVER_VERSION && pointerText && fields.pointerText === pointerText;

  return isCurrent ? (fields as unknown as Cover) : undefined;
};
