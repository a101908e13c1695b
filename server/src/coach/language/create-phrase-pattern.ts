/** Returns a pattern that matches any of the regular expression sources, as whole words. */
export function createPhrasePattern(...sources: string[]): RegExp {
  return new RegExp(`\\b(?:${sources.join('|')})\\b`);
}
