import type { WebSocket } from '@fastify/websocket';
import { SOCKET_CLOSE } from '@pachinko-ledger/core/rules/socket';
import type { ServerMessage } from '@pachinko-ledger/core/schemas/api/socket';

import type { Delivery } from './notices';

const SOCKETS_PER_USER = 16;
const UNREAD_LIMIT_BYTES = 1024 * 1024;
const CLOSE_SERVER_FAULT = 1011;

interface Connection {
  socket: WebSocket;
  token: string;
}

export interface SocketHub {
  /** Adds the socket and answers `ready`, or closes it. */
  admit: (socket: WebSocket, token: string) => Promise<void>;
  deliver: (delivery: Delivery) => void;
  /** After missed notices: checks every token again, and tells every socket to catch up. */
  resume: () => Promise<void>;
}

/** A reader that has fallen far behind is dropped, and catches up when it reconnects. */
const sendText = (socket: WebSocket, text: string): void => {
  if (socket.bufferedAmount > UNREAD_LIMIT_BYTES) socket.terminate();
  else socket.send(text);
};

export const sendMessage = (socket: WebSocket, message: ServerMessage): void =>
  sendText(socket, JSON.stringify(message));

/** This instance's signed-in sockets, by user. */
export const createSocketHub = (
  identify: (token: string) => Promise<string | undefined>
): SocketHub => {
  const byUser = new Map<string, Set<Connection>>();

  const identifyOrClose = async ({ socket, token }: Connection): Promise<string | undefined> => {
    try {
      const userId = await identify(token);
      if (!userId) socket.close(SOCKET_CLOSE.unauthorized);

      return userId;
    } catch {
      socket.close(CLOSE_SERVER_FAULT);
      return undefined;
    }
  };

  const confirm = async (connection: Connection): Promise<void> => {
    if (await identifyOrClose(connection)) sendMessage(connection.socket, { type: 'ready' });
  };

  const add = (userId: string, connection: Connection): void => {
    const connections = byUser.get(userId) ?? new Set();
    byUser.set(userId, connections.add(connection));

    connection.socket.once('close', () => {
      if (connections.delete(connection) && connections.size === 0) byUser.delete(userId);
    });

    const [oldest] = connections;
    if (oldest && connections.size > SOCKETS_PER_USER) {
      connections.delete(oldest);
      oldest.socket.close(SOCKET_CLOSE.tooManySockets);
    }
  };

  return {
    admit: async (socket, token) => {
      const connection = { socket, token };
      const userId = await identifyOrClose(connection);
      if (!userId || socket.readyState !== socket.OPEN) return;

      add(userId, connection);
      // A revocation during the first check found no socket to close.
      await confirm(connection);
    },

    deliver: ({ userIds, event }) => {
      const text = JSON.stringify(event);

      for (const connection of userIds.flatMap((userId) => [...(byUser.get(userId) ?? [])])) {
        if (event.type === 'tokens.revoked') void identifyOrClose(connection);
        else sendText(connection.socket, text);
      }
    },

    resume: async () => {
      for (const connection of [...byUser.values()].flatMap((set) => [...set])) {
        await confirm(connection);
      }
    },
  };
};
