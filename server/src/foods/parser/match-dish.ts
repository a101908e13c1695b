import type { FoodCatalog } from '../catalog/food-catalog.js';
import { hasTerm } from '../catalog/name-index.js';
import type { FoodMatch } from '../catalog/score-name.js';
import { type Detail, includesDetail, toDetails } from './dish-details.js';
import { isListConnector, listFoodTerms, listTerms, type Segment } from './segment.js';

const MIN_DISH_PRECISION = 0.68;
/** Two one-word foods, such as "chicken and rice", are not "Rice, fried, with chicken". */
const MIN_PAIR_PRECISION = 0.9;
const MAX_CANDIDATE_COUNT = 30;

function findCandidates(terms: string[], details: Detail[], catalog: FoodCatalog): FoodMatch[] {
  const detailTerms = details.flatMap((detail) => detail.terms);
  const listed = details.filter(({ relation }) => isListConnector(relation));
  if (listed.length === 0 && details[0]?.connector !== 'alternative') {
    return catalog.findMatches(terms, { detailTerms });
  }
  // The head term of a list can come last, as in "salt and vinegar chips".
  const requiredTerms = listed.flatMap((detail) => detail.foodTerms);
  return catalog.findMatches([...terms, ...detailTerms], { requiredTerms });
}

/**
 * Returns the foods that include both dish and the following segments, or none if they are
 * separate foods. ownMatch is the best match of dish alone.
 */
export function matchDish(
  dish: Segment,
  following: Segment[],
  ownMatch: FoodMatch | undefined,
  catalog: FoodCatalog,
): FoodMatch[] {
  const dishTerms = listFoodTerms(dish.tokens, catalog);
  if (dishTerms.length === 0) return [];
  const details = toDetails(following, catalog);

  // The details must not lead to a food that fits the dish itself less well.
  const matchedTerms = dishTerms.filter((term) => !ownMatch || hasTerm(ownMatch.name, term));
  const isPair =
    dishTerms.length === 1 && details.flatMap(({ foodTerms }) => foodTerms).length === 1;
  const minPrecision = Math.min(
    isPair ? MIN_PAIR_PRECISION : MIN_DISH_PRECISION,
    ownMatch?.precision ?? 1,
  );
  return findCandidates(listTerms(dish.tokens), details, catalog)
    .slice(0, MAX_CANDIDATE_COUNT)
    .filter(
      ({ name, precision }) =>
        precision >= minPrecision &&
        matchedTerms.every((term) => hasTerm(name, term)) &&
        details.every((detail) => includesDetail(name, dishTerms, detail)),
    );
}
