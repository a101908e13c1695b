import { expect, it } from 'vitest';
import { buildCurrentMeal } from './support/builders.js';
import { startDeployment } from './support/deployment.js';
import { startFaultProxy } from './support/fault-proxy.js';
import { waitUntil } from './support/processes.js';

const POOL_SIZE = 4;

const { database, startServer, createUser } = await startDeployment();
const proxy = await startFaultProxy(database.url);
const server = await startServer({ DATABASE_URL: proxy.url, DATABASE_POOL_SIZE: POOL_SIZE });

/** Repeats the request as the app's write queue does. */
function saveWithRetries(user, meal) {
  return waitUntil(async () => (await user.post('/meals', meal)).status === 201);
}

it('is alive but not ready while the database is unreachable', async () => {
  proxy.setFault('disconnect');

  expect((await server.anonymous.get('/readyz')).status).toBe(503);
  expect((await server.anonymous.get('/livez')).status).toBe(200);
});

it.each([
  ['BEGIN', 'begin'],
  ["a meal's items", 'oatmeal'],
  ['COMMIT', 'commit'],
])(
  'recovers after more connections than the pool holds have dropped at %s',
  async (_description, trigger) => {
    const user = await createUser(server, 'free');
    const meal = buildCurrentMeal();

    proxy.setFault('disconnect', trigger);
    for (let count = 0; count <= POOL_SIZE; count++) {
      expect((await user.post('/meals', meal)).status).toBe(500);
    }
    proxy.clearFault();

    await saveWithRetries(user, meal);
    expect((await user.get('/meals')).body.items).toMatchObject([meal]);
    expect((await user.get('/quota')).body.used).toBe(1);
  },
);

it('times out and recovers when the database does not answer a query', async () => {
  const user = await createUser(server);

  proxy.setFault('hang', 'from "restaurant_alerts"');
  expect((await user.get('/restaurant-alerts')).status).toBe(500);
  proxy.clearFault();

  expect(await saveWithRetries(user, buildCurrentMeal())).toBe(true);
});
