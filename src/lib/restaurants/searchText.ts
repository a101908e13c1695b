/** Returns the words of text in lower case, without accents, apostrophes or periods. */
export function splitWords(text: string): string[] {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|['’.]/g, '')
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean);
}

/** "Chick-fil-A" and "chick fil a" both become "chickfila". */
export function normalizeName(name: string): string {
  return splitWords(name).join('');
}

/** The returned function tests whether a text contains every word of query, or its singular. */
export function createQueryMatcher(query: string): (text: string) => boolean {
  const stems = splitWords(query).map((word) => word.replace(/(.{3})s$/, '$1'));
  return (text) => stems.every((stem) => normalizeName(text).includes(stem));
}
