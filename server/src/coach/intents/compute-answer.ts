import type { Answer, CoachContext, IntentHandler } from '../coach-context.js';
import type { Utterance } from '../language/parse-utterance.js';
import { answerAmountCheck } from './amount-check.js';
import { answerAppAction } from './app-action.js';
import { answerExpenditure } from './expenditure.js';
import { answerFoodComparison } from './food-comparison.js';
import { answerFoodFacts } from './food-facts.js';
import { answerFoodFit } from './food-fit.js';
import { answerIntakeChange } from './intake-change.js';
import { answerByKeywords } from './keyword-fallback.js';
import { answerLoggedMeals } from './logged-meals.js';
import { draftReportedMeal } from './meal-report.js';
import { answerPaceCheck } from './pace-check.js';
import { answerPastIntake } from './past-intake.js';
import { answerPortionSize } from './portion-size.js';
import { answerProgress } from './progress.js';
import { answerProjection } from './projection.js';
import { answerRemainingBudget } from './remaining-budget.js';
import { answerSetback } from './setback.js';
import { answerSmallTalk } from './small-talk.js';
import { answerSuggestions } from './suggestions.js';
import { answerTargets } from './targets.js';
import { answerUnknownIntent } from './unknown-intent.js';
import { answerUntrackedTopic } from './untracked-topic.js';
import { answerWeeklyChange } from './weekly-change.js';
import { answerWeightJump } from './weight-jump.js';
import { answerWeightStall } from './weight-stall.js';

/** The first handler that returns text answers, so narrower intents come first. */
const INTENT_HANDLERS: IntentHandler[] = [
  answerSmallTalk,
  answerUntrackedTopic,
  answerWeeklyChange,
  answerWeightStall,
  answerWeightJump,
  answerAppAction,
  answerSetback,
  answerIntakeChange,
  answerPaceCheck,
  answerFoodComparison,
  answerSuggestions,
  answerPortionSize,
  answerAmountCheck,
  answerFoodFit,
  answerFoodFacts,
  answerExpenditure,
  answerLoggedMeals,
  answerPastIntake,
  answerRemainingBudget,
  answerTargets,
  answerProjection,
  answerProgress,
  answerByKeywords,
];

/** Answers from the member's figures and the food catalog, without a language model. */
export async function computeAnswer(utterance: Utterance, context: CoachContext): Promise<Answer> {
  const mealAnswer = await draftReportedMeal(utterance, context);
  if (mealAnswer) return mealAnswer;

  for (const handleIntent of INTENT_HANDLERS) {
    const text = await handleIntent(utterance, context);
    if (text) return { text };
  }
  return { text: answerUnknownIntent(utterance, context) };
}
