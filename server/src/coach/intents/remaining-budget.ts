import type { DaySummary } from '../../days/days.dto.js';
import type { CoachContext } from '../coach-context.js';
import { createPhrasePattern } from '../language/create-phrase-pattern.js';
import { ALL_NUTRIENTS, type Nutrient } from '../language/nutrient-mentions.js';
import type { Utterance } from '../language/parse-utterance.js';
import {
  formatAmount,
  formatBullets,
  formatQuantity,
  joinParagraphs,
  joinSentences,
} from '../wording/format-values.js';

const REMAINDER = createPhrasePattern(
  'left(?! in the)|leftover|my budget|remain\\w*|room|to spare|to play with|so far today|(much|many) more|rest of (the day|today)',
  'can i (still|eat more|eat anything)|still (eat|have|need)|(over|under|within) (my )?(budget|target|limit)|am i over',
  '(have|did) i (eat|eaten|had|consumed?|logged|used|overeat|overeaten|gone over|go over)|ive (eaten|had)',
  '(doing|going|track|am i at|stand|look|looking|numbers|totals?|summary|intake|budget) (for )?today',
  'todays (totals?|numbers|summary|intake|budget)|how is (today|my day)',
);
const NUTRIENT_STATUS = createPhrasePattern(
  'am i|(have|did) i|so far|yet|to go|how (is|are) my|i at|short|missing|status|count|total',
  '(?<!(should|target|goal|need|limit)\\b.*)today',
);
const OTHER_SUBJECT = /\b(weight|kg|lb|lose|weeks|days|time|long|supposed|meant)\b/;

export function getRemaining(nutrient: Nutrient, { target, eaten }: DaySummary): number {
  return Math.round(target[nutrient]) - Math.round(eaten[nutrient]);
}

export function describeRemaining(nutrient: Nutrient, today: DaySummary): string {
  const remaining = getRemaining(nutrient, today);
  return remaining >= 0
    ? `You have **${formatAmount(nutrient, remaining)}** left today.`
    : `You're **${formatAmount(nutrient, -remaining)}** over today's target.`;
}

function describeBalance(nutrient: Nutrient, today: DaySummary): string {
  const remaining = getRemaining(nutrient, today);
  if (today.eaten[nutrient] === 0) return `**${formatAmount(nutrient, remaining)}**`;
  const relation = remaining >= 0 ? 'left of' : 'over your';
  return `**${formatAmount(nutrient, Math.abs(remaining))}** ${relation} ${formatQuantity(nutrient, today.target[nutrient])}`;
}

/** "What's left today?", "how much protein have I had". */
export function answerRemainingBudget(
  utterance: Utterance,
  context: CoachContext,
): string | undefined {
  const { text, nutrients } = utterance;
  const isMatch =
    nutrients.length > 0
      ? REMAINDER.test(text) || NUTRIENT_STATUS.test(text)
      : REMAINDER.test(text) && !/\bgoal\b/.test(text);
  return isMatch && !OTHER_SUBJECT.test(text) ? describeDay(utterance, context) : undefined;
}

export function describeDay({ nutrients }: Utterance, { today }: CoachContext): string {
  const [nutrient = 'kcal', ...otherNutrients] = nutrients.length > 0 ? nutrients : ALL_NUTRIENTS;
  const eaten = formatQuantity(nutrient, today.eaten[nutrient]);
  return joinParagraphs(
    joinSentences(
      describeRemaining(nutrient, today),
      today.mealCount === 0
        ? 'Nothing is logged yet.'
        : `You've had ${eaten} of your ${formatQuantity(nutrient, today.target[nutrient])}.`,
    ),
    formatBullets(otherNutrients.map((other) => describeBalance(other, today))),
  );
}
