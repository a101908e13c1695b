export type Course = 'breakfast' | 'main' | 'snack';

export interface MealIdea {
  course: Course;
  /** Shown to the member, and parsed with the food catalog for its nutrients. */
  text: string;
  diet: 'vegan' | 'vegetarian' | 'omnivore';
}

export const MEAL_IDEAS: MealIdea[] = [
  { course: 'breakfast', diet: 'vegetarian', text: '3 eggs, 2 slices of toast and an orange' },
  {
    course: 'breakfast',
    diet: 'vegetarian',
    text: '250 g Greek yogurt, 40 g granola and a banana',
  },
  { course: 'breakfast', diet: 'vegetarian', text: '3 eggs, spinach and 30 g feta' },
  { course: 'breakfast', diet: 'vegetarian', text: '200 g cottage cheese and strawberries' },
  { course: 'breakfast', diet: 'vegan', text: 'Oatmeal, a banana and 1 tbsp peanut butter' },
  { course: 'breakfast', diet: 'vegan', text: '2 slices of toast and half an avocado' },
  { course: 'main', diet: 'omnivore', text: '150 g chicken breast, 1 cup of rice and broccoli' },
  { course: 'main', diet: 'omnivore', text: '150 g salmon, a baked potato and green beans' },
  { course: 'main', diet: 'omnivore', text: '150 g steak, mushrooms and asparagus' },
  { course: 'main', diet: 'omnivore', text: '120 g tuna, lettuce and half an avocado' },
  { course: 'main', diet: 'omnivore', text: '150 g shrimp, 2 cups of pasta and tomato sauce' },
  { course: 'main', diet: 'vegetarian', text: '3 eggs, mushrooms and 30 g cheddar' },
  { course: 'main', diet: 'vegan', text: '200 g tofu, 1 cup of brown rice and broccoli' },
  { course: 'main', diet: 'vegan', text: '2 cups of lentil soup and a slice of bread' },
  { course: 'main', diet: 'vegan', text: '1 cup of black beans, 1 cup of quinoa and salsa' },
  { course: 'snack', diet: 'vegetarian', text: '170 g Greek yogurt and blueberries' },
  { course: 'snack', diet: 'vegetarian', text: '150 g cottage cheese' },
  { course: 'snack', diet: 'vegetarian', text: '2 boiled eggs' },
  { course: 'snack', diet: 'vegan', text: 'An apple and 1 tbsp peanut butter' },
  { course: 'snack', diet: 'vegan', text: '100 g edamame' },
  { course: 'snack', diet: 'vegan', text: '28 g almonds' },
  { course: 'snack', diet: 'vegan', text: 'A carrot and 2 tbsp hummus' },
  { course: 'snack', diet: 'vegan', text: '1 cup of strawberries' },
  { course: 'snack', diet: 'vegan', text: 'Half a cucumber' },
];
