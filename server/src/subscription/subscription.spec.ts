import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { buildMeal } from '../../test/support/builders.js';
import { startTestServer } from '../../test/support/test-server.js';
import { PurchaseVerifier } from './purchase-verifier.js';
import { SubscriptionService } from './subscription.service.js';

const { app, createUser } = await startTestServer();

const buildRenewingPurchase = () => ({ receipt: `fake-receipt:${randomUUID()}` });
const buildEndingPurchase = (endDate) => ({ receipt: `fake-receipt:${randomUUID()}:${endDate}` });
const getPlan = async (user) => (await user.get('/subscription')).body.plan;

async function verifyPurchasesAt(user, instant) {
  await user.setTime(instant);
  await app.get(SubscriptionService).verifyExpiredPurchases();
}

describe('POST /subscription', () => {
  it('removes the log limit', async () => {
    const user = await createUser({ plan: 'free', usedLogCount: 3 });

    await user.post('/subscription', buildRenewingPurchase());

    expect((await user.post('/meals', buildMeal())).status).toBe(201);
  });

  it.each([
    ['unknown', { receipt: 'not-a-receipt' }],
    ['expired', buildEndingPurchase('2026-12-31')],
  ])('refuses an %s receipt', async (_description, purchase) => {
    const user = await createUser({ plan: 'free' });

    const response = await user.post('/subscription', purchase);

    expect(response.body.code).toBe('invalid_receipt');
    expect(await getPlan(user)).toBe('free');
  });

  it('accepts the same receipt again from its owner', async () => {
    const user = await createUser({ plan: 'free' });
    const purchase = buildEndingPurchase('2027-02-06');
    await user.post('/subscription', purchase);

    const response = await user.post('/subscription', purchase);

    expect(response.body).toEqual({ plan: 'pro', expiresAt: '2027-02-06T00:00:00.000Z' });
  });

  it('grants Pro to one of two accounts that send the same receipt concurrently', async () => {
    const users = [await createUser({ plan: 'free' }), await createUser({ plan: 'free' })];
    const purchase = buildRenewingPurchase();

    const responses = await Promise.all(users.map((user) => user.post('/subscription', purchase)));

    expect(responses.map(({ body }) => body.code)).toContain('purchase_in_use');
    expect(new Set(await Promise.all(users.map(getPlan)))).toEqual(new Set(['free', 'pro']));
  });
});

describe('PATCH /me', () => {
  it('cannot set the plan', async () => {
    const user = await createUser({ plan: 'free' });

    await user.patch('/me', { plan: 'pro', unit: 'lb' });

    expect(await getPlan(user)).toBe('free');
  });
});

describe('an expired purchase', () => {
  it('returns the account to the free plan', async () => {
    const user = await createUser({ plan: 'free' });
    await user.post('/subscription', buildEndingPurchase('2027-02-06'));

    await verifyPurchasesAt(user, '2027-02-06T00:01:00Z');

    expect((await user.get('/subscription')).body).toEqual({ plan: 'free', expiresAt: null });
  });

  it('leaves the history in place', async () => {
    const user = await createUser({ plan: 'free' });
    await user.post('/subscription', buildEndingPurchase('2027-02-06'));
    for (let count = 0; count < 5; count++) await user.post('/meals', buildMeal());

    await verifyPurchasesAt(user, '2027-02-06T00:01:00Z');

    expect((await user.get('/meals')).body.items).toHaveLength(5);
  });

  it('is extended when the store has renewed it', async () => {
    const user = await createUser({ plan: 'free' });
    await user.post('/subscription', buildRenewingPurchase());

    await verifyPurchasesAt(user, '2028-01-07T00:00:00Z');

    expect((await user.get('/subscription')).body).toEqual({
      plan: 'pro',
      expiresAt: expect.stringContaining('2029-01-07'),
    });
  });

  it('keeps Pro when the account has another active purchase', async () => {
    const user = await createUser({ plan: 'free' });
    await user.post('/subscription', buildEndingPurchase('2027-02-06'));
    await user.post('/subscription', buildEndingPurchase('2027-06-01'));

    await verifyPurchasesAt(user, '2027-02-06T00:01:00Z');

    expect(await getPlan(user)).toBe('pro');
  });

  it('keeps Pro while the store is unreachable', async () => {
    const user = await createUser({ plan: 'free' });
    await user.post('/subscription', buildEndingPurchase('2027-02-06'));
    const verifyReceipt = vi.spyOn(app.get(PurchaseVerifier), 'verifyReceipt');
    verifyReceipt.mockRejectedValue(new Error('Store timeout'));
    onTestFinished(() => verifyReceipt.mockRestore());

    await verifyPurchasesAt(user, '2027-02-06T00:01:00Z');

    expect(await getPlan(user)).toBe('pro');
  });
});
