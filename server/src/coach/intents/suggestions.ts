import type { ParsedMealItem } from '../../foods/foods.dto.js';
import type { CoachContext } from '../coach-context.js';
import { createPhrasePattern } from '../language/create-phrase-pattern.js';
import { findNutrients, type Nutrient } from '../language/nutrient-mentions.js';
import { findKcalAmount, type Utterance } from '../language/parse-utterance.js';
import { describeNutrients, sumNutrient } from '../wording/describe-foods.js';
import { formatBullets, formatKcal, joinParagraphs } from '../wording/format-values.js';
import { type Course, MEAL_IDEAS, type MealIdea } from './meal-ideas.js';
import { getSuitableRange } from './meal-shares.js';
import { describeRemaining, getRemaining } from './remaining-budget.js';

const SUGGESTION_COUNT = 3;
const MIN_MEAL_KCAL = 350;
/** A hungry member is offered a snack of this size even when nothing is left. */
const LIGHT_SNACK_KCAL = 150;

const SUGGESTION_REQUEST = createPhrasePattern(
  'what (\\w+ ){0,2}(should|can|could|shall) i (still )?(eat|have|cook|make|snack|order|squeeze|grab)|kcal (left )?to (use|spend) ,|what (to|do i) (eat|cook)',
  '(what|anything|something|that|which) (\\w+ ){0,3}fits?|^(breakfast|lunch|dinner|snack)$',
  'what (is|would|works|now|next)( be)?( good| best)? for (breakfast|lunch|dinner|a snack)',
  'suggest\\w*|recommend|recommendations?|ideas|(an|any|snack|meal|breakfast|lunch|dinner) idea(?! how)|options',
  'hungry|starving|peckish|something (to eat|light|sweet|small|filling|healthy|quick|with|under|high|low|for)',
  '(?<!^(is|are|would) .*)(good|best|healthy|light|quick|filling|easy|(high|low) (protein|carbs|fat|kcal)) (snack|breakfast|lunch|dinner|meal|food|source|protein source|thing)s?',
  '(what|which) (foods?|snacks?)|(snack|breakfast|lunch|dinner|meal)s? (under|below|for \\d+)',
  'how (can|do|to) (i )?(get|hit|eat|add|reach|increase|boost|up) (\\w+ )?protein|need more protein',
  '(can i (still )?have|room for) (a |some )?(snack|dessert|treat)',
);
const ANOTHER_DAY = /\b(tomorrow|sources?|in general)\b/;
const LOW_MACRO = /\b(low|lower|less|fewer|no|without|light)( in| on)? (carbs|fat)\b|\bketo\b/;
const VEGAN = /\b(vegan|plant based|dairy free|no dairy|without dairy)\b/;
const VEGETARIAN = /\b(vegetarian|veggie|meatless|meat free|(no|without|dont eat) meat)\b/;

interface Suggestion extends MealIdea {
  foods: ParsedMealItem[];
  kcal: number;
}

function selectCourse({ mealName }: Utterance, budgetKcal: number): Course {
  if (mealName === 'snack' || budgetKcal < MIN_MEAL_KCAL) return 'snack';
  return mealName === 'breakfast' ? 'breakfast' : 'main';
}

function suitsDiet({ diet }: MealIdea, text: string): boolean {
  if (VEGAN.test(text)) return diet === 'vegan';
  return diet !== 'omnivore' || !VEGETARIAN.test(text);
}

async function listFittingIdeas(
  utterance: Utterance,
  budgetKcal: number,
  context: CoachContext,
): Promise<Suggestion[]> {
  const course = selectCourse(utterance, budgetKcal);
  const ideas = MEAL_IDEAS.filter(
    (idea) => idea.course === course && suitsDiet(idea, utterance.text),
  );
  const suggestions = await Promise.all(
    ideas.map(async (idea) => {
      const foods = await context.parseFoods(idea.text);
      return { ...idea, foods, kcal: sumNutrient(foods, 'kcal') ?? Infinity };
    }),
  );
  return suggestions.filter(({ kcal }) => kcal <= budgetKcal);
}

/** Returns undefined when the limit is what remains of today's target. */
function findStatedLimitKcal(utterance: Utterance, { today }: CoachContext): number | undefined {
  const { text, mealName = 'meal' } = utterance;
  const [, maxMealKcal] = getSuitableRange('kcal', mealName, today.target);
  const isForAnotherDay =
    ANOTHER_DAY.test(text) || (mealName === 'breakfast' && today.mealCount > 0);
  return findKcalAmount(utterance) ?? (isForAnotherDay ? maxMealKcal : undefined);
}

/** Ideas are ranked by most protein, unless text asks for little of a macro or names another. */
function selectRanking({ text, nutrients }: Utterance): { macro: Nutrient; sign: number } {
  const [lowMacroPhrase] = LOW_MACRO.exec(text) ?? [];
  if (lowMacroPhrase) return { macro: findNutrients(lowMacroPhrase)[0] ?? 'carbsG', sign: 1 };
  return { macro: nutrients.find((nutrient) => nutrient !== 'kcal') ?? 'proteinG', sign: -1 };
}

function describeBudget(statedKcal: number | undefined, { today }: CoachContext): string {
  if (statedKcal) return `These fit within **${formatKcal(statedKcal)}**:`;
  const isNearlySpent = getRemaining('kcal', today) < LIGHT_SNACK_KCAL;
  return `${describeRemaining('kcal', today)} ${isNearlySpent ? "If you're hungry, something light is fine:" : 'Any of these would fit:'}`;
}

/** "What can I eat with what's left?", "high protein snack under 200 calories". */
export async function answerSuggestions(
  utterance: Utterance,
  context: CoachContext,
): Promise<string | undefined> {
  const { text } = utterance;
  if (!SUGGESTION_REQUEST.test(text) || /\bhow (much|many)\b/.test(text)) return undefined;
  return suggestMeals(utterance, context);
}

export async function suggestMeals(utterance: Utterance, context: CoachContext): Promise<string> {
  const statedKcal = findStatedLimitKcal(utterance, context);
  const budgetKcal = statedKcal ?? Math.max(getRemaining('kcal', context.today), LIGHT_SNACK_KCAL);
  const suggestions = await listFittingIdeas(utterance, budgetKcal, context);
  if (suggestions.length === 0) {
    return `None of my suggestions fits within ${formatKcal(budgetKcal)}. Name a food and I'll check it for you.`;
  }

  const { macro, sign } = selectRanking(utterance);
  const getRank = ({ foods }: Suggestion): number => (sumNutrient(foods, macro) ?? 0) * sign;
  const shownNutrients: Nutrient[] = ['kcal', macro];
  const lines = suggestions
    .toSorted((first, second) => getRank(first) - getRank(second))
    .slice(0, SUGGESTION_COUNT)
    .map(
      (suggestion) =>
        `**${suggestion.text}**\n  ${describeNutrients(suggestion.foods, shownNutrients)}`,
    );
  return joinParagraphs(describeBudget(statedKcal, context), formatBullets(lines));
}
