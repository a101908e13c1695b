import { isModifier } from '../text/term-classes.js';
import type { Token } from '../text/tokenize.js';
import { type Connector, parseConnector } from '../text/vocabulary.js';
import { isNumericToken, readAmount } from './read-amount.js';
import {
  hasExplicitAmount,
  listFoodTerms,
  listTerms,
  type Segment,
  type TermClassifier,
} from './segment.js';

function splitAtConnectors(tokens: Token[]): Segment[] {
  const clauses: Segment[] = [{ connector: 'boundary', tokens: [] }];
  for (const token of tokens) {
    if (token.type === 'connector')
      clauses.push({ connector: parseConnector(token.value), tokens: [] });
    else clauses.at(-1)?.tokens.push(token);
  }
  return clauses.filter((clause) => clause.tokens.length > 0);
}

/** Groups tokens into alternating runs: an amount, a food, an amount and so on. */
function splitRuns(tokens: Token[], classifier: TermClassifier): Token[][] {
  const runs: Token[][] = [[]];
  for (const token of tokens) {
    const isInFood = runs.length % 2 === 0;
    const startsRun = isInFood
      ? isNumericToken(token)
      : listFoodTerms([token], classifier).length > 0;
    if (startsRun) runs.push([token]);
    // A unit after a food is part of its name, as in "fish stick".
    else runs.at(-1)?.push(isInFood && token.type === 'unit' ? { ...token, type: 'term' } : token);
  }
  return runs;
}

/** Splits "2 eggs 1 banana" before each amount, and "rice 150g chicken 200g" after each. */
function splitAtAmounts(clause: Segment, classifier: TermClassifier): Segment[] {
  const runs = splitRuns(clause.tokens, classifier);
  const amountsFollowFoods = runs.length % 2 === 1 && !runs[0]?.some(isNumericToken);
  const segments: Segment[] = [{ connector: clause.connector, tokens: [] }];
  for (const [index, run] of runs.entries()) {
    const isFood = index % 2 === 1;
    if (index > 1 && isFood === amountsFollowFoods)
      segments.push({ connector: 'list', tokens: [] });
    segments.at(-1)?.tokens.push(...run);
  }
  return segments;
}

function isFragment({ tokens }: Segment): boolean {
  return listTerms(tokens).every(isModifier);
}

function describesPrevious(fragment: Segment, previous: Segment): boolean {
  if (fragment.connector === 'boundary') return false;
  const amount = readAmount(fragment.tokens);
  const previousAmount = readAmount(previous.tokens);
  if (amount.kcal !== undefined) return previousAmount.kcal === undefined;
  if (amount.measure) return !previousAmount.measure && fragment.tokens[0]?.type !== 'article';
  if (fragment.tokens[0]?.type === 'article' && !amount.unit) return false;
  if (fragment.connector === 'context') return false;
  return !hasExplicitAmount(fragment.tokens) || !hasExplicitAmount(previous.tokens);
}

/** Joins a segment without a food to a neighbor: "egg, boiled", "rice, 1 cup", "a big, red apple". */
function attachFragments(segments: Segment[]): Segment[] {
  const attached: Segment[] = [];
  for (const segment of segments) {
    const previous = attached.at(-1);
    const isPrefix =
      previous &&
      isFragment(previous) &&
      readAmount(previous.tokens).kcal === undefined &&
      previous.connector !== 'context' &&
      previous.tokens.some(isNumericToken) &&
      segment.connector !== 'boundary' &&
      !segment.tokens.some(isNumericToken);
    if (previous && (isPrefix || (isFragment(segment) && describesPrevious(segment, previous)))) {
      previous.tokens.push(...segment.tokens);
    } else {
      attached.push(segment);
    }
  }
  return attached;
}

export function splitSegments(tokens: Token[], classifier: TermClassifier): Segment[] {
  return attachFragments(
    splitAtConnectors(tokens).flatMap((clause) => splitAtAmounts(clause, classifier)),
  );
}
