import { afterEach, describe, expect, it } from 'vitest';
import { buildCurrentMeal, buildCurrentWeighIn } from './support/builders.js';
import { startDeployment } from './support/deployment.js';
import { waitUntil } from './support/processes.js';

const { database, messageLog, startServer, killServers, createUser, createRecipient } =
  await startDeployment();
afterEach(killServers);

function isConfirmed(recipient) {
  return messageLog.listMessages(recipient.phone)[0].text === 'Logged 79.4 kg.';
}

function hasClosedPort(server) {
  return server.anonymous.get('/livez').then(
    () => false,
    () => true,
  );
}

describe('SIGKILL', () => {
  it('keeps each acknowledged meal and no part of an interrupted one', async () => {
    const server = await startServer();
    const user = await createUser(server, 'free');
    const [acknowledgedMeal, interruptedMeal] = [buildCurrentMeal(), buildCurrentMeal()];
    await user.post('/meals', acknowledgedMeal);
    const lock = await database.lockTable('quotas');
    const interruptedRequest = Promise.allSettled([user.post('/meals', interruptedMeal)]);
    await database.waitForBlockedQueries(1);

    await Promise.all([server.stop('SIGKILL'), interruptedRequest]);
    await lock.release();

    const client = (await startServer()).createClient(user);
    expect((await client.get('/meals')).body.items).toMatchObject([acknowledgedMeal]);
    expect((await client.post('/meals', interruptedMeal)).body).toMatchObject(interruptedMeal);
    expect((await client.get('/quota')).body.used).toBe(2);
  });

  it('keeps an acknowledged SMS reply whose job it interrupts', async () => {
    const server = await startServer();
    const recipient = await createRecipient(server);
    const lock = await database.lockTable('weigh_ins');
    await server.receiveText(recipient.phone, '79.4');
    await database.waitForBlockedQueries(1);

    await server.stop('SIGKILL');
    await lock.release();

    // Replaces the wait for the job's timeout and for the server's next maintenance run.
    await database.queryRows("update pgboss.job set started_on = started_on - interval '1 hour'");
    const jobQueue = await database.connectJobQueue();
    const client = (await startServer()).createClient(recipient);
    await waitUntil(async () => {
      await jobQueue.supervise('process-check-in-reply');
      return isConfirmed(recipient);
    });
    expect((await client.get('/weigh-ins')).body.items).toMatchObject([
      { weightKg: 79.4 },
      { weightKg: 80 },
    ]);
  });
});

describe('SIGTERM', () => {
  it('completes the requests in progress', async () => {
    const server = await startServer();
    const [user, leavingUser] = [await createUser(server), await createUser(server)];
    const lock = await database.lockTable('weigh_ins');
    // The deletion enqueues a job after the job queue has stopped.
    const requests = [user.post('/weigh-ins', buildCurrentWeighIn()), leavingUser.delete('/me')];
    await database.waitForBlockedQueries(2);

    const exitCode = server.stop('SIGTERM');
    await waitUntil(() => hasClosedPort(server));
    await lock.release();

    expect(await Promise.all(requests)).toMatchObject([{ status: 201 }, { status: 204 }]);
    expect(await exitCode).toBe(0);
  });

  it('completes the job in progress', async () => {
    const server = await startServer();
    const recipient = await createRecipient(server);
    const lock = await database.lockTable('weigh_ins');
    await server.receiveText(recipient.phone, '79.4');
    await database.waitForBlockedQueries(1);

    const exitCode = server.stop('SIGTERM');
    await waitUntil(async () => !(await server.isReady()));
    await lock.release();

    expect(await exitCode).toBe(0);
    expect(isConfirmed(recipient)).toBe(true);
  });
});
