import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildQuota, TEST_TIME } from '../../../../test/support/builders';
import { createTestServices } from '../../../../test/support/createTestServices';
import { getCurrentRouteName, pressButton, renderScreen } from '../../../../test/support/renderApp';

const BURGER = { name: 'Burger', serving: null, kcal: 900, proteinG: 40, carbsG: 50, fatG: 60 };
const FRIES = { name: 'Fries', serving: 'Small', kcal: 230, proteinG: null, carbsG: 31, fatG: 11 };
const LOG_BURGER = 'Log Burger, about 900 kcal';
const LOG_FRIES = 'Log Fries, Small, about 230 kcal';

function createServices() {
  const restaurants = {
    getManifest: () => ({
      chains: [{ id: 'grill', name: 'Grill', itemCount: 2 }],
      menuYears: [2024],
    }),
    getMenu: () => [
      { name: 'Mains', items: [BURGER] },
      { name: 'Sides', items: [FRIES] },
    ],
    findPlacesWithin: () => [],
  };
  const clock = { now: () => new Date(TEST_TIME), getTimeZone: () => 'UTC' };
  return createTestServices({ clock, restaurants });
}

function renderMenu(options = {}) {
  return renderScreen('RestaurantMenu', {
    params: { chainId: 'grill' },
    services: createServices(),
    ...options,
  });
}

function listItemLabels() {
  return [LOG_BURGER, LOG_FRIES].filter((name) => screen.queryByRole('button', { name }));
}

describe('Menu view', () => {
  it('searches the menu', async () => {
    await renderMenu();

    fireEvent.changeText(screen.getByLabelText('Search the menu'), 'burg');

    expect(listItemLabels()).toEqual([LOG_BURGER]);
  });

  it('filters by category', async () => {
    await renderMenu();

    await userEvent.press(screen.getByRole('radio', { name: 'Sides' }));

    expect(listItemLabels()).toEqual([LOG_FRIES]);
  });

  it('filters by the 740 kcal that are left today', async () => {
    await renderMenu();

    await userEvent.press(screen.getByRole('switch', { name: 'Fits what is left today' }));

    expect(listItemLabels()).toEqual([LOG_FRIES]);
  });

  it('sends a tapped item as a restaurant meal', async () => {
    const { api } = await renderMenu();

    await pressButton(LOG_FRIES);

    await waitFor(() => expect(api.listRequests('POST /meals')).not.toEqual([]));
    expect(api.listRequests('POST /meals')[0].body).toMatchObject({
      method: 'restaurant',
      items: [{ name: 'Fries', portion: 'Small', kcal: 230, proteinG: null }],
    });
  });

  it('subtracts a double-tapped item once from what is left', async () => {
    await renderMenu();

    fireEvent.press(screen.getByLabelText(LOG_FRIES));
    fireEvent.press(screen.getByLabelText(LOG_FRIES));

    expect(screen.getByText('510 kcal left')).toBeOnTheScreen();
  });

  it('removes the queued meal on Undo', async () => {
    await renderMenu();
    await pressButton(LOG_FRIES);

    // A toast renders its content twice, the second time to measure it.
    await userEvent.press(screen.getAllByText('Undo')[0]);

    expect(screen.getByText('740 kcal left')).toBeOnTheScreen();
  });

  it('opens the Paywall and queues nothing at the quota limit', async () => {
    await renderMenu({ home: { quota: buildQuota({ used: 3 }) } });

    await pressButton(LOG_FRIES);

    expect(getCurrentRouteName()).toBe('Paywall');
    expect(screen.getByText('740 kcal left', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('offers Menu scan for a chain that is not in the dataset', async () => {
    await renderMenu({ params: { chainId: 'removed' } });

    await pressButton('Scan a menu');

    expect(getCurrentRouteName()).toBe('LogMeal');
  });

  it('opens from the chain list', async () => {
    await renderScreen('ChainList', { services: createServices() });

    await pressButton(/Grill/);

    expect(listItemLabels()).toEqual([LOG_BURGER, LOG_FRIES]);
  });
});
