import { z } from 'zod';

const MAX_MESSAGE_LENGTH = 1600;

const providerIdSchema = z.string().regex(/^[\w-]{1,64}$/);
const addressSchema = z.string().regex(/^[ -~]{1,64}$/);
/** The sender cannot be shown a validation error, so unstorable characters are dropped. */
const messageTextSchema = z
  .string()
  .max(MAX_MESSAGE_LENGTH)
  .overwrite((text) => text.replaceAll('\0', '').toWellFormed().trim())
  .default('');

export const inboundMessageSchema = z.object({
  MessageSid: providerIdSchema,
  From: addressSchema,
  Body: messageTextSchema,
  OptOutType: z.string().optional(),
});
export type InboundMessage = z.infer<typeof inboundMessageSchema>;

export const messageStatusSchema = z.object({
  MessageSid: providerIdSchema,
  To: addressSchema,
  ErrorCode: z.coerce.number().optional(),
});
export type MessageStatus = z.infer<typeof messageStatusSchema>;

export const callAnswerSchema = z.object({ AnsweredBy: z.string().default('unknown') });
export type CallAnswer = z.infer<typeof callAnswerSchema>;

export const callInputSchema = z.object({
  SpeechResult: messageTextSchema,
  Digits: messageTextSchema,
});
export type CallInput = z.infer<typeof callInputSchema>;

export const callStepSchema = z.object({
  checkInId: z.uuid(),
  question: z.enum(['weight', 'meal']),
  attempt: z.coerce.number().int().min(1),
});
export type CallStep = z.infer<typeof callStepSchema>;
