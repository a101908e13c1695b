import { describe, expect, it } from 'vitest';
import { startTestServer } from '../../test/support/test-server.js';

const { createAccount, createUser } = await startTestServer();

describe('GET /usernames/:username', () => {
  it('reports a name that differs only in letter case as already_exists', async () => {
    await createUser({ username: 'trail_runner' });
    const account = await createAccount();

    expect((await account.get('/usernames/Trail_Runner')).body.reasonCode).toBe('already_exists');
  });

  it("accepts the member's own name", async () => {
    const user = await createUser({ username: 'own_name' });

    expect((await user.get('/usernames/own_name')).body.reasonCode).toBeNull();
  });
});

describe('PATCH /me', () => {
  it('changes only the given fields', async () => {
    const user = await createUser({ heightCm: 180 });

    await user.patch('/me', { unit: 'lb' });

    expect((await user.get('/me')).body).toMatchObject({ unit: 'lb', heightCm: 180 });
  });

  it('does not change the plan', async () => {
    const user = await createUser({ plan: 'free' });

    expect((await user.patch('/me', { plan: 'pro' })).body.plan).toBe('free');
  });
});
