import type { FnddsRecord } from '../foods.table.js';
import { isEnglishWord } from '../text/english-words.js';
import { SpellingCorrector } from '../text/spelling-corrector.js';
import { splitWords } from '../text/split-words.js';
import { isModifier } from '../text/term-classes.js';
import { type Token, tokenizeWords } from '../text/tokenize.js';
import { readEverydayFoods } from './everyday-foods.js';
import { convertFnddsRecord } from './fndds-foods.js';
import type { Food } from './food.js';
import { FoodSearchIndex } from './food-search-index.js';
import { groupByHeadTerm, type IndexedName, indexNames } from './name-index.js';
import { buildQuery, type FoodMatch, scoreName } from './score-name.js';
import { readSr28Foods } from './sr28-foods.js';

interface MatchOptions {
  /** Terms that improve the rank of a name but that it need not have. */
  detailTerms?: string[];
  requiredTerms?: string[];
}

/** The everyday foods, SR28 and any FNDDS records, indexed in memory. */
export class FoodCatalog {
  private readonly names: IndexedName[];
  private readonly namesByHeadTerm: Map<string, IndexedName[]>;
  private readonly spelling: SpellingCorrector;
  private searchIndex?: FoodSearchIndex;

  constructor(fnddsRecords: FnddsRecord[] = []) {
    const sr28Foods = readSr28Foods();
    const everydayFoods = readEverydayFoods(sr28Foods);
    // Grades and trims of one cut share a name.
    const sr28FoodsByName = new Map(
      Array.from(sr28Foods.values(), (food) => [food.name, food] as const).toReversed(),
    );
    const foods = [
      ...everydayFoods,
      ...fnddsRecords.map(convertFnddsRecord),
      ...sr28FoodsByName.values(),
    ];
    this.names = foods.flatMap(indexNames);
    this.namesByHeadTerm = groupByHeadTerm(this.names);
    this.spelling = new SpellingCorrector(
      everydayFoods.flatMap((food) => food.aliases),
      new Set(this.names.flatMap((name) => name.terms)),
    );
  }

  /** Tokenizes a member's text after correcting its typing errors. */
  tokenizeInput(text: string): Token[] {
    return tokenizeWords(splitWords(text).flatMap((word) => this.spelling.correctWord(word)));
  }

  /** A word that is not English is presumed to name a food, listed or not. */
  isFoodTerm(term: string): boolean {
    if (isModifier(term)) return false;
    return this.namesByHeadTerm.has(term) || !isEnglishWord(term);
  }

  /** Returns the acceptable matches for terms, best first. */
  findMatches(
    terms: string[],
    { detailTerms = [], requiredTerms = [] }: MatchOptions = {},
  ): FoodMatch[] {
    const query = buildQuery(terms, detailTerms, (term) => this.isFoodTerm(term));
    const matches: FoodMatch[] = [];
    for (const term of query.weightsByTerm.keys()) {
      for (const name of this.namesByHeadTerm.get(term) ?? []) {
        if (!requiredTerms.every((required) => name.terms.includes(required))) continue;
        const match = scoreName(name, query);
        if (match) matches.push(match);
      }
    }
    return matches.toSorted((left, right) => right.score - left.score);
  }

  /** Builds the index at first use. */
  getSearchIndex(): FoodSearchIndex {
    this.searchIndex ??= new FoodSearchIndex(this.names);
    return this.searchIndex;
  }

  searchFoods(query: string, limit: number): Food[] {
    return this.getSearchIndex().searchFoods(query, limit);
  }
}
