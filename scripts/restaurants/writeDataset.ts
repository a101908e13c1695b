import { existsSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildDataset, DEFAULT_MENU_DIRECTORY } from './buildDataset';

export const OUTPUT_DIRECTORY = join(__dirname, '../../src/assets/restaurants');
/** An empty file that is present when the dataset was built from a directory of the user's. */
const CUSTOM_MARKER_FILE = '.custom';

/** Returns a one-line summary. Writes nothing when the input has a fault. */
export function writeDataset(inputDirectory: string, outputDirectory: string): string {
  const { dataset, omittedCount } = buildDataset(inputDirectory);

  mkdirSync(outputDirectory, { recursive: true });
  let byteCount = 0;
  for (const [name, content] of Object.entries(dataset)) {
    const json = JSON.stringify(content);
    writeFileSync(join(outputDirectory, `${name}.json`), json);
    byteCount += Buffer.byteLength(json);
  }
  const markerPath = join(outputDirectory, CUSTOM_MARKER_FILE);
  if (inputDirectory === DEFAULT_MENU_DIRECTORY) rmSync(markerPath, { force: true });
  else writeFileSync(markerPath, '');

  const { chains, placeCount } = dataset.manifest;
  const itemCount = chains.reduce((total, chain) => total + chain.itemCount, 0);
  const summary = `Wrote ${chains.length} chains, ${itemCount} items and ${placeCount} places in ${byteCount} bytes.`;
  if (omittedCount === 0) return summary;
  return `${summary} Omitted ${omittedCount} features that are duplicates or have no name, position or food.`;
}

/** Writes the default dataset, unless outputDirectory holds one that was built from other files. */
export function ensureDataset(outputDirectory: string): void {
  if (existsSync(join(outputDirectory, CUSTOM_MARKER_FILE))) return;
  writeDataset(DEFAULT_MENU_DIRECTORY, outputDirectory);
}
