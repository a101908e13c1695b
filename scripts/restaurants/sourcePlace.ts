import { createHash } from 'node:crypto';
import { PLACE_ID_LENGTH } from '@/lib/restaurants/dataset/placeGrid';
import type { Place } from '@/services/restaurants/restaurants.types';

const ATTRIBUTIONS = new Map([
  ['alltheplaces', 'All The Places (CC0)'],
  ['osm', '© OpenStreetMap contributors (ODbL, openstreetmap.org/copyright)'],
  ['stiles', 'Matt Stiles (MIT)'],
]);

export interface SourcePlace extends Place {
  source: string;
}

/** Hashing keeps an id short, and stable across releases for as long as its source keeps it. */
export function derivePlaceId(sourceId: string): string {
  return createHash('sha256').update(sourceId).digest('base64url').slice(0, PLACE_ID_LENGTH);
}

/** Looks source up by its first word, as in osm_chicago_2026. An unknown source credits itself. */
export function getAttribution(source: string): string {
  return ATTRIBUTIONS.get(source.replace(/_.*/, '').toLowerCase()) ?? source;
}
