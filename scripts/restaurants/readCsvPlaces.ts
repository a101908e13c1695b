import { z } from 'zod';
import {
  allowEmpty,
  createChainIdSchema,
  createDecimalSchema,
  createTextSchema,
  createUniqueIdSchema,
} from './fieldSchemas';
import { readCsv } from './readCsv';
import { derivePlaceId, type SourcePlace } from './sourcePlace';

export function readCsvPlaces(path: string, chainIds: string[]): SourcePlace[] {
  const rowSchema = z.object({
    place_id: createUniqueIdSchema(),
    name: createTextSchema(200),
    chain_id: allowEmpty(createChainIdSchema(chainIds)),
    latitude: createDecimalSchema(-90, 90),
    longitude: createDecimalSchema(-180, 180),
    source: createTextSchema(200),
  });
  return readCsv(path, rowSchema).map((row) => ({
    id: derivePlaceId(row.place_id),
    name: row.name,
    chainId: row.chain_id,
    latitude: row.latitude,
    longitude: row.longitude,
    source: row.source,
  }));
}
