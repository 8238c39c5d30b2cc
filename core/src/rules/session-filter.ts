import type { Session } from '../schemas/session';
import { keysOn, type Axis } from './axes';
import { foldText } from './fold-text';
import { buildTimeline, type Timeline, type TimelineMonth } from './timeline';
import { addTotals, emptyTotals } from './totals';

export interface SessionFilter {
  /** Every word must be in the names, tags, cabinet, note or memo values. */
  text: string;
  /** The row that a session must be in, on each axis that is given. */
  keys: Partial<Record<Axis, string>>;
}

export type SessionTest = (session: Session) => boolean;

export const NO_FILTER: SessionFilter = { text: '', keys: {} };

const textsOf = ({ machine, store, tags, cabinet, note, memo }: Session): string[] =>
  [machine?.name, store?.name, cabinet, note, ...tags, ...memo.map(({ value }) => value)].filter(
    (text) => text !== undefined
  );

const wordTest = (word: string): SessionTest => {
  // Names repeat across thousands of sessions, so each distinct text is folded once.
  const answers = new Map<string, boolean>();

  const holdsWord = (text: string): boolean => {
    const answer = answers.get(text) ?? foldText(text).includes(word);

    answers.set(text, answer);
    return answer;
  };

  return (session) => textsOf(session).some(holdsWord);
};

/** None for a filter that lets everything through. */
export const testsOf = ({ text, keys }: SessionFilter): SessionTest[] => [
  ...Object.entries(keys).flatMap(([axis, key]): SessionTest[] =>
    key === undefined ? [] : [(session) => keysOn(axis as Axis, session).includes(key)]
  ),
  ...text.split(/\s+/).map(foldText).filter(Boolean).map(wordTest),
];

/** Narrows timelines to the sessions that pass. After a save it reads only the changed month. */
export const createNarrowing = (tests: SessionTest[]): ((timeline: Timeline) => Timeline) => {
  if (tests.length === 0) return (timeline) => timeline;
  const narrowed = new WeakMap<TimelineMonth, readonly TimelineMonth[]>();

  const passes: SessionTest = (session) => tests.every((test) => test(session));

  const narrowMonth = (month: TimelineMonth): readonly TimelineMonth[] => {
    const kept =
      narrowed.get(month) ??
      buildTimeline(month.days.flatMap((day) => day.sessions.filter(passes))).months;

    narrowed.set(month, kept);
    return kept;
  };

  return (timeline) => {
    const months = timeline.months.flatMap(narrowMonth);
    const totals = emptyTotals();

    for (const month of months) addTotals(totals, month.totals);
    return { months, totals };
  };
};
