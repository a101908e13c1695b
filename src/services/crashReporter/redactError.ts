const STACK_FRAME_PATTERN = /^\s+at /;

/**
 * Returns an error with only the name and stack frames of thrownValue. Messages and other
 * properties are dropped because they can contain health data, message text or tokens.
 */
export function redactError(thrownValue: unknown): Error {
  if (!(thrownValue instanceof Error)) return new Error(`Thrown ${typeof thrownValue}`);

  const { name, message, stack = '' } = thrownValue;
  // The stack starts with the message, whose own lines can look like frames.
  const frames = stack
    .split('\n')
    .slice(message.split('\n').length)
    .filter((line) => STACK_FRAME_PATTERN.test(line));
  return Object.assign(new Error(name), { name, stack: [name, ...frames].join('\n') });
}
