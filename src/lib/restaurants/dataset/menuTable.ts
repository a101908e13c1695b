import type { MenuCategory } from '@/services/restaurants/restaurants.types';

type EncodedItem = [
  name: string,
  serving: string | null,
  kcal: number,
  proteinG: number | null,
  carbsG: number | null,
  fatG: number | null,
];
type EncodedMenu = { name: string; items: EncodedItem[] }[];

/** Maps a chain id to its menu. Items are tuples, which halves the file. */
export type MenuTable = Record<string, EncodedMenu>;

export function encodeMenu(categories: MenuCategory[]): EncodedMenu {
  return categories.map(({ name, items }) => ({
    name,
    items: items.map((item) => [
      item.name,
      item.serving,
      item.kcal,
      item.proteinG,
      item.carbsG,
      item.fatG,
    ]),
  }));
}

export function decodeMenu(menu: EncodedMenu): MenuCategory[] {
  return menu.map((category) => ({
    name: category.name,
    items: category.items.map(([name, serving, kcal, proteinG, carbsG, fatG]) => ({
      name,
      serving,
      kcal,
      proteinG,
      carbsG,
      fatG,
    })),
  }));
}
