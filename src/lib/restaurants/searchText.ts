/** Returns the words of text in lower case, without accents or apostrophes. */
export function splitWords(text: string): string[] {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|['’.]/g, '')
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean);
}

/** Returns text in the form that matchesQuery searches. "Chick-fil-A" becomes "chickfila". */
export function toSearchText(text: string): string {
  return splitWords(text).join('');
}

export function matchesQuery(searchText: string, queryWords: string[]): boolean {
  return queryWords.every((word) => searchText.includes(word));
}
