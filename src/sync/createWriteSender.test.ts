import { buildErrorResponse, mockApi } from '../../test/support/mockApi';
import { buildMeal } from '../../test/support/timelineBuilders';
import { OATMEAL } from '../../test/support/writeQueue';
import { createWriteSender } from './createWriteSender';

const DRAFT = { status: 'draft', text: 'oatmeal', items: [] };

const photoStorage = {
  findPhotoUri: (photoId) => (photoId === 'existing' ? 'file:///meal.jpg' : null),
  createFormPart: async (uri) => uri,
};
const echoBody = ({ body }) => body;

async function sendMeal(mealOverrides, writeOverrides = {}) {
  const write = {
    type: 'meal',
    operation: 'create',
    record: buildMeal(mealOverrides),
    changes: {},
    ...writeOverrides,
  };
  return (await createWriteSender(photoStorage)(write, new AbortController().signal)).record;
}

describe('a draft with no items', () => {
  it('is stored as a draft with its estimate', async () => {
    mockApi({ 'POST /meals/parse': { items: [OATMEAL] }, 'POST /meals': echoBody });

    expect(await sendMeal(DRAFT)).toMatchObject({ status: 'draft', items: [OATMEAL] });
  });

  it('keeps its text when the parser fails', async () => {
    mockApi({
      'POST /meals/parse': buildErrorResponse(500, 'internal_error'),
      'POST /meals': echoBody,
    });

    expect(await sendMeal(DRAFT)).toMatchObject(DRAFT);
  });
});

describe('a meal with a local photo', () => {
  it('is stored with the uploaded photo', async () => {
    mockApi({ 'POST /media': { photoUrl: '/media/new' }, 'POST /meals': echoBody });

    expect((await sendMeal({}, { photoId: 'existing' })).photoUrl).toBe('/media/new');
  });

  it('uploads it again when the first upload has expired', async () => {
    const refusal = buildErrorResponse(400, 'validation_failed', [{ code: 'unknown_photo' }]);
    mockApi({
      'POST /media': { photoUrl: '/media/new' },
      'POST /meals': ({ body }) => (body.photoUrl === '/media/expired' ? refusal : body),
    });

    const meal = await sendMeal({ photoUrl: '/media/expired' }, { photoId: 'existing' });

    expect(meal.photoUrl).toBe('/media/new');
  });

  it('is stored without it when the file is missing', async () => {
    mockApi({ 'POST /meals': echoBody });

    expect((await sendMeal({}, { photoId: 'missing' })).photoUrl).toBeNull();
  });
});

describe('a delete', () => {
  it('succeeds when the server never stored the record', async () => {
    mockApi({ 'DELETE /meals/:id': buildErrorResponse(404, 'not_found') });

    await expect(sendMeal({ id: 'meal-1' }, { operation: 'delete' })).resolves.toMatchObject({
      id: 'meal-1',
    });
  });
});
