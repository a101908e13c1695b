import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import {
  refreshRestaurantAlerts,
  startRestaurantAlerts,
} from '@/lib/restaurants/startRestaurantAlerts';
import { getPermissionSetting } from '../../../../dev/standIns/fakePermission';
import { FICTIONAL_PLACES } from '../../../../dev/standIns/fakeRestaurants';
import { createTestServices } from '../../../../test/support/createTestServices';
import { pressButton, renderApp, renderScreen } from '../../../../test/support/renderApp';

function createServices(permissionStatus = 'granted') {
  const services = createTestServices();
  getPermissionSetting('location', 'status').set(permissionStatus);
  getPermissionSetting('notifications', 'status').set(permissionStatus);
  startRestaurantAlerts(services);
  return services;
}

async function renderSettings(permissionStatus?) {
  const { services } = await renderScreen('RestaurantAlerts', {
    services: createServices(permissionStatus),
  });
  return services;
}

/** Resolves to the delivered notifications. */
async function simulateVisit({ location, notifications }) {
  await act(() => location.simulateStay(FICTIONAL_PLACES.chain, 240_000));
  return notifications.listDelivered();
}

function toggleAlerts() {
  return userEvent.press(screen.getByRole('switch', { name: 'Alert me at restaurants' }));
}

describe('Restaurant alerts settings', () => {
  it('requests no permission when the disclosure is declined', async () => {
    const { location } = await renderSettings('undetermined');

    await toggleAlerts();
    await pressButton('Cancel');

    expect(await location.permission.getStatus()).toBe('undetermined');
  });

  it('starts alerts when the disclosure is accepted', async () => {
    const services = await renderSettings('undetermined');

    await toggleAlerts();
    await pressButton('Continue');

    expect(await simulateVisit(services)).toHaveLength(1);
    expect(screen.queryByText(/^Alerts (need|work only)/)).toBeNull();
  });

  it('stops alerts when switched off', async () => {
    const services = await renderSettings();

    await toggleAlerts();

    expect(await simulateVisit(services)).toEqual([]);
  });

  it('points to the system settings when location is blocked', async () => {
    await renderSettings('blocked');

    expect(await screen.findByRole('button', { name: 'Open phone settings' })).toBeOnTheScreen();
  });

  it('mutes the place of a recent alert', async () => {
    await simulateVisit(await renderSettings());

    await pressButton('Mute alerts for Chipotle');

    expect(screen.getByRole('button', { name: 'Unmute alerts for Chipotle' })).toBeOnTheScreen();
  });
});

describe('Save this restaurant', () => {
  async function submitName(name) {
    await pressButton(/Save this restaurant/);
    fireEvent.changeText(await screen.findByLabelText('Restaurant name'), name);
    await pressButton('Save at my location');
  }

  it('saves a typed chain name as that chain', async () => {
    await renderSettings();

    await submitName(' mcdonalds ');

    expect(await screen.findByRole('button', { name: "Remove McDonald's" })).toBeOnTheScreen();
  });

  it('requires a name', async () => {
    await renderSettings();

    await submitName('  ');

    expect(screen.getByText('Enter a name or choose a chain.')).toBeOnTheScreen();
  });

  it('keeps the name when there is no fix', async () => {
    (await renderSettings()).location.setServicesEnabled(false);

    await submitName('Diner');

    expect(await screen.findByText(/Check that location is on/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Diner')).toBeOnTheScreen();
  });
});

describe('an alert that fired while the app was closed', () => {
  async function fireBackgroundAlert() {
    const services = createServices();
    await refreshRestaurantAlerts(services);
    const [notification] = await simulateVisit(services);
    return { services, notification };
  }

  it("opens the chain's menu when its tap launches the app", async () => {
    const { services, notification } = await fireBackgroundAlert();
    services.notifications.tapNotification(notification);

    renderApp({ services });

    expect(await screen.findByRole('heading', { name: 'Chipotle' })).toBeOnTheScreen();
  });

  it('is sent to the server at the next launch', async () => {
    const { services } = await fireBackgroundAlert();

    const { api } = renderApp({ services, handlers: { 'POST /restaurant-alerts': {} } });

    await waitFor(() => expect(api.listRequests('POST /restaurant-alerts')).toHaveLength(1));
  });
});
