import { counterModule, type CounterModule } from '@/device/counter-module';

/** `CardLayout` in Card.swift. Swift takes the counts from the log, so none are sent. */
export interface CardLayout {
  logId: string;
  machine: string;
  state: string;
  /** Colours are 0xRRGGBB. */
  keys: { cell: string; name: string; fill: number; ink: number }[];
  staleNotice: string;
  missedNotice: string;
}

let lastCall: Promise<unknown> = Promise.resolve();

/** Native calls can overtake each other, so they go one by one. Counting never waits for them. */
const inTurn = <T>(call: (native: CounterModule) => Promise<T>): Promise<T | undefined> => {
  const native = counterModule;
  const result = lastCall.then(() => (native ? call(native) : undefined)).catch(() => undefined);

  lastCall = result;
  return result;
};

/** The Live Activity. Where there is none, every call does nothing. */
export const liveCard = {
  isTurnedOff: (): boolean => counterModule?.areCardsEnabled() === false,
  /** Resolves to true if a tap on the card could not be logged since the last call. */
  show: (layout: CardLayout): Promise<boolean | undefined> =>
    inTurn((native) => native.showCard(JSON.stringify(layout))),
  hide: (): Promise<void> => inTurn((native) => native.hideCard()),
  endOrphans: (keptLogIds: string[]): Promise<void> =>
    inTurn((native) => native.endOrphanCards(keptLogIds)),
};
