import { requireOptionalNativeModule } from 'expo';

/** What `native/CounterModule.swift` defines. */
export interface CounterModule {
  seedLog: (logId: string, text: string) => void;
  appendLog: (logId: string, text: string) => void;
  readLog: (logId: string) => string;
  removeIdleLogs: (sinceMs: number, keptLogIds: string[]) => void;
  areCardsEnabled: () => boolean;
  showCard: (layoutJson: string) => Promise<boolean>;
  hideCard: () => Promise<void>;
  endOrphanCards: (keptLogIds: string[]) => Promise<void>;
  addListener: (event: 'onCardTap', listener: () => void) => { remove: () => void };
}

/** Null on Android and the web. */
export const counterModule = requireOptionalNativeModule<CounterModule>('CounterModule');
