import { describe, expect, it } from 'vitest';
import { createApiClient } from '../../test/support/api-client.js';
import { buildEmail } from '../../test/support/builders.js';
import { startTestServer } from '../../test/support/test-server.js';

const { anonymous, apiUrl, createUser, messageLog } = await startTestServer({
  TRUSTED_PROXIES: '127.0.0.1',
  CODE_REQUESTS_PER_CLIENT_PER_HOUR: '1',
  SMS_CODES_PER_COUNTRY_PER_HOUR: '25',
});

let clientCount = 0;

function requestCode(body, forwardedFor = `192.0.2.${++clientCount}`) {
  const client = createApiClient(apiUrl, undefined, { 'x-forwarded-for': forwardedFor });
  return client.post('/auth/code', body);
}

function verifyLatestCode(body) {
  const [code] = messageLog.listMessages()[0].text.match(/\d{6}/);
  return anonymous.post('/auth/verify', { ...body, code });
}

describe('the limit by client address', () => {
  it.each([
    ['the same address', '198.51.100.1', '198.51.100.1'],
    ['its IPv4-mapped form', '198.51.100.2', '::ffff:198.51.100.2'],
    ['the same /64 network', '2001:db8:0:1::1', '2001:db8:0:1:ffff::2'],
    ['an address that the client prepends', '198.51.100.3', '203.0.113.9, 198.51.100.3'],
  ])('counts %s as one client', async (_description, firstAddress, secondAddress) => {
    await requestCode({ email: buildEmail() }, firstAddress);

    expect((await requestCode({ email: buildEmail() }, secondAddress)).status).toBe(429);
  });

  it('counts another /64 network separately', async () => {
    await requestCode({ email: buildEmail() }, '2001:db8:0:2::1');

    expect((await requestCode({ email: buildEmail() }, '2001:db8:0:3::1')).status).toBe(204);
  });
});

describe('the limits on SMS', () => {
  it.each([
    ['premium-rate', '+19005550123'],
    ['satellite', '+881612345678'],
  ])('refuses a %s number', async (_description, phone) => {
    expect((await requestCode({ phone })).body.message).toContain('premium-rate or satellite');
  });

  it('sends one number 20 codes a day, even if each is redeemed', async () => {
    const phone = '+12025550123';
    for (let count = 0; count < 20; count++) {
      await requestCode({ phone });
      await verifyLatestCode({ phone });
    }

    await requestCode({ phone });

    expect(messageLog.listMessages(phone)).toHaveLength(20);
  });

  it('limits each country separately', async () => {
    for (let count = 0; count < 25; count++)
      await requestCode({ phone: `+1416555${1000 + count}` });

    const canadaResponse = await requestCode({ phone: '+14165550199' });
    const unitedStatesResponse = await requestCode({ phone: '+12025550199' });

    expect([canadaResponse.status, unitedStatesResponse.status]).toEqual([429, 204]);
  });
});

describe('the limits by destination', () => {
  it('does not count attempts that were made while no code existed', async () => {
    const email = buildEmail();
    for (let count = 0; count < 11; count++) {
      await anonymous.post('/auth/verify', { email, code: '000000' });
    }

    await requestCode({ email });

    expect((await verifyLatestCode({ email })).status).toBe(200);
  });

  it('responds to a known and an unknown address alike', async () => {
    async function listResponses(email) {
      const responses = [await anonymous.post('/auth/verify', { email, code: '000000' })];
      for (let count = 0; count < 6; count++) responses.push(await requestCode({ email }));
      return responses.map(({ status, body }) => [status, body.code]);
    }
    const user = await createUser();

    expect(await listResponses(user.email)).toEqual(await listResponses(buildEmail()));
  });
});
