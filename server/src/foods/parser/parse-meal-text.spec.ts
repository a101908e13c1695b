import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { mealItemInputSchema } from '../../meals/meals.dto.js';
import { readEverydayFoods } from '../catalog/everyday-foods.js';
import { FoodCatalog } from '../catalog/food-catalog.js';
import { readSr28Foods } from '../catalog/sr28-foods.js';
import { matchFood } from './match-food.js';
import { parseMealText } from './parse-meal-text.js';

const catalog = new FoodCatalog();
const parseItems = (text) => parseMealText(text, catalog).map((food) => food.item);
const parseNames = (text) => parseItems(text).map((item) => item.name);

describe('parseMealText', () => {
  it('scales the SR28 nutrients to the amount', () => {
    expect(parseItems('2 boiled eggs')).toEqual([
      {
        name: 'Egg, boiled',
        quantity: 2,
        portion: 'large',
        grams: 100,
        kcal: 155,
        proteinG: 12.6,
        carbsG: 1.1,
        fatG: 10.6,
      },
    ]);
  });

  it('finds the phrase of each food in a sentence', () => {
    const foods = parseMealText(
      'For lunch I had 1,5 cups of rice with some tofu, then an apple.',
      catalog,
    );

    expect(foods.map((food) => food.phrase)).toEqual(['1,5 cups of rice', 'tofu', 'an apple']);
  });

  it.each([
    ['mac and cheese', 'Mac and cheese'],
    ['mac and cheese 200 g', 'Mac and cheese'],
    ['pb&j', 'PB&J'],
    ['pizza with pepperoni', 'Pepperoni pizza'],
    ['spinach and feta omelette', 'Spinach omelette'],
    ['ham and swiss on rye', 'Ham and Swiss sandwich'],
    ['cheeseburger with lettuce and tomato on a bun', 'Cheeseburger'],
    ['lemon muffin', 'Muffin'],
    ['caffeine free diet coke', 'Diet Coke'],
    ["Arby's ham on rye", 'Ham sandwich'],
    ['a burger from Five Guys', 'Hamburger'],
  ])('reads "%s" as one dish', (text, name) => {
    expect(parseNames(text)).toEqual([name]);
  });

  it.each([
    ['banana and bread', ['Banana', 'Bread']],
    ['chicken with salad', ['Chicken', 'Green salad']],
    ['rice with vegetables', ['White rice, cooked', 'Mixed vegetables']],
    ['steamed rice with vegetables', ['White rice, cooked', 'Mixed vegetables']],
    ['toast with butter', ['Toast', 'Butter']],
    ['grilled cheese and tomato soup', ['Grilled cheese sandwich', 'Tomato soup']],
    ['avocado, turkey sandwich', ['Avocado', 'Turkey sandwich']],
    ['a burrito and rice', ['Burrito', 'White rice, cooked']],
    ['tuna salad with 2 leaves of lettuce', ['Tuna salad', 'Lettuce']],
    ['salmon quinoa broccoli', ['Salmon', 'Quinoa, cooked', 'Broccoli']],
    ['tofu or salmon', ['Tofu', 'Salmon']],
  ])('reads "%s" as separate foods', (text, names) => {
    expect(parseNames(text)).toEqual(names);
  });

  it('replaces a dish with its measured ingredients', () => {
    expect(parseNames('a sandwich made with 2 slices of bread and 50 g ham')).toEqual([
      'Bread',
      'Ham',
    ]);
  });

  it.each(['toast, no butter', 'toast without butter or jam'])(
    'omits the negated food in "%s"',
    (text) => {
      expect(parseNames(text)).toEqual(['Toast']);
    },
  );

  it('does not count a dish by its parts', () => {
    expect(parseItems('a burger made with two patties')).toMatchObject([{ quantity: 1 }]);
  });

  it('matches brands', () => {
    expect(parseNames('a Big Mac, a diet coke and Kraft string cheese')).toEqual([
      'Big Mac',
      'Diet Coke',
      'String cheese',
    ]);
  });

  it('corrects typing errors', () => {
    expect(parseNames('chiken brest and brocoli')).toEqual(['Chicken breast', 'Broccoli']);
  });

  it('falls back to SR28 for an uncommon food', () => {
    expect(parseItems('100 g tilsit')).toMatchObject([{ name: 'Tilsit cheese', kcal: 340 }]);
  });

  it('returns an unknown food as a named row with its amount and no nutrients', () => {
    expect(parseItems('200 g chicken xacuti')).toEqual([
      {
        name: 'Chicken xacuti',
        quantity: 200,
        portion: 'g',
        grams: 200,
        kcal: null,
        proteinG: null,
        carbsG: null,
        fatG: null,
      },
    ]);
  });

  it('returns an unnamed food as a blank row', () => {
    expect(parseItems('a burger and a drink')[1]).toMatchObject({ name: 'Drink', kcal: null });
  });

  it('returns "650 kcal" with unknown macros', () => {
    expect(parseItems('650 kcal')).toMatchObject([
      { kcal: 650, proteinG: null, carbsG: null, fatG: null },
    ]);
  });

  it('prefers stated nutrients to those of the catalog', () => {
    expect(parseItems('burrito, 800 calories, 40 g protein')).toMatchObject([
      { name: 'Burrito', kcal: 800, proteinG: 40, carbsG: null },
    ]);
  });

  it('blanks an amount beyond the limits of a meal item', () => {
    expect(parseItems('900 kg tofu')).toMatchObject([{ name: 'Tofu', grams: null, kcal: null }]);
  });

  it.each(['hello', 'thanks!', 'how are you', 'I feel great today', '72.4', '0 eggs'])(
    'finds nothing in "%s"',
    (text) => {
      expect(parseItems(text)).toEqual([]);
    },
  );

  it.each(['asdf', 'my dog ate my homework', 'constructor'])('matches no food in "%s"', (text) => {
    expect(parseItems(text).filter((item) => item.kcal !== null)).toEqual([]);
  });

  it('matches every alias of an everyday food to that food', () => {
    const mismatches = readEverydayFoods(readSr28Foods()).flatMap(({ id, aliases }) =>
      aliases.filter((alias) => {
        const ids = parseMealText(alias, catalog).map((food) => food.match?.name.food.id);
        return ids.join() !== id;
      }),
    );

    expect(mismatches).toEqual([]);
  });

  it('returns only valid meal items for arbitrary text', () => {
    const mealWords = fc.constantFrom(
      ...'0 1/2 1,5 99999 a half no g kg kcal cup large and with , ( rice eggs pizza 🍕'.split(' '),
    );
    const words = fc.array(
      fc.oneof({ arbitrary: mealWords, weight: 5 }, fc.string({ unit: 'grapheme' })),
    );

    fc.assert(
      fc.property(words, (parts) => {
        const invalidItems = parseItems(parts.join(' ')).filter(
          (item) => !mealItemInputSchema.safeParse(item).success,
        );
        expect(invalidItems).toEqual([]);
      }),
    );
  });
});

describe('matchFood', () => {
  it('scales the food to the given grams', () => {
    expect(matchFood('grilled salmon', 100, catalog)).toMatchObject({
      quantity: 100,
      portion: 'g',
      kcal: 206,
    });
  });

  it('uses the usual portion without grams', () => {
    expect(matchFood('Banana', undefined, catalog)).toMatchObject({ portion: 'medium', kcal: 105 });
  });

  it.each(['Garden Cafe', 'Desserts', 'lobster saffron fennel ravioli', 'tofu and rice'])(
    'finds no good match for "%s"',
    (name) => {
      expect(matchFood(name, 100, catalog)).toBeUndefined();
    },
  );
});
