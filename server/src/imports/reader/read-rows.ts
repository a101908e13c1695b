import type { SkippedRows, SourceLine } from '../skipped-rows.js';
import { detectFormat } from './detect-format.js';
import { hasRole, splitHeaderWords } from './header-vocabulary.js';
import { readRecords } from './read-records.js';
import { readTimestamp, type RowTimestamp } from './read-timestamp.js';
import { readValues, type RowValues } from './read-values.js';
import { getCell, parseHeader } from './table-layout.js';
import { findMassUnit, type MassUnit } from './units.js';
import { UnreadableFileError } from './unreadable-file-error.js';

/** A row with a date and at least one value. Its date order and unit may still be ambiguous. */
export interface DataRow extends Pick<RowValues, 'weight' | 'energy'> {
  line: SourceLine;
  timestamp: RowTimestamp;
  /** Who the row belongs to, in the export of a shared scale. */
  person: string;
}

const MAX_EXCERPT_LENGTH = 80;

/** Reads the unit from a line such as "#Units: lbs" or "Weight in kg". */
function findDeclaredUnit(cells: string[]): MassUnit | undefined {
  if (cells.some((cell) => /\d/.test(cell))) return undefined;
  const declarations = cells
    .map(splitHeaderWords)
    .filter((words) => hasRole(words, 'unit') || hasRole(words, 'weight'));
  return findMassUnit(declarations.flat());
}

function requireOnePerson(rows: DataRow[]): void {
  const personCount = new Set(rows.map((row) => row.person).filter(Boolean)).size;
  if (personCount > 1) {
    throw new UnreadableFileError(
      'multiple_people',
      `fileContent has rows of ${personCount} people`,
    );
  }
}

/**
 * Reads every table in text, and adds the rows that cannot be imported to skippedRows.
 * defaultUnit applies to weights whose unit the file does not state.
 */
export async function readRows(
  text: string,
  defaultUnit: MassUnit | undefined,
  skippedRows: SkippedRows,
): Promise<DataRow[]> {
  const { delimiter, inferredLayout } = await detectFormat(text);
  const rows: DataRow[] = [];
  let layout = inferredLayout;
  let declaredUnit = defaultUnit;
  let timestamp: RowTimestamp | undefined;

  for await (const { lineNumber, cells } of readRecords(text, delimiter)) {
    const isComment = cells[0]?.startsWith('#');
    if (!isComment) timestamp = layout && readTimestamp(cells, layout, timestamp);

    if (isComment || !timestamp) {
      const header = parseHeader(cells, { isFirstTable: !layout });
      const unit = header ? undefined : findDeclaredUnit(cells);
      layout = header ?? layout;
      declaredUnit = unit ?? declaredUnit;
      if (isComment || header || unit) continue;
    }
    const isHeading = cells.filter(Boolean).length === 1 && cells[0] !== '';
    if (!layout || isHeading) continue;

    const line = {
      lineNumber,
      text: cells.filter(Boolean).join(', ').slice(0, MAX_EXCERPT_LENGTH),
    };
    const { weight, energy, skipReason } = readValues(cells, layout);
    // An unquoted decimal comma splits a number in two and shifts the cells after it.
    const hasSplitNumber =
      delimiter === ',' && cells.slice(layout.columnCount).some((cell) => /^\d+$/.test(cell));

    if (!weight && !energy) skippedRows.add(line, skipReason ?? 'no_value');
    else if (!timestamp) skippedRows.add(line, 'invalid_date');
    else if (hasSplitNumber) skippedRows.add(line, 'extra_cells');
    else {
      if (skipReason) skippedRows.add(line, skipReason);
      if (weight) weight.unit ??= declaredUnit;
      rows.push({ line, timestamp, weight, energy, person: getCell(cells, layout.person) });
    }
  }
  requireOnePerson(rows);
  return rows;
}
