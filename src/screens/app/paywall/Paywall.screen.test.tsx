import { screen, waitFor } from '@testing-library/react-native';
import {
  billingOutcomeSetting,
  createFakeBilling,
  receiptSetting,
} from '../../../../dev/standIns/fakeBilling';
import { buildQuota } from '../../../../test/support/builders';
import { createTestServices } from '../../../../test/support/createTestServices';
import { buildErrorResponse, NO_RESPONSE } from '../../../../test/support/mockApi';
import { getCurrentRouteName, pressButton, renderScreen } from '../../../../test/support/renderApp';

const BUY_LABEL = 'Get Pro for $39.99 a year';

function renderPaywall({ handlers = {}, ...options } = {}) {
  return renderScreen('Paywall', {
    home: { quota: buildQuota({ used: 3 }) },
    handlers: {
      'GET /subscription': { plan: 'free' },
      'POST /subscription': { plan: 'pro' },
      ...handlers,
    },
    ...options,
  });
}

describe('a purchase', () => {
  it('leads back once the server has accepted its receipt', async () => {
    const { api } = await renderPaywall();

    await pressButton(BUY_LABEL);

    await waitFor(() => expect(getCurrentRouteName()).toBe('Home'));
    expect(api.listRequests('POST /subscription')).toMatchObject([
      { body: { receipt: receiptSetting.get() } },
    ]);
  });

  it.each([
    ['cancelled', 'Purchase cancelled'],
    ['failed', 'Purchase failed'],
  ])('says so when it is %s', async (outcome, message) => {
    await renderPaywall();
    billingOutcomeSetting.set(outcome);

    await pressButton(BUY_LABEL);

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('says so when it is slow', async () => {
    const billing = { ...createFakeBilling(), purchase: () => new Promise(() => {}) };
    await renderPaywall({ services: createTestServices({ billing }) });

    await pressButton(BUY_LABEL);

    expect(await screen.findByText('The store is slow')).toBeOnTheScreen();
  });

  it('is not made twice when the server was unreachable', async () => {
    const { api } = await renderPaywall({ handlers: { 'POST /subscription': NO_RESPONSE } });
    await pressButton(BUY_LABEL);
    await screen.findByText("Your purchase isn't active here yet");

    await pressButton(BUY_LABEL);

    const [firstRequest, secondRequest] = api.listRequests('POST /subscription');
    expect(secondRequest.body).toEqual(firstRequest.body);
  });
});

describe('Restore', () => {
  it('says when there is nothing to restore', async () => {
    await renderPaywall();

    await pressButton('Restore');

    expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
  });

  it('says when the purchase belongs to another account', async () => {
    await renderPaywall({
      handlers: { 'POST /subscription': buildErrorResponse(409, 'purchase_in_use') },
    });
    receiptSetting.set('fake-receipt:1');

    await pressButton('Restore');

    expect(await screen.findByText('Another account uses this purchase')).toBeOnTheScreen();
  });
});

describe('with no store adapter', () => {
  it('says that purchase is unavailable', async () => {
    await renderPaywall({ services: createTestServices({ billing: null }) });

    expect(await screen.findByText('Purchase is unavailable')).toBeOnTheScreen();
  });

  it('restores the plan from the server', async () => {
    await renderPaywall({
      services: createTestServices({ billing: null }),
      handlers: { 'GET /subscription': { plan: 'pro' } },
    });

    await pressButton('Restore');

    await waitFor(() => expect(getCurrentRouteName()).toBe('Home'));
  });
});
