import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createFakeCamera } from '../../dev/standIns/fakeCamera';
import { createFakePermission } from '../../dev/standIns/fakePermission';
import { createTestServices } from './createTestServices';
import { buildParsedItem, buildParsedMeal, buildStoredMeal } from './meals';
import { pressButton, renderScreen } from './renderApp';

export const PHOTO_URL = '/media/00000000-0000-4000-8000-000000000000';

/** Opens the Log meal sheet. By default every estimate is 100 g of rice and an egg. */
export function renderLogMealSheet({ handlers = {}, ...options } = {}) {
  const services = createTestServices({
    camera: createFakeCamera(createFakePermission('camera'), async () => 'file:///photo.jpg'),
  });
  services.photoStorage.createFormPart = async () => new Blob();
  return renderScreen('LogMeal', {
    ...options,
    services,
    handlers: {
      'GET /meals/suggestions': { frequent: [], recent: [] },
      'POST /media': { photoUrl: PHOTO_URL },
      'POST /meals/parse': buildParsedMeal([
        buildParsedItem('Rice', 200, { portion: 'g', quantity: 100, grams: 100 }),
        buildParsedItem('Egg', 70),
      ]),
      'POST /meals': ({ body }) => buildStoredMeal(body),
      'PATCH /meals/:id': ({ body }) => buildStoredMeal(body),
      ...handlers,
    },
  });
}

export async function selectMethod(name) {
  await userEvent.press(await screen.findByRole('tab', { name }));
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Resolves when the estimate has ended. */
export async function submitText(text = 'rice and an egg') {
  await fillField('What did you eat?', text);
  await pressButton('Estimate meal');
  await screen.findByRole('button', { name: 'Add item' });
}

export async function waitForRequestBody(api, route) {
  await waitFor(() => expect(api.listRequests(route)).toHaveLength(1));
  return api.listRequests(route)[0].body;
}
