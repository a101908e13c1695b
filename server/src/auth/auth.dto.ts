import { z } from 'zod';
import type { Destination } from '../codes/code-sender.js';
import { phoneNumberSchema } from '../telephony/phone-number.js';

function removeWhitespace(text: string): string {
  return text.replaceAll(/\s/g, '');
}

const addressSchema = z.object({
  email: z.string().max(254).overwrite(removeWhitespace).toLowerCase().check(z.email()).optional(),
  phone: phoneNumberSchema.optional(),
});

function toDestination(
  { email, phone }: z.infer<typeof addressSchema>,
  context: z.RefinementCtx,
): Destination {
  if (email && !phone) return { type: 'email', address: email };
  if (phone && !email) return { type: 'phone', address: phone };
  context.addIssue({ code: 'custom', path: ['email'], message: 'Provide either email or phone' });
  return z.NEVER;
}

export const codeSchema = z
  .string()
  .overwrite(removeWhitespace)
  .regex(/^\d{6}$/, 'Must be six digits');

export const requestCodeSchema = addressSchema.transform(toDestination);

export const verifyCodeSchema = addressSchema
  .extend({ code: codeSchema })
  .transform((body, context) => ({ destination: toDestination(body, context), code: body.code }));
export type VerifyCode = z.infer<typeof verifyCodeSchema>;

export const refreshSessionSchema = z.object({ refreshToken: z.string().max(200) });
export type RefreshSession = z.infer<typeof refreshSessionSchema>;

export const tokensSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string() })
  .meta({ id: 'Tokens' });
export type Tokens = z.infer<typeof tokensSchema>;
