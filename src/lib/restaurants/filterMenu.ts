import type { Chain, MenuCategory } from '@/services/restaurants/restaurants.types';
import { createQueryMatcher } from './searchText';

export interface MenuFilter {
  query: string;
  /** null selects every category. */
  categoryName: string | null;
  maxKcal: number;
}

/** Returns the categories that still have an item. query also matches servings and categories. */
export function filterMenu(
  menu: MenuCategory[],
  { query, categoryName, maxKcal }: MenuFilter,
): MenuCategory[] {
  const matchesQuery = createQueryMatcher(query);
  return menu
    .filter(({ name }) => categoryName === null || name === categoryName)
    .map(({ name, items }) => ({
      name,
      items: items.filter(
        (item) =>
          item.kcal <= maxKcal && matchesQuery(`${item.name} ${item.serving ?? ''} ${name}`),
      ),
    }))
    .filter(({ items }) => items.length > 0);
}

export function filterChains(chains: Chain[], query: string): Chain[] {
  const matchesQuery = createQueryMatcher(query);
  return chains.filter((chain) => matchesQuery(chain.name));
}
