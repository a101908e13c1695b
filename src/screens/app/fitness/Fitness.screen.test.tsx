import { focusManager } from '@tanstack/react-query';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { HealthError } from '@/services/health/HealthError';
import { getPermissionSetting } from '../../../../dev/standIns/fakePermission';
import { buildDailyWeighIns } from '../../../../dev/standIns/healthSamples';
import { TODAY } from '../../../../test/support/builders';
import { createTestServices } from '../../../../test/support/createTestServices';
import { pressButton, renderScreen } from '../../../../test/support/renderApp';

const EMPTY_WEEK = {
  steps: [{ date: TODAY, count: null }],
  averageStepCount: null,
  stepSource: null,
  workoutCount: 0,
  workoutDurationMin: 0,
};
const WEEK = {
  ...EMPTY_WEEK,
  steps: [
    { date: '2027-01-05', count: 9120 },
    { date: TODAY, count: 5014 },
  ],
  stepSource: { sourceApp: 'Health Connect', sourceIcon: 'health_connect' },
};
const RUN = {
  id: 'run-1',
  displayName: 'Outdoor run',
  category: 'run',
  sourceApp: 'Strava',
  sourceIcon: 'strava',
  start: '2027-01-06T07:00:00.000Z',
  timeZone: 'UTC',
  localDate: TODAY,
  durationMin: 31.6,
  kcal: 340,
};

function renderHealthScreen(routeName, { services, week = EMPTY_WEEK, workouts = [] } = {}) {
  return renderScreen(routeName, {
    services,
    params: routeName === 'Tabs' ? { screen: 'Fitness' } : undefined,
    handlers: {
      'GET /fitness': week,
      'GET /workouts': { items: workouts, nextCursor: null },
      'POST /health-sync': { changedWeighInCount: 1, flaggedWeighInCount: 0, skipped: [] },
    },
  });
}

function createServicesWithWeighIns(dayCount) {
  const services = createTestServices();
  services.health.writeRecords({
    weighIns: buildDailyWeighIns(80, dayCount, services.clock.now()),
  });
  return services;
}

describe('the Fitness tab', () => {
  it('shows a workout with its name, duration, kcal and source icon', async () => {
    await renderHealthScreen('Tabs', { workouts: [RUN] });

    expect(await screen.findByText('Outdoor run')).toBeOnTheScreen();
    expect(screen.getByText('32 min')).toBeOnTheScreen();
    expect(screen.getByText('340 kcal')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'Strava' })).toBeOnTheScreen();
  });

  it("replaces today's steps with those of a pressed bar", async () => {
    await renderHealthScreen('Tabs', { week: WEEK });
    await screen.findByText('5,014 steps today');

    await userEvent.press(screen.getByLabelText('Tuesday, 9,120 steps'));

    expect(screen.getByText('9,120 steps')).toBeOnTheScreen();
  });

  it('says that there is no activity after connecting to an empty health store', async () => {
    await renderHealthScreen('Tabs');

    await pressButton('Connect');

    expect(await screen.findByText('No recent activity')).toBeOnTheScreen();
  });

  it('offers the settings and manual entry after a denial', async () => {
    await renderHealthScreen('Tabs');
    getPermissionSetting('health', 'answer').set('blocked');

    await pressButton('Connect');

    expect(await screen.findByRole('button', { name: 'Open Health Connect' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Type in a weight' })).toBeOnTheScreen();
  });

  it('offers to install a missing Health Connect', async () => {
    const services = createTestServices();
    services.health.setAvailability('install_required');

    await renderHealthScreen('Tabs', { services });

    expect(await screen.findByRole('button', { name: 'Get Health Connect' })).toBeOnTheScreen();
  });
});

describe('the Connections screen', () => {
  it('reloads the forecast once for a five-year import', async () => {
    const { api } = await renderHealthScreen('Connections', {
      services: createServicesWithWeighIns(1826),
    });
    const initialCount = api.listRequests('GET /home').length;

    await pressButton('Connect');

    await screen.findByText(/Synced at/);
    await waitFor(() => expect(api.listRequests('GET /home')).toHaveLength(initialCount + 1));
  });

  it('uploads nothing before the member connects, although the system permission exists', async () => {
    const services = createServicesWithWeighIns(3);
    getPermissionSetting('health', 'status').set('granted');

    const { api } = await renderHealthScreen('Connections', { services });

    await screen.findByRole('button', { name: 'Connect' });
    expect(api.listRequests('POST /health-sync')).toEqual([]);
  });

  it('uploads nothing after Disconnect', async () => {
    const { api, services } = await renderHealthScreen('Connections');
    await pressButton('Connect');
    await pressButton('Disconnect Health Connect');
    await pressButton('Disconnect');

    services.health.writeRecords({ weighIns: buildDailyWeighIns(80, 1, services.clock.now()) });
    await act(async () => focusManager.onFocus());

    await screen.findByRole('button', { name: 'Connect' });
    expect(api.listRequests('POST /health-sync')).toEqual([]);
  });

  it('marks the record types that a partial permission leaves out', async () => {
    const { services } = await renderHealthScreen('Connections');
    services.health.setGrantedRecordTypes(['weighIns']);

    await pressButton('Connect');

    expect(await screen.findAllByText('No access')).toHaveLength(2);
  });

  it('completes a rate-limited sync on Retry', async () => {
    const { services } = await renderHealthScreen('Connections');
    jest
      .spyOn(services.health, 'readRecords')
      .mockRejectedValueOnce(new HealthError('rate_limited'));
    await pressButton('Connect');
    await screen.findByText(/Health Connect is busy/);

    await pressButton('Retry');

    expect(await screen.findByText(/Synced at/)).toBeOnTheScreen();
  });
});
