import { randomUUID } from 'node:crypto';
import getPort from 'get-port';
import { afterAll } from 'vitest';
import { MessageLog } from '../../../dev/stand-ins/message-log.js';
import { startStandIns } from '../../../dev/stand-ins/start-stand-ins.js';
import { sendWebhook } from '../../../dev/stand-ins/telephony/send-webhook.js';
import { createApiClient } from '../../support/api-client.js';
import { buildEmail, buildOnboarding } from '../../support/builders.js';
import { buildSchedule } from '../../support/check-ins.js';
import { spawnRelease, waitUntil } from './processes.js';
import { createTestDatabase } from './test-database.js';

/** Starts a database and the stand-ins, against which a file runs the production build. */
export async function startDeployment() {
  const database = await createTestDatabase();
  const messageLog = new MessageLog();
  const standIns = await startStandIns(0, { messageLog });
  const environment = {
    ...standIns.environment,
    DATABASE_URL: database.url,
    AUTH_SECRET: randomUUID(),
    MAIL_FROM: 'codes@example.com',
    PUBLIC_URL: 'http://127.0.0.1',
    CODE_REQUESTS_PER_CLIENT_PER_HOUR: '1000',
  };
  const children = [];
  const killServers = () => Promise.all(children.map((child) => child.stop('SIGKILL')));
  afterAll(async () => {
    await killServers();
    await standIns.close();
  });

  async function startServer(overrides = {}, nodeArguments = []) {
    const port = await getPort({ host: '127.0.0.1' });
    const apiUrl = `http://127.0.0.1:${port}`;
    const variables = { ...environment, PORT: port, PUBLIC_URL: apiUrl, ...overrides };
    const child = spawnRelease([...nodeArguments, 'dist/main.js'], variables);
    children.push(child);

    const anonymous = createApiClient(apiUrl);
    const isReady = () =>
      anonymous.get('/readyz').then(
        ({ status }) => status === 200,
        () => false,
      );
    await waitUntil(() => {
      if (child.hasExited()) throw new Error(`The server exited:\n${child.getOutput()}`);
      return isReady();
    });
    return {
      ...child,
      apiUrl,
      anonymous,
      isReady,
      createClient: ({ accessToken }) => createApiClient(apiUrl, accessToken),
      receiveText: (phone, text, messageSid = randomUUID()) =>
        sendWebhook(`${apiUrl}/webhooks/telephony/messages`, {
          MessageSid: messageSid,
          From: phone,
          Body: text,
        }),
    };
  }

  function readCode(recipient) {
    return messageLog.listMessages(recipient)[0].text.match(/\d{6}/)[0];
  }

  /** Signs up and onboards a member through the API of server. */
  async function createUser(server, plan = 'pro') {
    const email = buildEmail();
    await server.anonymous.post('/auth/code', { email });
    const code = readCode(email);
    const { body: tokens } = await server.anonymous.post('/auth/verify', { email, code });
    const client = server.createClient(tokens);
    const { body: profile } = await client.post('/onboarding', buildOnboarding());
    await database.queryRows('update users set plan = $1 where id = $2', [plan, profile.id]);
    return { ...client, ...tokens, ...profile, code };
  }

  /** Returns a member whose check-in schedule has a verified number. */
  async function createRecipient(server, scheduleOverrides = { active: false }) {
    const user = await createUser(server);
    const schedule = buildSchedule(scheduleOverrides);
    await user.post('/check-in-schedules', schedule);
    await user.post('/check-in-schedules/code');
    await user.post('/check-in-schedules/verify', { code: readCode(schedule.phone) });
    return { ...user, phone: schedule.phone };
  }

  return {
    database,
    environment,
    messageLog,
    startServer,
    killServers,
    createUser,
    createRecipient,
  };
}
