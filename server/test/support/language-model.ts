import { beforeEach } from 'vitest';
import { createApiClient } from './api-client.js';

/** Controls the language model stand-in. Scripts and requests are cleared before each test. */
export function controlLanguageModel(consoleUrl) {
  const standIn = createApiClient(`${consoleUrl}/language-model`);

  beforeEach(async () => {
    await standIn.delete('/scripts');
    await standIn.delete('/requests');
  });

  return {
    async scriptAnswer(script) {
      const { status, body } = await standIn.post('/scripts', script);
      if (status !== 204) throw new Error(`Invalid script: ${body.message}`);
    },
    /** Newest first. */
    async listRequests() {
      return (await standIn.get('/requests')).body;
    },
  };
}
