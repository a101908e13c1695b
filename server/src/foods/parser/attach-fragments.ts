import { isNumericToken, readAmount } from './read-amount.js';
import { hasExplicitAmount, isFragment, type Segment } from './segment.js';

/** True for "a big" in "a big, red apple" and for "200 g" in "200 g: rice". */
function isPrefix(fragment: Segment, next: Segment): boolean {
  return (
    fragment.connector !== 'context' &&
    fragment.tokens.some(isNumericToken) &&
    readAmount(fragment.tokens).nutrients === undefined &&
    next.connector !== 'boundary' &&
    !next.tokens.some(isNumericToken)
  );
}

/** True for "boiled" in "egg, boiled" and for "1 cup" in "rice, 1 cup". */
function isSuffix({ connector, tokens }: Segment, previous: Segment): boolean {
  const amount = readAmount(tokens);
  const previousAmount = readAmount(previous.tokens);
  const hasArticle = tokens[0]?.type === 'article';
  if (amount.nutrients && amount.nutrients.kcal === undefined) return true;
  if (connector === 'boundary') return false;
  if (amount.nutrients) return previousAmount.nutrients?.kcal === undefined;
  if (amount.measure) return !previousAmount.measure && !hasArticle;
  // "made with two patties" counts a part of the food.
  if (connector === 'ingredient' && hasExplicitAmount(tokens)) return false;
  if (
    connector === 'context' ||
    (hasArticle && (!amount.unit || connector === 'addition' || connector === 'conjunction'))
  )
    return false;
  return !hasExplicitAmount(tokens) || !hasExplicitAmount(previous.tokens);
}

/** Joins each segment that names no food to the neighbor that it describes. */
export function attachFragments(segments: Segment[]): Segment[] {
  const attached: Segment[] = [];
  for (const segment of segments) {
    const previous = attached.at(-1);
    const joinsPrevious =
      previous &&
      ((isFragment(previous) && isPrefix(previous, segment)) ||
        (isFragment(segment) && isSuffix(segment, previous)));
    if (joinsPrevious) previous.tokens.push(...segment.tokens);
    else attached.push({ ...segment, tokens: [...segment.tokens] });
  }
  return attached;
}
