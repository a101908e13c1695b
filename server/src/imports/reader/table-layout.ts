import { type ColumnRole, hasRole, INTAKE_WORDS, splitHeaderWords } from './header-vocabulary.js';
import { findMassUnit, MASS_UNIT_WORDS } from './units.js';
import { createWordSet, hasAnyWord } from './words.js';

export interface Column {
  index: number;
  words: string[];
}

/** The columns of one table, by role. A file can contain several tables. */
export interface TableLayout {
  columnCount: number;
  /** Columns that can hold a row's date or time, most specific first. */
  dates: Column[];
  /** The year, month and day columns, if the table has all three. */
  dateParts?: Column[];
  /** Columns that name what a row records, such as "Weight", "Lunch" or "Exercise". */
  categories: Column[];
  weight?: Column;
  /** Whole stones, where the weight column holds the remaining pounds. */
  stones?: Column;
  energy?: Column;
  value?: Column;
  unit?: Column;
  timeZone?: Column;
  utcOffset?: Column;
  person?: Column;
  status?: Column;
  exclusionFlag?: Column;
}

const DATE_ROLES: ColumnRole[] = ['date', 'timestamp', 'day', 'time'];
/** Marks a moving average, as in "7-day weight". */
const DAY_COUNT_PATTERN = /\d\W?day/i;
const LIFTING_WORDS = createWordSet('reps repetitions wiederholungen');
const FOOD_WORDS = createWordSet('meal food carbs carbohydrates');
const EXPENDITURE_WORDS = createWordSet(
  'distance distanz duration dauer speed pace heart reps bone visceral muscle',
);

function countQualifiers({ words }: Column): number {
  return words.filter((word) => !hasRole([word], 'weight')).length;
}

function hasNameBesidesUnit({ words }: Column): boolean {
  return words.some((word) => !MASS_UNIT_WORDS.has(word));
}

function findWeightColumns(candidates: Column[]): Pick<TableLayout, 'weight' | 'stones'> {
  const stones = candidates.find(({ words }) => findMassUnit(words) === 'st');
  const [weight = stones] = candidates
    .filter((column) => column !== stones)
    .toSorted((left, right) => countQualifiers(left) - countQualifiers(right));
  return weight && findMassUnit(weight.words) === 'lb' ? { weight, stones } : { weight };
}

/** Beside activity or body composition columns, a plain "Calories" column is energy burned. */
function findEnergyColumn(candidates: Column[], tableWords: string[]): Column | undefined {
  const hasIntakeWord = ({ words }: Column): boolean =>
    hasAnyWord(words, INTAKE_WORDS) || words.at(-1) === 'in';
  // "Food" alone holds kcal only where no other column does; otherwise it holds names.
  const specific = candidates.filter(({ words }) => words.join(' ') !== 'food');
  const columns = specific.length > 0 ? specific : candidates;
  const isExpenditureTable =
    hasAnyWord(tableWords, EXPENDITURE_WORDS) && !hasAnyWord(tableWords, FOOD_WORDS);
  return columns.find(hasIntakeWord) ?? (isExpenditureTable ? undefined : columns[0]);
}

/**
 * Returns undefined unless cells is a header row. If a file's first table has no known date header,
 * any column before its weight can hold the date.
 */
export function parseHeader(
  cells: string[],
  { isFirstTable }: { isFirstTable: boolean },
): TableLayout | undefined {
  if (cells.length < 2) return undefined;
  const columns = cells.map((header, index) => ({
    index,
    words: splitHeaderWords(header),
  }));
  const findColumns = (role: ColumnRole): Column[] =>
    columns.filter(({ words }) => hasRole(words, role));
  const tableWords = columns.flatMap(({ words }) => words);
  const weights = hasAnyWord(tableWords, LIFTING_WORDS)
    ? []
    : findColumns('weight').filter((column) => !DAY_COUNT_PATTERN.test(getCell(cells, column)));
  const energies = findColumns('energy');
  const dates = [...new Set(DATE_ROLES.flatMap(findColumns))];

  // Spreadsheets sometimes keep figures beside the header.
  const hasNumber = cells.some((cell) => /^[\d.,]+$/.test(cell));
  if (dates.length === 0 && isFirstTable && !hasNumber) {
    dates.push(...columns.slice(0, weights.find(hasNameBesidesUnit)?.index ?? 0));
  }
  if (dates.length === 0 || (hasNumber && weights.length + energies.length === 0)) return undefined;

  const [[year], [month], [day]] = [findColumns('year'), findColumns('month'), findColumns('day')];
  return {
    columnCount: cells.length,
    dates,
    dateParts: year && month && day && [year, month, day],
    categories: findColumns('category'),
    ...findWeightColumns(weights),
    energy: findEnergyColumn(energies, tableWords),
    value: findColumns('value')[0],
    unit: findColumns('unit')[0],
    timeZone: findColumns('timeZone')[0],
    utcOffset: findColumns('utcOffset')[0],
    person: findColumns('person')[0],
    status: findColumns('status')[0],
    exclusionFlag: findColumns('exclusionFlag')[0],
  };
}

export function getCell(cells: string[], column: Column | undefined): string {
  return (column && cells[column.index]) ?? '';
}
