import { resolve } from 'node:path';
import { InputError } from '../InputError';

/** Calls command with the DIRECTORY argument, and prints an InputError without its stack trace. */
export function runCommand(command: (directory: string) => void, defaultDirectory?: string): void {
  const [directory = defaultDirectory, ...extraArguments] = process.argv.slice(2);
  try {
    if (!directory || extraArguments.length > 0)
      throw new InputError(['Expected one argument: DIRECTORY']);
    command(resolve(process.env.INIT_CWD ?? '.', directory));
  } catch (error) {
    if (!(error instanceof InputError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
