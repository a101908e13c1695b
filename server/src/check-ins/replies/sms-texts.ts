import type { WeightUnit } from '../../units/weight-units.js';
import { describeMeal } from './describe-meal.js';
import type { RecordedReply } from './reply-recorder.js';

const EXAMPLE_WEIGHTS = { kg: '72.4', lb: '160.2' };

function describeWeight(
  { weight, needsReview, weightIssue }: RecordedReply,
  unit: WeightUnit,
): string {
  const request = `Please send just one, like ${EXAMPLE_WEIGHTS[unit]}.`;
  if (weightIssue === 'ambiguous') {
    return `That looks like more than one weight, so nothing was saved. ${request}`;
  }
  if (weightIssue === 'out_of_range') {
    return `That number is too high or low for a weight in ${unit}, so it wasn't saved. Please send it like ${EXAMPLE_WEIGHTS[unit]}.`;
  }
  if (!weight) return '';
  return needsReview
    ? `Got ${weight.value} ${weight.unit}. That's far from your usual weight, so please confirm it in the app.`
    : `Logged ${weight.value} ${weight.unit}.`;
}

export function buildCheckInText(asksForWeight: boolean, unit: WeightUnit): string {
  const question = asksForWeight
    ? `What's your weight today, and what have you eaten? Reply like "${EXAMPLE_WEIGHTS[unit]}, oatmeal and coffee".`
    : 'What have you eaten? Reply like "oatmeal and coffee".';
  return `Trendward check-in: ${question} Text STOP to opt out.`;
}

/** Tells the member what was understood. */
export function buildConfirmationText(reply: RecordedReply, unit: WeightUnit): string {
  const mealText =
    reply.mealItems &&
    `Drafted ${describeMeal(reply.mealItems)}. Open Trendward to check and save it.`;
  return (
    [describeWeight(reply, unit), mealText].filter(Boolean).join(' ') ||
    `Trendward didn't find a weight or a meal in that. Reply like "${EXAMPLE_WEIGHTS[unit]}" or "oatmeal and coffee". Text STOP to opt out.`
  );
}
