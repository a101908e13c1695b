import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildUser, buildWeighIn } from '../../../../test/support/builders';
import { NO_RESPONSE } from '../../../../test/support/mockApi';
import { getCurrentRouteName, pressButton, renderApp } from '../../../../test/support/renderApp';

/** The review opens by itself, because Home reports flags that this phone has not shown. */
async function renderReview(weightsKg, unit = 'kg') {
  const decisions = [];
  const items = weightsKg.map((weightKg) =>
    buildWeighIn({
      id: `id-${weightKg}`,
      weightKg,
      sourceApp: 'Fitbit',
      sourceIcon: 'fitbit',
      expectedRange: { lowKg: 78, highKg: 82 },
    }),
  );
  const isUndecided = ({ id }) => !decisions.some(({ ids }) => ids.includes(id));
  const { api } = renderApp({
    home: { pendingReviewCount: items.length, user: buildUser({ unit }) },
    handlers: {
      'GET /weigh-in-reviews': () => ({ items: items.filter(isUndecided), nextCursor: null }),
      'POST /weigh-in-reviews': ({ body }) => {
        decisions.push(body);
        return { reviewedCount: body.ids.length };
      },
    },
  });
  await screen.findAllByText(/Fitbit/);
  return { api, decisions };
}

async function submitCorrection(text) {
  await pressButton('Edit');
  fireEvent.changeText(screen.getByLabelText('Correct weight'), text);
  await pressButton('Save and accept');
}

it("shows the weight and the expected range in the member's unit", async () => {
  await renderReview([75], 'lb');

  expect(screen.getByText('165.3 lb')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'Expected 172.0–180.8 lb' })).toBeOnTheScreen();
});

it.each([
  ['Accept', 'accepted'],
  ['Ignore', 'ignored'],
])('sends the decision and closes on %s', async (buttonName, status) => {
  const { decisions } = await renderReview([75]);

  await pressButton(buttonName);

  await waitFor(() => expect(getCurrentRouteName()).toBe('Home'));
  expect(decisions).toEqual([{ ids: ['id-75'], status }]);
});

it('accepts a correction with a decimal comma', async () => {
  const { decisions } = await renderReview([75]);

  await submitCorrection('79,5');

  await waitFor(() =>
    expect(decisions).toEqual([{ ids: ['id-75'], status: 'accepted', weightKg: 79.5 }]),
  );
});

it('keeps the stored kg when the lb text is saved unchanged', async () => {
  const { decisions } = await renderReview([75], 'lb');

  await submitCorrection('165.3');

  await waitFor(() => expect(decisions).toEqual([{ ids: ['id-75'], status: 'accepted' }]));
});

it('refuses a correction outside the valid weights', async () => {
  const { decisions } = await renderReview([75]);

  await submitCorrection('795');

  expect(await screen.findByRole('alert')).toHaveTextContent(/350 kg/);
  expect(decisions).toEqual([]);
});

it('keeps the correction when the server is unreachable', async () => {
  const { api } = await renderReview([75]);
  api.handlers['POST /weigh-in-reviews'] = NO_RESPONSE;

  await submitCorrection('79.5');

  expect(await screen.findByRole('alert')).toHaveTextContent('Needs connection');
  expect(screen.getByLabelText('Correct weight')).toHaveDisplayValue('79.5');
});

it('removes a decided weigh-in from a list and keeps the others', async () => {
  await renderReview([75, 62, 26]);

  await pressButton('Ignore 26.0 kg, Today');

  expect(await screen.findByText(/^2 weigh-ins are far/)).toBeOnTheScreen();
  expect(screen.queryByText('26.0 kg')).toBeNull();
});
