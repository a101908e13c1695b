import type { FoodCatalog } from '../catalog/food-catalog.js';
import { attachFragments } from './attach-fragments.js';
import { groupDishes } from './group-dishes.js';
import { markMacros } from './mark-macros.js';
import { type ParsedFood, resolveMention } from './resolve-mention.js';
import { selectMentions } from './select-mentions.js';
import { splitFoodRun } from './split-food-run.js';
import { splitSegments } from './split-segments.js';

/** Finds the foods and amounts in a member's description of a meal. */
export function parseMealText(text: string, catalog: FoodCatalog): ParsedFood[] {
  const tokens = markMacros(catalog.tokenizeInput(text));
  const segments = attachFragments(splitSegments(tokens, catalog));
  return selectMentions(groupDishes(segments, catalog))
    .flatMap((mention) => splitFoodRun(mention, catalog))
    .map((mention, index, mentions) => resolveMention(text, mention, mentions[index - 1]));
}
