import { describe, expect, it } from 'vitest';
import { loadConfig } from './config.js';

const requiredVariables = {
  DATABASE_URL: 'postgres://localhost/trendward',
  SMTP_URL: 'smtp://localhost:25',
  MAIL_FROM: 'codes@example.com',
  AUTH_SECRET: 'x'.repeat(32),
};

describe('loadConfig', () => {
  it.each(Object.keys(requiredVariables))('names %s when it is missing', (name) => {
    expect(() => loadConfig({ ...requiredVariables, [name]: undefined })).toThrow(name);
  });

  it('treats an empty variable as unset', () => {
    expect(loadConfig({ ...requiredVariables, AI_BASE_URL: '' }).AI_BASE_URL).toBeUndefined();
  });

  it('refuses a trusted proxy that is not an address', () => {
    const environment = { ...requiredVariables, TRUSTED_PROXIES: '10.0.0.0/8, true' };

    expect(() => loadConfig(environment)).toThrow('TRUSTED_PROXIES[1]');
  });

  it('requires AI_MODEL when AI_BASE_URL is set', () => {
    const environment = { ...requiredVariables, AI_BASE_URL: 'http://localhost:11434/v1' };

    expect(() => loadConfig(environment)).toThrow('AI_MODEL');
  });
});
