import { findLexeme, type Lexeme } from './lexicon.js';
import { splitWords, type Word } from './split-words.js';

export type Token = Lexeme & Pick<Word, 'isPlural' | 'start' | 'end'>;

export const NEGATION_PREFIX = 'no-';

function classifyUnlistedWord({ text, isNumber }: Word): Lexeme {
  if (isNumber) return { type: 'number', value: text };
  return { type: /[\p{L}\d]/u.test(text) ? 'term' : 'filler', value: text };
}

/** A negation covers the following terms, also across "or", up to a connector or a number. */
function applyNegations(tokens: Token[]): Token[] {
  const result: Token[] = [];
  let isNegated = false;
  for (const token of tokens) {
    if (token.type === 'negation') {
      isNegated = true;
    } else if (isNegated && token.type === 'term') {
      result.push({ ...token, value: NEGATION_PREFIX + token.value });
    } else if (!isNegated || !(token.value === 'alternative' || token.type === 'article')) {
      isNegated = false;
      result.push(token);
    }
  }
  return result;
}

/** Replaces vocabulary phrases with their lexemes, omits fillers and prefixes negated terms. */
export function tokenizeWords(words: Word[]): Token[] {
  const tokens: Token[] = [];
  let nextIndex = 0;
  for (const [index, word] of words.entries()) {
    if (index < nextIndex) continue;
    const phrase = findLexeme(words, index);
    nextIndex = index + (phrase?.wordCount ?? 1);
    const { type, value } = phrase?.lexeme ?? classifyUnlistedWord(word);
    const { isPlural, end } = words[nextIndex - 1] ?? word;
    if (type !== 'filler') tokens.push({ type, value, isPlural, start: word.start, end });
  }
  return applyNegations(tokens);
}

export function tokenizeText(text: string): Token[] {
  return tokenizeWords(splitWords(text));
}

/** In the name of a food or a portion, units and sizes are terms too. */
export function isNameToken({ type }: Token): boolean {
  return type === 'term' || type === 'unit' || type === 'size';
}

export function extractTerms(name: string): string[] {
  return tokenizeText(name)
    .filter(isNameToken)
    .map((token) => token.value);
}
