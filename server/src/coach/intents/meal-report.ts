import type { Answer, CoachContext } from '../coach-context.js';
import { createPhrasePattern } from '../language/create-phrase-pattern.js';
import { findFoodPhrases, hasFrameWords } from '../language/food-phrases.js';
import type { Utterance } from '../language/parse-utterance.js';
import { isLogRequest } from '../language/sentence-type.js';
import { quotePhrases, sumNutrient } from '../wording/describe-foods.js';
import { formatKcal, joinSentences } from '../wording/format-values.js';
import { describeBudgetAfter } from './food-fit.js';
import { partitionFoods } from './look-up-foods.js';

const EATING_VERB = createPhrasePattern(
  'had|ate|eaten|drank|having|finished|grabbed|ordered|snacked|shared|munched|made|cooked|(im|am) (eating|drinking)',
);
const NOT_EATEN = createPhrasePattern(
  'didnt|havent|dont|never|wont|not (eat|eating|having)|skipped|nothing|wish|almost (had|ate|ordered)',
  'going to|gonna|will|ill|might|thinking|planning|considering|craving|feel like|used to|weigh|weight',
  '(he|she|they|my (?!breakfast|lunch|dinner|meal)\\w+) (had|ate)',
);
const REQUEST_WORDS =
  /^.*?\b(?:log|track|record|add|put down)\b(?! (?:it|that|this)\W*$)(?: that)?|\b(?:(?:can|could) you )?log (?:it|that|this)\b|\b(?:please|for me|to my \w+)\b|\?/gi;

const MACRO_AMOUNT =
  /\b(?:with )?\d+ ?(?:g|grams?) (?:of )?(?:protein|carbs|fat)\b(?! (?:powder|bar|shake))/gi;

/** The meal parser reads the member's own words, unless they only refer to an earlier message. */
function getMealText({ originalText, text, foodPhrases, amounts }: Utterance): string {
  if (findFoodPhrases(text).length === 0 && amounts.length === 0) return foodPhrases.join(', ');
  const mealText = originalText.replaceAll(MACRO_AMOUNT, '');
  return isLogRequest(text) ? mealText.replaceAll(REQUEST_WORDS, '') : mealText;
}

/** "I had two eggs and toast", "log a banana", "oatmeal and coffee". */
export async function draftReportedMeal(
  utterance: Utterance,
  context: CoachContext,
): Promise<Answer | undefined> {
  const { text, isQuestion, mealName, period } = utterance;
  const isExplicit = isLogRequest(text) || EATING_VERB.test(text);
  if (isQuestion || NOT_EATEN.test(text) || (!isExplicit && hasFrameWords(text))) return undefined;

  const items = await context.parseFoods(getMealText(utterance));
  const { foods, unknownFoods } = partitionFoods(items);
  const isCertainlyFood = /\bate\b/.test(text) || (isExplicit && mealName !== undefined);
  if ((isCertainlyFood ? items : foods).length === 0) return undefined;

  const kcal = sumNutrient(foods, 'kcal') ?? 0;
  const isYesterday = period === 'yesterday';
  const isComplete = unknownFoods.length === 0;
  return {
    draft: { items, isYesterday },
    text: joinSentences(
      `Here's a draft${isYesterday ? ' for yesterday' : ''} to check and save.`,
      isComplete
        ? `It comes to about **${formatKcal(kcal)}**.`
        : `I couldn't find ${quotePhrases(unknownFoods)}, so please add the calories there.`,
      isComplete && !isYesterday && describeBudgetAfter(kcal, context),
    ),
  };
}
