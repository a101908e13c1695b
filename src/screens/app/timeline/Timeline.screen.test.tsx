import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { timeZoneSetting } from '../../../../dev/standIns/fakeClock';
import { airplaneModeSetting } from '../../../../dev/standIns/fakeNetwork';
import { buildQuota, buildUser, buildWeighIn } from '../../../../test/support/builders';
import { createTestServices } from '../../../../test/support/createTestServices';
import { buildErrorResponse } from '../../../../test/support/mockApi';
import { getCurrentRouteName, pressButton, renderScreen } from '../../../../test/support/renderApp';
import { buildMeal, buildPage, buildTimelineDay } from '../../../../test/support/timelineBuilders';

function renderTimeline(day, { handlers = {}, ...options } = {}) {
  return renderScreen('Tabs', {
    params: { screen: 'Timeline' },
    handlers: { 'GET /timeline': buildPage(buildTimelineDay(day)), ...handlers },
    ...options,
  });
}

async function selectView(name) {
  await userEvent.press(await screen.findByRole('tab', { name }));
}

async function repeatOatmeal() {
  await pressButton(/Oatmeal/);
  await pressButton('Log again');
}

describe('Days', () => {
  it('totals saved meals against the target, without drafts', async () => {
    await renderTimeline({ meals: [buildMeal({ kcal: 1310 }), buildMeal({ status: 'draft' })] });

    expect(await screen.findByText('1,310 of 2,050 kcal')).toBeOnTheScreen();
    expect(screen.getByText('Draft, not counted yet')).toBeOnTheScreen();
  });

  it('shows a Monday dinner in Berlin at its own time in Tokyo', async () => {
    const services = createTestServices();
    timeZoneSetting.set('Asia/Tokyo');
    const dinner = buildMeal({ eatenAt: '2027-01-04T19:00:00Z', timeZone: 'Europe/Berlin' });

    await renderTimeline({ date: '2027-01-04', meals: [dinner] }, { services });

    expect(await screen.findByText('Monday')).toBeOnTheScreen();
    expect(screen.getByText(/8:00\sPM/)).toBeOnTheScreen();
  });

  it("shows a weigh-in in the member's unit, with its source", async () => {
    const weighIn = buildWeighIn({ weightKg: 68.492, source: 'health', sourceApp: 'Withings' });

    await renderTimeline({ weighIns: [weighIn] }, { home: { user: buildUser({ unit: 'lb' }) } });

    expect(await screen.findByRole('button', { name: /Withings/ })).toHaveTextContent(/151\.0 lb/);
  });

  it('opens the review for a flagged weigh-in', async () => {
    await renderTimeline({ weighIns: [buildWeighIn({ status: 'pending_review' })] });

    await pressButton(/Needs your review/);

    expect(getCurrentRouteName()).toBe('WeighInReview');
  });

  it('restores a deleted meal on Undo', async () => {
    const { api } = await renderTimeline({ meals: [buildMeal()] });
    await pressButton(/Oatmeal/);
    await pressButton('Delete');
    expect(screen.queryByText('Oatmeal')).toBeNull();

    await userEvent.press(screen.getAllByText('Undo')[0]);

    expect(await screen.findByText('Oatmeal')).toBeOnTheScreen();
    expect(api.listRequests('DELETE /meals/:id')).toEqual([]);
  });

  it('adds a meal repeated offline to the total at once', async () => {
    await renderTimeline({ meals: [buildMeal({ kcal: 300 })] });
    await screen.findByText('Oatmeal');
    await act(async () => airplaneModeSetting.set(true));

    await repeatOatmeal();

    expect(await screen.findByText('600 of 2,050 kcal')).toBeOnTheScreen();
    expect(screen.getByText('Not synced yet')).toBeOnTheScreen();
  });

  it('opens the Paywall for a repeat at the free limit', async () => {
    await renderTimeline({ meals: [buildMeal()] }, { home: { quota: buildQuota({ used: 3 }) } });

    await repeatOatmeal();

    expect(getCurrentRouteName()).toBe('Paywall');
  });

  it('marks a day that looks incomplete as complete', async () => {
    const day = { date: '2027-01-05', meals: [buildMeal({ eatenAt: '2027-01-05T08:00:00Z' })] };
    const { api } = await renderTimeline(day, { handlers: { 'PUT /days/:date': null } });

    await pressButton(/Looks incomplete/);
    await userEvent.press(await screen.findByRole('radio', { name: "Yes, it's complete" }));

    expect(api.listRequests('PUT /days/2027-01-05')).toMatchObject([
      { body: { isComplete: true } },
    ]);
  });
});

describe('a refused log', () => {
  async function renderRefusedRepeat() {
    const refusal = buildErrorResponse(400, 'validation_failed', [{ code: 'future_date' }]);
    const result = await renderTimeline(
      { meals: [buildMeal()] },
      { handlers: { 'POST /meals': refusal } },
    );
    await repeatOatmeal();
    await screen.findByText(/Its time is in the future/);
    return result;
  }

  it("is reached from Home's notice, whichever view was open", async () => {
    await renderRefusedRepeat();
    await selectView('Weeks');
    await selectView('Home');

    await pressButton(/1 log needs attention/);

    expect(await screen.findByText('Needs attention')).toBeOnTheScreen();
  });

  it('is sent again on Retry', async () => {
    const { api } = await renderRefusedRepeat();

    await pressButton('Retry');

    expect(api.listRequests('POST /meals')).toHaveLength(2);
  });

  it('is removed once Discard is confirmed', async () => {
    await renderRefusedRepeat();

    await pressButton('Discard');
    await pressButton('Yes, discard it');

    await waitFor(() => expect(screen.queryByText('Needs attention')).toBeNull());
  });
});

describe('Weeks', () => {
  it('shows the averages, change and adherence', async () => {
    const week = {
      weekStart: '2027-01-04',
      averageWeightKg: 81.6,
      weightChangeKg: -0.42,
      averageIntakeKcal: 2100,
      completeDayCount: 3,
      adherence: 0.8,
      days: [buildTimelineDay()],
    };
    await renderTimeline({}, { handlers: { 'GET /timeline/weeks': buildPage(week) } });

    await selectView('Weeks');

    for (const text of ['81.6 kg', 'Down 0.4 kg', '2,100 kcal', '80% adherence']) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });
});

describe('Forecasts', () => {
  const points = [
    {
      horizonDays: 7,
      date: '2027-01-05',
      kg: 81.2,
      lowKg: 80,
      highKg: 82,
      actualKg: 81.5,
      missKg: 0.3,
    },
    {
      horizonDays: 28,
      date: '2027-01-26',
      kg: 80,
      lowKg: 78,
      highKg: 82,
      actualKg: null,
      missKg: null,
    },
  ];
  const handlers = { 'GET /forecasts': buildPage({ localDate: '2026-12-29', points }) };

  it('compares a past forecast with the actual weight', async () => {
    await renderTimeline({}, { handlers });

    await selectView('Forecasts');

    expect(await screen.findByText('Forecast 81.2 · actual 81.5')).toBeOnTheScreen();
  });

  it('says when a forecast that is not due can be checked', async () => {
    await renderTimeline({}, { handlers });

    await selectView('Forecasts');
    await selectView('4 weeks');

    expect(await screen.findByText(/on or after January 26/)).toBeOnTheScreen();
  });
});
