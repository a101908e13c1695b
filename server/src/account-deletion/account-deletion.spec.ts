import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it, vi } from 'vitest';
import { buildMeal, buildOnboarding, buildWeighIn } from '../../test/support/builders.js';
import { listCascadingTables } from '../../test/support/member-tables.js';
import { uploadPhoto } from '../../test/support/photos.js';
import { startTestServer } from '../../test/support/test-server.js';
import { CONFIG } from '../config/config.js';
import { PhotoStore } from '../media/photo-store.js';

const { app, apiUrl, anonymous, createAccount, createUser, queryRows } = await startTestServer();

/** These hold the food catalog or short-lived keyed hashes. Any other table must cascade. */
const TABLES_WITHOUT_MEMBER_DATA = ['fndds_foods', 'one_time_codes', 'rate_limits'];
const JOB_TIMEOUT = { timeout: 15_000 };

async function countRowsByTable() {
  const rowCounts = {};
  for (const table of await listCascadingTables(queryRows)) {
    [{ count: rowCounts[table] }] = await queryRows(`select count(*) from ${table}`);
  }
  return rowCounts;
}

function countPhotoFiles(user) {
  const directory = join(app.get(CONFIG).PHOTO_DIRECTORY, user.id);
  return existsSync(directory) ? readdirSync(directory).length : 0;
}

async function createUserWithLogs() {
  const user = await createUser();
  await user.post('/weigh-ins', buildWeighIn());
  await user.post('/meals', buildMeal());
  await uploadPhoto(apiUrl, user);
  return user;
}

describe('the database schema', () => {
  it('cascades from accounts to every table with member data', async () => {
    const tables = await queryRows(`select tablename from pg_tables where schemaname = 'public'`);
    const cascadingTables = await listCascadingTables(queryRows);

    const otherTables = tables
      .map((table) => table.tablename)
      .filter((name) => !cascadingTables.includes(name));

    expect(new Set(otherTables)).toEqual(new Set(TABLES_WITHOUT_MEMBER_DATA));
  });
});

describe('DELETE /me', () => {
  it("removes the member's rows from every table and keeps other members' rows", async () => {
    await createUserWithLogs();
    const rowCountsBefore = await countRowsByTable();
    const user = await createUserWithLogs();

    await user.delete('/me');

    expect(await countRowsByTable()).toEqual(rowCountsBefore);
  });

  it('ends the sessions of other devices at once', async () => {
    const user = await createUser();
    const otherDevice = await createAccount(user.email);

    await user.delete('/me');

    expect((await otherDevice.get('/me')).status).toBe(401);
  });

  it('revokes the refresh token', async () => {
    const user = await createUser();

    await user.delete('/me');

    const response = await anonymous.post('/auth/refresh', { refreshToken: user.refreshToken });
    expect(response.status).toBe(401);
  });

  it("deletes only the member's photo files", async () => {
    const users = [await createUserWithLogs(), await createUserWithLogs()];

    await users[0].delete('/me');

    await expect.poll(() => users.map(countPhotoFiles), JOB_TIMEOUT).toEqual([0, 1]);
  });

  it('retries after the photo store fails', async () => {
    const user = await createUserWithLogs();
    vi.spyOn(app.get(PhotoStore), 'deleteAllPhotos').mockRejectedValueOnce(
      new Error('Unavailable'),
    );

    await user.delete('/me');

    await expect.poll(() => countPhotoFiles(user), JOB_TIMEOUT).toBe(0);
  });

  it('gives an empty account to the same address and username', async () => {
    const user = await createUserWithLogs();
    await user.delete('/me');

    const account = await createAccount(user.email);
    await account.post('/onboarding', buildOnboarding({ username: user.row.username }));

    expect((await account.get('/meals')).body.items).toEqual([]);
  });

  it('deletes an account that has not completed onboarding', async () => {
    const account = await createAccount();

    await account.delete('/me');

    expect(await queryRows('select id from accounts where email = $1', [account.email])).toEqual(
      [],
    );
  });
});
