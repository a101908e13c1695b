import { subMinutes } from 'date-fns/subMinutes';
import { expect, it } from 'vitest';
import { buildEmail } from '../support/builders.js';
import { listCheckInWeighIns } from '../support/check-ins.js';
import { buildCurrentWeighIn } from './support/builders.js';
import { startDeployment } from './support/deployment.js';
import { waitUntil } from './support/processes.js';

const { database, messageLog, startServer, createUser, createRecipient } = await startDeployment();
const servers = await Promise.all([startServer(), startServer()]);

/** Sends ten concurrent requests, five to each process. */
function sendConcurrently(sendRequest) {
  return Promise.all(
    Array.from({ length: 10 }, (_value, index) => sendRequest(servers[index % 2])),
  );
}

function countStatuses(responses) {
  const counts = {};
  for (const { status } of responses) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

function waitForEmptyQueue(queueName) {
  const statement = "select from pgboss.job where name = $1 and state < 'completed'";
  return waitUntil(async () => (await database.queryRows(statement, [queueName])).length === 0);
}

it('saves three logs of a free member', async () => {
  const user = await createUser(servers[0], 'free');

  const responses = await sendConcurrently((server) =>
    server.createClient(user).post('/weigh-ins', buildCurrentWeighIn()),
  );

  expect(countStatuses(responses)).toEqual({ 201: 3, 402: 7 });
});

it('charges a repeated log once', async () => {
  const user = await createUser(servers[0], 'free');
  const weighIn = buildCurrentWeighIn();

  await sendConcurrently((server) => server.createClient(user).post('/weigh-ins', weighIn));

  expect((await user.get('/quota')).body.used).toBe(1);
});

it('sends five codes to one address', async () => {
  const email = buildEmail();

  const responses = await sendConcurrently(({ anonymous }) =>
    anonymous.post('/auth/code', { email }),
  );

  expect(countStatuses(responses)).toEqual({ 204: 5, 429: 5 });
});

it('refuses a session that the other process has revoked', async () => {
  const user = await createUser(servers[0]);

  await servers[1].createClient(user).post('/auth/logout');

  expect((await user.get('/me')).status).toBe(401);
});

it('sends a check-in once when both processes find it due', async () => {
  const dueAt = subMinutes(new Date(), 1);
  const recipient = await createRecipient(servers[0], {
    times: [dueAt.toISOString().slice(11, 16)],
  });
  const lock = await database.lockTable('check_ins');
  await database.queryRows(
    'update check_in_schedules set effective_from = $1, next_due_at = $1 where user_id = $2',
    [subMinutes(dueAt, 2), recipient.id],
  );

  await (await database.connectJobQueue()).insert('send-check-ins', [{}, {}]);
  await database.waitForBlockedQueries(2);
  await lock.release();
  await waitForEmptyQueue('send-check-ins');

  const messages = messageLog.listMessages(recipient.phone);
  expect(messages.filter(({ text }) => text.includes('check-in:'))).toHaveLength(1);
});

it('records an SMS reply once when both processes receive it', async () => {
  const recipient = await createRecipient(servers[0]);

  await sendConcurrently((server) => server.receiveText(recipient.phone, '79.4', 'SM1'));
  await waitForEmptyQueue('process-check-in-reply');

  expect(await listCheckInWeighIns(recipient)).toHaveLength(1);
});
