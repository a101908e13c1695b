import type { WeightUnit } from '../../units/weight-units.js';
import { describeMeal } from '../replies/describe-meal.js';
import type { RecordedReply } from '../replies/reply-recorder.js';
import type { CallStep } from '../webhooks.dto.js';

const UNIT_NAMES = { kg: 'kilograms', lb: 'pounds' };

export const GREETING = 'Hello, this is your Trendward check-in.';
export const NOT_UNDERSTOOD = "Sorry, I didn't catch that.";
export const CLOSING = "That's all for now. Goodbye.";

export function buildQuestion(question: CallStep['question'], unit: WeightUnit): string {
  return question === 'weight'
    ? `What's your weight in ${UNIT_NAMES[unit]}? Say it, or type it with star as the decimal point. You can also say skip.`
    : 'What have you eaten? Say the foods, or type the calories. You can also say skip.';
}

/** Repeats what was stored; the result is empty when nothing was. */
export function buildReadBack({ weight, needsReview, mealItems }: RecordedReply): string[] {
  const sentences: string[] = [];
  if (weight) sentences.push(`I got ${weight.value} ${UNIT_NAMES[weight.unit]}.`);
  if (needsReview) sentences.push('Please confirm that weight in the app.');
  if (mealItems)
    sentences.push(`I drafted ${describeMeal(mealItems)}. You can save it in the app.`);
  return sentences;
}
