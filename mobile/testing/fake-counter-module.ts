import type { CounterModule } from '@/device/counter-module';

/** Stands in for the Swift bridge. The Swift behind it has tests of its own. */
export const native = {
  logs: new Map<string, string>(),
  card: undefined as Record<string, any> | undefined,
  tapListeners: new Set<() => void>(),
  removals: [] as string[][],
  isEnabled: true,
  isFull: false,
  isUnreadable: false,
  isCardBroken: false,
  hasMissedTap: false,
};

const { logs, tapListeners, ...initial } = native;

export const resetNative = () => {
  logs.clear();
  Object.assign(native, initial, { removals: [] });
};

const write = (logId: string, text: string) => {
  if (native.isFull) throw new Error('shortWrite');
  logs.set(logId, (logs.get(logId) ?? '') + text);
};

export const counterModule: CounterModule = {
  seedLog: write,
  appendLog: (logId, text) => {
    if (!logs.has(logId)) throw new Error('cannotOpen');
    write(logId, text);
  },
  readLog: (logId) => {
    if (native.isUnreadable) throw new Error('cannotOpen');
    return logs.get(logId) ?? '';
  },
  removeIdleLogs: (_sinceMs, keptLogIds) => void native.removals.push(keptLogIds),
  areCardsEnabled: () => native.isEnabled,
  showCard: async (layoutJson) => {
    if (native.isCardBroken) throw new Error('refused');
    native.card = JSON.parse(layoutJson);
    return native.hasMissedTap;
  },
  hideCard: async () => {
    native.card = undefined;
  },
  endOrphanCards: async (keptLogIds) => {
    if (!keptLogIds.includes(native.card?.logId)) native.card = undefined;
  },
  addListener: (_event, listener) => {
    tapListeners.add(listener);
    return { remove: () => tapListeners.delete(listener) };
  },
};
