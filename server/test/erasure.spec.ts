import { expect, it } from 'vitest';
import { buildMeal, buildMealItem, buildWeighIn } from './support/builders.js';
import { dumpMemberRows } from './support/dump-rows.js';
import { startTestServer } from './support/test-server.js';

const { createUser, queryRows } = await startTestServer();

async function findRows(user, text) {
  return (await dumpMemberRows(queryRows, user)).filter((row) => row.includes(text));
}

it('keeps no copy of the weight of a deleted weigh-in', async () => {
  const user = await createUser();
  const { body: weighIn } = await user.post('/weigh-ins', buildWeighIn({ weightKg: 81.237 }));
  await user.get('/home');

  await user.delete(`/weigh-ins/${weighIn.id}`);

  expect(await findRows(user, '81.237')).toEqual([]);
});

it('keeps no copy of the weight of a deleted imported weigh-in', async () => {
  const user = await createUser();
  await user.post('/imports', { fileContent: 'date,weight (kg)\n2026-12-30,81.237' });
  const { items } = (await user.get('/weigh-ins')).body;

  await user.delete(`/weigh-ins/${items.find(({ source }) => source === 'import').id}`);

  expect(await findRows(user, '81.237')).toEqual([]);
});

it.each(['saved', 'draft'])('keeps no copy of the content of a deleted %s meal', async (status) => {
  const user = await createUser();
  const meal = buildMeal({
    status,
    text: 'zanzibar stew',
    items: [buildMealItem({ name: 'zanzibar' })],
  });
  await user.post('/meals', meal);
  await user.get('/home');

  await user.delete(`/meals/${meal.id}`);

  expect(await findRows(user, 'zanzibar')).toEqual([]);
});
