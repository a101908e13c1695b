import { describe, expect, it } from 'vitest';
import { controlCheckIns } from '../support/check-ins.js';
import { startTestServer } from '../support/test-server.js';
import { OPERATIONS } from './operations.js';
import { sendInput } from './sample-inputs.js';

const server = await startTestServer({ SMS_CODES_PER_COUNTRY_PER_HOUR: '10000' });
const { createRecipient } = controlCheckIns(server);

describe.each([
  'POST /check-in-schedules/code',
  'POST /check-in-schedules/test',
  'POST /meals/parse',
  'POST /coach',
  'POST /media',
  'POST /imports',
  'GET /export',
  'POST /subscription',
])('%s', (operationName) => {
  const operation = OPERATIONS.find(({ name }) => name === operationName);

  /** Returns a member who has used operation once, and whose counters are past every limit. */
  async function createLimitedUser() {
    const { user } = await createRecipient();
    await sendInput(user, operation);
    await server.queryRows('update rate_limits set points = 5000');
    return user;
  }

  it('returns 429 with Retry-After past its limit', async () => {
    const { status, headers } = await sendInput(await createLimitedUser(), operation);

    expect(status).toBe(429);
    expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);
  });

  it('limits each member separately', async () => {
    await createLimitedUser();
    const { user } = await createRecipient();

    expect((await sendInput(user, operation)).status).toBeLessThan(300);
  });
});
