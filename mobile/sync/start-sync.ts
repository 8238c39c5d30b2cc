import { startLiveSocket, type LiveEvent, type SocketOptions } from '@/sync/live-socket';
import { startQueueRunner, type RunnerOptions } from '@/sync/queue-runner';

export type SyncOptions = RunnerOptions & SocketOptions;

export interface Sync {
  /** For foreground and a returning signal. Resolves once the queue has been tried. */
  wake: () => Promise<void>;
  stop: () => void;
}

const touchesOwnRecords = (event: LiveEvent): boolean =>
  event.type === 'session.changed' ? !event.groupId : event.type !== 'group.changed';

/** Keeps one account's shared sessions and private stores in step until it is stopped or refused. */
export const startSync = (options: SyncOptions): Sync => {
  const stop = (): void => {
    runner.stop();
    socket.stop();
  };

  const onUnauthorized = (): void => {
    stop();
    options.onUnauthorized();
  };

  const runner = startQueueRunner({ ...options, onUnauthorized });
  const socket = startLiveSocket({
    ...options,
    onUnauthorized,
    onEvent: (event) => {
      if (touchesOwnRecords(event)) void runner.run();
      options.onEvent(event);
    },
  });

  void runner.run();

  return {
    stop,
    wake: () => {
      socket.check();
      return runner.run();
    },
  };
};
