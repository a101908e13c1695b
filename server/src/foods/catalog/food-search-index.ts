import MiniSearch, { type SearchResult } from 'minisearch';
import { splitWords } from '../text/split-words.js';
import { tokenizeText } from '../text/tokenize.js';
import type { Food } from './food.js';
import type { IndexedName } from './name-index.js';

const FUZZY_EDIT_SHARE = 0.25;
const MAX_RANKED_RESULT_COUNT = 150;
/** Keeps the popular foods among the results that are ranked. */
const POPULARITY_BOOST = 8;
const SCORE_FACTORS = { wholeWords: 0.6, popularity: 0.8, ownName: 0.1, characterCount: -0.005 };
const STOP_WORDS = new Set(['and', 'of', 'the', 'with']);

function listSearchWords(text: string): string[] {
  const words = new Set(splitWords(text).map((word) => word.text));
  return [...words].filter((word) => /[\p{L}\d]/u.test(word) && !STOP_WORDS.has(word));
}

/** Turns "200 g aubergine" into "eggplant". */
function toCanonicalQuery(query: string): string {
  const terms = tokenizeText(query).filter((token) => token.type === 'term');
  return terms.map((token) => token.value).join(' ');
}

function scoreResult(
  { alias, displayName, food }: IndexedName,
  { queryTerms }: SearchResult,
): number {
  const words = listSearchWords(alias);
  return (
    Math.min(1, queryTerms.length / words.length) +
    SCORE_FACTORS.wholeWords * Number(queryTerms.every((term) => words.includes(term))) +
    SCORE_FACTORS.popularity * food.popularity +
    SCORE_FACTORS.ownName * Number(displayName === food.name) +
    SCORE_FACTORS.characterCount * alias.length
  );
}

/** Search as the member types. Every word of a query must match, whole or as a prefix. */
export class FoodSearchIndex {
  private readonly index = new MiniSearch<{ id: number; alias: string }>({
    fields: ['alias'],
    tokenize: listSearchWords,
    searchOptions: {
      combineWith: 'AND',
      prefix: true,
      boostDocument: (id: number) => 1 + POPULARITY_BOOST * (this.names[id]?.food.popularity ?? 0),
    },
  });

  constructor(private readonly names: IndexedName[]) {
    this.index.addAll(names.map(({ alias }, id) => ({ id, alias })));
  }

  /** Each food is named after the alias that matched. */
  searchFoods(query: string, limit: number): Food[] {
    const rankedFoods = this.findResults(query)
      .flatMap((result) => {
        const name = this.names[Number(result.id)];
        return name ? [{ name, score: scoreResult(name, result) }] : [];
      })
      .toSorted((left, right) => right.score - left.score)
      .map(({ name }) => ({ ...name.food, name: name.displayName }));
    const isFirstOccurrence = (food: Food, index: number): boolean =>
      rankedFoods.findIndex(({ id, name }) => id === food.id || name === food.name) === index;
    return rankedFoods.filter(isFirstOccurrence).slice(0, limit);
  }

  /** Allows typing errors only when nothing matches without them. */
  private findResults(query: string): SearchResult[] {
    const queries = [...new Set([query, toCanonicalQuery(query)])];
    const runQueries = (fuzzy: number): SearchResult[] =>
      queries.flatMap((text) =>
        this.index.search(text, { fuzzy }).slice(0, MAX_RANKED_RESULT_COUNT),
      );
    const results = runQueries(0);
    return results.length > 0 ? results : runQueries(FUZZY_EDIT_SHARE);
  }
}
