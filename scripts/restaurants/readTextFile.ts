import { readFileSync } from 'node:fs';
import { TextDecoder } from 'node:util';
import { parseInput } from './InputError';

/** Reads UTF-8, without its byte order mark. Any other encoding is an InputError. */
export function readTextFile(path: string): string {
  return parseInput(path, () =>
    new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(path)),
  );
}
