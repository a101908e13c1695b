import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { encodePlaceGrid, searchPlaceGrid } from '@/lib/restaurants/dataset/placeGrid';
import { DWELL_RADIUS_M } from '@/lib/restaurants/evaluateDwell';
import { createChainMatcher } from './createChainMatcher';
import { readCsvPlaces } from './readCsvPlaces';
import { readGeoJsonPlaces } from './readGeoJsonPlaces';
import type { ChainMenu } from './readMenus';
import type { SourcePlace } from './sourcePlace';

/** Exports overlap, so an addition is omitted when the same restaurant is already listed nearby. */
function mergePlaces(basePlaces: SourcePlace[], additions: SourcePlace[]): SourcePlace[] {
  const grid = encodePlaceGrid([...basePlaces, ...additions]);
  const places = [...basePlaces];
  const includedIds = new Set(basePlaces.map((place) => place.id));
  for (const addition of additions) {
    const isDuplicate = searchPlaceGrid(grid, addition, DWELL_RADIUS_M).some(
      ({ id, chainId, name }) =>
        includedIds.has(id) && (chainId ?? name) === (addition.chainId ?? addition.name),
    );
    if (isDuplicate) continue;
    places.push(addition);
    includedIds.add(addition.id);
  }
  return places;
}

/** Reads places.csv and every .geojson file in directory. omittedCount counts GeoJSON features. */
export function readPlaces(
  directory: string,
  chains: ChainMenu[],
): { places: SourcePlace[]; omittedCount: number } {
  const fileNames = readdirSync(directory).sort();
  const chainIds = chains.map((chain) => chain.id);
  const csvPlaces = fileNames.includes('places.csv')
    ? readCsvPlaces(join(directory, 'places.csv'), chainIds)
    : [];

  const matchChain = createChainMatcher(chains);
  const collections = fileNames
    .filter((fileName) => fileName.endsWith('.geojson'))
    .map((fileName) => readGeoJsonPlaces(join(directory, fileName), matchChain));
  const featureCount = collections.reduce((total, file) => total + file.featureCount, 0);

  const places = mergePlaces(
    csvPlaces,
    collections.flatMap((file) => file.places),
  );
  return { places, omittedCount: csvPlaces.length + featureCount - places.length };
}
