import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { describe, expect, it } from 'vitest';
import { startTestServer } from '../../test/support/test-server.js';
import { CONFIG } from '../config/config.js';

const { app, createUser } = await startTestServer();

function runSetPlan(...commandArguments) {
  const { DATABASE_URL, AUTH_SECRET, SMTP_URL, MAIL_FROM } = app.get(CONFIG);
  return promisify(execFile)(
    process.execPath,
    ['--import', '@swc-node/register/esm-register', 'src/cli/set-plan.ts', ...commandArguments],
    { env: { DATABASE_URL, AUTH_SECRET, SMTP_URL, MAIL_FROM } },
  );
}

describe('plan:set', () => {
  it('changes the plan of the member with an email address', async () => {
    const user = await createUser({ plan: 'free' });

    await runSetPlan(user.email.toUpperCase(), 'pro');

    expect((await user.get('/subscription')).body.plan).toBe('pro');
  });

  it('fails for an unknown member', async () => {
    await expect(runSetPlan('unknown_member', 'pro')).rejects.toThrow('No member has');
  });
});
