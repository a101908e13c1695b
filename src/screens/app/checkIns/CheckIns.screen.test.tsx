import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { buildErrorResponse, NO_RESPONSE } from '../../../../test/support/mockApi';
import { pressButton, renderScreen } from '../../../../test/support/renderApp';

function buildSchedule(overrides = {}) {
  return {
    id: 'schedule-1',
    channel: 'sms',
    phone: '+12025550123',
    senderPhone: '+12025550101',
    times: ['08:00'],
    days: [1, 2],
    active: true,
    isVerified: true,
    isOptedOut: false,
    lastSentAt: null,
    nextDueAt: '2027-01-11T08:00:00.000Z',
    ...overrides,
  };
}

async function renderCheckIns(schedule, handlers = {}) {
  const result = await renderScreen('CheckIns', {
    handlers: {
      'GET /check-in-schedules': { items: schedule ? [schedule] : [], nextCursor: null },
      'POST /check-in-schedules': ({ body }) =>
        buildSchedule({ isVerified: Boolean(schedule), ...body }),
      'POST /check-in-schedules/code': null,
      ...handlers,
    },
  });
  await screen.findByLabelText('Phone number');
  return result;
}

describe('CheckInsScreen', () => {
  it('verifies a new number by code', async () => {
    await renderCheckIns(undefined, { 'POST /check-in-schedules/verify': buildSchedule() });
    await userEvent.paste(screen.getByLabelText('Phone number'), '+12025550123');
    await pressButton('Send code');

    fireEvent.changeText(await screen.findByLabelText('6-digit code'), '123456');

    expect(await screen.findByText(/^Next: Monday, 8:00/)).toBeOnTheScreen();
  });

  it('explains an invalid number beside the field', async () => {
    const issues = [{ path: 'phone', code: 'invalid_value' }];
    await renderCheckIns(undefined, {
      'POST /check-in-schedules': buildErrorResponse(400, 'validation_failed', issues),
    });

    await pressButton('Send code');

    expect(await screen.findByText(/with its country code/)).toBeOnTheScreen();
  });

  it('saves the channel, days and times', async () => {
    const { api } = await renderCheckIns(buildSchedule());
    await userEvent.press(screen.getByRole('tab', { name: 'Phone call' }));
    await userEvent.press(screen.getByRole('checkbox', { name: 'Sunday' }));
    await pressButton('Add a time');
    fireEvent(screen.getByTestId('dateTimePicker'), 'confirm', new Date('2024-01-01T06:30:00Z'));

    await pressButton('Save');

    expect(api.listRequests('POST /check-in-schedules')).toMatchObject([
      { body: { channel: 'call', days: [1, 2, 7], times: ['06:30', '08:00'] } },
    ]);
  });

  it('requires a day', async () => {
    await renderCheckIns(buildSchedule({ days: [1] }));
    await userEvent.press(screen.getByRole('checkbox', { name: 'Monday' }));

    await pressButton('Save');

    expect(await screen.findByText('Choose at least one day')).toBeOnTheScreen();
  });

  it('keeps the changes when saving fails', async () => {
    await renderCheckIns(buildSchedule(), { 'POST /check-in-schedules': NO_RESPONSE });
    await userEvent.press(screen.getByRole('checkbox', { name: 'Sunday' }));

    await pressButton('Save');

    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Sunday' })).toBeChecked();
  });

  it('asks before discarding changes', async () => {
    await renderCheckIns(buildSchedule());
    await userEvent.press(screen.getByRole('checkbox', { name: 'Sunday' }));

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('shows how to resume when a test reveals an opt-out', async () => {
    await renderCheckIns(buildSchedule(), {
      'POST /check-in-schedules/test': buildErrorResponse(409, 'phone_opted_out'),
    });

    await pressButton('Send a test message');

    expect(await screen.findByText(/text START to \+12025550101/)).toBeOnTheScreen();
  });

  it('says that check-ins are unavailable without telephony', async () => {
    await renderScreen('CheckIns', { home: { capabilities: { hasTelephony: false } } });

    expect(await screen.findByText("Check-ins aren't available")).toBeOnTheScreen();
  });
});
