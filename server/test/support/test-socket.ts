import { SOCKET_PATH } from '@pachinko-ledger/core/rules/socket';
import { type ServerMessage, serverMessageSchema } from '@pachinko-ledger/core/schemas/api/socket';
import { once } from 'node:events';
import { type ClientOptions, WebSocket } from 'ws';

export const openSocket = async (url: string, options?: ClientOptions) => {
  const socket = new WebSocket(url.replace('http', 'ws') + SOCKET_PATH, options);
  const inbox: ServerMessage[] = [];
  const closed = new Promise<number>((resolve) => socket.once('close', resolve));
  socket.on('message', (data) => inbox.push(serverMessageSchema.parse(JSON.parse(String(data)))));
  await once(socket, 'open');

  /** Takes the first unread message of this type, waiting for one if need be. */
  const next = async (type: ServerMessage['type']): Promise<any> => {
    for (;;) {
      const index = inbox.findIndex((message) => message.type === type);
      if (index >= 0) return inbox.splice(index, 1)[0];
      await once(socket, 'message', { signal: AbortSignal.timeout(20_000) });
    }
  };

  return {
    socket,
    inbox,
    closed,
    next,
    say: (message: object) => socket.send(JSON.stringify(message)),
  };
};

export const openSignedInSocket = async (url: string, token: string, options?: ClientOptions) => {
  const opened = await openSocket(url, options);
  opened.say({ type: 'hello', token });
  await opened.next('ready');

  return opened;
};
