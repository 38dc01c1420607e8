import { z } from 'zod';
import { idSchema, timestampSchema } from '../storage/schemas';
import {
  liveCommandPayloadSchema,
  liveEndPayloadSchema,
  liveRacePayloadSchema,
  liveStartPayloadSchema,
  liveTickPayloadSchema,
  profilePayloadSchema,
  recentRunPayloadSchema,
  recordedRunPayloadSchema,
  routePayloadSchema,
} from './payloads';

const PROTOCOL_VERSION = 1;

const versionSchema = z.object({ version: z.literal(PROTOCOL_VERSION) });
const headerSchema = z.object({ entityId: idSchema, updatedAt: timestampSchema });
const emptyPayloadSchema = z.object({});

export const messageToWatchSchema = z.discriminatedUnion('type', [
  headerSchema.extend({ type: z.literal('profileUpsert'), payload: profilePayloadSchema }),
  headerSchema.extend({ type: z.literal('routeUpsert'), payload: routePayloadSchema }),
  headerSchema.extend({ type: z.literal('runUpsert'), payload: recentRunPayloadSchema }),
  headerSchema.extend({ type: z.literal('delete'), payload: emptyPayloadSchema }),
  headerSchema.extend({ type: z.literal('ack'), payload: emptyPayloadSchema }),
  headerSchema.extend({ type: z.literal('liveStart'), payload: liveStartPayloadSchema }),
  headerSchema.extend({ type: z.literal('liveCommand'), payload: liveCommandPayloadSchema }),
  headerSchema.extend({ type: z.literal('liveRace'), payload: liveRacePayloadSchema }),
  headerSchema.extend({ type: z.literal('liveEnd'), payload: liveEndPayloadSchema }),
]);

export const messageToPhoneSchema = z.discriminatedUnion('type', [
  headerSchema.extend({ type: z.literal('hello'), payload: emptyPayloadSchema }),
  headerSchema.extend({ type: z.literal('runUpsert'), payload: recordedRunPayloadSchema }),
  headerSchema.extend({ type: z.literal('ack'), payload: z.object({ installId: idSchema }) }),
  headerSchema.extend({ type: z.literal('liveTick'), payload: liveTickPayloadSchema }),
  headerSchema.extend({ type: z.literal('liveEnd'), payload: emptyPayloadSchema }),
]);

export type MessageHeader = z.infer<typeof headerSchema>;
export type MessageToWatch = z.infer<typeof messageToWatchSchema>;
export type MessageToPhone = z.infer<typeof messageToPhoneSchema>;
export type SyncMessage = MessageToWatch | MessageToPhone;

export type ToWatch<Type extends MessageToWatch['type']> = Extract<MessageToWatch, { type: Type }>;
export type ToPhone<Type extends MessageToPhone['type']> = Extract<MessageToPhone, { type: Type }>;
export type PayloadToWatch<Type extends MessageToWatch['type']> = ToWatch<Type>['payload'];

export function encodeMessage(message: SyncMessage): string {
  return JSON.stringify({ version: PROTOCOL_VERSION, ...message });
}

/** Throws when json is malformed, or has a version or type that schema does not define. */
export function decodeMessage<Message>(json: string, schema: z.ZodType<Message>): Message {
  const value: unknown = JSON.parse(json);
  versionSchema.parse(value);
  return schema.parse(value);
}
