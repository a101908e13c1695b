import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { CsvError, type Info, parse } from 'csv-parse';
import { UnreadableFileError } from './unreadable-file-error.js';

export interface CsvRecord {
  lineNumber: number;
  cells: string[];
}

const CHUNK_SIZE_BYTES = 2 * 1024;

/** Yields to the event loop between chunks, so that a large file does not delay other requests. */
async function* splitIntoChunks(text: string): AsyncGenerator<Buffer> {
  const bytes = Buffer.from(text);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE_BYTES) {
    yield bytes.subarray(offset, offset + CHUNK_SIZE_BYTES);
    await setImmediate();
  }
}

/** Removes invisible characters and the wrappers ('1 and ="1") that force text in spreadsheets. */
function normalizeCell(cell: string): string {
  return cell
    .normalize('NFKC')
    .replaceAll(/\p{Cf}/gu, '')
    .replaceAll(/\s+/g, ' ')
    .trim()
    .replace(/^'|^=?"(.*)"$/, '$1');
}

/** Yields the records of text that have a non-empty cell. */
export async function* readRecords(text: string, delimiter: string): AsyncGenerator<CsvRecord> {
  const parser = parse({
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    bom: true,
    info: true,
    ltrim: true,
    relax_column_count: true,
    relax_quotes: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
  });
  const entries: AsyncIterable<{ record: string[]; info: Info }> = Readable.from(
    splitIntoChunks(text),
    { highWaterMark: 1 },
  ).pipe(parser);

  try {
    for await (const { record, info } of entries) {
      yield { lineNumber: info.lines, cells: record.map(normalizeCell) };
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new UnreadableFileError('malformed_csv', error.message);
  }
}
