import type { CoachContext } from '../coach-context.js';
import type { Utterance } from '../language/parse-utterance.js';
import { formatAmount } from '../wording/format-values.js';
import { describeRemaining } from './remaining-budget.js';
import { SUPPORTED_TOPICS } from './small-talk.js';

const APOLOGY = "Sorry, that's beyond what I can work out from your numbers.";

export function answerUnknownIntent({ nutrients }: Utterance, { today }: CoachContext): string {
  const [nutrient] = nutrients;
  if (!nutrient) return `${APOLOGY} ${SUPPORTED_TOPICS}`;
  return `${APOLOGY} In case it helps, your daily target is ${formatAmount(nutrient, today.target[nutrient])}. ${describeRemaining(nutrient, today)}`;
}
