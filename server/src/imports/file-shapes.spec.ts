import { describe, expect, it } from 'vitest';
import { startTestServer } from '../../test/support/test-server.js';

const { createUser } = await startTestServer();

async function previewFile(lines, answers = {}) {
  const user = await createUser();
  const fileContent = lines.join('\n');
  return (await user.post('/imports', { fileContent, dryRun: true, ...answers })).body;
}

describe('weights', () => {
  it.each([
    ['semicolons and a decimal comma', ['Datum;Gewicht (kg)', '26.08.2026;81,6']],
    ['tabs', ['DATE\tWEIGHT_KG', '2026-08-26\t81.6']],
    ['a byte order mark and CRLF', ['\uFEFFdate,weightKg\r', '2026-08-26,81.6\r']],
    [
      'title, comment and empty rows',
      ['My log,', '', 'Date,kg', ',', '#2026-08-25,90', '2026-08-26,81.6'],
    ],
    ['no header', ['20260826\t81.6 kg']],
    ['no header and a missing first value', ['20260825\tn/a', '20260826\t81.6 kg']],
    ['figures beside the header', ['Date,kg,,Goal,75', '2026-08-26,81.6']],
    ['grams', ['timestamp,weight grams', '2026-08-26T07:00:00Z,81600']],
    ['an unknown date header', ['Week,Weight (kg)', '2026-08-26,81.6']],
    ['a moving average', ['Date,7-day weight (kg),Morning weight (kg)', '2026-08-26,83,81.6']],
    ['a label below the header', ['Date,kg', ',,Current weight', '2026-08-26,81.6']],
    ['an unnamed date column', [',Weight (kg)', '2026-08-26,81.6']],
    ['a unit in a comment', ['#Units:lbs', '#date;weight;weight trend', '2026-08-26;179.9;181']],
    ['a unit in the row under the header', ['Date,Weight', ',lb', '2026-08-26,179.9']],
    ['a unit in the cell', ['Date,Weight (kg)', '2026-08-26,179.9 lb']],
    ['a unit column', ['Date,Weight,Unit', '2026-08-26,179.9,lbs']],
    ['stones and pounds in one cell', ['Date,Weight', '2026-08-26,12st 11.9lb']],
    ['stones and pounds in two columns', ['Date,Stone,Pounds', '2026-08-26,12,11.9']],
    ['year, month and day columns', ['Year,Month,Day,kg', '2026,8,26,81.6']],
    ['a weekday column before the date', ['Day,Date,kg', 'Wednesday,2026-08-26,81.6']],
    ['the date on its own row', ['Time,Weight,BMI,', '" Aug 26, 2026",', '5:32 AM,81.6 kg,26,']],
    [
      'derived weights before the weight',
      ['Date,Goal weight (kg),Fat mass (kg),Poids (kg)', '2026-08-26,70,30,81.6'],
    ],
    [
      'one row per measurement',
      ['Day,Metric,Unit,Amount', '2026-08-26,Weight,kg,81.6', '2026-08-26,Lean Body Mass,kg,60'],
    ],
    [
      'type identifiers',
      [
        'type,unit,creationDate,startDate,value',
        'HKQuantityTypeIdentifierBodyMass,kg,2026-09-01,2026-08-26,81.6',
      ],
    ],
  ])('reads %s', async (_shape, lines) => {
    const { weightKgPoints } = await previewFile(lines);

    expect(weightKgPoints).toEqual([{ date: '2026-08-26', value: expect.closeTo(81.6) }]);
  });
});

describe('intake', () => {
  it.each([
    [
      'one row per meal',
      ['Date,Meal,Calories', '2026-08-26,Lunch,900.5', '2026-08-26,Dinner,1199.5'],
    ],
    [
      'a date on the first meal only',
      ['Date,Meal,Calories', '2026-08-26,Lunch,900', ',Dinner,1200'],
    ],
    ['a total row', ['Date,Meal,Calories', '2026-08-26,Lunch,2100', '2026-08-26,Total,2100']],
    ['an exercise row', ['Date,Type,Calories', '2026-08-26,Lunch,2100', '2026-08-26,Exercise,300']],
    ['kilojoules', ['Date,Kilojoules', '2026-08-26,8786.4']],
    ['a grouping comma', ['Date,Calories', '2026-08-26,"2,100"']],
    ['a grouping point', ['Datum;Kalorien', '2026-08-26;2.100']],
    ['three decimals', ['Date,Calories', '2026-08-26,2097.655', '2026-08-26,2.345']],
    ['kcal in a food column', ['date,food,exercise', '2026-08-26,2100,500']],
    ['names in a food column', ['Date,Food,Calories', '2026-08-26,Pizza,2100']],
    [
      'several tables',
      [
        'Foods',
        'Date,Calories In',
        '2026-08-26,2100',
        'Activities',
        'Date,Calories Burned',
        '2026-08-26,2800',
      ],
    ],
  ])('reads %s', async (_shape, lines) => {
    const { intakeKcalPoints } = await previewFile(lines);

    expect(intakeKcalPoints).toEqual([{ date: '2026-08-26', value: 2100 }]);
  });

  it.each([
    ['a basal rate', ['Date,kg,BMR(kcal)', '2026-08-26,80,1774']],
    [
      'calories beside a distance',
      ['Date,kg,Calories (kcal),Distance (m)', '2026-08-26,80,2500,900'],
    ],
    ["a scale's calories", ['Date,kg,calories,visceralFat', '2026-08-26,80,2500,9']],
  ])('does not read %s as intake', async (_shape, lines) => {
    expect(await previewFile(lines)).toMatchObject({ weighInCount: 1, intakeDayCount: 0 });
  });
});

describe('ambiguous files', () => {
  it('asks for a unit that the file does not state', async () => {
    const { unitQuestion } = await previewFile(['Date,Weight', '2026-08-26,150']);

    expect(unitQuestion).toEqual({ lineNumber: 2, amount: 150 });
  });

  it('asks for a date order that no date establishes', async () => {
    const { dateOrderQuestion } = await previewFile(['Date,kg', '01/01/2026,80', '01/02/2026,80']);

    expect(dateOrderQuestion).toEqual({
      lineNumber: 3,
      dateText: '01/02/2026',
      options: [
        { dateOrder: 'dmy', date: '2026-02-01' },
        { dateOrder: 'mdy', date: '2026-01-02' },
      ],
    });
  });

  it('asks for the date order of a file that mixes orders', async () => {
    const summary = await previewFile([
      'Date,kg',
      '13/01/2026,80',
      '01/14/2026,80',
      '01/02/2026,80',
    ]);

    expect(summary.dateOrderQuestion).toMatchObject({ dateText: '01/02/2026' });
  });

  it('takes the date order from a later row', async () => {
    const summary = await previewFile(['Date,kg', '01/02/2026,80', '13/02/2026,80']);

    expect(summary.firstDate).toBe('2026-02-01');
  });

  it('applies the answers', async () => {
    const answers = { unit: 'lb', dateOrder: 'mdy' };

    const { weightKgPoints } = await previewFile(['Date,Weight', '01/02/2026,150'], answers);

    expect(weightKgPoints).toEqual([{ date: '2026-01-02', value: 68.039 }]);
  });

  it('ignores answers that the file contradicts', async () => {
    const answers = { unit: 'lb', dateOrder: 'mdy' };

    const { weightKgPoints } = await previewFile(['Date,kg', '13/02/2026,80'], answers);

    expect(weightKgPoints).toEqual([{ date: '2026-02-13', value: 80 }]);
  });
});

describe('bad input', () => {
  it.each([
    ['2026-08-26,0.0,--', 'no_value'],
    ['2026-02-30,80', 'invalid_date'],
    ['Average,80', 'invalid_date'],
    ['2026-08-26,eighty', 'invalid_value'],
    ['2026-08-26,81,6,0,2100', 'extra_cells'],
    ['2026-08-26,80,,true', 'excluded'],
    ['2026-08-26,816', 'weight_out_of_range'],
    ['2026-08-26,,-300', 'energy_out_of_range'],
    ['2027-02-01,80', 'future_date'],
  ])('skips the row %s as %s', async (row, reason) => {
    const summary = await previewFile(['Date,kg,kcal,Deleted', row]);

    expect(summary).toMatchObject({ firstDate: null, skippedRows: [{ reason, count: 1 }] });
  });

  it.each([
    ['an empty file', [''], 'empty_file'],
    ['a binary file', ['PK\u0003\u0004\0\0'], 'not_csv'],
    ['an unclosed quote', ['Date,kg', '"2026-08-26,80'], 'malformed_csv'],
    ['another measurement', ['Date,Pulse', '2026-08-26,80'], 'columns_not_found'],
    ['a shared scale', ['Date,User,kg', '2026-08-26,A,80', '2026-08-26,B,60'], 'multiple_people'],
    ['a lifting log', ['Date,Weight (kg),Reps', '2026-08-26,80,5'], 'columns_not_found'],
  ])('refuses %s', async (_shape, lines, code) => {
    expect(await previewFile(lines)).toMatchObject({ code });
  });
});
