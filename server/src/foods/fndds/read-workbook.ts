import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { readSheet } from 'read-excel-file/node';
import { z } from 'zod';

/** A fault in the operator's files, with a message that names the file and the cause. */
export class WorkbookError extends Error {}

async function findWorkbook(directory: string, namePart: string): Promise<string> {
  const fileNames = await readdir(directory).catch((cause: unknown) => {
    throw new WorkbookError(`Cannot read the directory ${directory}`, { cause });
  });
  // Downloads replace spaces with "%20" or "_". Excel's lock files begin with "~$".
  const pattern = new RegExp(`^(?![~.]).*${namePart.replaceAll(' ', '.{1,3}')}.*\\.xlsx$`, 'i');
  const matches = fileNames.filter((fileName) => pattern.test(fileName));
  if (matches.length === 1 && matches[0]) return matches[0];
  throw new WorkbookError(
    `Expected one .xlsx file with "${namePart}" in its name in ${directory}; found ${matches.length}`,
  );
}

/** Reads the first sheet of the workbook whose name contains namePart. rowSchema's keys are headers. */
export async function readWorkbook<Schema extends z.ZodObject>(
  directory: string,
  namePart: string,
  rowSchema: Schema,
): Promise<z.infer<Schema>[]> {
  const fileName = await findWorkbook(directory, namePart);
  const rows = await readSheet(join(directory, fileName)).catch((cause: unknown) => {
    throw new WorkbookError(`${fileName} is not a readable .xlsx workbook`, { cause });
  });

  const columnNames = Object.keys(rowSchema.shape);
  const toHeaders = (row: unknown[]): string[] =>
    row.map((cell) => String(cell).replace(/\s+/g, ' '));
  const headerIndex = rows.findIndex((row) =>
    columnNames.every((name) => toHeaders(row).includes(name)),
  );
  if (headerIndex < 0) {
    throw new WorkbookError(
      `${fileName} has no header row with the columns ${columnNames.join(', ')}`,
    );
  }
  const headers = toHeaders(rows[headerIndex] ?? []);

  return rows.flatMap((row, index) => {
    if (index <= headerIndex || row.every((cell) => cell === null)) return [];
    const result = rowSchema.safeParse(
      Object.fromEntries(columnNames.map((name) => [name, row[headers.indexOf(name)]])),
    );
    if (result.success) return [result.data];
    throw new WorkbookError(`${fileName}, row ${index + 1}:\n${z.prettifyError(result.error)}`);
  });
}
