import type { CoachContext } from '../coach-context.js';
import type { Utterance } from '../language/parse-utterance.js';
import { describeDay } from './remaining-budget.js';
import { suggestMeals } from './suggestions.js';

const FIRST_PERSON = /\b(i|im|ive|my|me)\b/;
const EATING = /\b(eat|eaten|eating|food|intake|totals?|(can|could) have)\b/;
const QUANTITY_REQUEST = /\b(how (much|many)|intake|totals?|so far)\b/;
const OTHER_ACTIVITY = /\b(should|can|could|do) i (?!eat|have|get|do|go|pick|choose|still|be\b)/;
const CHOICE_REQUEST = /\b(what|which|pick|plan|name|find|choose|give|need|anything|something)\b/;

/** Answers a question about the member's eating whose wording no other intent knows. */
export async function answerByKeywords(
  utterance: Utterance,
  context: CoachContext,
): Promise<string | undefined> {
  const { text, mealName } = utterance;
  if (!FIRST_PERSON.test(text) || !(mealName ?? EATING.test(text))) return undefined;
  if (OTHER_ACTIVITY.test(text)) return undefined;
  if (QUANTITY_REQUEST.test(text)) return describeDay(utterance, context);
  return CHOICE_REQUEST.test(text) ? suggestMeals(utterance, context) : undefined;
}
