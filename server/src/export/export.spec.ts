import { toCamelCase } from 'drizzle-orm/casing';
import { strFromU8 } from 'fflate';
import { describe, expect, it, vi } from 'vitest';
import { buildMeal, buildMealItem, buildWeighIn } from '../../test/support/builders.js';
import { downloadArchive } from '../../test/support/export.js';
import { listCascadingTables } from '../../test/support/member-tables.js';
import { uploadPhoto } from '../../test/support/photos.js';
import { startTestServer } from '../../test/support/test-server.js';
import { addDays } from '../time/local-date.js';
import { ExportLogsRepository } from './export-logs.repository.js';
import { UNEXPORTED_TABLES } from './records-json.js';

const { app, apiUrl, createUser, queryRows } = await startTestServer();

async function listReadings(user) {
  const { items } = (await user.get('/weigh-ins')).body;
  return items.map(({ weightKg, takenAt, timeZone, localDate }) => [
    weightKg,
    takenAt,
    timeZone,
    localDate,
  ]);
}

describe('GET /export', () => {
  it('gives a free account versioned JSON with its profile', async () => {
    const user = await createUser({ plan: 'free' });

    const { records } = await downloadArchive(user);

    expect(records).toMatchObject({ formatVersion: 1, user: { id: user.id, email: user.email } });
  });

  it('has an array for every table that belongs to a member', async () => {
    const profileTables = ['accounts', 'users'];
    const expectedKeys = (await listCascadingTables(queryRows))
      .filter((name) => ![...profileTables, ...UNEXPORTED_TABLES].includes(name))
      .map(toCamelCase);

    const { records } = await downloadArchive(await createUser());

    const arrayKeys = Object.keys(records).filter((key) => Array.isArray(records[key]));
    expect(new Set(arrayKeys)).toEqual(new Set(expectedKeys));
  });

  it("omits other members' records", async () => {
    await createUser({ weightKg: 90 });

    const { records } = await downloadArchive(await createUser({ weightKg: 80 }));

    expect(records.weighIns).toMatchObject([{ weightKg: 80 }]);
  });

  it('omits a deleted meal and its items', async () => {
    const user = await createUser();
    const meal = await user.post('/meals', buildMeal());
    await user.delete(`/meals/${meal.body.id}`);

    const archive = await downloadArchive(user);

    expect(archive).toMatchObject({ records: { mealLogs: [], mealItems: [] }, mealRows: [] });
  });

  it('exports 72.45 kg as 72.45', async () => {
    const archive = await downloadArchive(await createUser({ weightKg: 72.45 }));

    expect(archive).toMatchObject({
      records: { weighIns: [{ weightKg: 72.45 }] },
      weighInRows: [{ 'Weight (kg)': '72.45' }],
    });
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)'])('keeps a meal named %s as text', async (name) => {
    const user = await createUser();
    await user.post('/meals', buildMeal({ items: [buildMealItem({ name })] }));

    const archive = await downloadArchive(user);

    expect(archive).toMatchObject({
      records: { mealItems: [{ name }] },
      mealRows: [{ Item: `'${name}` }],
    });
  });

  it('includes the photo that a meal row names', async () => {
    const user = await createUser();
    const photoUrl = await uploadPhoto(apiUrl, user);
    await user.post('/meals', buildMeal({ photoUrl }));

    const { files, mealRows } = await downloadArchive(user);

    expect(Buffer.from(files[mealRows[0].Photo])).toEqual((await user.get(photoUrl)).body);
  });

  it('exports each record once across pages', async () => {
    const user = await createUser();
    const rows = Array.from({ length: 2100 }, (_, day) => `${addDays('2020-01-01', day)},80,2000`);
    await user.post('/imports', { fileContent: ['Date,Weight (kg),kcal', ...rows].join('\n') });

    const { records, weighInRows, mealRows } = await downloadArchive(user);

    const lists = [records.weighIns, weighInRows, records.mealItems, mealRows];
    expect(lists.map((list) => list.length)).toEqual([2101, 2101, 2100, 2100]);
  });

  it('writes weigh-ins that import into another account unchanged', async () => {
    const user = await createUser();
    for (const weighIn of [
      { weightKg: 72.456, takenAt: '2026-12-01T22:15:07.123Z', timeZone: 'Asia/Tokyo' },
      { weightKg: 73, takenAt: '2026-11-01T05:30:00Z', timeZone: 'America/New_York' },
      { weightKg: 73, takenAt: '2026-11-01T06:30:00Z', timeZone: 'America/New_York' },
      { weightKg: 74, takenAt: '2026-10-01T04:00:00Z', timeZone: 'America/New_York' },
    ]) {
      await user.post('/weigh-ins', buildWeighIn(weighIn));
    }
    const { files } = await downloadArchive(user);
    const otherUser = await createUser({ weightKg: 90 });
    const [onboardingWeighIn] = (await otherUser.get('/weigh-ins')).body.items;
    await otherUser.delete(`/weigh-ins/${onboardingWeighIn.id}`);

    await otherUser.post('/imports', { fileContent: strFromU8(files['weigh-ins.csv']) });

    expect(await listReadings(otherUser)).toEqual(await listReadings(user));
  });

  it('aborts the download instead of completing a partial archive', async () => {
    const user = await createUser();
    vi.spyOn(app.get(ExportLogsRepository), 'listMeals').mockRejectedValueOnce(new Error('Lost'));

    await expect(user.get('/export')).rejects.toThrow('terminated');
  });

  it('refuses the eleventh export in an hour', async () => {
    const user = await createUser();
    for (let count = 0; count < 10; count++) await user.get('/export');

    expect((await user.get('/export')).status).toBe(429);
  });
});
