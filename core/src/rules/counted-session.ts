// How a session goes into counting and out of it. Each rule gives the fields that change.
import type { Ledger } from '../schemas/ledger';
import type { MachineSetup } from '../schemas/machine';
import type { Session } from '../schemas/session';
import { localClockTime, localDay } from './calendar';
import { totalGames } from './count-rate';
import { newSession, sessionAfterMove, unfinishedMove } from './session-start';
import { foldTally, trimTally, valuesOfTally } from './tally';
import { gamesCell, type CellValues } from './tap-replay';

const LONGEST_PLAY_MS = 16 * 3_600_000;

/** What Start counts: the next machine of a move that was left open, else the last place used. */
export const sessionToCount = (ledger: Ledger, id: string, now: number): Session => {
  const previous = unfinishedMove(ledger, now);
  const session = previous ? sessionAfterMove(previous, id, now) : newSession(ledger, id, now);

  return { ...session, startTime: localClockTime(new Date(now)) };
};

/** Gives a session a new log. Games that were typed in the editor go to the first state. */
export const beginCounting = (
  session: Session,
  setup: MachineSetup,
  logId: string
): Partial<Session> => {
  const saved = valuesOfTally(session.tally);
  const firstGames = gamesCell(setup.states[0]?.key ?? '');
  const typedGames = Math.max(0, (session.games ?? 0) - totalGames(saved));
  const tally = foldTally(
    session.tally,
    setup,
    new Map([[firstGames, (saved.get(firstGames) ?? 0) + typedGames]])
  );

  return { isInProgress: true, logId, tally };
};

/** Copies the log's numbers into the session, which goes on counting. */
export const copyCounts = (
  session: Session,
  setup: MachineSetup,
  logged: CellValues
): Pick<Session, 'tally' | 'games'> => {
  const tally = foldTally(session.tally, setup, logged);
  const hasCountedGames = tally.states.some(({ key }) => logged.has(gamesCell(key)));
  const games = totalGames(valuesOfTally(tally));

  return { tally, games: hasCountedGames ? games || undefined : session.games };
};

/** Makes the session the truth again, with no log. */
export const closeCounts = (
  session: Session,
  setup: MachineSetup,
  logged: CellValues
): Partial<Session> => {
  const { tally, games } = copyCounts(session, setup, logged);

  return { tally: tally && trimTally(tally), games, logId: undefined };
};

/** The present time, unless this is an earlier day's session that is only being tidied up. */
export const endTimeOnFinish = (session: Session, now: number): string | undefined => {
  const isToday = session.date === localDay(new Date(now));
  const isPastMidnight =
    !session.endTime &&
    session.date === localDay(new Date(session.createdAt)) &&
    now - session.createdAt < LONGEST_PLAY_MS;

  return isToday || isPastMidnight ? localClockTime(new Date(now)) : session.endTime;
};
