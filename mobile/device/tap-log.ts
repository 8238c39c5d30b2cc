import { Directory, File, Paths } from 'expo-file-system';

import { counterModule, type CounterModule } from '@/device/counter-module';
import type { TapLog } from '@/device/tap-log-types';

const appGroupLog = (native: CounterModule): TapLog => ({
  seed: (logId, text) => native.seedLog(logId, text),
  append: (logId, text) => native.appendLog(logId, text),
  read: (logId) => native.readLog(logId),
  removeIdle: (sinceMs, keptLogIds) => native.removeIdleLogs(sinceMs, keptLogIds),
  watch: (listener) => {
    const subscription = native.addListener('onCardTap', listener);

    return () => subscription.remove();
  },
});

const folder = (): Directory => new Directory(Paths.document, 'tap-logs');

const documentLog: TapLog = {
  seed: (logId, text) => {
    const file = new File(folder(), logId);

    if (!file.exists) file.create({ intermediates: true });
    file.write(text, { append: true });
  },
  append: (logId, text) => {
    const file = new File(folder(), logId);

    if (!file.exists) throw new Error('The tap log is missing');
    file.write(text, { append: true });
  },
  read: (logId) => {
    const file = new File(folder(), logId);

    return file.exists ? file.textSync() : '';
  },
  removeIdle: (sinceMs, keptLogIds) => {
    for (const entry of folder().exists ? folder().list() : []) {
      const isIdle = entry instanceof File && (entry.lastModified ?? sinceMs) < sinceMs;

      if (isIdle && !keptLogIds.includes(entry.name)) entry.delete();
    }
  },
  watch: () => () => undefined,
};

export const tapLog: TapLog = counterModule ? appGroupLog(counterModule) : documentLog;
