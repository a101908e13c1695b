import { describe, expect, it } from 'vitest';
import { buildEmail } from '../support/builders.js';
import { uploadPhoto } from '../support/photos.js';
import { startBucketServer } from './support/bucket-server.js';
import { buildCurrentWeighIn } from './support/builders.js';
import { startDeployment } from './support/deployment.js';
import { startFaultProxy } from './support/fault-proxy.js';

const POOL_SIZE = 2;

const { environment, startServer, createRecipient } = await startDeployment();
const bucketEnvironment = await startBucketServer();
const smtpProxy = await startFaultProxy(environment.SMTP_URL);
const telephonyProxy = await startFaultProxy(environment.TELEPHONY_BASE_URL);
const modelProxy = await startFaultProxy(environment.AI_BASE_URL);
const bucketProxy = await startFaultProxy(bucketEnvironment.S3_ENDPOINT);
const server = await startServer({
  ...bucketEnvironment,
  SMTP_URL: smtpProxy.url,
  TELEPHONY_BASE_URL: telephonyProxy.url,
  AI_BASE_URL: modelProxy.url,
  AI_TIMEOUT_MS: 10_000,
  S3_ENDPOINT: bucketProxy.url,
  DATABASE_POOL_SIZE: POOL_SIZE,
});

async function createConsentingUser() {
  const user = await createRecipient(server);
  await user.patch('/me', { hasModelConsent: true });
  return user;
}

/** Uses every external service at once, with more requests than the pool has connections. */
async function useServices(user) {
  const [codeResponse, checkInResponse, coachResponse, photoUrl] = await Promise.all([
    server.anonymous.post('/auth/code', { email: buildEmail() }),
    user.post('/check-in-schedules/test'),
    user.post('/coach', { text: 'How many calories do I have left?' }),
    uploadPhoto(server.apiUrl, user),
  ]);
  return {
    codeStatus: codeResponse.status,
    checkInStatus: checkInResponse.status,
    coachAnswer: coachResponse.body.answer,
    photoUrl,
  };
}

describe.each(['hang', 'disconnect'])(
  'when SMTP, telephony, model and photo store %s',
  (faultType) => {
    const proxies = [smtpProxy, telephonyProxy, modelProxy, bucketProxy];

    it('reports each failure, saves logs meanwhile, and recovers', async () => {
      const user = await createConsentingUser();

      for (const proxy of proxies) proxy.setFault(faultType);
      const results = useServices(user);
      await Promise.all(proxies.map((proxy) => proxy.waitForFault()));
      expect((await user.post('/weigh-ins', buildCurrentWeighIn())).status).toBe(201);
      expect(await results).toEqual({
        codeStatus: 503,
        checkInStatus: 503,
        coachAnswer: expect.stringContaining('kcal'),
        photoUrl: undefined,
      });

      for (const proxy of proxies) proxy.clearFault();
      expect(await useServices(user)).toEqual({
        codeStatus: 204,
        checkInStatus: 204,
        coachAnswer: expect.stringContaining('language model stand-in'),
        photoUrl: expect.any(String),
      });
    });
  },
);

it('sends a code to an address that has retried throughout an SMTP outage', async () => {
  const body = { email: buildEmail() };
  smtpProxy.setFault('disconnect');
  for (let count = 0; count < 5; count++) await server.anonymous.post('/auth/code', body);

  smtpProxy.clearFault();

  expect((await server.anonymous.post('/auth/code', body)).status).toBe(204);
});

it('exports the data of a member whose upload has failed', async () => {
  const user = await createConsentingUser();
  bucketProxy.setFault('disconnect');
  await uploadPhoto(server.apiUrl, user);

  bucketProxy.clearFault();

  expect((await user.get('/export')).status).toBe(200);
});
