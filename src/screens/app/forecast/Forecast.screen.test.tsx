import { fireEvent, screen } from '@testing-library/react-native';
import { buildForecast } from '../../../../test/support/builders';
import { NO_RESPONSE } from '../../../../test/support/mockApi';
import { renderScreen } from '../../../../test/support/renderApp';

const forecast = buildForecast();
const basis = {
  tdeeKcal: 2540,
  isTdeeLearned: true,
  completeDayCount: 18,
  recentIntakeKcal: 2045,
  recentCompleteDayCount: 7,
  typicalMiss: null,
};
const detail = {
  forecast,
  basis,
  goalDateRange: { earliestDate: '2027-02-20', latestDate: '2027-05-02' },
  milestones: [{ percent: 100, weightKg: 78, isReached: false, date: '2027-03-11' }],
  scenarios: [
    { ...forecast, offsetKcal: -150, goalDate: '2027-02-25', successProbability: 0.8 },
    { ...forecast, offsetKcal: 0 },
  ],
  insights: [],
  targets: [
    { effectiveDate: '2027-01-04', kcal: 2000, allowanceDayKcal: 2400, otherDayKcal: 1840 },
  ],
};

function renderForecast(response = detail) {
  return renderScreen('Forecast', { handlers: { 'GET /forecasts/current': response } });
}

it('shows the date and chance of the selected scenario', async () => {
  await renderForecast();

  fireEvent(await screen.findByLabelText('Daily intake'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });

  expect(screen.getByText('14 days sooner')).toBeOnTheScreen();
  expect(screen.getByText('Chance, up from 70%')).toBeOnTheScreen();
});

it('shows the likely range of the goal date', async () => {
  await renderForecast();

  expect(await screen.findByText('Likely Feb 20 to May 2')).toBeOnTheScreen();
});

it('says when expenditure is still a formula', async () => {
  await renderForecast({ ...detail, basis: { ...basis, isTdeeLearned: false } });

  expect(await screen.findByText('An estimate until you log 7 full days')).toBeOnTheScreen();
});

it('shows the targets of a weekend allowance', async () => {
  await renderForecast();

  expect(await screen.findByText('2,400 on your chosen days, 1,840 on the rest')).toBeOnTheScreen();
});

it('shows "Needs connection" when the server is unreachable', async () => {
  await renderForecast(NO_RESPONSE);

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
});
