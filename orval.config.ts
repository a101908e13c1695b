import { defineConfig } from 'orval';

const input = './server/openapi.json';

export default defineConfig({
  client: {
    input,
    output: {
      target: 'src/api/generated/client.ts',
      mode: 'split',
      client: 'react-query',
      httpClient: 'axios',
      urlEncodeParameters: true,
      override: { mutator: { path: 'src/api/httpClient.ts', name: 'sendRequest' } },
    },
  },
  formSchemas: { input, output: { target: 'src/api/generated/zod.ts', client: 'zod' } },
});
