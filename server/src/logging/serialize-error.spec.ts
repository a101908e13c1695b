import { expect, it } from 'vitest';
import { serializeError } from './serialize-error.js';

it('omits the messages of an error and its cause', () => {
  const error = new Error('params:\n    at 81.4', { cause: new Error('member@example.com') });

  expect(JSON.stringify(serializeError(error))).not.toMatch(/at 81\.4|member@/);
});

it('keeps the code of the cause', () => {
  const error = new Error('failed', { cause: Object.assign(new Error(), { code: '23505' }) });

  expect(serializeError(error).cause.code).toBe('23505');
});
