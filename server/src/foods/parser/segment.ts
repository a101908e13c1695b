import { isModifier, PLACEHOLDERS } from '../text/term-classes.js';
import type { Token } from '../text/tokenize.js';
import type { Connector } from '../text/vocabulary.js';

/** The tokens of at most one food and its amount. */
export interface Segment {
  /** The relation to the preceding segment. */
  connector: Connector;
  tokens: Token[];
}

export interface TermClassifier {
  isFoodTerm(term: string): boolean;
}

export function listTerms(tokens: Token[]): string[] {
  return tokens.filter((token) => token.type === 'term').map((token) => token.value);
}

export function listFoodTerms(tokens: Token[], classifier: TermClassifier): string[] {
  return listTerms(tokens).filter((term) => classifier.isFoodTerm(term));
}

export function isListConnector(connector: Connector): boolean {
  return connector === 'comma' || connector === 'conjunction';
}

/** A fragment has at most an amount and modifiers, and names no food. */
export function isFragment({ connector, tokens }: Segment): boolean {
  const terms = listTerms(tokens);
  const isPlaceholder = connector === 'conjunction' && PLACEHOLDERS.has(terms.at(-1) ?? '');
  return terms.every(isModifier) && !isPlaceholder;
}

/** True for a number or a unit. An article or a size alone is not an explicit amount. */
export function hasExplicitAmount(tokens: Token[]): boolean {
  return tokens.some(({ type }) => type !== 'term' && type !== 'article' && type !== 'size');
}
