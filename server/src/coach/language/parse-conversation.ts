import { findAmounts } from './nutrient-mentions.js';
import { parseUtterance, type Utterance } from './parse-utterance.js';

const ELLIPSIS =
  /^(ok |, )*(and (what about )?|(what|how) about )(?!.*\b(i|how|what|why|when|is|weight|goal|progress)\b)/;
const FOOD_PRONOUN =
  /\b(log|add|track|in|have|eat|had|ate|does|is|would|will) (it|that|those|them|one)\b/;

function selectNonEmpty<Item>(items: Item[], fallbackItems: Item[]): Item[] {
  return items.length > 0 ? items : fallbackItems;
}

/** Repeats the previous question with the parts that followUp replaces. */
function completeEllipsis(followUp: Utterance, previous: Utterance): Utterance {
  const nutrients = selectNonEmpty(followUp.nutrients, previous.nutrients);
  const previousAmounts = previous.amounts.filter(({ nutrient }) => nutrients.includes(nutrient));
  return {
    originalText: followUp.originalText,
    text: `${previous.text} , ${followUp.text}`,
    isQuestion: true,
    nutrients,
    amounts: selectNonEmpty(findAmounts(followUp.text, nutrients[0]), previousAmounts),
    mealName: followUp.mealName ?? (followUp.period ? undefined : previous.mealName),
    period: followUp.period ?? previous.period,
    foodPhrases: selectNonEmpty(followUp.foodPhrases, previous.foodPhrases),
  };
}

/** Parses text, completing "what about lunch?" or "log it" from earlierTexts (oldest first). */
export function parseConversation(text: string, earlierTexts: string[]): Utterance {
  const utterance = parseUtterance(text);
  const previousText = earlierTexts.at(-1);
  const isElliptical = ELLIPSIS.test(utterance.text);
  const refersToFood =
    FOOD_PRONOUN.test(utterance.text) &&
    utterance.foodPhrases.length === 0 &&
    utterance.amounts.length === 0;
  if (previousText === undefined || !(isElliptical || refersToFood)) return utterance;

  const previous = parseConversation(previousText, earlierTexts.slice(0, -1));
  if (refersToFood) return { ...utterance, foodPhrases: previous.foodPhrases };
  return previous.isQuestion ? completeEllipsis(utterance, previous) : utterance;
}
