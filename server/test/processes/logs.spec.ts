import { expect, it, onTestFinished } from 'vitest';
import { buildCurrentMeal, buildCurrentWeighIn } from './support/builders.js';
import { startDeployment } from './support/deployment.js';
import { spawnRelease, waitUntil } from './support/processes.js';

const MEAL_TEXT = 'zanzibar';
const WEIGHT_KG = 80.237;

const { database, startServer, createRecipient } = await startDeployment();
const server = await startServer({ LOG_LEVEL: 'debug' });
const user = await createRecipient(server);

/** Resolves to the member's values in the log, once the log contains expectedText. */
async function listLoggedValues(expectedText) {
  await waitUntil(() => server.getOutput().includes(expectedText));
  // Timestamps, process ids and request ids can contain any six digits.
  const log = server.getOutput().replaceAll(/"(time|pid|hostname|requestId)":[^,]+/g, '');
  const { id, code, accessToken, refreshToken, email, phone, username } = user;
  const values = [id, code, accessToken, refreshToken, email, phone, username, '127.0.0.1'];
  return [...values, MEAL_TEXT, String(WEIGHT_KG)].filter((value) => log.includes(value));
}

async function rejectNewRows(tableName) {
  await database.queryRows(
    `alter table ${tableName} add constraint rejected check (false) not valid`,
  );
  onTestFinished(() => database.queryRows(`alter table ${tableName} drop constraint rejected`));
}

it('logs requests without their paths, queries, headers and bodies', async () => {
  await user.post('/weigh-ins', buildCurrentWeighIn({ weightKg: WEIGHT_KG }));
  await user.post('/meals', buildCurrentMeal({ text: MEAL_TEXT }));
  await user.get(`/meals?status=${MEAL_TEXT}`);
  await user.get(`/${MEAL_TEXT}`);
  await user.get(`/usernames/${user.username}`);

  expect(await listLoggedValues('/usernames/:username')).toEqual([]);
});

it('logs the database error of a request without its values', async () => {
  await rejectNewRows('meal_logs');

  await user.post('/meals', buildCurrentMeal({ text: `rice\n    at ${MEAL_TEXT}` }));

  expect(await listLoggedValues('Request failed')).toEqual([]);
});

it('logs the database error of a job without its values', async () => {
  await rejectNewRows('weigh_ins');

  await server.receiveText(user.phone, String(WEIGHT_KG));

  expect(await listLoggedValues('Job failed')).toEqual([]);
});

it('logs the database error of an export without its values', async () => {
  await database.queryRows('alter table meal_items rename position to renamed');
  onTestFinished(() => database.queryRows('alter table meal_items rename renamed to position'));

  await expect(user.get('/export')).rejects.toThrow('terminated');

  expect(await listLoggedValues('Export failed')).toEqual([]);
});

it('logs an unhandled rejection without its message, and exits', async () => {
  const rejectOnSignal = `process.on('SIGUSR2', () => Promise.reject(new RangeError('${MEAL_TEXT}')))`;
  const failingServer = await startServer({}, [
    '--import',
    `data:text/javascript,${rejectOnSignal}`,
  ]);

  expect(await failingServer.stop('SIGUSR2')).toBe(1);

  const entry = JSON.parse(failingServer.getOutput().trim().split('\n').at(-1));
  expect(entry).toMatchObject({ msg: 'Process failed' });
  expect(entry.err).toEqual({ type: 'RangeError', frames: expect.any(Array) });
});

it('logs a start-up failure without DATABASE_URL', async () => {
  const url = Object.assign(new URL(database.url), { pathname: 'missing_database' });
  const command = spawnRelease(['dist/cli/migrate.js'], { DATABASE_URL: url.href });

  expect(await command.waitForExit()).toBe(1);

  expect(command.getOutput()).toContain('Cannot connect to DATABASE_URL');
  expect(command.getOutput()).not.toContain('missing_database');
});
