import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { buildForecast, buildGoal, buildQuota, buildUser } from '../../../../test/support/builders';
import { buildErrorResponse } from '../../../../test/support/mockApi';
import { pressButton, renderApp } from '../../../../test/support/renderApp';

const REACHED_HOME = {
  goal: buildGoal({ status: 'reached', isCelebrationDue: true }),
  forecast: buildForecast({ status: 'reached', goalDate: '2027-01-05' }),
};

it.each([
  ['the goal date', {}, 'March 11'],
  ['the probability in steps of 5%', {}, '70 %'],
  ['weights in pounds', { user: buildUser({ unit: 'lb' }) }, 'Trend 180.6 lb · down 1.0 lb a week'],
  ['the empty state', { forecast: null }, 'Add another weigh-in to see your forecast.'],
  [
    '"Not on track"',
    { forecast: buildForecast({ status: 'not_on_track', goalDate: null }) },
    'Not on track',
  ],
  [
    'the distance from a maintained weight',
    {
      goal: buildGoal({ type: 'maintain', targetWeightKg: 80.5, toleranceKg: 1 }),
      forecast: buildForecast({ status: 'out_of_range', goalDate: null }),
    },
    '1.4 kg above',
  ],
  [
    'the logs left on a free account',
    { quota: buildQuota({ used: 1 }) },
    '2 of 3 free logs left this week',
  ],
  [
    'the next step of an insight',
    {
      insight: {
        code: 'plateau',
        tone: 'warning',
        trendKg: 81.9,
        dayCount: 21,
        adjustmentKcal: -150,
      },
    },
    'Try about 150 kcal less a day.',
  ],
  [
    'that a forecast without recent weigh-ins is out of date',
    { insight: { code: 'stale_weigh_ins', tone: 'neutral', dayCount: 21 } },
    'Out of date',
  ],
  [
    'no pace for a level line that misses the goal',
    { forecast: buildForecast({ status: 'not_on_track', goalDate: null, trendKgPerWeek: 0 }) },
    /no steady pace yet/,
  ],
  [
    'that the pace is capped',
    { goal: buildGoal({ isPaceCapped: true }) },
    /fastest safe pace, which gets you there on March 14/,
  ],
])('shows %s', async (_description, home, expectedText) => {
  renderApp({ home });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('records that the celebration was shown', async () => {
  const { api } = renderApp({ home: REACHED_HOME });

  await screen.findByText('You did it');

  await waitFor(() => expect(api.listRequests('POST /goals/current/celebration')).toHaveLength(1));
});

it('starts maintenance after a reached goal', async () => {
  const { api } = renderApp({ home: REACHED_HOME, handlers: { 'POST /goals': {} } });

  await pressButton('Maintain this weight');

  await waitFor(() =>
    expect(api.listRequests('POST /goals')).toMatchObject([{ body: { isMaintenance: true } }]),
  );
});

it("sends the phone's time zone when the server has another", async () => {
  const { api } = renderApp({ home: { user: buildUser({ timeZone: 'Asia/Tokyo' }) } });

  await waitFor(() =>
    expect(api.listRequests('PATCH /me')).toMatchObject([{ body: { timeZone: 'UTC' } }]),
  );
});

it('offers Retry when the first load fails', async () => {
  renderApp({ handlers: { 'GET /home': buildErrorResponse(500, 'internal_error') } });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('reloads when it is pulled to refresh', async () => {
  const { api } = renderApp();
  await screen.findByText('March 11');

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  await waitFor(() => expect(api.listRequests('GET /home')).toHaveLength(2));
});

it('paints from the cache before any request returns', async () => {
  const { services } = renderApp();
  await waitFor(() =>
    expect(services.storage.openStore('member-account-1').getString('queryCache')).toContain(
      '2027-03-11',
    ),
  );
  screen.unmount();

  renderApp({ services, handlers: { 'GET /home': () => new Promise(() => {}) } });

  expect(await screen.findByText('March 11')).toBeOnTheScreen();
});
