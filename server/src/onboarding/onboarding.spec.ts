import { describe, expect, it } from 'vitest';
import { buildOnboarding } from '../../test/support/builders.js';
import { startTestServer } from '../../test/support/test-server.js';

const { createAccount } = await startTestServer();

describe('POST /onboarding', () => {
  it('stores the current weight as the only weigh-in', async () => {
    const account = await createAccount();

    await account.post('/onboarding', buildOnboarding({ weightKg: 82.4 }));

    expect((await account.get('/weigh-ins')).body.items).toMatchObject([{ weightKg: 82.4 }]);
  });

  it('starts on the free plan with no quota used', async () => {
    const account = await createAccount();

    await account.post('/onboarding', buildOnboarding({ plan: 'pro' }));

    expect((await account.get('/quota')).body).toMatchObject({ used: 0, limit: 3 });
  });

  it('has no second effect when repeated', async () => {
    const account = await createAccount();
    const onboarding = buildOnboarding();
    const first = await account.post('/onboarding', onboarding);

    const second = await account.post('/onboarding', onboarding);

    expect(second.body).toEqual(first.body);
    expect((await account.get('/weigh-ins')).body.items).toHaveLength(1);
  });

  it('stores nothing when the goal is refused', async () => {
    const account = await createAccount();

    await account.post('/onboarding', buildOnboarding({ targetWeightKg: 50 }));

    expect((await account.get('/me')).body.code).toBe('onboarding_required');
  });

  it('gives a username to one of two concurrent accounts', async () => {
    const accounts = [await createAccount(), await createAccount()];
    const onboarding = buildOnboarding();

    const responses = await Promise.all(
      accounts.map((account) => account.post('/onboarding', onboarding)),
    );

    expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([201, 400]));
  });

  it.each([
    ['username', 'ab', 'too_short'],
    ['birthDate', '2009-01-07', 'under_age'],
    ['heightCm', 99, 'invalid_value'],
    ['weightKg', 351, 'invalid_value'],
    ['targetWeightKg', 56, 'below_healthy_bmi'],
    ['timeZone', 'Mars/Olympus', 'invalid_value'],
  ])('refuses %s = %s as %s', async (path, value, code) => {
    const account = await createAccount();

    const response = await account.post('/onboarding', buildOnboarding({ [path]: value }));

    expect(response.body.issues).toMatchObject([{ path, code }]);
  });
});

describe('POST /onboarding/validation', () => {
  it('reports an issue in a partial profile', async () => {
    const account = await createAccount();

    const response = await account.post('/onboarding/validation', {
      birthDate: '2015-01-01',
      timeZone: 'UTC',
    });

    expect(response.body.issues).toMatchObject([{ code: 'under_age', limit: 18 }]);
  });
});
