const MAX_REPORTED_COUNT = 50;

/** A fault in the input files. Each problem starts with its file, and its line if it has one. */
export class InputError extends Error {
  constructor(problems: string[]) {
    const omittedCount = problems.length - MAX_REPORTED_COUNT;
    const lines = problems.slice(0, MAX_REPORTED_COUNT);
    super([...lines, ...(omittedCount > 0 ? [`and ${omittedCount} more`] : [])].join('\n'));
  }
}

/** Runs parse, which decodes the file at path, and reports its failure as an InputError. */
export function parseInput<Result>(path: string, parse: () => Result): Result {
  try {
    return parse();
  } catch (error) {
    throw new InputError([`${path}: ${String(error)}`]);
  }
}
