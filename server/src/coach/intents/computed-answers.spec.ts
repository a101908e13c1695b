import { beforeAll, describe, expect, it } from 'vitest';
import {
  buildMeal,
  buildMealItem,
  buildWeighIn,
  TEST_START_TIME,
} from '../../../test/support/builders.js';
import { addWeightHistory, getAnswer } from '../../../test/support/coach.js';
import { startTestServer } from '../../../test/support/test-server.js';
import { FoodsService } from '../../foods/foods.service.js';
import { formatDate } from '../wording/format-values.js';
import { MEAL_IDEAS } from './meal-ideas.js';

const { app, clock, createUser } = await startTestServer({ AI_BASE_URL: '' });

/** Loses 0.5 kg a week, has a protein target of 120 g, and has eaten 600 kcal and 45 g protein. */
let user;
let home;

beforeAll(async () => {
  clock.setTime(TEST_START_TIME);
  user = await createUser();
  await addWeightHistory(user, -0.5);
  await user.post('/meals', buildMeal({ items: [buildMealItem({ kcal: 600, proteinG: 45 })] }));
  home = (await user.get('/home')).body;
});

describe('amounts', () => {
  it.each([
    [
      'Is 30 g protein at breakfast enough?',
      'Yes. **30 g protein** is a good amount for breakfast',
    ],
    ['is ten grams of protein enough for dinner', 'No. **10 g protein** is on the low side'],
    ['protein 25g at breakfast good?', '**25 g protein** is a good amount for breakfast'],
    ['is 120 grams enough protien per day', 'Yes. **120 g protein** is a good amount for a day'],
    ['200g of carbs too much for lunch', 'Yes. **200 g carbs** is on the high side for lunch'],
    ['is 30 g fat ok in a snack', '**30 g fat** is on the high side for a snack'],
    ['are 700 cals too many', 'No. **700 kcal** is a good amount for one meal'],
    ['is 3,500 calories too much', 'Yes. **3,500 kcal** is on the high side for a day'],
  ])('assesses "%s"', async (text, expected) => {
    expect(await getAnswer(user, text)).toContain(expected);
  });

  it('completes follow-up questions from the previous ones', async () => {
    await getAnswer(user, 'Is 30 g protein at breakfast enough?');
    await getAnswer(user, 'what about dinner');

    expect(await getAnswer(user, 'and 12?')).toContain(
      '12 g protein** is on the low side for dinner',
    );
  });
});

describe("today's budget", () => {
  it.each([
    "What's left today?",
    'calories remaining',
    'how much more can i eat',
    'did I go over',
    'whats my intake so far',
  ])('states the remaining kcal for "%s"', async (text) => {
    const expectedKcal = (home.today.target.kcal - 600).toLocaleString('en');

    expect(await getAnswer(user, text)).toContain(`**${expectedKcal} kcal** left`);
  });

  it.each([
    ['have I hit my protein', '**75 g protein** left'],
    ['how much protein should I eat', '**120 g protein**'],
    ['help me plan dinner', 'Any of these would fit'],
    ['what did I eat today', 'Oatmeal: **600 kcal**'],
    ['how many calories did I eat yesterday', 'No meals are logged for yesterday'],
  ])('answers "%s"', async (text, expected) => {
    expect(await getAnswer(user, text)).toContain(expected);
  });

  it('suggests only what fits a stated limit', async () => {
    const answer = await getAnswer(user, 'any snack ideas under 160 calories');

    const kcalValues = [...answer.matchAll(/(\d+) kcal and/g)].map(([, kcal]) => Number(kcal));
    expect(kcalValues).toHaveLength(3);
    expect(Math.max(...kcalValues)).toBeLessThanOrEqual(160);
  });

  it.each(MEAL_IDEAS)('finds every food of the idea $text', async ({ text }) => {
    const items = await app.get(FoodsService).parseMealText(user.id, text);

    expect(items.map(({ kcal }) => kcal)).not.toContain(null);
  });
});

describe('foods', () => {
  it.each([
    ['How much protein is in two eggs?', /^Egg.* has about \*\*1\d g protein/],
    ['banana calories', /^Banana.* has about \*\*1\d\d kcal/],
    ['how many carbs does a protein bar have', /bar.* has about \*\*\d+ g carbs/i],
    ['calories in zorblax', /couldn't find "zorblax"/],
    ['which has more protein chicken breast or rice', /more protein from \*\*Chicken/],
    ['compare a croissant and an apple', /fewer calories from \*\*Apple/],
    ['white or brown rice', /- White rice.*\n- Brown rice/],
    ['how many eggs for 30 g protein', /about \*\*2[34]0 g\*\*/],
    ['are 2 eggs 300 calories', /^Egg.* has about \*\*1\d\d kcal/],
    ['can I have a slice of pizza', /That fits/],
    ['can I have 20 slices of pizza', /over today's target/],
    ['is one egg enough protein for breakfast', /^No\./],
  ])('answers "%s"', async (text, expected) => {
    expect(await getAnswer(user, text)).toMatch(expected);
  });
});

describe('weight', () => {
  it.each([
    'When will I reach my goal?',
    'how am i doing',
    'how many kilos am I down',
    'how long until i get to 75 kg',
  ])('states the goal date for "%s"', async (text) => {
    const expectedDate = formatDate(home.forecast.goalDate, home.today.date);

    expect(await getAnswer(user, text)).toContain(`reach 75 kg around **${expectedDate}**`);
  });

  it.each([
    ['I gained a kilo overnight', /mostly \*\*water/],
    ['woke up heavier why', /mostly \*\*water/],
    ['why am I not losing weight', /still moving: your trend is \*\*going down/],
    ["the scale won't budge", /still moving/],
    ['what will I weigh in a month', /around \*\*7[78](\.\d)? kg\*\* on 5 February/],
    ['what if I eat 200 calories less', /0\.18 kg a week/],
    ['can I lose half a kilo a week', /safe pace.*550 kcal a day less/],
    ['how many calories do I burn', /You burn about \*\*2,\d{3} kcal/],
  ])('answers "%s"', async (text, expected) => {
    expect(await getAnswer(user, text)).toMatch(expected);
  });

  it('confirms a real plateau', async () => {
    const steadyUser = await createUser();
    await addWeightHistory(steadyUser, 0);

    expect(await getAnswer(steadyUser, 'have I hit a plateau')).toContain('about flat');
  });

  it("states a jump in the member's unit", async () => {
    const poundUser = await createUser({ unit: 'lb' });
    await poundUser.post(
      '/weigh-ins',
      buildWeighIn({ weightKg: 79, takenAt: '2027-01-05T07:00:00Z' }),
    );

    expect(await getAnswer(poundUser, 'why did my weight jump')).toContain('**2.2 lb above**');
  });

  it('rounds a trend of 90.35 kg up, and its distance to the goal with it', async () => {
    const heavierUser = await createUser({ weightKg: 90.35 });
    await heavierUser.post(
      '/weigh-ins',
      buildWeighIn({ weightKg: 90.35, takenAt: '2027-01-05T07:00:00Z' }),
    );

    expect(await getAnswer(heavierUser, 'how am i doing')).toMatch(/15\.4 kg to go.*90\.4 kg/s);
  });

  it('asks for another weigh-in before there is a forecast', async () => {
    expect(await getAnswer(await createUser(), 'am I on track')).toContain('Add another weigh-in');
  });
});

describe('other subjects', () => {
  it.each([
    'what is the capital of Turkey',
    'how much vitamin C is in an orange',
    'how do I cook rice',
    'how many calories does running burn',
    'my car is stuck',
    '😀',
  ])('says that "%s" is beyond it', async (text) => {
    expect(await getAnswer(user, text)).toContain('beyond what I can work out');
  });
});
