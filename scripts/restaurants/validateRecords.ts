import type { z } from 'zod';
import { InputError } from './InputError';

interface SourceRecord {
  lineNumber: number;
  value: unknown;
}

/** Returns the parsed records, or throws an InputError that lists every invalid one. */
export function validateRecords<Output>(
  path: string,
  records: SourceRecord[],
  schema: z.ZodType<Output>,
): Output[] {
  const outputs: Output[] = [];
  const problems: string[] = [];
  for (const { lineNumber, value } of records) {
    const result = schema.safeParse(value, { reportInput: true });
    if (result.success) outputs.push(result.data);
    for (const issue of result.error?.issues ?? []) {
      const isScalar = typeof issue.input === 'string' || typeof issue.input === 'number';
      const field = issue.path.join('.') + (isScalar ? ` ${JSON.stringify(issue.input)}` : '');
      problems.push(`${path}:${lineNumber}: ${field}: ${issue.message}`);
    }
  }
  if (problems.length > 0) throw new InputError(problems);
  return outputs;
}
