import { createPhrasePattern } from '../language/create-phrase-pattern.js';
import type { Utterance } from '../language/parse-utterance.js';

const UNTRACKED_NUTRIENT = createPhrasePattern(
  'fib(er|re)|sodium|vitamins?|minerals?|iron|calcium|potassium|magnesium|zinc|caffeine|cholesterol',
  'omega|(saturated|unsaturated|trans) fat|glyca?emic|creatine|supplements?|antioxidants?|net carbs',
  '(much|more|less|enough|daily|my|high in|low in|many (g|glasses|liters|litres) of) (added )?(sugar|salt|water(?! weight)|alcohol)',
  '^(sugar|salt) in|(sugar|salt) content|(contains?|have|has) gluten',
);
const EXERCISE =
  /\b(run|running|jog|jogging|walk|walking|cycling|swimming|lifting|yoga|steps|cardio|exercises?|workouts?)\b/;
const EXERCISE_QUESTION =
  /\bburn|^(what|which|best|how (many|much|often|long) (steps|cardio|exercise|should))\b(?!.*\b(eat|have|snack|meal)\b)/;
const COOKING = createPhrasePattern(
  'recipes? for|how (long )?(do i|do you|to|should i|can i) (cook|make|bake|boil|prepare|store|grill|roast)',
);

/** Says that a subject is not covered, where another intent would give an unrelated figure. */
export function answerUntrackedTopic({ text }: Utterance): string | undefined {
  if (UNTRACKED_NUTRIENT.test(text)) {
    return "Sorry, that's beyond what I can work out. I only have figures for **calories, protein, carbs and fat**.";
  }
  if (EXERCISE.test(text) && EXERCISE_QUESTION.test(text)) {
    return 'Sorry, planning or estimating exercise is beyond what I can work out. Your activity shows up in your weigh-ins, so your daily target already allows for it.';
  }
  if (COOKING.test(text)) {
    return 'Sorry, cooking advice is beyond what I can work out. Tell me the ingredients and I can add up their calories and macros.';
  }
  return undefined;
}
