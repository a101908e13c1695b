import { inferLayout } from './infer-layout.js';
import { readRecords } from './read-records.js';
import { parseHeader, type TableLayout } from './table-layout.js';
import { UnreadableFileError } from './unreadable-file-error.js';

interface FileFormat {
  delimiter: string;
  /** Set for a file without a header. */
  inferredLayout?: TableLayout;
}

const MAX_ROW_COUNT = 100_000;
const MAX_LINE_LENGTH = 20_000;
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_LINE_COUNT = 100;

/** Returns the first non-empty lines of text, or throws if text cannot be an importable file. */
function getSampleLines(text: string): string[] {
  if (text.trim() === '') throw new UnreadableFileError('empty_file', 'fileContent is empty');

  const maxLineCount = MAX_ROW_COUNT + 1;
  const lines = text.trimEnd().split(/[\r\n]+/, maxLineCount + 1);
  if (lines[0]?.includes('\0') || lines.some((line) => line.length > MAX_LINE_LENGTH)) {
    throw new UnreadableFileError('not_csv', 'fileContent must be CSV or TSV text saved as UTF-8');
  }
  if (lines.length > maxLineCount) {
    throw new UnreadableFileError('too_many_rows', `fileContent has over ${MAX_ROW_COUNT} rows`);
  }
  return lines.slice(0, SAMPLE_LINE_COUNT);
}

async function readSampleRows(lines: string[], delimiter: string): Promise<string[][]> {
  // A line with an odd number of quotes is part of a multi-line cell, which the sample may cut.
  const sample = lines.filter(
    (line) => line.includes(delimiter) && line.split('"').length % 2 === 1,
  );
  const rows: string[][] = [];
  for await (const { cells } of readRecords(sample.join('\n'), delimiter)) rows.push(cells);
  return rows;
}

function isMeasurementHeader(cells: string[]): boolean {
  const layout = parseHeader(cells, { isFirstTable: true });
  return Boolean(layout?.weight ?? layout?.energy ?? layout?.value);
}

/** Finds the delimiter under which text has a usable header or, failing that, starts with data. */
export async function detectFormat(text: string): Promise<FileFormat> {
  const lines = getSampleLines(text);
  let headerlessFormat: FileFormat | undefined;
  for (const delimiter of DELIMITERS) {
    const rows = await readSampleRows(lines, delimiter);
    if (rows.some(isMeasurementHeader)) return { delimiter };

    const inferredLayout = inferLayout(rows);
    if (inferredLayout) headerlessFormat ??= { delimiter, inferredLayout };
  }
  if (headerlessFormat) return headerlessFormat;
  throw new UnreadableFileError(
    'columns_not_found',
    'fileContent needs a header row with a date column and a body weight or calorie intake column',
  );
}
