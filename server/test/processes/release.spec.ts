import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { describe, expect, inject, it } from 'vitest';
import { PERSONAS } from '../../dev/seed/personas.js';
import { createApiClient } from '../support/api-client.js';
import { buildEmail } from '../support/builders.js';
import { uploadFile } from '../support/photos.js';
import { startDeployment } from './support/deployment.js';
import { spawnRelease } from './support/processes.js';
import { createTestDatabase } from './support/test-database.js';

const { database, environment, startServer, createUser } = await startDeployment();
const unmigratedDatabase = await createTestDatabase('template0');
const migrationDatabase = await createTestDatabase('template0');
const server = await startServer();
const user = await createUser(server, 'free');

function readBuildFiles(extension) {
  const outputDirectory = join(inject('releaseDirectory'), 'dist');
  return readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith(extension))
    .map((path) => readFileSync(join(outputDirectory, path), 'utf8'));
}

describe('the production build', () => {
  it('is compiled from src/ alone, without its tests', () => {
    const sources = readBuildFiles('.map').flatMap((content) => JSON.parse(content).sources);

    expect(sources).toContainEqual(expect.stringMatching(/server\/src\/main\.ts$/));
    expect(sources.filter((path) => !/server\/src\/(?!.*\.spec\.ts)/.test(path))).toEqual([]);
  });

  it('contains no test login, development secret or stand-in', () => {
    const code = readBuildFiles('.js').join();
    const developmentTexts = [
      ...PERSONAS.map(({ email }) => email),
      environment.TELEPHONY_AUTH_TOKEN,
      'development-only-secret',
      'fake-receipt',
      '../dev/',
    ];

    expect(developmentTexts.filter((text) => code.includes(text))).toEqual([]);
  });

  it('refuses the receipt of the development store', async () => {
    const { body } = await user.post('/subscription', { receipt: 'fake-receipt:1' });

    expect(body.code).toBe('purchases_unavailable');
  });

  it('reads a menu with the packaged OCR data and food catalog', async () => {
    const menu = await sharp({ text: { text: 'Caesar salad 9.50', dpi: 200, rgba: true } })
      .extend({ top: 80, bottom: 80, left: 400, right: 400, background: 'white' })
      .png()
      .toBuffer();
    const { photoUrl } = (await uploadFile(server.apiUrl, user, menu)).body;

    const { body } = await user.post('/meals/parse', { method: 'menu', photoUrl });

    expect(body.items).toMatchObject([{ name: 'Caesar salad', kcal: expect.any(Number) }]);
  });

  it('ignores X-Forwarded-For without TRUSTED_PROXIES', async () => {
    const client = createApiClient(server.apiUrl, undefined, { 'x-forwarded-for': '192.0.2.1' });

    await client.post('/auth/code', { email: buildEmail() });

    const counters = await database.queryRows("select from rate_limits where key like '%client-%'");
    expect(counters).toHaveLength(1);
  });

  it.each([
    ['AUTH_SECRET', { AUTH_SECRET: '' }],
    ['npm run migrate', { DATABASE_URL: unmigratedDatabase.url }],
  ])('refuses to start and names %s', async (expectedText, overrides) => {
    const child = spawnRelease(['dist/main.js'], { ...environment, PORT: 0, ...overrides });

    expect(await child.waitForExit()).toBe(1);
    expect(child.getOutput()).toContain(expectedText);
  });
});

it('applies each migration once when two commands start together', async () => {
  await migrationDatabase.queryRows(`create schema drizzle create table __drizzle_migrations
    (id serial primary key, hash text not null, created_at bigint)`);
  const lock = await migrationDatabase.lockTable('drizzle.__drizzle_migrations');

  const commands = [1, 2].map(() =>
    spawnRelease(['dist/cli/migrate.js'], { DATABASE_URL: migrationDatabase.url }),
  );
  await migrationDatabase.waitForBlockedQueries(2);
  await lock.release();

  expect(await Promise.all(commands.map((command) => command.waitForExit()))).toEqual([0, 0]);
  expect(
    await migrationDatabase.queryRows('select from drizzle.__drizzle_migrations'),
  ).toHaveLength(readdirSync('migrations').filter((name) => name.endsWith('.sql')).length);
});
