import { z } from 'zod';

const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i;

export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().min(1, 'Must not be empty').max(maxLength);
}

/** A number with a decimal point or a decimal comma, and no digit grouping. */
export function createDecimalSchema(min: number, max: number): z.ZodType<number, string> {
  return z
    .string()
    .overwrite((text) => text.replace('\u2212', '-'))
    .regex(DECIMAL_PATTERN, 'Must be a number')
    .transform((text) => Number(text.replace(',', '.')))
    .pipe(z.number().min(min).max(max));
}

/** Parses an empty field, NA or N/A as null. */
export function allowEmpty<Output>(
  schema: z.ZodType<Output, string>,
): z.ZodType<Output | null, string> {
  return z
    .string()
    .transform((text) => (/^(n\/?a)?$/i.test(text) ? null : text))
    .pipe(schema.nullable());
}

/** The only column whose values reach 1,000, and so the only one with digit grouping. */
export const kcalSchema = z
  .string()
  .refine(
    (text) => !/^[1-9]\d?\.\d{3}$/.test(text),
    'Is ambiguous; remove the thousands separator or a decimal place',
  )
  .transform((text) => text.replace(/^([1-9]\d?)[,. '](\d{3})(?!\d)/, '$1$2'))
  .pipe(createDecimalSchema(0, 20_000));

export function createChainIdSchema(chainIds: string[]): z.ZodString {
  const knownIds = new Set(chainIds);
  return z
    .string()
    .toLowerCase()
    .refine((id) => knownIds.has(id), 'Is not in chains.csv');
}

/** The returned schema remembers the ids that it has parsed, so use it for one file. */
export function createUniqueIdSchema(): z.ZodString {
  const seenIds = new Set<string>();
  return createTextSchema(100).refine((id) => {
    const isNew = !seenIds.has(id);
    seenIds.add(id);
    return isNew;
  }, 'Is already used by an earlier row');
}
