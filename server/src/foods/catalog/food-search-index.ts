import MiniSearch, { type SearchResult } from 'minisearch';
import { splitWords } from '../text/split-words.js';
import { extractTerms } from '../text/tokenize.js';
import type { Food } from './food.js';

const FUZZY_EDIT_SHARE = 0.25;
const MAX_RANKED_RESULT_COUNT = 200;
const POPULARITY_BOOST = 8;
const POPULARITY_FACTOR = 0.8;
/** A food's own name ranks above an equally good alias of another food. */
const ALIAS_FACTOR = 0.9;
const STOP_WORDS = new Set(['and', 'of', 'the', 'with']);

function listSearchWords(text: string): string[] {
  const words = splitWords(text).map((word) => word.text);
  return [...new Set(words)].filter((word) => /[\p{L}\d]/u.test(word) && !STOP_WORDS.has(word));
}

/** The share of the words of alias that the query matched. A partial match counts in proportion. */
function computeCoverage(alias: string, { terms, queryTerms }: SearchResult): number {
  const words = listSearchWords(alias);
  const shares = words
    .filter((word) => terms.includes(word))
    .map((word) => (queryTerms.includes(word) ? 1 : 0.7));
  return shares.reduce((sum, share) => sum + share, 0) / Math.max(words.length, queryTerms.length);
}

function scoreResult(food: Food, result: SearchResult): number {
  const coverages = food.aliases.map(
    (alias, index) => computeCoverage(alias, result) * (index === 0 ? 1 : ALIAS_FACTOR),
  );
  return Math.max(...coverages) + POPULARITY_FACTOR * food.popularity;
}

/** Search as the member types. Every word of a query must match, whole or as a prefix. */
export class FoodSearchIndex {
  private readonly index = new MiniSearch<{ id: number; text: string }>({
    fields: ['text'],
    tokenize: listSearchWords,
    searchOptions: {
      combineWith: 'AND',
      prefix: true,
      boostDocument: (id: number) => 1 + POPULARITY_BOOST * (this.foods[id]?.popularity ?? 0),
    },
  });

  constructor(private readonly foods: Food[]) {
    this.index.addAll(foods.map((food, id) => ({ id, text: food.aliases.join(' ') })));
  }

  searchFoods(query: string, limit: number): Food[] {
    const foodsByName = new Map<string, Food>();
    const ranked = this.findResults(query)
      .slice(0, MAX_RANKED_RESULT_COUNT)
      .flatMap((result) => {
        const food = this.foods[Number(result.id)];
        return food ? [{ food, score: scoreResult(food, result) }] : [];
      })
      .toSorted((left, right) => right.score - left.score);
    for (const { food } of ranked) {
      if (!foodsByName.has(food.name)) foodsByName.set(food.name, food);
    }
    return [...foodsByName.values()].slice(0, limit);
  }

  private findResults(query: string): SearchResult[] {
    // The terms are the query without amounts, and with "aubergine" replaced by "eggplant".
    const queries = [...new Set([query, extractTerms(query).join(' ')])];
    const search = (fuzzy: number): SearchResult[] =>
      queries.flatMap((text) =>
        this.index.search(text, { fuzzy }).slice(0, MAX_RANKED_RESULT_COUNT / 2),
      );
    const results = search(0);
    return results.length > 0 ? results : search(FUZZY_EDIT_SHARE);
  }
}
