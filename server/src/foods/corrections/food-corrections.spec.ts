import { describe, expect, it } from 'vitest';
import { startTestServer } from '../../../test/support/test-server.js';
import { FoodsService } from '../foods.service.js';
import { FoodCorrectionsRepository } from './food-corrections.repository.js';

const { app, createUser } = await startTestServer();

const TOAST = { name: 'Seeded toast', portion: 'slice', quantity: 2, grams: 90, kcal: 240 };

const saveCorrection = (user, phrase, item) =>
  user.post('/foods/corrections', { corrections: [{ phrase, item }] });
const parseText = (user, text) => app.get(FoodsService).parseMealText(user.id, text);

describe('POST /foods/corrections', () => {
  it.each([
    ['the same phrase', 'toast', 'Toast', { quantity: 2, portion: 'slice', kcal: 240 }],
    ['another count', '2 slices of toast', '3 toast', { quantity: 3, portion: 'slice', kcal: 360 }],
    ['a weight', '2 toast', '30 g toast', { quantity: 30, portion: 'g', kcal: 80 }],
    ['a count that was corrected', '1 toast', '1 toast', { quantity: 1, kcal: 120 }],
    ['a count of an unknown food', 'zorblax', '3 zorblax', { quantity: 3, kcal: 360 }],
  ])('applies to %s', async (_, phrase, laterText, expected) => {
    const user = await createUser();

    await saveCorrection(user, phrase, TOAST);

    expect(await parseText(user, laterText)).toMatchObject([{ name: TOAST.name, ...expected }]);
  });

  it('multiplies a corrected weight by a later count', async () => {
    const user = await createUser();

    await saveCorrection(user, 'a bagel', {
      name: 'Bagel',
      portion: 'g',
      quantity: 130,
      grams: 130,
      kcal: 340,
    });

    expect(await parseText(user, '2 bagels')).toMatchObject([{ grams: 260, kcal: 680 }]);
  });

  it('keeps unknown macros unknown', async () => {
    const user = await createUser();

    await saveCorrection(user, 'toast', TOAST);

    expect(await parseText(user, '3 toast')).toMatchObject([{ proteinG: null }]);
  });

  it('replaces an earlier correction of the same food', async () => {
    const user = await createUser();
    await saveCorrection(user, 'toast', TOAST);

    await saveCorrection(user, 'toast', { ...TOAST, kcal: 200 });

    expect(await parseText(user, 'toast')).toMatchObject([{ kcal: 200 }]);
  });

  it('does not override kcal that the text states', async () => {
    const user = await createUser();

    await saveCorrection(user, 'toast', TOAST);

    expect(await parseText(user, 'toast 100 kcal')).toMatchObject([{ kcal: 100 }]);
  });

  it('ignores an item without kcal', async () => {
    const user = await createUser();

    await saveCorrection(user, 'toast', { ...TOAST, kcal: null });

    expect(await parseText(user, 'toast')).toMatchObject([{ name: 'Toast' }]);
  });

  it('does not affect other foods', async () => {
    const user = await createUser();

    await saveCorrection(user, 'toast', TOAST);

    expect(await parseText(user, 'french toast')).toMatchObject([{ name: 'French toast' }]);
  });

  it('does not affect other members', async () => {
    await saveCorrection(await createUser(), 'toast', TOAST);

    expect(await parseText(await createUser(), 'toast')).toMatchObject([{ name: 'Toast' }]);
  });

  it('refuses an invalid item', async () => {
    const response = await saveCorrection(await createUser(), 'toast', { ...TOAST, kcal: -1 });

    expect(response.status).toBe(400);
  });
});

it('retains the newest corrections of a member', async () => {
  const user = await createUser();
  await saveCorrection(user, 'toast', TOAST);
  await user.setTime('2027-01-07T12:00:00Z');
  await saveCorrection(user, 'bread', TOAST);

  await app.get(FoodCorrectionsRepository).deleteOldestCorrections(user.id, 1);

  expect(await parseText(user, 'toast, bread')).toMatchObject([
    { name: 'Toast' },
    { name: TOAST.name },
  ]);
});
