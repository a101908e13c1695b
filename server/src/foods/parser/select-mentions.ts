import { isEnglishWord } from '../text/english-words.js';
import { isModifier, listDishTerms } from '../text/term-classes.js';
import type { Mention } from './group-dishes.js';
import { readAmount } from './read-amount.js';
import { hasExplicitAmount, isFragment, listTerms } from './segment.js';

const MAX_RECIPE_LENGTH = 6;
const MIN_CONTEXT_PRECISION = 0.8;
const VERB_OR_ADVERB = /^[a-z]{3,}(ed|ing|ly)$/;

/** True for "a sandwich" in "a sandwich with 50 g ham and 2 slices of bread". */
function isRecipeTitle({ tokens }: Mention, following: Mention[]): boolean {
  const connector = following[0]?.connector;
  if (connector !== 'ingredient' && connector !== 'addition') return false;
  // The ingredients of a "turkey sandwich" may not repeat the turkey.
  const terms = listTerms(tokens).filter((term) => !isModifier(term));
  if (terms.length > 1 || readAmount(tokens).measure) return false;

  const baseTerms = listDishTerms(terms, 'bases');
  const endIndex = following.findIndex((mention) => mention.connector === 'boundary');
  return following
    .slice(0, endIndex < 0 ? undefined : endIndex)
    .filter((mention) => hasExplicitAmount(mention.tokens))
    .some((mention) => listTerms(mention.tokens).some((term) => baseTerms.includes(term)));
}

function isConsumed({ connector, tokens, matches: [match] }: Mention): boolean {
  const amount = readAmount(tokens);
  if (amount.nutrients) return true;
  if (amount.count === 0 || amount.measure?.quantity === 0) return false;
  const isContext = connector === 'context' || connector === 'source';
  // "a glass of red" names no food, but its amount shows that there is one.
  if (isFragment({ connector, tokens })) {
    return !isContext && listTerms(tokens).length > 0 && hasExplicitAmount(tokens);
  }
  if (hasExplicitAmount(tokens)) return true;

  // "after yoga" and "from the deli counter" are narration; "after yoga protein shake" has a food.
  if (isContext) {
    return match?.name.food.source !== 'sr28' && (match?.precision ?? 0) >= MIN_CONTEXT_PRECISION;
  }
  const terms = listTerms(tokens).filter((term) => !isModifier(term));
  const isNarration =
    terms.length > 0 && terms.every((term) => isEnglishWord(term) && VERB_OR_ADVERB.test(term));
  return match !== undefined || !isNarration;
}

/** True for the bun in "a burger with 2 slices of cheese on a bun". */
function isPartOfEarlierDish(mention: Mention, preceding: Mention[]): boolean {
  const { connector, tokens, matches } = mention;
  if (connector !== 'base' && connector !== 'ingredient') return false;
  if (hasExplicitAmount(tokens)) return false;
  const dishTerms = preceding.flatMap((earlier) => listTerms(earlier.tokens));
  const includedTerms = listDishTerms(dishTerms, 'includes');
  return (matches[0]?.name.headTerms ?? []).some((term) => includedTerms.includes(term));
}

/** True for "tostada" in "2 tacos or tostadas". Without an amount, both foods remain. */
function isAlternativeName({ connector, tokens }: Mention, previous?: Mention): boolean {
  return (
    connector === 'alternative' &&
    !hasExplicitAmount(tokens) &&
    hasExplicitAmount(previous?.tokens ?? [])
  );
}

/** Omits narration, and mentions that would count a food twice. */
export function selectMentions(mentions: Mention[]): Mention[] {
  return mentions.filter((mention, index) => {
    const following = mentions.slice(index + 1, index + 1 + MAX_RECIPE_LENGTH);
    const preceding = mentions.slice(Math.max(0, index - MAX_RECIPE_LENGTH), index);
    return (
      isConsumed(mention) &&
      !isAlternativeName(mention, preceding.at(-1)) &&
      !isRecipeTitle(mention, following) &&
      !isPartOfEarlierDish(mention, preceding)
    );
  });
}
