import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { controlLanguageModel } from '../../test/support/language-model.js';
import { uploadFile, uploadPhoto } from '../../test/support/photos.js';
import { startTestServer } from '../../test/support/test-server.js';

const { apiUrl, consoleUrl, createUser } = await startTestServer();
const model = controlLanguageModel(consoleUrl);

/** The catalog has no food with this name. */
const unknownFood = { name: 'Zorblax', grams: 200, kcal: 300, proteinG: 10, carbsG: 40, fatG: 11 };

async function createConsentingUser() {
  const user = await createUser();
  await user.patch('/me', { hasModelConsent: true });
  return user;
}

async function parseText(user, text) {
  return (await user.post('/meals/parse', { method: 'chat', text })).body;
}

async function parsePhoto(user, text?) {
  const photoUrl = await uploadPhoto(apiUrl, user);
  return (await user.post('/meals/parse', { method: 'photo', photoUrl, text })).body;
}

async function scanMenu(user, rows) {
  const image = await sharp({ text: { text: rows.join('\n\n'), dpi: 200, rgba: true } })
    .extend({ top: 80, bottom: 80, left: 400, right: 400, background: 'white' })
    .png()
    .toBuffer();
  const { photoUrl } = (await uploadFile(apiUrl, user, image)).body;
  return (await user.post('/meals/parse', { method: 'menu', photoUrl })).body;
}

describe('POST /meals/parse', () => {
  it.each([
    ['text', { method: 'voice' }],
    ['text', { method: 'chat', text: 'a'.repeat(2001) }],
    ['photoUrl', { method: 'menu' }],
  ])('names the missing or invalid field %s', async (path, body) => {
    const user = await createUser();

    expect((await user.post('/meals/parse', body)).body.issues).toMatchObject([{ path }]);
  });

  it('saves no meal', async () => {
    const user = await createUser();

    await parseText(user, 'banana');

    expect((await user.get('/meals')).body.items).toEqual([]);
  });
});

describe('text', () => {
  it('sends the model nothing when the catalog matches every food', async () => {
    await parseText(await createConsentingUser(), 'banana');

    expect(await model.listRequests()).toEqual([]);
  });

  it('sends the model only the unmatched phrases', async () => {
    await parseText(await createConsentingUser(), 'banana, zorblax');

    const [{ messages }] = await model.listRequests();
    expect(JSON.parse(messages[1].text)).toEqual([{ phraseIndex: 0, phrase: 'zorblax' }]);
  });

  it("completes an unmatched food with the model's estimate", async () => {
    await model.scriptAnswer({ output: { foods: [{ ...unknownFood, phraseIndex: 0 }] } });

    const { items } = await parseText(await createConsentingUser(), 'banana, zorblax');

    expect(items).toMatchObject([{ phrase: 'banana' }, { phrase: 'zorblax', kcal: 300 }]);
  });

  it('keeps an unmatched food with blank numbers when the model fails', async () => {
    await model.scriptAnswer({ status: 503 });

    const { items } = await parseText(await createConsentingUser(), 'banana, zorblax');

    expect(items).toMatchObject([{ kcal: expect.any(Number) }, { phrase: 'zorblax', kcal: null }]);
  });
});

describe('photo', () => {
  it('takes the nutrients of a known food from the catalog', async () => {
    const foods = [{ ...unknownFood, name: 'Banana', grams: 100 }];
    await model.scriptAnswer({ output: { foods, note: null } });

    const { items } = await parsePhoto(await createConsentingUser());

    expect(items).toMatchObject([{ name: 'Banana', grams: 100, kcal: 89 }]);
  });

  it('takes the nutrients of an unknown food from the model', async () => {
    await model.scriptAnswer({ output: { foods: [unknownFood], note: null } });

    expect((await parsePhoto(await createConsentingUser())).items).toMatchObject([unknownFood]);
  });

  it('discards nutrients that are impossible for the weight', async () => {
    await model.scriptAnswer({ output: { foods: [{ ...unknownFood, kcal: 4000 }], note: null } });

    const { items } = await parsePhoto(await createConsentingUser());

    expect(items).toMatchObject([{ name: 'Zorblax', kcal: null }]);
  });

  it('returns no items when the weight is out of bounds', async () => {
    await model.scriptAnswer({ output: { foods: [{ ...unknownFood, grams: 1e6 }], note: null } });

    const result = await parsePhoto(await createConsentingUser());

    expect(result).toMatchObject({ items: [], failure: 'failed' });
  });

  it("labels the stand-in's answer as a sample", async () => {
    expect((await parsePhoto(await createConsentingUser())).note).toMatch(/^Sample/);
  });

  it('sends the photo and the hint as data in the user message', async () => {
    await parsePhoto(await createConsentingUser(), 'fried in "ghee"');

    const [{ messages }] = await model.listRequests();
    expect(messages[1]).toEqual({
      role: 'user',
      imageCount: 1,
      text: '{"hint":"fried in \\"ghee\\""}',
    });
  });

  it('sends no identifier of the member', async () => {
    const user = await createConsentingUser();

    await parsePhoto(user);

    const [{ body }] = await model.listRequests();
    expect(JSON.stringify(body)).not.toMatch(
      new RegExp(`${user.id}|${user.email}|${user.row.username}`),
    );
  });

  it('parses the description and sends no photo without consent', async () => {
    const { items } = await parsePhoto(await createUser(), 'banana');

    expect(items).toMatchObject([{ phrase: 'banana' }]);
    expect(await model.listRequests()).toEqual([]);
  });

  it("returns 404 for another member's photo", async () => {
    const photoUrl = await uploadPhoto(apiUrl, await createUser());
    const user = await createConsentingUser();

    expect((await user.post('/meals/parse', { method: 'photo', photoUrl })).status).toBe(404);
  });
});

describe('menu', () => {
  it("returns each of the model's dishes as one serving", async () => {
    await model.scriptAnswer({ output: { foods: [unknownFood], note: null } });

    const { items } = await scanMenu(await createConsentingUser(), ['Zorblax $9']);

    expect(items).toMatchObject([{ ...unknownFood, portion: 'serving', quantity: 1 }]);
  });

  it('uses OCR and the catalog without consent', async () => {
    const rows = ['Open daily', 'Cheeseburger $13', 'Zorblax $9', 'Fish pie 640 kcal $15'];

    const { items } = await scanMenu(await createUser(), rows);

    expect(items).toMatchObject([
      { name: 'Cheeseburger', kcal: expect.any(Number) },
      { name: 'Zorblax', kcal: null },
      { name: 'Fish pie', kcal: 640 },
    ]);
  });

  it('uses OCR when the model fails', async () => {
    await model.scriptAnswer({ status: 429 });

    const { items } = await scanMenu(await createConsentingUser(), ['Cheeseburger $13']);

    expect(items).toMatchObject([{ name: 'Cheeseburger' }]);
  });
});
