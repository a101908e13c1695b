import type { FoodCatalog } from '../catalog/food-catalog.js';
import type { FoodMatch } from '../catalog/score-name.js';
import { matchDish } from './match-dish.js';
import { matchFillings } from './match-fillings.js';
import { hasExplicitAmount, isListConnector, listTerms, type Segment } from './segment.js';

const MAX_DETAIL_COUNT = 6;

/** A segment, or several that describe one dish, with its catalog matches, best first. */
export interface Mention extends Segment {
  matches: FoodMatch[];
  segmentCount: number;
}

/** "on a bun" can continue a dish; "and a bun" and "with 2 eggs" are further foods. */
function canContinueDish(dish: Segment, { connector, tokens }: Segment): boolean {
  if (connector === 'boundary') return false;
  if (isListConnector(connector) && tokens[0]?.type !== 'term') return false;
  if (hasExplicitAmount(dish.tokens)) return !hasExplicitAmount(tokens);
  // A trailing amount, as in "mac and cheese 200 g", belongs to the whole dish.
  const lastTermIndex = tokens.findLastIndex(({ type }) => type === 'term');
  return !hasExplicitAmount(tokens.slice(0, lastTermIndex));
}

function findLongestDish(
  dish: Segment,
  following: Segment[],
  catalog: FoodCatalog,
): { details: Segment[]; matches: FoodMatch[] } {
  const ownMatches = catalog.findMatches(listTerms(dish.tokens));
  const endIndex = following.findIndex((segment) => !canContinueDish(dish, segment));
  for (let count = endIndex < 0 ? following.length : endIndex; count > 0; count--) {
    const details = following.slice(0, count);
    const matches = [
      ...matchDish(dish, details, ownMatches[0], catalog),
      ...matchFillings([dish, ...details], catalog),
    ];
    if (matches.length > 0) return { details, matches };
  }
  return { details: [], matches: ownMatches };
}

/** Matches segments to foods, joining those that describe one dish, such as "mac and cheese". */
export function* groupDishes(segments: Segment[], catalog: FoodCatalog): Generator<Mention> {
  let nextIndex = 0;
  for (const [index, dish] of segments.entries()) {
    if (index < nextIndex) continue;
    const following = segments.slice(index + 1, index + 1 + MAX_DETAIL_COUNT);
    const { details, matches } = findLongestDish(dish, following, catalog);
    // The article and size in "on a large bun" are not those of the dish.
    const detailTokens = details
      .flatMap((detail) => detail.tokens)
      .filter(({ type }) => type !== 'article' && type !== 'size');
    yield {
      connector: dish.connector,
      tokens: [...dish.tokens, ...detailTokens],
      segmentCount: 1 + details.length,
      matches,
    };
    nextIndex = index + 1 + details.length;
  }
}
