import { parse } from 'csv-parse/sync';
import type { z } from 'zod';
import { InputError, parseInput } from './InputError';
import { readTextFile } from './readTextFile';
import { validateRecords } from './validateRecords';

const DELIMITER_PATTERN = /[,;\t|]/;
/** Every input file has this column, so it identifies the header below any title rows. */
const KEY_COLUMN = 'chain_id';

interface CsvRow {
  lineNumber: number;
  fields: string[];
}

function normalizeField(field: string): string {
  return field
    .normalize()
    .replaceAll(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

function parseHeader(line: string): string[] {
  return line
    .split(DELIMITER_PATTERN)
    .map((field) => (field.toLowerCase().match(/[a-z0-9]+/g) ?? []).join('_'));
}

function parseRows(lines: string[], headerIndex: number): CsvRow[] {
  const rows: CsvRow[] = [];
  parse(lines.slice(headerIndex + 1).join('\n'), {
    delimiter: lines[headerIndex]?.match(DELIMITER_PATTERN)?.[0],
    relax_column_count: true,
    relax_quotes: true,
    skip_records_with_empty_values: true,
    trim: true,
    on_record(fields, context) {
      rows.push({
        lineNumber: headerIndex + 1 + context.lines,
        fields: fields.map(normalizeField),
      });
      return null;
    },
  });
  return rows;
}

/** Reads the CSV file at path, whose header names the keys of rowSchema in any order. */
export function readCsv<Row>(path: string, rowSchema: z.ZodType<Row> & { shape: object }): Row[] {
  const lines = readTextFile(path).split(/\r\n|\r|\n/);
  const headerIndex = lines.findIndex((line) => parseHeader(line).includes(KEY_COLUMN));
  const columns = parseHeader(lines[headerIndex] ?? '');
  const missingColumns = Object.keys(rowSchema.shape).filter((name) => !columns.includes(name));
  if (missingColumns.length > 0) {
    throw new InputError([`${path}: no header row has the columns ${missingColumns.join(', ')}`]);
  }

  const rows = parseInput(path, () => parseRows(lines, headerIndex));
  // An unquoted delimiter shifts the remaining values into the wrong columns.
  const overlongRows = rows.filter(({ fields }) => fields.slice(columns.length).some(Boolean));
  if (overlongRows.length > 0) {
    throw new InputError(
      overlongRows.map(
        ({ lineNumber, fields }) =>
          `${path}:${lineNumber}: expected ${columns.length} fields, found ${fields.length}`,
      ),
    );
  }

  const records = rows.map(({ lineNumber, fields }) => ({
    lineNumber,
    value: Object.fromEntries(columns.map((name, index) => [name, fields[index] ?? ''])),
  }));
  return validateRecords(path, records, rowSchema);
}
