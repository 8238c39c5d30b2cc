// WebSocket at SOCKET_PATH, with JSON text messages. Timings and close codes: rules/socket.ts.
import { z } from 'zod';

import { idSchema } from './common';

export const clientMessageSchema = z.discriminatedUnion('type', [
  /** The first message. The token never goes in the URL. */
  z.object({ type: z.literal('hello'), token: z.string().max(256) }),
  /** Asks for a heartbeat now, as on returning to the foreground. */
  z.object({ type: z.literal('ping') }),
]);
export type ClientMessage = z.infer<typeof clientMessageSchema>;

/** Events carry ids only, and are sent after the commit. */
export const serverEventSchema = z.discriminatedUnion('type', [
  /**
   * With `groupId`: fetch that group's calendar, days and joint plays again.
   * Without: it is the receiver's own session, so pull /changes.
   */
  z.object({
    type: z.literal('session.changed'),
    sessionId: idSchema,
    groupId: idSchema.optional(),
  }),
  /** Someone else edited the receiver's session. */
  z.object({ type: z.literal('feed.edited'), sessionId: idSchema }),
  /** Its name, mode, members, owner's plan or joint plays changed, or the receiver is out of it. */
  z.object({ type: z.literal('group.changed'), groupId: idSchema }),
  /** The receiver's name, plans, private stores or many shares changed: fetch and pull. */
  z.object({ type: z.literal('account.changed') }),
]);
export type ServerEvent = z.infer<typeof serverEventSchema>;

export const serverMessageSchema = z.discriminatedUnion('type', [
  /** Answers `hello`, and comes again if the server may have missed events. Catch up each time. */
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('heartbeat') }),
  ...serverEventSchema.options,
]);
export type ServerMessage = z.infer<typeof serverMessageSchema>;
