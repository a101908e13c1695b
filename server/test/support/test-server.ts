import { randomBytes, randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import getPort from 'get-port';
import { afterAll, beforeEach, inject } from 'vitest';
import { buildDatabaseUrl, dropDatabase, ensureDatabase } from '../../dev/databases.js';
import { startDevServer } from '../../dev/start-dev-server.js';
import { AccountsRepository } from '../../src/auth/accounts.repository.js';
import { SessionsService } from '../../src/auth/sessions.service.js';
import { Database } from '../../src/database/database.js';
import { OnboardingService } from '../../src/onboarding/onboarding.service.js';
import { QuotaService } from '../../src/quota/quota.service.js';
import { UsersRepository } from '../../src/users/users.repository.js';
import { createApiClient } from './api-client.js';
import { buildEmail, buildOnboarding, TEST_START_TIME } from './builders.js';

/**
 * Starts the application and its stand-ins on a new database, until the calling file ends.
 * environment overrides configuration; an empty string unsets a variable.
 */
export async function startTestServer(environment = {}) {
  const databaseName = `trendward_test_${randomBytes(6).toString('hex')}`;
  const photoDirectory = join(tmpdir(), databaseName);
  await ensureDatabase(databaseName, inject('templateName'));
  const server = await startDevServer({
    apiPort: await getPort({ host: '127.0.0.1' }),
    consolePort: 0,
    environment: {
      DATABASE_URL: buildDatabaseUrl(databaseName),
      PHOTO_DIRECTORY: photoDirectory,
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
      ...environment,
    },
  });
  const { app, apiUrl, clock } = server;

  beforeEach(() => clock.setTime(TEST_START_TIME));
  afterAll(async () => {
    await server.close();
    await dropDatabase(databaseName);
    await rm(photoDirectory, { recursive: true, force: true });
  });

  /** Returns a client for a signed-in account that has not completed onboarding. */
  async function createAccount(email = buildEmail()) {
    const account = await app
      .get(AccountsRepository)
      .findOrCreateAccount({ type: 'email', address: email }, clock.now());
    const tokens = await app.get(SessionsService).createSession(account.id);
    return { ...createApiClient(apiUrl, tokens.accessToken), ...tokens, authId: account.id, email };
  }

  /** Returns a client for an onboarded member. Other options override buildOnboarding. */
  async function createUser({ plan = 'pro', usedLogCount = 0, ...onboarding } = {}) {
    const account = await createAccount();
    const { id } = await app
      .get(OnboardingService)
      .completeOnboarding(account.authId, buildOnboarding(onboarding));
    const row = await app.get(UsersRepository).updateUser(id, { plan });
    for (let count = 0; count < usedLogCount; count++)
      await app.get(QuotaService).chargeLog(row, randomUUID());

    const user = {
      ...account,
      id,
      row,
      /** Sets the server's clock and signs in again, since the access token may have expired. */
      async setTime(instant) {
        clock.setTime(instant);
        Object.assign(user, await createAccount(account.email));
      },
    };
    return user;
  }

  async function queryRows(statement, values = []) {
    return (await app.get(Database).pool.query(statement, values)).rows;
  }

  return { ...server, anonymous: createApiClient(apiUrl), createAccount, createUser, queryRows };
}
