import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { startTestServer } from '../../../test/support/test-server.js';
import { CONFIG } from '../../config/config.js';
import { FoodsService } from '../foods.service.js';
import { importFndds } from './import-fndds.js';

const { app } = await startTestServer();
const foods = app.get(FoodsService);

const NUTRIENT_HEADERS = [
  'Food code',
  'Main food description',
  'Energy (kcal)',
  'Protein (g)',
  'Carbohydrate (g)',
  'Total Fat (g)',
];

function buildWorkbooks(description = 'Soup, zorblax, NFS', kcal = 80) {
  return {
    'FNDDS Nutrient Values': [['Title row'], NUTRIENT_HEADERS, [1, description, kcal, 4, 10, 3]],
    'Foods and Beverages': [
      ['Food code', 'Additional food description'],
      [1, 'Quuxo; any kind'],
    ],
    'Portions and Weights': [
      ['Food code', 'Portion description', 'Portion weight\n(g)'],
      [1, '1 can', 500],
      [1, '1 bottle (32 fl oz)', 1000],
      [1, '1 bottle (10 fl oz)', 300],
      [1, '1 packet, dry, yields', 180],
      [1, '1 cup', 250],
      [1, 'Quantity not specified', 250],
    ],
    WWEIA_foodcat_FNDDS: [
      ['food_code', 'reports_day1'],
      [1, 12],
    ],
  };
}

/** A string in place of rows becomes the content of the file. */
async function importWorkbooks(workbooks) {
  const directory = await mkdtemp(join(tmpdir(), 'fndds-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  for (const [name, rows] of Object.entries(workbooks)) {
    const path = join(directory, `${name}.xlsx`);
    await (typeof rows === 'string' ? writeFile(path, rows) : writeExcelFile(rows).toFile(path));
  }
  return importFndds(directory, app.get(CONFIG).DATABASE_URL);
}

it('adds foods with their usual portion to a running server', async () => {
  await foods.matchFood('apple');

  await importWorkbooks(buildWorkbooks());

  expect(await foods.matchFood('zorblax soup')).toMatchObject({
    name: 'Zorblax soup',
    portion: 'cup',
    kcal: 200,
  });
});

it('matches the brand names among the additional descriptions', async () => {
  await importWorkbooks(buildWorkbooks());

  expect(await foods.matchFood('a can of quuxo')).toMatchObject({ name: 'Quuxo', kcal: 400 });
});

it('uses the bottle that is nearest to the usual portion', async () => {
  await importWorkbooks(buildWorkbooks());

  expect(await foods.matchFood('a bottle of quuxo')).toMatchObject({ grams: 300 });
});

it('uses the prepared weight of a dry packet', async () => {
  await importWorkbooks(buildWorkbooks());

  expect(await foods.matchFood('a packet of quuxo')).toMatchObject({ grams: 180 });
});

it('replaces an earlier import', async () => {
  await importWorkbooks(buildWorkbooks());

  await importWorkbooks(buildWorkbooks('Flurbex'));

  expect(await foods.searchFoods('zorblax')).toEqual([]);
});

it('keeps the earlier import when a workbook is invalid', async () => {
  await importWorkbooks(buildWorkbooks());

  await expect(importWorkbooks(buildWorkbooks('Flurbex', 'n/a'))).rejects.toThrow('row 3');

  expect(await foods.searchFoods('zorblax')).toHaveLength(1);
});

it('names a missing workbook', async () => {
  await expect(importWorkbooks({})).rejects.toThrow('"FNDDS Nutrient Values" in its name');
});

it.each([
  ['a file that is not a workbook', 'Food code,Portion', 'is not a readable .xlsx workbook'],
  ['missing columns', [['Food code']], 'has no header row with the columns'],
])('names %s', async (_, content, message) => {
  const workbooks = { ...buildWorkbooks(), 'Portions and Weights': content };

  await expect(importWorkbooks(workbooks)).rejects.toThrow(`Portions and Weights.xlsx ${message}`);
});
