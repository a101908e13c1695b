import type { MealItemInput } from '../../src/meals/meals.dto.js';
import type { MealLogRow } from '../../src/meals/meals.table.js';

export interface SampleMeal {
  method: MealLogRow['method'];
  items: MealItemInput[];
}

interface MealSlot {
  time: string;
  options: SampleMeal[];
}

/** Each row is the name and portion, then the grams, kcal, protein, carbs and fat of one portion. */
const FOODS = {
  almonds: ['Almonds', 'handful', 28, 165, 6, 6, 14],
  apple: ['Apple', 'medium', 182, 95, 0.5, 25, 0.3],
  banana: ['Banana', 'medium', 118, 105, 1.3, 27, 0.4],
  berries: ['Blueberries', 'cup', 148, 85, 1.1, 21, 0.5],
  broccoli: ['Broccoli', 'cup', 156, 55, 3.7, 11, 0.6],
  burritoBowl: ['Chicken burrito bowl', 'bowl', 560, 820, 52, 84, 30],
  caesarSalad: ['Chicken Caesar salad', 'bowl', 340, 520, 38, 18, 33],
  chicken: ['Chicken breast, grilled', 'breast', 170, 280, 53, 0, 6],
  chocolate: ['Dark chocolate', 'square', 10, 60, 0.8, 4.6, 4.3],
  curry: ['Thai green curry', 'bowl', 380, 540, 30, 20, 38],
  egg: ['Egg, boiled', 'large', 50, 72, 6.2, 0.5, 5],
  latte: ['Latte', 'cup', 360, 155, 10, 16, 6],
  lentilSoup: ['Lentil soup', 'bowl', 370, 290, 18, 42, 6],
  oatmeal: ['Oatmeal', 'cup', 234, 166, 6, 28, 4],
  pizza: ['Pizza margherita', 'slice', 107, 260, 11, 32, 10],
  potato: ['Potato, baked', 'medium', 173, 160, 4.3, 37, 0.2],
  rice: ['Rice', 'cup', 158, 205, 4.3, 45, 0.4],
  salmon: ['Salmon', 'fillet', 170, 350, 38, 0, 21],
  sandwich: ['Turkey sandwich', 'sandwich', 260, 510, 32, 48, 20],
  spaghetti: ['Spaghetti bolognese', 'plate', 450, 690, 35, 82, 23],
  toast: ['Toast, whole wheat', 'slice', 33, 92, 4, 16, 1],
  yogurt: ['Greek yogurt', 'cup', 245, 180, 24, 10, 5],
} as const;

function buildMeal(
  method: SampleMeal['method'],
  ...servings: [keyof typeof FOODS, number][]
): SampleMeal {
  const items = servings.map(([food, quantity]) => {
    const [name, portion, ...amounts] = FOODS[food];
    const [grams, kcal, proteinG, carbsG, fatG] = amounts.map((amount) =>
      Math.round(amount * quantity),
    );
    return { name, portion, quantity, grams, kcal, proteinG, carbsG, fatG };
  });
  return { method, items };
}

export const MEAL_SLOTS: MealSlot[] = [
  {
    time: '07:40',
    options: [
      buildMeal('chat', ['egg', 2], ['toast', 1], ['latte', 1]),
      buildMeal('checkin', ['oatmeal', 1.5], ['banana', 1], ['latte', 1]),
      buildMeal('photo', ['yogurt', 1], ['berries', 1], ['almonds', 1]),
    ],
  },
  {
    time: '12:20',
    options: [
      buildMeal('voice', ['sandwich', 1], ['apple', 1]),
      buildMeal('restaurant', ['burritoBowl', 1]),
      buildMeal('menu', ['caesarSalad', 1]),
      buildMeal('chat', ['lentilSoup', 1], ['toast', 2]),
    ],
  },
  {
    time: '15:45',
    options: [
      buildMeal('chat', ['banana', 1]),
      buildMeal('voice', ['apple', 1], ['almonds', 1]),
      buildMeal('chat', ['chocolate', 3], ['latte', 1]),
    ],
  },
  {
    time: '19:00',
    options: [
      buildMeal('photo', ['salmon', 1], ['rice', 1.5], ['broccoli', 1]),
      buildMeal('photo', ['chicken', 1], ['potato', 1.5], ['broccoli', 1]),
      buildMeal('voice', ['spaghetti', 1]),
      buildMeal('menu', ['curry', 1], ['rice', 1.5]),
      buildMeal('chat', ['pizza', 4]),
    ],
  },
];
