import { setImmediate } from 'node:timers/promises';
import type { FoodCatalog } from '../catalog/food-catalog.js';
import { attachFragments } from './attach-fragments.js';
import { groupDishes, type Mention } from './group-dishes.js';
import { markMacros } from './mark-macros.js';
import { type ParsedFood, resolveMention } from './resolve-mention.js';
import { selectMentions } from './select-mentions.js';
import { splitFoodRun } from './split-food-run.js';
import { splitSegments } from './split-segments.js';

function findDishes(text: string, catalog: FoodCatalog): Iterable<Mention> {
  const tokens = markMacros(catalog.tokenizeInput(text));
  return groupDishes(attachFragments(splitSegments(tokens, catalog)), catalog);
}

function resolveDishes(text: string, dishes: Mention[], catalog: FoodCatalog): ParsedFood[] {
  return selectMentions(dishes)
    .flatMap((mention) => splitFoodRun(mention, catalog))
    .map((mention, index, mentions) => resolveMention(text, mention, mentions[index - 1]));
}

/** Finds the foods and amounts in a member's description of a meal. */
export function parseMealText(text: string, catalog: FoodCatalog): ParsedFood[] {
  return resolveDishes(text, [...findDishes(text, catalog)], catalog);
}

/** Like parseMealText, but lets the event loop serve other requests after each dish. */
export async function parseMealTextAsync(
  text: string,
  catalog: FoodCatalog,
): Promise<ParsedFood[]> {
  const dishes: Mention[] = [];
  for (const dish of findDishes(text, catalog)) {
    dishes.push(dish);
    await setImmediate();
  }
  return resolveDishes(text, dishes, catalog);
}
