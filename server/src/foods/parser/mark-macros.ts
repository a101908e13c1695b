import type { Token } from '../text/tokenize.js';
import { AMOUNTS } from '../text/vocabulary.js';

/** In a text that states kcal, "40 g protein" is a nutrient and not 40 g of a food. */
export function markMacros(tokens: Token[]): Token[] {
  if (!tokens.some((token) => token.type === 'energyUnit')) return tokens;
  const marked: Token[] = [];
  for (const [index, token] of tokens.entries()) {
    const isMacro =
      Object.hasOwn(AMOUNTS.macros, token.value) &&
      marked.at(-1)?.value === 'g' &&
      tokens[index + 1]?.type !== 'term';
    if (isMacro) marked.splice(-1, 1, { ...token, type: 'macroUnit' });
    else marked.push(token);
  }
  return marked;
}
