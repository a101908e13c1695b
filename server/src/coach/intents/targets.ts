import type { CoachContext } from '../coach-context.js';
import { createPhrasePattern } from '../language/create-phrase-pattern.js';
import { ALL_NUTRIENTS } from '../language/nutrient-mentions.js';
import type { Utterance } from '../language/parse-utterance.js';
import { formatAmount, formatList, formatRange, joinSentences } from '../wording/format-values.js';
import { getSuitableRange, SCOPE_LABELS } from './meal-shares.js';
import { describeRemaining } from './remaining-budget.js';

const NUTRIENT_TARGET = createPhrasePattern(
  'how (much|many)|targets?|goals?|budget|limit|allowance|needs?|aim|recommended|ideal|amount|intake|split',
  'my (daily )?(macros|kcal|protein|carbs|fat)|^(kcal|protein|carbs|fat|macros)$',
);
const GENERAL_TARGET = createPhrasePattern(
  'how much (food )?(should|can|do|am) i (\\w+ ){0,2}(eat|eating|have for)|how (big|large) (should|can)',
  'why (is|did|has) my target',
  'my (daily )?(targets|budget|allowance|limit)|(daily|todays) (target|goal)|is my target( for)?( today|$)',
);

/** "How much protein should I eat?", "how many calories for lunch". */
export function answerTargets(
  { text, nutrients, mealName }: Utterance,
  { today }: CoachContext,
): string | undefined {
  if (!(nutrients.length > 0 ? NUTRIENT_TARGET : GENERAL_TARGET).test(text)) return undefined;
  const shownNutrients = nutrients.length > 0 ? nutrients : ALL_NUTRIENTS;
  const [nutrient = 'kcal'] = shownNutrients;
  const targets = shownNutrients.map((shown) => `**${formatAmount(shown, today.target[shown])}**`);
  return joinSentences(
    mealName &&
      `Aim for about **${formatRange(nutrient, ...getSuitableRange(nutrient, mealName, today.target))}** for ${SCOPE_LABELS[mealName]}.`,
    `Your target for the day is ${formatList(targets)}.`,
    today.mealCount > 0 && describeRemaining(nutrient, today),
  );
}
