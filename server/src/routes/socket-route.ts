import type { WebSocket } from '@fastify/websocket';
import { SOCKET_CLOSE, SOCKET_PATH } from '@pachinko-ledger/core/rules/socket';
import { type ClientMessage, clientMessageSchema } from '@pachinko-ledger/core/schemas/api/socket';

import { sendMessage, type SocketHub } from '../realtime/socket-hub';
import { type Api, PUBLIC } from './api';

const readMessage = (data: unknown): ClientMessage | undefined => {
  try {
    return clientMessageSchema.parse(JSON.parse(String(data)));
  } catch {
    return undefined;
  }
};

const attend = (socket: WebSocket, hub: SocketHub, heartbeatMs: number): void => {
  let hasGreeted = false;
  let hasAnswered = true;

  const heartbeat = setInterval(() => {
    if (!hasAnswered) return socket.terminate();

    hasAnswered = false;
    if (!hasGreeted) return socket.close(SOCKET_CLOSE.noHello);

    socket.ping();
    sendMessage(socket, { type: 'heartbeat' });
  }, heartbeatMs);

  socket.on('close', () => clearInterval(heartbeat));
  socket.on('pong', () => (hasAnswered = true));
  socket.on('message', (data) => {
    const message = readMessage(data);

    if (message?.type === 'hello' && !hasGreeted) {
      hasGreeted = true;
      void hub.admit(socket, message.token);
    } else if (message?.type === 'ping' && hasGreeted) {
      sendMessage(socket, { type: 'heartbeat' });
    } else {
      socket.close(SOCKET_CLOSE.badMessage);
    }
  });
};

export const registerSocketRoute = (api: Api, hub: SocketHub, heartbeatMs: number): void => {
  api.get(SOCKET_PATH, { websocket: true, schema: { ...PUBLIC } }, (socket) =>
    attend(socket, hub, heartbeatMs)
  );
};
