import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { encodeMenu, type MenuTable } from '@/lib/restaurants/dataset/menuTable';
import { encodePlaceGrid, type PlaceGrid } from '@/lib/restaurants/dataset/placeGrid';
import type { DatasetManifest } from '@/services/restaurants/restaurants.types';
import { InputError, parseInput } from './InputError';
import { readMenus } from './readMenus';
import { readPlaces } from './readPlaces';
import { readTextFile } from './readTextFile';
import { getAttribution } from './sourcePlace';

export const DEFAULT_MENU_DIRECTORY = join(__dirname, 'default-menus');
const DEFAULT_MENU_ATTRIBUTION = 'Trendward’s own AI estimates';
const MENUSTAT_ATTRIBUTION = 'MenuStat, NYC Department of Health (CC0)';
const MENU_FILE_PATTERN = /^(chains|menu_items)\.csv$/;
const PLACE_FILE_PATTERN = /^places\.csv$|\.geojson$/;

export interface Dataset {
  manifest: DatasetManifest;
  menus: MenuTable;
  places: PlaceGrid;
}

/** Uses the default menus when inputDirectory has only places. Throws InputError. */
export function buildDataset(inputDirectory: string): { dataset: Dataset; omittedCount: number } {
  const fileNames = parseInput(inputDirectory, () => readdirSync(inputDirectory).sort());
  const hasMenus = fileNames.some((fileName) => MENU_FILE_PATTERN.test(fileName));
  if (!hasMenus && !fileNames.some((fileName) => PLACE_FILE_PATTERN.test(fileName))) {
    throw new InputError([
      `${inputDirectory}: expected chains.csv and menu_items.csv, places.csv or .geojson files`,
    ]);
  }

  const menuDirectory = hasMenus ? inputDirectory : DEFAULT_MENU_DIRECTORY;
  const { menus: allMenus, years } = readMenus(menuDirectory);
  const { places, omittedCount } = readPlaces(inputDirectory, allMenus);
  const menus = allMenus.filter((menu) => menu.categories.length > 0);
  const chainIdsWithMenu = new Set<string | null>(menus.map((menu) => menu.id));
  const sources = [...new Set(places.map((place) => place.source))];

  const manifest: DatasetManifest = {
    chains: menus.map(({ id, name, categories }) => ({
      id,
      name,
      itemCount: categories.flatMap((category) => category.items).length,
    })),
    placeCount: places.length,
    menuYears: years,
    menuAttribution:
      menuDirectory === DEFAULT_MENU_DIRECTORY ? DEFAULT_MENU_ATTRIBUTION : MENUSTAT_ATTRIBUTION,
    placeAttributions: [...new Set(sources.sort().map(getAttribution))],
    licenseNotices: fileNames
      .filter((fileName) => fileName.startsWith('LICENSE'))
      .map((fileName) => readTextFile(join(inputDirectory, fileName)).trim()),
  };
  const dataset = {
    manifest,
    menus: Object.fromEntries(menus.map(({ id, categories }) => [id, encodeMenu(categories)])),
    places: encodePlaceGrid(
      places.map((place) =>
        chainIdsWithMenu.has(place.chainId) ? place : { ...place, chainId: null },
      ),
    ),
  };
  return { dataset, omittedCount };
}
