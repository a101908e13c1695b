import { describe, expect, it, vi } from 'vitest';
import { buildMeal, buildWeighIn } from '../../test/support/builders.js';
import { startTestServer } from '../../test/support/test-server.js';
import { ImportsRepository } from './imports.repository.js';

const { app, createUser } = await startTestServer();

const fileContent = 'Date,Weight (kg),Calories\n2026-08-26,81.6,2100\n2026-08-27,81.2,1950\n';

async function listImportedWeighIns(user) {
  return (await user.get('/weigh-ins')).body.items.filter(({ source }) => source === 'import');
}

async function listMeals(user) {
  return (await user.get('/meals')).body.items;
}

describe('POST /imports', () => {
  it('summarizes a dry run', async () => {
    const user = await createUser();

    const response = await user.post('/imports', { fileContent, dryRun: true });

    expect(response.body).toMatchObject({
      weighInCount: 2,
      intakeDayCount: 2,
      firstDate: '2026-08-26',
      lastDate: '2026-08-27',
      weightKgPoints: [{ value: 81.6 }, { value: 81.2 }],
    });
  });

  it('stores nothing in a dry run', async () => {
    const user = await createUser();

    await user.post('/imports', { fileContent, dryRun: true });

    expect(await listImportedWeighIns(user)).toEqual([]);
  });

  it('stores daily kcal as a saved meal with unknown macros', async () => {
    const user = await createUser();

    await user.post('/imports', { fileContent: 'Date,kcal\n2026-08-26,2100' });

    expect(await listMeals(user)).toMatchObject([
      { method: 'import', status: 'saved', totalKcal: 2100, items: [{ kcal: 2100, fatG: null }] },
    ]);
  });

  it.each(['2026-08-26', '2026-08-26T00:00:00Z'])(
    'keeps %s on 26 August in New York',
    async (date) => {
      const user = await createUser({ timeZone: 'America/New_York' });

      await user.post('/imports', { fileContent: `Date,kg\n${date},80` });

      expect(await listImportedWeighIns(user)).toMatchObject([{ localDate: '2026-08-26' }]);
    },
  );

  it("reads 8:30:00 AM as 08:30 in the member's zone", async () => {
    const user = await createUser({ timeZone: 'America/New_York' });

    await user.post('/imports', { fileContent: 'Date,Time,kg\n2026-08-26,8:30:00 AM,80' });

    expect(await listImportedWeighIns(user)).toMatchObject([
      { takenAt: '2026-08-26T12:30:00.000Z' },
    ]);
  });

  it('stores nothing if one insert fails', async () => {
    const user = await createUser();
    vi.spyOn(app.get(ImportsRepository), 'insertIntakeDays').mockRejectedValueOnce(
      new Error('Lost'),
    );

    await user.post('/imports', { fileContent });

    expect(await listImportedWeighIns(user)).toEqual([]);
  });

  it('refuses to import while the unit and date order are ambiguous', async () => {
    const user = await createUser();

    const response = await user.post('/imports', { fileContent: 'Date,Weight\n01/02/2026,150' });

    expect(response.body.issues).toMatchObject([{ path: 'unit' }, { path: 'dateOrder' }]);
  });
});

describe('a repeated import', () => {
  it('adds nothing, also after a change of time zone', async () => {
    const user = await createUser();
    await user.post('/imports', { fileContent });
    await user.patch('/me', { timeZone: 'Asia/Tokyo' });

    const response = await user.post('/imports', { fileContent });

    expect(response.body).toMatchObject({ weighInCount: 0, intakeDayCount: 0 });
  });

  it('adds nothing when it runs concurrently', async () => {
    const user = await createUser();

    await Promise.all([1, 2, 3].map(() => user.post('/imports', { fileContent })));

    expect(await listMeals(user)).toHaveLength(2);
  });

  it('keeps an edit and a deletion', async () => {
    const user = await createUser();
    await user.post('/imports', { fileContent });
    const [edited, deleted] = await listImportedWeighIns(user);
    await user.patch(`/weigh-ins/${edited.id}`, { weightKg: 85 });
    await user.delete(`/weigh-ins/${deleted.id}`);

    await user.post('/imports', { fileContent });

    expect(await listImportedWeighIns(user)).toMatchObject([{ weightKg: 85 }]);
  });
});

describe('existing logs', () => {
  it('does not restore a weigh-in that was moved to another year', async () => {
    const user = await createUser();
    const file = { fileContent: 'Date,Weight (kg)\n2026-08-26,81' };
    await user.post('/imports', file);
    const { id } = (await user.get('/weigh-ins')).body.items.at(-1);
    await user.patch(`/weigh-ins/${id}`, { takenAt: '2025-01-01T08:00:00Z' });

    const response = await user.post('/imports', file);

    expect(response.status).toBe(200);
    expect((await user.get('/weigh-ins')).body.items).toHaveLength(2);
  });

  it('skips a reading that is already logged', async () => {
    const user = await createUser();
    await user.post(
      '/weigh-ins',
      buildWeighIn({ weightKg: 81.6, takenAt: '2026-08-26T07:00:00Z' }),
    );

    await user.post('/imports', { fileContent });

    expect(await listImportedWeighIns(user)).toMatchObject([{ localDate: '2026-08-27' }]);
  });

  it('skips the kcal of a day that has meals', async () => {
    const user = await createUser();
    await user.post('/meals', buildMeal({ eatenAt: '2026-08-26T08:00:00Z' }));

    const response = await user.post('/imports', { fileContent });

    expect(response.body).toMatchObject({
      intakeKcalPoints: [{ date: '2026-08-27' }],
      skippedRows: [{ reason: 'day_has_meals', examples: [{ lineNumber: 2 }] }],
    });
  });
});

describe('a free account', () => {
  it('imports only dates before its creation', async () => {
    const user = await createUser({ plan: 'free' });

    await user.post('/imports', { fileContent: 'Date,kg\n2027-01-05,81\n2027-01-06,82' });

    expect(await listImportedWeighIns(user)).toMatchObject([{ localDate: '2027-01-05' }]);
  });

  it('uses no quota', async () => {
    const user = await createUser({ plan: 'free' });

    await user.post('/imports', { fileContent });

    expect((await user.get('/quota')).body.used).toBe(0);
  });
});

describe('size limits', () => {
  const megabyte = 1024 * 1024;

  it('accepts a file that exceeds the body limit of other routes', async () => {
    const user = await createUser();
    const comments = `#${'x'.repeat(1023)}\n`.repeat(2048);

    const response = await user.post('/imports', { fileContent: fileContent + comments });

    expect(response.body.weighInCount).toBe(2);
  });

  it('refuses a file of over 10 MB', async () => {
    const user = await createUser();

    const response = await user.post('/imports', { fileContent: 'x'.repeat(10 * megabyte + 1) });

    expect(response.body.message).toBe('fileContent: Must be at most 10 MB');
  });

  it('refuses over 100,000 rows', async () => {
    const user = await createUser();
    const rows = '2026-08-26,80\n'.repeat(100_001);

    const response = await user.post('/imports', { fileContent: `Date,kg\n${rows}` });

    expect(response.body.code).toBe('too_many_rows');
  });

  it('keeps the 1 MB body limit on other routes', async () => {
    const user = await createUser();

    const response = await user.post('/weigh-ins', buildWeighIn({ note: 'x'.repeat(megabyte) }));

    expect(response.status).toBe(413);
  });
});
