import { describe, expect, it } from 'vitest';
import { createApiClient } from '../../test/support/api-client.js';
import { startTestServer } from '../../test/support/test-server.js';

const { anonymous, apiUrl, clock, createAccount, createUser } = await startTestServer();

function refreshSession({ refreshToken }) {
  return anonymous.post('/auth/refresh', { refreshToken });
}

function getUser({ accessToken }) {
  return createApiClient(apiUrl, accessToken).get('/me');
}

describe('AuthGuard', () => {
  it('refuses a request with no token', async () => {
    expect((await anonymous.get('/me')).status).toBe(401);
  });

  it('refuses an access token after one hour', async () => {
    const user = await createUser();
    clock.advanceTime(3_600_000);

    expect((await getUser(user)).status).toBe(401);
  });

  it('refuses an access token after logout', async () => {
    const user = await createUser();
    await user.post('/auth/logout');

    expect((await getUser(user)).status).toBe(401);
  });

  it('refuses an account that has not completed onboarding', async () => {
    expect((await getUser(await createAccount())).body.code).toBe('onboarding_required');
  });
});

describe('POST /auth/refresh', () => {
  it('replaces an expired access token', async () => {
    const user = await createUser();
    clock.advanceTime(3_600_000);

    const { body: tokens } = await refreshSession(user);

    expect((await getUser(tokens)).status).toBe(200);
  });

  it('keeps the session when a response was lost', async () => {
    const user = await createUser();
    await refreshSession(user);

    const { body: tokens } = await refreshSession(user);

    expect((await refreshSession(tokens)).status).toBe(200);
  });

  it('revokes the session when a superseded token is reused', async () => {
    const user = await createUser();
    const { body: secondTokens } = await refreshSession(user);
    const { body: thirdTokens } = await refreshSession(secondTokens);

    await refreshSession(user);

    expect((await getUser(thirdTokens)).status).toBe(401);
  });

  it('refuses a session after one year', async () => {
    const user = await createUser();
    clock.setTime('2028-01-07T00:00:00Z');

    expect((await refreshSession(user)).body.code).toBe('session_expired');
  });
});
