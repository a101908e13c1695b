import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildGoal, buildUser } from '../../../../test/support/builders';
import { buildErrorResponse } from '../../../../test/support/mockApi';
import { pressButton, renderScreen } from '../../../../test/support/renderApp';

const USER_HANDLERS = { 'PATCH /me': ({ body }) => buildUser(body) };
const GOAL_PREVIEW = { ...buildGoal(), targetKcal: 1980, paceKgPerWeek: -0.41, goalDate: null };

function openSettings(screenName, options = {}) {
  return renderScreen('Settings', { params: { screen: screenName }, ...options });
}

async function waitForRequestBody(api, route) {
  await waitFor(() => expect(api.listRequests(route)).not.toEqual([]));
  return api.listRequests(route).at(-1).body;
}

describe('units', () => {
  it('returns to the saved unit when the save fails', async () => {
    await openSettings('Overview');

    await userEvent.press(screen.getByRole('tab', { name: 'Pounds' }));

    await screen.findByRole('alert', { name: 'Needs connection' });
    expect(screen.getByRole('tab', { name: 'Kilograms' })).toBeSelected();
  });
});

describe('Profile', () => {
  it('does not send an unchanged height, which feet and inches would round', async () => {
    const home = { user: buildUser({ unit: 'lb' }) };
    const { api } = await openSettings('Profile', { home, handlers: USER_HANDLERS });

    await userEvent.press(screen.getByRole('radio', { name: /^High/ }));
    await pressButton('Save');

    expect(await waitForRequestBody(api, 'PATCH /me')).not.toHaveProperty('heightCm');
  });

  it('saves a changed height', async () => {
    const { api } = await openSettings('Profile', { handlers: USER_HANDLERS });

    fireEvent.changeText(screen.getByLabelText('Height'), '172,5');
    await pressButton('Save');

    expect(await waitForRequestBody(api, 'PATCH /me')).toMatchObject({ heightCm: 172.5 });
  });

  it('shows why a username is refused', async () => {
    const issues = [{ path: 'username', code: 'already_exists' }];
    await openSettings('Profile', {
      handlers: { 'PATCH /me': buildErrorResponse(400, 'validation_failed', issues) },
    });

    fireEvent.changeText(screen.getByLabelText('Username'), 'taken_name');
    await pressButton('Save');

    expect(await screen.findByText('That username is already taken')).toBeOnTheScreen();
  });

  it('asks before discarding changes', async () => {
    await openSettings('Profile');

    fireEvent.changeText(screen.getByLabelText('Username'), 'new_name');
    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('Goal', () => {
  it('previews the target of a typed goal', async () => {
    const previewGoal = ({ body }) => ({
      ...GOAL_PREVIEW,
      targetKcal: body.targetWeightKg === 90 ? 2760 : 1980,
    });
    await openSettings('Goal', { handlers: { 'POST /goals/preview': previewGoal } });

    fireEvent.changeText(screen.getByLabelText('Goal weight'), '90');

    expect(await screen.findByText(/2,760/)).toBeOnTheScreen();
  });

  it('says when the pace is capped', async () => {
    await openSettings('Goal', {
      handlers: { 'POST /goals/preview': { ...GOAL_PREVIEW, isPaceCapped: true } },
    });

    expect(await screen.findByText('That date needs too fast a pace')).toBeOnTheScreen();
  });

  it('names the lowest allowed goal before a save', async () => {
    const issues = [{ path: 'targetWeightKg', code: 'below_healthy_bmi', limit: 53.5 }];

    await openSettings('Goal', {
      handlers: { 'POST /goals/preview': buildErrorResponse(400, 'validation_failed', issues) },
    });

    expect(await screen.findByText(/The lowest goal you can set is 53.5 kg/)).toBeOnTheScreen();
  });

  it('keeps the typed goal when the save fails', async () => {
    await openSettings('Goal');

    fireEvent.changeText(screen.getByLabelText('Goal weight'), '74');
    await pressButton('Save');

    await screen.findByRole('alert', { name: 'Needs connection' });
    expect(screen.getByLabelText('Goal weight')).toHaveDisplayValue('74');
  });
});

describe('Weekend allowance', () => {
  it('saves an increase', async () => {
    const { api } = await openSettings('Allowance', { handlers: USER_HANDLERS });

    await pressButton('Increase allowance');

    expect(await waitForRequestBody(api, 'PATCH /me')).toEqual({
      allowanceKcal: 100,
      allowanceWeekdays: [6, 7],
    });
  });

  it('refuses a fourth day', async () => {
    await openSettings('Allowance', {
      home: { user: buildUser({ allowanceWeekdays: [5, 6, 7] }) },
    });

    await userEvent.press(screen.getByRole('checkbox', { name: 'Monday' }));

    expect(await screen.findAllByText('You can choose up to 3 days')).not.toHaveLength(0);
  });
});

describe('AI assistance', () => {
  it('withdraws consent', async () => {
    const home = { user: buildUser({ hasModelConsent: true }) };
    const { api } = await openSettings('LanguageModel', { home, handlers: USER_HANDLERS });

    await userEvent.press(screen.getByRole('switch'));

    expect(await waitForRequestBody(api, 'PATCH /me')).toEqual({ hasModelConsent: false });
  });

  it('says when the server has no model', async () => {
    await openSettings('LanguageModel', { home: { capabilities: { hasLanguageModel: false } } });

    expect(screen.getByText('No AI model is connected')).toBeOnTheScreen();
  });
});
