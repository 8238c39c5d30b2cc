export const SOCKET_PATH = '/socket';

/** The server sends a heartbeat this often, since a browser cannot see protocol pings. */
export const HEARTBEAT_MS = 20_000;
/** A socket that has been silent this long is dead. */
export const SILENCE_LIMIT_MS = 2.5 * HEARTBEAT_MS;

/** After `unauthorized`, sign in again. After any other close, reconnect with backoff. */
export const SOCKET_CLOSE = {
  badMessage: 4400,
  unauthorized: 4401,
  noHello: 4408,
  tooManySockets: 4429,
} as const;
