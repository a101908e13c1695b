import { parse } from 'csv-parse/sync';
import { strFromU8, unzipSync } from 'fflate';

export async function downloadArchive(user) {
  const files = unzipSync((await user.get('/export')).body);
  const readCsv = (name) => parse(strFromU8(files[name]), { columns: true, bom: true });
  return {
    files,
    records: JSON.parse(strFromU8(files['records.json'])),
    weighInRows: readCsv('weigh-ins.csv'),
    mealRows: readCsv('meals.csv'),
  };
}
