import { normalizeName, splitWords } from '@/lib/restaurants/searchText';

export type ChainMatcher = (name: string, brand: string | null | undefined) => string | null;

/**
 * A name must equal a chain's, so "Subway Inn" is no Subway. A brand may also continue it, as
 * "Chipotle Mexican Grill" does. "Checkers / Rally's" names one chain in two ways.
 */
export function createChainMatcher(chains: { id: string; name: string }[]): ChainMatcher {
  const chainIds = new Map(
    chains.flatMap(({ id, name }) =>
      name.split('/').map((alias) => [normalizeName(alias), id] as const),
    ),
  );

  return (name, brand) => {
    const brandWords = splitWords(brand ?? '');
    for (let wordCount = brandWords.length; wordCount > 0; wordCount--) {
      const chainId = chainIds.get(brandWords.slice(0, wordCount).join(''));
      if (chainId) return chainId;
    }
    return chainIds.get(normalizeName(name)) ?? null;
  };
}
