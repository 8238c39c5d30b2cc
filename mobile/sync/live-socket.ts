import { SILENCE_LIMIT_MS, SOCKET_CLOSE } from '@pachinko-ledger/core/rules/socket';
import {
  serverMessageSchema,
  type ClientMessage,
  type ServerMessage,
} from '@pachinko-ledger/core/schemas/api/socket';

import type { Schedule } from '@/sync/sync-context';

const FIRST_BACKOFF_MS = 1_000;
const LONGEST_BACKOFF_MS = 8_000;
/** How long a connection or a ping may go unanswered. */
const ANSWER_LIMIT_MS = 8_000;

export type LiveEvent = Exclude<ServerMessage, { type: 'heartbeat' }>;

export interface SocketOptions {
  token: string;
  openSocket: () => WebSocket;
  schedule: Schedule;
  /** From 0 to 1. It spreads phones out after the server restarts. */
  random: () => number;
  onEvent: (event: LiveEvent) => void;
  onUnauthorized: () => void;
}

export interface LiveSocket {
  /** Reconnects now, or makes sure that the open socket is not dead. */
  check: () => void;
  stop: () => void;
}

/** A newer server may send what this app does not know, which is skipped. */
const readMessage = (data: unknown): ServerMessage | undefined => {
  try {
    return serverMessageSchema.parse(JSON.parse(String(data)));
  } catch {
    return undefined;
  }
};

/** Keeps one socket open until it is stopped. */
export const startLiveSocket = (options: SocketOptions): LiveSocket => {
  const { token, schedule } = options;
  let socket: WebSocket | undefined;
  let isReady = false;
  let isStopped = false;
  let failures = 0;
  let cancelTimer: (() => void) | undefined;

  const after = (delayMs: number, task: () => void): void => {
    cancelTimer?.();
    cancelTimer = schedule(delayMs, task);
  };

  const send = (message: ClientMessage): void => socket?.send(JSON.stringify(message));

  const hangUp = (): void => {
    const old = socket;

    socket = undefined;
    isReady = false;
    cancelTimer?.();
    old?.close();
  };

  const reconnectLater = (): void => {
    const longestMs = Math.min(FIRST_BACKOFF_MS * 2 ** failures++, LONGEST_BACKOFF_MS);

    hangUp();
    after((longestMs * (1 + options.random())) / 2, connect);
  };

  const connect = (): void => {
    const opened = options.openSocket();

    socket = opened;
    after(ANSWER_LIMIT_MS, reconnectLater);
    opened.onopen = () => socket === opened && send({ type: 'hello', token });
    // Every error is followed by a close.
    opened.onerror = () => undefined;
    opened.onclose = ({ code }) => {
      if (socket !== opened) return;
      reconnectLater();
      if (code === SOCKET_CLOSE.unauthorized) options.onUnauthorized();
    };
    opened.onmessage = ({ data }) => {
      if (socket !== opened) return;
      const message = readMessage(data);

      after(SILENCE_LIMIT_MS, reconnectLater);
      if (message?.type === 'ready') {
        isReady = true;
        failures = 0;
      }
      if (message && message.type !== 'heartbeat') options.onEvent(message);
    };
  };

  connect();

  return {
    check: () => {
      if (isStopped) return;
      if (!socket) return connect();
      if (!isReady) return;
      send({ type: 'ping' });
      after(ANSWER_LIMIT_MS, reconnectLater);
    },
    stop: () => {
      isStopped = true;
      hangUp();
    },
  };
};
