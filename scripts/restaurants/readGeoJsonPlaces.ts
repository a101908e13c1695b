import { basename } from 'node:path';
import { z } from 'zod';
import type { Coordinates } from '@/services/location/location.types';
import type { ChainMatcher } from './createChainMatcher';
import { InputError, parseInput } from './InputError';
import { readTextFile } from './readTextFile';
import { derivePlaceId, type SourcePlace } from './sourcePlace';
import { validateRecords } from './validateRecords';

const FOOD_AMENITIES = new Set([
  'restaurant',
  'fast_food',
  'cafe',
  'food_court',
  'ice_cream',
  'pub',
]);
/** "node/1" from Overpass, "n1" from osmium. */
const OSM_ID_PATTERN = /^(node\/|way\/|relation\/|[nwra])\d+$/;

const positionSchema = z
  .tuple([z.number().min(-180).max(180), z.number().min(-90).max(90)], z.number())
  .transform(([longitude, latitude]): Coordinates => ({ latitude, longitude }));
const lineSchema = z.array(positionSchema).min(1);
const polygonSchema = z.array(lineSchema).min(1);
const geometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: positionSchema }),
  z.object({ type: z.literal(['LineString', 'MultiPoint']), coordinates: lineSchema }),
  z.object({ type: z.literal(['Polygon', 'MultiLineString']), coordinates: polygonSchema }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(polygonSchema).min(1) }),
]);

const tagSchema = z.coerce.string().trim().nullish();
const featureSchema = z.object({
  id: tagSchema,
  geometry: geometrySchema.nullish(),
  properties: z
    .object({
      '@id': tagSchema,
      '@spider': tagSchema,
      amenity: tagSchema,
      brand: tagSchema,
      name: tagSchema,
    })
    .nullish(),
});
type Feature = z.infer<typeof featureSchema>;
const collectionSchema = z.object({ features: z.array(z.unknown()) });

/** Returns the line of each feature's "type" member, since JSON.parse reports no positions. */
function listFeatureLineNumbers(text: string): number[] {
  return text
    .split('\n')
    .flatMap((line, index) => (line.match(/"type"\s*:\s*"Feature"/g) ?? []).map(() => index + 1));
}

function computeMidrange(values: number[]): number {
  return (Math.min(...values) + Math.max(...values)) / 2;
}

function identifySource({ id, properties }: Feature, fileName: string): string {
  if (properties?.['@spider']) return 'alltheplaces';
  return properties?.['@id'] || OSM_ID_PATTERN.test(id ?? '') ? 'osm' : fileName;
}

function toPlace(feature: Feature, fileName: string, matchChain: ChainMatcher): SourcePlace | null {
  const { geometry, properties } = feature;
  const name = properties?.name || properties?.brand;
  if (!geometry || !properties || !name) return null;

  const chainId = matchChain(name, properties.brand);
  // A chain's fuel station or cash machine has its brand, but another amenity.
  const servesFood = properties.amenity ? FOOD_AMENITIES.has(properties.amenity) : chainId !== null;
  if (!servesFood) return null;

  const positions = [geometry.coordinates].flat(3);
  const latitude = computeMidrange(positions.map((position) => position.latitude));
  const longitude = computeMidrange(positions.map((position) => position.longitude));
  const id = derivePlaceId(feature.id || properties['@id'] || `${name},${latitude},${longitude}`);
  return { id, name, chainId, latitude, longitude, source: identifySource(feature, fileName) };
}

/** Reads a FeatureCollection, and omits the features with no name, position or food. */
export function readGeoJsonPlaces(
  path: string,
  matchChain: ChainMatcher,
): { places: SourcePlace[]; featureCount: number } {
  const text = readTextFile(path);
  // All The Places publishes an empty file for a spider that found nothing.
  if (text.trim() === '') return { places: [], featureCount: 0 };

  const collection = collectionSchema.safeParse(parseInput(path, (): unknown => JSON.parse(text)));
  if (!collection.success) throw new InputError([`${path}: expected a GeoJSON FeatureCollection`]);

  const lineNumbers = listFeatureLineNumbers(text);
  const records = collection.data.features.map((value, index) => ({
    lineNumber: lineNumbers[index] ?? 1,
    value,
  }));
  const places = validateRecords(path, records, featureSchema)
    .map((feature) => toPlace(feature, basename(path, '.geojson'), matchChain))
    .filter((place) => place !== null);
  return { places, featureCount: records.length };
}
