import { addDays } from '../../time/local-date.js';
import type { CoachContext } from '../coach-context.js';
import { createPhrasePattern } from '../language/create-phrase-pattern.js';
import type { Utterance } from '../language/parse-utterance.js';
import {
  escapeMarkdown,
  formatBullets,
  formatKcal,
  joinParagraphs,
} from '../wording/format-values.js';
import { describeRemaining } from './remaining-budget.js';

const MAX_NAMED_ITEM_COUNT = 4;
const MEAL_RECALL = createPhrasePattern(
  'what (did|have) i (eat|eaten|have|had|log|logged)|what (i|ive) (ate|eaten|had|logged)',
  '(show|list) (me )?(my |todays |yesterdays )?meals|what was my (last meal|breakfast|lunch|dinner)',
);

/** "What did I eat today?" */
export async function answerLoggedMeals(
  { text, period }: Utterance,
  context: CoachContext,
): Promise<string | undefined> {
  if (!MEAL_RECALL.test(text) || period === 'week') return undefined;
  const dayName = period === 'yesterday' ? 'yesterday' : 'today';
  const date = addDays(context.today.date, dayName === 'yesterday' ? -1 : 0);
  const meals = (await context.listRecentMeals()).filter(({ localDate }) => localDate === date);
  if (meals.length === 0)
    return `No meals are logged for ${dayName}. Timeline has your other days.`;

  const lines = meals.toReversed().map(({ items, totalKcal }) => {
    const names = items.slice(0, MAX_NAMED_ITEM_COUNT).map(({ name }) => escapeMarkdown(name));
    return `${names.join('; ')}: **${formatKcal(totalKcal)}**`;
  });
  return joinParagraphs(
    `Here's what you logged ${dayName}:`,
    formatBullets(lines),
    dayName === 'today' && describeRemaining('kcal', context.today),
  );
}
