import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const DATA_DIRECTORY = new URL('../../data/', import.meta.url);

export function readDataFile(path: string): string {
  return readFileSync(new URL(path, DATA_DIRECTORY), 'utf8');
}

export function readDataDirectory(path: string): string[] {
  const fileNames = readdirSync(new URL(path, DATA_DIRECTORY)).toSorted();
  return fileNames.map((fileName) => readDataFile(`${path}/${fileName}`));
}

/** specifier is a package name followed by a path inside that package. */
export function readPackageFile(specifier: string, encoding: BufferEncoding): string {
  return readFileSync(createRequire(import.meta.url).resolve(specifier), encoding);
}
