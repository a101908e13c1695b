import { addHours } from 'date-fns/addHours';
import { describe, expect, it } from 'vitest';
import { TEST_START_TIME } from '../support/builders.js';
import { startTestServer } from '../support/test-server.js';
import { OPERATIONS, PRIVATE_OPERATIONS } from './operations.js';
import { sendInput } from './sample-inputs.js';

const { anonymous, clock, createUser } = await startTestServer();

it('has no public route other than the expected ones', () => {
  const publicNames = OPERATIONS.filter(({ isPublic }) => isPublic).map(({ name }) => name);

  expect(new Set(publicNames)).toEqual(
    new Set([
      'POST /auth/code',
      'POST /auth/verify',
      'POST /auth/refresh',
      'GET /capabilities',
      'GET /livez',
      'GET /readyz',
    ]),
  );
});

it("keeps a member's data out of HTTP caches", async () => {
  const user = await createUser();

  expect((await user.get('/home')).headers.get('cache-control')).toBe('no-store');
});

describe.each(PRIVATE_OPERATIONS)('$name', (operation) => {
  it('refuses a missing token', async () => {
    expect((await sendInput(anonymous, operation)).status).toBe(401);
  });

  it('refuses an expired token', async () => {
    const user = await createUser();
    clock.setTime(addHours(TEST_START_TIME, 2));

    expect((await sendInput(user, operation)).status).toBe(401);
  });

  it('refuses a revoked token', async () => {
    const user = await createUser();
    await user.post('/auth/logout');

    expect((await sendInput(user, operation)).status).toBe(401);
  });
});
