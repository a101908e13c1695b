import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildQuota, buildUser, buildWeighIn } from '../../../../test/support/builders';
import { getCurrentRouteName, pressButton, renderScreen } from '../../../../test/support/renderApp';

const handlers = {
  'POST /weigh-ins': ({ body }) => buildWeighIn(body),
  'PATCH /weigh-ins/:id': ({ body }) => buildWeighIn(body),
};

async function saveWeight(text) {
  fireEvent.changeText(screen.getByLabelText('Weight in kg'), text);
  await pressButton('Save weight');
}

it('saves the last weight with one tap', async () => {
  const { api } = await renderScreen('LogWeight', { handlers });

  await pressButton('Save weight');

  await waitFor(() =>
    expect(api.listRequests('POST /weigh-ins')).toMatchObject([{ body: { weightKg: 81.4 } }]),
  );
});

it('saves "93,5" as 93.5 kg after confirmation', async () => {
  const { api } = await renderScreen('LogWeight', { handlers });

  await saveWeight('93,5');
  await pressButton('Yes, save it');

  await waitFor(() =>
    expect(api.listRequests('POST /weigh-ins')).toMatchObject([{ body: { weightKg: 93.5 } }]),
  );
});

it('saves nothing when an unusual weight is not confirmed', async () => {
  const { api } = await renderScreen('LogWeight', { handlers });

  await saveWeight('91.4');
  await pressButton('Change it');

  expect(api.listRequests('POST /weigh-ins')).toEqual([]);
  expect(screen.getByDisplayValue('91.4')).toBeOnTheScreen();
});

it('names the allowed range for a weight outside it', async () => {
  await renderScreen('LogWeight');

  await saveWeight('814');

  expect(await screen.findByText('Enter a weight between 25 kg and 350 kg')).toBeOnTheScreen();
});

it('keeps the stored kg when 151.0 lb is reopened and saved', async () => {
  const params = { weighIn: buildWeighIn({ weightKg: 68.5 }) };
  const { api } = await renderScreen('LogWeight', {
    handlers,
    params,
    home: { user: buildUser({ unit: 'lb' }) },
  });
  expect(screen.getByDisplayValue('151.0')).toBeOnTheScreen();

  await pressButton('Save weight');

  await waitFor(() =>
    expect(api.listRequests('PATCH /weigh-ins/:id')).toMatchObject([{ body: { weightKg: 68.5 } }]),
  );
});

it('edits 72.45 kg as 72.45', async () => {
  await renderScreen('LogWeight', { params: { weighIn: buildWeighIn({ weightKg: 72.45 }) } });

  expect(screen.getByDisplayValue('72.45')).toBeOnTheScreen();
});

it('opens the Paywall at the free limit', async () => {
  await renderScreen('LogWeight', { home: { quota: buildQuota({ used: 3 }) } });

  await saveWeight('81');

  await waitFor(() => expect(getCurrentRouteName()).toBe('Paywall'));
});

it('asks before discarding a typed weight', async () => {
  await renderScreen('LogWeight');
  fireEvent.changeText(screen.getByLabelText('Weight in kg'), '81');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
