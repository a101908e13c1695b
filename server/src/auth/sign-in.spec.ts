import { describe, expect, it } from 'vitest';
import { createApiClient } from '../../test/support/api-client.js';
import { buildEmail } from '../../test/support/builders.js';
import { startTestServer } from '../../test/support/test-server.js';

const { anonymous, apiUrl, clock, messageLog, createUser, queryRows } = await startTestServer();

function readCode(recipient) {
  return messageLog.listMessages(recipient)[0].text.match(/\d{6}/)[0];
}

async function requestCode(email = buildEmail()) {
  await anonymous.post('/auth/code', { email });
  return { email, code: readCode(email) };
}

function submitWrongCode({ email, code }) {
  return anonymous.post('/auth/verify', { email, code: code === '000000' ? '111111' : '000000' });
}

function submitWrongCodes(credentials, attemptCount) {
  return Promise.all(Array.from({ length: attemptCount }, () => submitWrongCode(credentials)));
}

describe('POST /auth/code', () => {
  it('stores neither the code nor the address in readable form', async () => {
    const { email, code } = await requestCode();

    const storedValues = (await queryRows('SELECT * FROM one_time_codes')).flatMap(Object.values);

    expect(storedValues).not.toContain(code);
    expect(storedValues).not.toContain(email);
  });

  it.each([{ phone: '2025550123' }, { email: 'not-an-address' }, {}])(
    'refuses %j',
    async (body) => {
      const response = await anonymous.post('/auth/code', body);

      expect(response.body.code).toBe('validation_failed');
    },
  );

  it('returns 429 for the sixth code to one address', async () => {
    const email = buildEmail();
    for (let count = 0; count < 5; count++) await requestCode(email);

    const response = await anonymous.post('/auth/code', { email });

    expect(response.status).toBe(429);
  });
});

describe('POST /auth/verify', () => {
  it('signs in with a code sent by SMS', async () => {
    await anonymous.post('/auth/code', { phone: '+1 (202) 555-0123' });

    const response = await anonymous.post('/auth/verify', {
      phone: '+12025550123',
      code: readCode('+12025550123'),
    });

    expect(response.body).toEqual({
      accessToken: expect.any(String),
      refreshToken: expect.any(String),
    });
  });

  it('ignores letter case and spaces in an email address', async () => {
    const user = await createUser();
    const { code } = await requestCode(user.email);

    const { body } = await anonymous.post('/auth/verify', {
      email: ` ${user.email.toUpperCase()} `,
      code,
    });

    expect((await createApiClient(apiUrl, body.accessToken).get('/me')).body.id).toBe(user.id);
  });

  it('refuses a wrong code', async () => {
    const response = await submitWrongCode(await requestCode());

    expect(response.body.code).toBe('code_invalid');
  });

  it('accepts a code once among concurrent requests', async () => {
    const credentials = await requestCode();

    const responses = await Promise.all(
      [1, 2, 3].map(() => anonymous.post('/auth/verify', credentials)),
    );

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
  });

  it('refuses a code after ten minutes', async () => {
    const credentials = await requestCode();
    clock.advanceTime(10 * 60_000);

    const response = await anonymous.post('/auth/verify', credentials);

    expect(response.body.code).toBe('code_expired');
  });

  it('accepts the code after four wrong attempts', async () => {
    const credentials = await requestCode();
    await submitWrongCodes(credentials, 4);

    expect((await anonymous.post('/auth/verify', credentials)).status).toBe(200);
  });

  it('voids the code after five wrong attempts', async () => {
    const credentials = await requestCode();
    await submitWrongCodes(credentials, 5);

    expect((await anonymous.post('/auth/verify', credentials)).body.code).toBe('code_expired');
  });

  it('keeps the failure count across resent codes', async () => {
    const email = buildEmail();
    await submitWrongCodes(await requestCode(email), 5);
    await submitWrongCodes(await requestCode(email), 5);

    const response = await anonymous.post('/auth/verify', await requestCode(email));

    expect(response.status).toBe(429);
  });
});
