import { fastify } from 'fastify';
import { afterAll } from 'vitest';

/** Starts an in-memory store with S3's PUT, GET and HEAD, and resolves to its variables. */
export async function startBucketServer() {
  const objects = new Map();
  const server = fastify({ forceCloseConnections: true });
  server.addContentTypeParser('*', { parseAs: 'buffer' }, async (_request, body) => body);
  server.put('/photos/*', ({ params, body }, reply) => {
    objects.set(params['*'], body);
    return reply.send();
  });
  server.get(
    '/photos/*',
    ({ params }, reply) => objects.get(params['*']) ?? reply.status(404).send(),
  );
  afterAll(() => server.close());

  return {
    S3_BUCKET: 'photos',
    S3_ENDPOINT: await server.listen({ port: 0, host: '127.0.0.1' }),
    S3_ACCESS_KEY_ID: 'test-key',
    S3_SECRET_ACCESS_KEY: 'test-secret',
  };
}
