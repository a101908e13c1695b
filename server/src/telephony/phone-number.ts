import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';

/** Accepts a number in international format, with any usual punctuation, and yields E.164. */
export const phoneNumberSchema = z
  .string()
  .max(40)
  .transform((text, context) => {
    const phoneNumber = parsePhoneNumberFromString(text.trim().replace(/^00/, '+'));
    if (phoneNumber?.isValid()) return String(phoneNumber.number);
    context.addIssue('Must be a phone number in international format, such as +12025550123');
    return z.NEVER;
  });
