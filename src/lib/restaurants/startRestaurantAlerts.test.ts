import { openActiveMemberStore, setActiveAccountId } from '@/lib/memberStore';
import { createFakeLocation, START_POSITION } from '../../../dev/standIns/fakeLocation';
import { createFakeNotifications } from '../../../dev/standIns/fakeNotifications';
import { createFakeRestaurants, FICTIONAL_PLACES } from '../../../dev/standIns/fakeRestaurants';
import { createMemoryStorage } from '../../../test/support/memoryStorage';
import { buildPlace, offsetNorth } from '../../../test/support/restaurantBuilders';
import {
  storedIsEnabled,
  storedMutedPlaces,
  storedSavedPlaces,
  storedUnsentAlerts,
} from './alertStorage';
import { refreshRestaurantAlerts, startRestaurantAlerts } from './startRestaurantAlerts';

const { chain: CHAIN } = FICTIONAL_PLACES;

function createPermission(status) {
  return { getStatus: async () => status };
}

async function startEngine({
  storage = createMemoryStorage(),
  startTime = '2027-01-06T12:00:00Z',
  locationStatus = 'granted',
  savedPlaces = [],
} = {}) {
  let nowMs = Date.parse(startTime);
  const clock = { now: () => new Date(nowMs), getTimeZone: () => 'America/Chicago' };
  const location = createFakeLocation(createPermission(locationStatus), clock);
  const notifications = createFakeNotifications(createPermission('granted'));
  const services = {
    clock,
    storage,
    location,
    notifications,
    restaurants: createFakeRestaurants(),
  };
  setActiveAccountId(storage, 'member');
  const store = openActiveMemberStore(storage);
  storedSavedPlaces.updateValue(store, () => savedPlaces);
  startRestaurantAlerts(services);
  await refreshRestaurantAlerts(services);

  return {
    ...services,
    store,
    listTitles: () => notifications.listDelivered().map(({ title }) => title),
    async simulateStay(position, minuteCount) {
      for (let minute = 0; minute < minuteCount; minute++) {
        nowMs += 60_000;
        await location.simulateStay(position, 60_000);
      }
    },
  };
}

describe('restaurant alerts', () => {
  it('fires once for a stay of 4 minutes', async () => {
    const engine = await startEngine();

    await engine.simulateStay(CHAIN, 4);

    expect(engine.listTitles()).toEqual(['At Chipotle?']);
  });

  it('keeps a record with no coordinates for the server', async () => {
    const engine = await startEngine();

    await engine.simulateStay(CHAIN, 4);

    expect(storedUnsentAlerts.readValue(engine.store)).toEqual([
      {
        id: expect.any(String),
        placeId: CHAIN.id,
        chainId: 'chipotle',
        firedAt: '2027-01-06T12:03:00.000Z',
      },
    ]);
  });

  it.each([
    ['the same local day', '2027-01-07T05:00:00Z', 0],
    ['the next local day', '2027-01-07T06:00:00Z', 1],
  ])('applies the daily limit after a restart on %s', async (_name, startTime, expectedCount) => {
    const firstRun = await startEngine();
    await firstRun.simulateStay(CHAIN, 4);

    const secondRun = await startEngine({ storage: firstRun.storage, startTime });
    await secondRun.simulateStay(CHAIN, 4);

    expect(secondRun.listTitles()).toHaveLength(expectedCount);
  });

  it('fires for a saved place outside the first boundary', async () => {
    const engine = await startEngine({ savedPlaces: [buildPlace()] });

    await engine.simulateStay(buildPlace(), 4);

    expect(engine.listTitles()).toEqual(['At Diner?']);
  });

  it.each([
    ['the setting is off', ({ store }) => storedIsEnabled.updateValue(store, () => false)],
    ['the place is muted', ({ store }) => storedMutedPlaces.updateValue(store, () => [CHAIN])],
    ['location services are off', ({ location }) => location.setServicesEnabled(false)],
    ['the member has signed out', ({ storage }) => setActiveAccountId(storage, null)],
  ])('does not fire when %s', async (_name, applyCondition) => {
    const engine = await startEngine();
    applyCondition(engine);

    await engine.simulateStay(CHAIN, 4);

    expect(engine.listTitles()).toEqual([]);
  });

  it('does not fire without location permission', async () => {
    const engine = await startEngine({ locationStatus: 'denied' });

    await engine.simulateStay(CHAIN, 4);

    expect(engine.listTitles()).toEqual([]);
  });
});

describe('location updates', () => {
  it.each([
    ['run during a stay', CHAIN, 2, true],
    ['stop after an alert', CHAIN, 4, false],
    ['stay off away from restaurants', START_POSITION, 2, false],
    ['run 100 m from a restaurant', offsetNorth(100), 9, true],
    ['time out 100 m from a restaurant', offsetNorth(100), 12, false],
  ])('%s', async (_name, position, minuteCount, expected) => {
    const engine = await startEngine({ savedPlaces: [buildPlace()] });

    await engine.simulateStay(position, minuteCount);

    expect(engine.location.isUpdating()).toBe(expected);
  });
});
