import { eq, sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { startTestServer } from '../../test/support/test-server.js';
import { users } from '../users/users.table.js';
import { Database } from './database.js';
import { definePreparedQuery } from './prepared-query.js';

const { app, createUser } = await startTestServer();
const database = app.get(Database);

const setPoundsQuery = definePreparedQuery('set_pounds', (client) =>
  client
    .update(users)
    .set({ unit: 'lb' })
    .where(eq(users.id, sql.placeholder('userId'))),
);

describe('definePreparedQuery', () => {
  it('is rolled back with the enclosing transaction', async () => {
    const user = await createUser();

    const transaction = database.runInTransaction(async () => {
      await setPoundsQuery(database, { userId: user.id });
      throw new Error('Operation failed');
    });

    await expect(transaction).rejects.toThrow('Operation failed');
    expect((await user.get('/me')).body.unit).toBe('kg');
  });

  it('takes new placeholder values on each call', async () => {
    const [firstUser, secondUser] = [await createUser(), await createUser()];
    await setPoundsQuery(database, { userId: firstUser.id });

    await setPoundsQuery(database, { userId: secondUser.id });

    expect((await secondUser.get('/me')).body.unit).toBe('lb');
  });
});
