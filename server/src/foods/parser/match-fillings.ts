import type { FoodCatalog } from '../catalog/food-catalog.js';
import type { FoodMatch } from '../catalog/score-name.js';
import { FILLED_DISHES, FILLINGS, listDishTerms, SANDWICH_BREADS } from '../text/term-classes.js';
import { readAmount } from './read-amount.js';
import { isListConnector, listFoodTerms, listTerms, type Segment } from './segment.js';

const SANDWICH_TERM = 'sandwich';

/**
 * Matches a dish that is named by its fillings: "spinach and feta omelette", "ham and swiss on rye".
 * Returns no matches for other segments.
 */
export function matchFillings(segments: Segment[], catalog: FoodCatalog): FoodMatch[] {
  const last = segments.at(-1);
  if (!last || !segments.slice(1, -1).every(({ connector }) => isListConnector(connector)))
    return [];
  const lastTerms = listTerms(last.tokens);
  const lastFoodTerms = listFoodTerms(last.tokens, catalog);
  const headTerm = lastFoodTerms.at(-1) ?? lastTerms.at(-1) ?? '';
  const isFilling = (term = ''): boolean =>
    FILLINGS.has(term) || listDishTerms([headTerm], 'includes').includes(term);

  const tokens = segments.slice(0, -1).flatMap((segment) => segment.tokens);
  const [firstFilling = '', ...otherFillings] = listFoodTerms(tokens, catalog);
  // A filling is never plural: "eggs and ham sandwich" is two foods.
  const hasPlural =
    listFoodTerms(
      tokens.filter((token) => token.isPlural),
      catalog,
    ).length > 0;
  if (hasPlural || ![firstFilling, ...otherFillings].every(isFilling)) return [];

  if (last.connector === 'conjunction' || last.connector === 'alternative') {
    const isDish = FILLED_DISHES.has(headTerm) && isFilling(lastFoodTerms[0]);
    return isDish ? catalog.findMatches(lastTerms, { detailTerms: listTerms(tokens) }) : [];
  }
  if (last.connector !== 'base' || !SANDWICH_BREADS.has(headTerm) || readAmount(tokens).unit)
    return [];
  return catalog
    .findMatches([...listTerms(tokens), SANDWICH_TERM], { detailTerms: lastTerms })
    .filter(({ name }) => name.terms.includes(SANDWICH_TERM) && name.terms.includes(firstFilling));
}
