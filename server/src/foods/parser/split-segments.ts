import { isModifier } from '../text/term-classes.js';
import type { Token } from '../text/tokenize.js';
import { parseConnector } from '../text/vocabulary.js';
import { isNumericToken } from './read-amount.js';
import { listFoodTerms, type Segment, type TermClassifier } from './segment.js';

function splitAtConnectors(tokens: Token[]): Segment[] {
  const clauses: Segment[] = [{ connector: 'boundary', tokens: [] }];
  for (const token of tokens) {
    if (token.type === 'connector')
      clauses.push({ connector: parseConnector(token.value), tokens: [] });
    else clauses.at(-1)?.tokens.push(token);
  }
  return clauses.filter((clause) => clause.tokens.length > 0);
}

/** A unit that ends a name is a term: "fish stick", "Quest bar", "peanut butter cup". */
function convertTrailingUnits(tokens: Token[], classifier: TermClassifier): Token[] {
  return tokens.map((token, index) => {
    const previous = tokens[index - 1];
    if (token.type !== 'unit' || previous?.type !== 'term' || isModifier(previous.value))
      return token;
    const endsName = classifier.isFoodTerm(previous.value) || tokens[index + 1]?.type !== 'term';
    return endsName ? { ...token, type: 'term' } : token;
  });
}

/** Groups tokens into alternating runs: an amount (possibly empty), a food, an amount and so on. */
function splitRuns(tokens: Token[], classifier: TermClassifier): Token[][] {
  const runs: Token[][] = [[]];
  for (const token of tokens) {
    const isInFood = runs.length % 2 === 0;
    const startsRun = isInFood
      ? isNumericToken(token)
      : listFoodTerms([token], classifier).length > 0;
    if (startsRun) runs.push([token]);
    else runs.at(-1)?.push(token);
  }
  return runs;
}

/** Splits "2 eggs 1 banana" before each amount, and "rice 150g chicken 200g" after each. */
function splitAtAmounts(clause: Segment, classifier: TermClassifier): Segment[] {
  const runs = splitRuns(convertTrailingUnits(clause.tokens, classifier), classifier);
  const amountsFollowFoods = runs.length % 2 === 1 && !runs[0]?.some(isNumericToken);
  const segments: Segment[] = [{ connector: clause.connector, tokens: [] }];
  for (const [index, run] of runs.entries()) {
    const isFood = index % 2 === 1;
    if (index > 1 && isFood === amountsFollowFoods)
      segments.push({ connector: 'comma', tokens: [] });
    segments.at(-1)?.tokens.push(...run);
  }
  return segments;
}

export function splitSegments(tokens: Token[], classifier: TermClassifier): Segment[] {
  return splitAtConnectors(tokens).flatMap((clause) => splitAtAmounts(clause, classifier));
}
