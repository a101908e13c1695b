import { describe, expect, it } from 'vitest';
import { buildMeal, buildMealItem } from '../../test/support/builders.js';
import { startTestServer } from '../../test/support/test-server.js';

const { createUser } = await startTestServer();

/** Logs one meal for each list of food names, oldest first, and returns the suggestions. */
async function getSuggestionsAfter(foodNameLists, overrides = {}) {
  const user = await createUser();
  for (const [index, foodNames] of foodNameLists.entries()) {
    const items = foodNames.map((name) => buildMealItem({ name }));
    const eatenAt = `2027-01-05T0${index}:00:00Z`;
    await user.post('/meals', buildMeal({ items, eatenAt, ...overrides }));
  }
  return (await user.get('/meals/suggestions')).body;
}

function listFirstFoodNames(suggestions) {
  return suggestions.map(({ meal }) => meal.items[0].name);
}

describe('GET /meals/suggestions', () => {
  it('lists each recent meal once, newest first', async () => {
    const { recent } = await getSuggestionsAfter([['Soup'], ['Rice'], ['Soup']]);

    expect(listFirstFoodNames(recent)).toEqual(['Soup', 'Rice']);
  });

  it('moves a meal that was logged three times to frequent', async () => {
    const { frequent, recent } = await getSuggestionsAfter([
      ['Soup'],
      ['Soup'],
      ['Soup'],
      ['Rice'],
    ]);

    expect(listFirstFoodNames(frequent)).toEqual(['Soup']);
    expect(listFirstFoodNames(recent)).toEqual(['Rice']);
  });

  it('counts the same foods in another order or case as one meal', async () => {
    const { recent } = await getSuggestionsAfter([
      ['Egg', 'Toast'],
      ['toast', 'egg'],
    ]);

    expect(recent).toMatchObject([{ logCount: 2 }]);
  });

  it.each([{ status: 'draft' }, { method: 'import' }])(
    'omits a meal with %o',
    async (overrides) => {
      expect((await getSuggestionsAfter([['Soup']], overrides)).recent).toEqual([]);
    },
  );
});
