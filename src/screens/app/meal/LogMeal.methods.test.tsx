import { screen, userEvent } from '@testing-library/react-native';
import { getPermissionSetting } from '../../../../dev/standIns/fakePermission';
import { buildUser } from '../../../../test/support/builders';
import {
  fillField,
  PHOTO_URL,
  renderLogMealSheet,
  selectMethod,
  submitText,
  waitForRequestBody,
} from '../../../../test/support/logMealSheet';
import { buildParsedItem, buildParsedMeal } from '../../../../test/support/meals';
import { buildErrorResponse, NO_RESPONSE } from '../../../../test/support/mockApi';
import { pressButton } from '../../../../test/support/renderApp';

const consentingUser = buildUser({ hasModelConsent: true });
const home = { user: consentingUser };

async function takePhoto() {
  await selectMethod('Photo');
  await pressButton('Take photo');
}

describe('Chat', () => {
  it.each([
    ["We couldn't estimate this", buildErrorResponse(500, 'internal_error')],
    ["We didn't find any food", buildParsedMeal([])],
    ['Needs connection', NO_RESPONSE],
  ])('shows "%s" and keeps the text', async (title, response) => {
    await renderLogMealSheet({ handlers: { 'POST /meals/parse': response } });

    await submitText('lentil soup');

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.getByText('lentil soup')).toBeOnTheScreen();
  });

  it('keeps text as a draft when the server is unreachable', async () => {
    const { api } = await renderLogMealSheet({ handlers: { 'POST /meals/parse': NO_RESPONSE } });
    await submitText('lentil soup');
    api.handlers['POST /meals/parse'] = buildParsedMeal([]);

    await pressButton('Save for later');

    expect(await waitForRequestBody(api, 'POST /meals')).toMatchObject({
      status: 'draft',
      text: 'lentil soup',
    });
  });

  it('marks the total as partial when a food is unmatched', async () => {
    const items = [buildParsedItem('Egg', 70), buildParsedItem('Zorblax', null)];
    await renderLogMealSheet({ handlers: { 'POST /meals/parse': buildParsedMeal(items) } });

    await submitText();

    expect(screen.getByLabelText('Meal totals')).toHaveTextContent(/^70\+ kcal/);
  });
});

describe('Photo', () => {
  it('sends the photo with its hint', async () => {
    const { api } = await renderLogMealSheet({ home, params: { method: 'photo' } });
    await fillField('Hint', 'fried in butter');

    await pressButton('Take photo');

    expect(await waitForRequestBody(api, 'POST /meals/parse')).toEqual({
      method: 'photo',
      text: 'fried in butter',
      photoUrl: PHOTO_URL,
    });
  });

  it('estimates the first photo after the member consents', async () => {
    const { api } = await renderLogMealSheet({ handlers: { 'PATCH /me': consentingUser } });
    await takePhoto();

    await pressButton('Allow AI estimates');

    expect(await screen.findByText('Rice')).toBeOnTheScreen();
    expect(await waitForRequestBody(api, 'PATCH /me')).toEqual({ hasModelConsent: true });
  });

  it('asks for a description when the member declines', async () => {
    await renderLogMealSheet();
    await takePhoto();

    await pressButton('Continue without AI');

    expect(await screen.findByLabelText("What's in the photo?")).toBeOnTheScreen();
  });

  it('asks for a description, not consent, when the server has no model', async () => {
    await renderLogMealSheet({ home: { capabilities: { hasLanguageModel: false } } });

    await takePhoto();

    expect(await screen.findByLabelText("What's in the photo?")).toBeOnTheScreen();
  });

  it('retries after a timeout without a second upload', async () => {
    const handlers = { 'POST /meals/parse': buildParsedMeal([], { failure: 'timeout' }) };
    const { api } = await renderLogMealSheet({ home, handlers });
    await takePhoto();
    await screen.findByText('That took too long');
    api.handlers['POST /meals/parse'] = buildParsedMeal([buildParsedItem('Soup', 120)]);

    await pressButton('Retry');

    expect(await screen.findByText('Soup')).toBeOnTheScreen();
    expect(api.listRequests('POST /media')).toHaveLength(1);
  });

  it('estimates a library photo when the camera permission is denied', async () => {
    await renderLogMealSheet({ home });
    getPermissionSetting('camera', 'answer').set('denied');
    await selectMethod('Photo');
    await screen.findByText('The camera is off');

    await pressButton('Choose from library');

    expect(await screen.findByText('Rice')).toBeOnTheScreen();
  });
});

describe('Menu scan', () => {
  it('saves only the selected dish, without the photo of the menu', async () => {
    const { api } = await renderLogMealSheet({ home, params: { method: 'menu' } });
    await pressButton('Scan menu');

    await userEvent.press(await screen.findByRole('checkbox', { name: /^Egg/ }));
    await pressButton('Save meal');

    expect(await waitForRequestBody(api, 'POST /meals')).toMatchObject({
      method: 'menu',
      photoUrl: null,
      items: [{ name: 'Egg' }],
    });
  });
});

describe('Voice', () => {
  it('estimates the transcript', async () => {
    const { api, services } = await renderLogMealSheet({ params: { method: 'voice' } });
    services.speech.scriptResult({ transcript: 'an egg', failure: null });

    await pressButton('Start listening');

    expect(await waitForRequestBody(api, 'POST /meals/parse')).toEqual({
      method: 'voice',
      text: 'an egg',
    });
  });

  it('says so when no speech is recognized', async () => {
    const { services } = await renderLogMealSheet({ params: { method: 'voice' } });
    services.speech.scriptResult({ transcript: '', failure: 'no_speech' });

    await pressButton('Start listening');

    expect(await screen.findByText(/We didn't hear anything/)).toBeOnTheScreen();
  });

  it('offers typing when the microphone permission is denied', async () => {
    await renderLogMealSheet({ params: { method: 'voice' } });
    getPermissionSetting('microphone', 'answer').set('denied');
    await pressButton('Start listening');

    await pressButton('Type it instead');

    expect(await screen.findByLabelText('What did you eat?')).toBeOnTheScreen();
  });
});
