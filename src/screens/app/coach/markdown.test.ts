import '@/locales/i18n';
import { toSpokenText } from './markdown';

it.each([
  ['You have **1,200 kcal** left.', 'You have 1,200 calories left.'],
  ['# Ideas\n\n- 30 g oats\n- _2_ eggs', 'Ideas. 30 grams oats. 2 eggs.'],
  ['See [this](https://example.com)![chart](https://example.com/a.png)', 'See this.'],
  ['Eat 2 grapes', 'Eat 2 grapes.'],
])('speaks %j as plain sentences', (markdown, expected) => {
  expect(toSpokenText(markdown)).toBe(expected);
});
