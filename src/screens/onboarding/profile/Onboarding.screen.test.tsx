import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildErrorResponse } from '../../../../test/support/mockApi';
import { pressButton, renderApp } from '../../../../test/support/renderApp';

function renderOnboarding(handlers = {}) {
  return renderApp({
    handlers: {
      'GET /home': buildErrorResponse(403, 'onboarding_required'),
      'GET /usernames/:username': { reasonCode: null },
      'POST /onboarding/validation': '',
      ...handlers,
    },
  });
}

async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function advanceToBodyStep() {
  await fillField('Username', 'trail_runner');
  await pressButton('Next');
  await userEvent.press(await screen.findByText('Female'));
  await pressButton(/Birth date/);
  fireEvent(screen.getByTestId('dateTimePicker'), 'confirm', new Date('1990-05-20'));
  await pressButton('Next');
  await userEvent.press(await screen.findByText('Pounds'));
}

async function advanceToGoalStep() {
  await advanceToBodyStep();
  await fillField('Height, feet', '5');
  await fillField('Inches', '10');
  await fillField('Current weight', '180,5');
  await pressButton('Next');
  await screen.findByText('How active are you?');
  await pressButton('Next');
}

it('shows why the server refuses the typed username', async () => {
  renderOnboarding({ 'GET /usernames/:username': { reasonCode: 'already_exists' } });

  await fillField('Username', 'taken_name');

  expect(await screen.findByText('That username is already taken')).toBeOnTheScreen();
});

it("states the allowed weights in the member's unit", async () => {
  renderOnboarding();
  await advanceToBodyStep();

  await fillField('Current weight', '40');
  await pressButton('Next');

  expect(await screen.findByText('Enter a weight between 55.2 lb and 771.6 lb')).toBeOnTheScreen();
});

it('submits feet, inches and pounds as cm and kg', async () => {
  const { api } = renderOnboarding();
  await advanceToGoalStep();

  await fillField('Goal weight', '165');
  await pressButton('Finish');

  await waitFor(() =>
    expect(api.listRequests('POST /onboarding')).toMatchObject([
      { body: { heightCm: 177.8, weightKg: 81.873, targetWeightKg: 74.843 } },
    ]),
  );
});

it('submits Maintain with no goal weight', async () => {
  const { api } = renderOnboarding();
  await advanceToGoalStep();

  await userEvent.press(await screen.findByText('Maintain'));
  await pressButton('Finish');

  await waitFor(() =>
    expect(api.listRequests('POST /onboarding')).toMatchObject([{ body: { isMaintenance: true } }]),
  );
});

it('returns to the step of a field that the submission refuses', async () => {
  renderOnboarding({
    'POST /onboarding': buildErrorResponse(400, 'validation_failed', [
      { path: 'username', code: 'already_exists' },
    ]),
  });
  await advanceToGoalStep();

  await fillField('Goal weight', '165');
  await pressButton('Finish');

  expect(await screen.findByText('That username is already taken')).toBeOnTheScreen();
});
