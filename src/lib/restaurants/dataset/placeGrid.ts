import type { Coordinates } from '@/services/location/location.types';
import type { NearbyPlace, Place } from '@/services/restaurants/restaurants.types';
import { METERS_PER_DEGREE, RADIANS_PER_DEGREE, selectPlacesWithin } from '../distance';

/** Coordinates are stored in units of 0.00001°, about 1 m. A cell is 0.02° square. */
const UNITS_PER_DEGREE = 100_000;
const UNITS_PER_CELL = 2000;
const COLUMN_COUNT = (360 * UNITS_PER_DEGREE) / UNITS_PER_CELL;

/** A record is: latitude offset, longitude offset and label index in base 36, then the id. */
const RADIX = 36;
const OFFSET_LENGTH = 3;
const LABEL_INDEX_LENGTH = 4;
export const PLACE_ID_LENGTH = 7;
const LABEL_INDEX_START = 2 * OFFSET_LENGTH;
const ID_START = LABEL_INDEX_START + LABEL_INDEX_LENGTH;
const RECORD_LENGTH = ID_START + PLACE_ID_LENGTH;

type PlaceLabel = [name: string, chainId: string | null];

export interface PlaceGrid {
  labels: PlaceLabel[];
  /** Maps "row,column" to the concatenated records of that cell. */
  cells: Record<string, string>;
}

interface UnitRange {
  min: number;
  max: number;
}

function toCellIndex(units: number): number {
  return Math.floor(units / UNITS_PER_CELL);
}

/** Maps a column past the antimeridian to its equivalent in [-180°, 180°). */
function wrapColumn(column: number): number {
  return ((column + COLUMN_COUNT * 1.5) % COLUMN_COUNT) - COLUMN_COUNT / 2;
}

function encodeInteger(value: number, length: number): string {
  return value.toString(RADIX).padStart(length, '0');
}

function decodeInteger(text: string, start: number, length: number): number {
  return Number.parseInt(text.slice(start, start + length), RADIX);
}

/** Every id in places must have PLACE_ID_LENGTH characters. */
export function encodePlaceGrid(places: Place[]): PlaceGrid {
  const grid: PlaceGrid = { labels: [], cells: {} };
  const labelIndexes = new Map<string, number>();
  for (const { id, name, chainId, latitude, longitude } of places) {
    const labelKey = JSON.stringify([name, chainId]);
    const labelIndex = labelIndexes.get(labelKey) ?? grid.labels.length;
    labelIndexes.set(labelKey, labelIndex);
    grid.labels[labelIndex] = [name, chainId];

    const latitudeUnits = Math.round(latitude * UNITS_PER_DEGREE);
    const longitudeUnits = Math.round(longitude * UNITS_PER_DEGREE);
    const row = toCellIndex(latitudeUnits);
    const column = toCellIndex(longitudeUnits);
    const record =
      encodeInteger(latitudeUnits - row * UNITS_PER_CELL, OFFSET_LENGTH) +
      encodeInteger(longitudeUnits - column * UNITS_PER_CELL, OFFSET_LENGTH) +
      encodeInteger(labelIndex, LABEL_INDEX_LENGTH) +
      id;
    const cellKey = `${row},${wrapColumn(column)}`;
    grid.cells[cellKey] = (grid.cells[cellKey] ?? '') + record;
  }
  return grid;
}

/** Decodes the records of one cell whose latitude is in latitudeRange. */
function decodeCell(
  grid: PlaceGrid,
  row: number,
  column: number,
  latitudeRange: UnitRange,
): Place[] {
  const records = grid.cells[`${row},${column}`] ?? '';
  const places: Place[] = [];
  for (let start = 0; start < records.length; start += RECORD_LENGTH) {
    const latitudeUnits = row * UNITS_PER_CELL + decodeInteger(records, start, OFFSET_LENGTH);
    if (latitudeUnits < latitudeRange.min || latitudeUnits > latitudeRange.max) continue;
    const longitudeOffset = decodeInteger(records, start + OFFSET_LENGTH, OFFSET_LENGTH);
    const labelIndex = decodeInteger(records, start + LABEL_INDEX_START, LABEL_INDEX_LENGTH);
    const label = grid.labels[labelIndex];
    if (!label) throw new Error(`Cell ${row},${column} refers to missing label ${labelIndex}`);
    const [name, chainId] = label;
    places.push({
      id: records.slice(start + ID_START, start + RECORD_LENGTH),
      name,
      chainId,
      latitude: latitudeUnits / UNITS_PER_DEGREE,
      longitude: (column * UNITS_PER_CELL + longitudeOffset) / UNITS_PER_DEGREE,
    });
  }
  return places;
}

function toUnitRange(centerDegrees: number, radiusDegrees: number): UnitRange {
  return {
    min: Math.floor((centerDegrees - radiusDegrees) * UNITS_PER_DEGREE),
    max: Math.ceil((centerDegrees + radiusDegrees) * UNITS_PER_DEGREE),
  };
}

/** Returns the places within radiusM of center, nearest first, decoding only the cells in range. */
export function searchPlaceGrid(
  grid: PlaceGrid,
  center: Coordinates,
  radiusM: number,
): NearbyPlace[] {
  const radiusDegrees = radiusM / METERS_PER_DEGREE;
  const latitudeRange = toUnitRange(center.latitude, radiusDegrees);
  // A degree of longitude is shortest at the latitude nearest the pole.
  const polewardLatitude = Math.min(90, Math.abs(center.latitude) + radiusDegrees);
  const longitudeRadius = radiusDegrees / Math.cos(polewardLatitude * RADIANS_PER_DEGREE);
  const longitudeRange = toUnitRange(center.longitude, Math.min(180, longitudeRadius));
  const firstColumn = toCellIndex(longitudeRange.min);
  const lastColumn = Math.min(toCellIndex(longitudeRange.max), firstColumn + COLUMN_COUNT - 1);

  const places: Place[] = [];
  for (let row = toCellIndex(latitudeRange.min); row <= toCellIndex(latitudeRange.max); row++) {
    for (let column = firstColumn; column <= lastColumn; column++) {
      places.push(...decodeCell(grid, row, wrapColumn(column), latitudeRange));
    }
  }
  return selectPlacesWithin(places, center, radiusM);
}
