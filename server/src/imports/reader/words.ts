/** Splits text into lowercase words without diacritics, digits or punctuation. */
export function splitWords(text: string): string[] {
  const plainText = text.toLowerCase().normalize('NFKD').replaceAll(/\p{M}/gu, '');
  return plainText.match(/\p{L}+/gu) ?? [];
}

export function createWordSet(...lines: string[]): ReadonlySet<string> {
  return new Set(lines.flatMap(splitWords));
}

export function hasAnyWord(words: string[], wordSet: ReadonlySet<string>): boolean {
  return words.some((word) => wordSet.has(word));
}
