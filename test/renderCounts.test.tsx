import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { addDays } from '@/lib/dates';
import { buildForecast, buildWeighIn, TODAY } from './support/builders';
import { countCommits } from './support/profiler';
import { pressButton, renderScreen } from './support/renderApp';

jest.mock('@/screens/app/home/Home.screen', () =>
  require('./support/profiler').profileComponents('@/screens/app/home/Home.screen', ['HomeScreen']),
);
// A Profiler around a screen also counts its chart's tooltip. A header renders only with its screen.
jest.mock('@/layouts/Header', () =>
  require('./support/profiler').profileComponents('@/layouts/Header', ['TabHeader', 'StackHeader']),
);
jest.mock('@/components/charts/WeightSeries', () =>
  require('./support/profiler').profileComponents('@/components/charts/WeightSeries', [
    'WeightSeries',
  ]),
);

const FORECAST_DETAIL = {
  basis: {
    tdeeKcal: 2540,
    completeDayCount: 0,
    recentIntakeKcal: null,
    recentCompleteDayCount: 0,
    typicalMiss: null,
  },
  milestones: [],
  scenarios: [],
  insights: [],
  targets: [],
};

const handlers = {
  'GET /meals/suggestions': { frequent: [], recent: [] },
  'GET /weigh-in-reviews': {
    items: [buildWeighIn({ weightKg: 75, expectedRange: { lowKg: 78, highKg: 82 } })],
    nextCursor: null,
  },
};

function buildHistory(dayCount) {
  return Array.from({ length: dayCount }, (_, index) => ({
    date: addDays(TODAY, index + 1 - dayCount),
    trendKg: 82,
    weightKg: 81 + (index % 3),
  }));
}

/** Gives the top screen's chart a width, without which it draws nothing, and returns its queries. */
function layOutChart() {
  const [chart] = screen.getAllByRole('img');
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });
  return within(chart);
}

async function dragAcrossChart(chart) {
  const [panGesture] = chart.UNSAFE_getByType(GestureDetector).props.gesture.toGestureArray();
  for (const x of [200, 150, 100, 50, 0])
    await act(async () => panGesture.handlers.onUpdate({ x }));
}

async function typeText(input, text) {
  for (let length = 1; length <= text.length; length++) {
    await act(async () => fireEvent.changeText(input, text.slice(0, length)));
  }
}

describe.each([30, 3653])('with %i days of history', (dayCount) => {
  const home = { forecast: buildForecast({ history: buildHistory(dayCount) }) };

  it('renders neither Home nor its series during a drag', async () => {
    await renderScreen('Tabs', { home });
    const chart = layOutChart();

    const commitCounts = await countCommits(() => dragAcrossChart(chart));

    expect(chart.getByText(/^Trend/)).toBeOnTheScreen();
    expect(commitCounts).toMatchObject({ TabHeader: 0, WeightSeries: 0 });
  });

  it('renders neither Forecast nor its series during a drag', async () => {
    const detail = { ...FORECAST_DETAIL, forecast: home.forecast };
    await renderScreen('Forecast', { home, handlers: { 'GET /forecasts/current': detail } });
    const fullRangeTab = await screen.findByText('All');
    const chart = layOutChart();
    await act(async () => fireEvent.press(fullRangeTab));

    const commitCounts = await countCommits(() => dragAcrossChart(chart));

    expect(chart.getByText(/^Trend/)).toBeOnTheScreen();
    expect(commitCounts).toMatchObject({ StackHeader: 0, WeightSeries: 0, HomeScreen: 0 });
  });

  it.each([
    ['LogWeight', 'Weight in kg', '80.5'],
    ['LogMeal', 'What did you eat?', 'rice'],
    ['SaveRestaurant', 'Restaurant name', 'Cafe'],
  ])('does not render Home during typing in %s', async (routeName, label, text) => {
    await renderScreen(routeName, { home, handlers });
    const input = await screen.findByLabelText(label);

    const commitCounts = await countCommits(() => typeText(input, text));

    expect(input).toHaveDisplayValue(text);
    expect(commitCounts.HomeScreen).toBe(0);
  });

  it('does not render Home during typing in WeighInReview', async () => {
    await renderScreen('WeighInReview', { home, handlers });
    await pressButton('Edit');
    const input = screen.getByLabelText('Correct weight');

    const commitCounts = await countCommits(() => typeText(input, '80.5'));

    expect(input).toHaveDisplayValue('80.5');
    expect(commitCounts.HomeScreen).toBe(0);
  });
});
