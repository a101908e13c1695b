import { describe, expect, it } from 'vitest';
import { buildMeal } from '../../test/support/builders.js';
import { startTestServer } from '../../test/support/test-server.js';

const { anonymous, createUser } = await startTestServer();

async function searchFoods(query) {
  const user = await createUser();
  return user.get(`/foods?query=${encodeURIComponent(query)}`);
}

describe('GET /foods', () => {
  it.each([
    ['a word', 'eggs', 'Egg'],
    ['a prefix', 'peanut bu', 'Peanut butter'],
    ['a typing error', 'brocoli', 'Broccoli'],
    ['a synonym', 'aubergine', 'Eggplant'],
    ['an alias', 'flan', 'Flan'],
    ['an SR28 food', 'tilsit', 'Tilsit cheese'],
  ])('ranks the food first for %s', async (_, query, name) => {
    expect((await searchFoods(query)).body.items[0].item.name).toBe(name);
  });

  it('lists the usual portion first and 100 g last', async () => {
    const { portions } = (await searchFoods('banana')).body.items[0];

    expect([portions[0], portions.at(-1)]).toMatchObject([
      { quantity: 1, portion: 'medium', kcal: 105 },
      { quantity: 100, portion: 'g', kcal: 89 },
    ]);
  });

  it('returns items that a meal accepts unchanged', async () => {
    const user = await createUser();
    const items = (await searchFoods('cheese')).body.items.map((result) => result.item);

    const response = await user.post('/meals', buildMeal({ items }));

    expect(response.body.items).toMatchObject(items);
  });

  it('returns at most 20 foods', async () => {
    expect((await searchFoods('beef')).body.items).toHaveLength(20);
  });

  it('returns no foods for an unknown word', async () => {
    expect((await searchFoods('zzzz')).body.items).toEqual([]);
  });

  it.each([' ', 'a'.repeat(101)])('refuses a blank or overlong query (%#)', async (query) => {
    expect((await searchFoods(query)).status).toBe(400);
  });

  it('requires a session', async () => {
    expect((await anonymous.get('/foods?query=egg')).status).toBe(401);
  });
});
