import { fastify } from 'fastify';
import { afterAll, describe, expect, it } from 'vitest';
import { createDisk } from './create-disk.js';

const objects = new Map();
const bucketServer = fastify({ forceCloseConnections: true });
bucketServer.addContentTypeParser('*', { parseAs: 'buffer' }, async (_request, body) => body);
bucketServer.put('/photos/*', ({ params, body }, reply) => {
  objects.set(params['*'], body);
  return reply.send();
});
bucketServer.get('/photos/*', ({ params }) => objects.get(params['*']));
bucketServer.get('/photos/unresponsive.jpg', () => new Promise(() => {}));
afterAll(() => bucketServer.close());

const disk = createDisk({
  S3_BUCKET: 'photos',
  S3_ENDPOINT: await bucketServer.listen({ port: 0, host: '127.0.0.1' }),
  S3_REGION: 'us-east-1',
  S3_ACCESS_KEY_ID: 'test-key',
  S3_SECRET_ACCESS_KEY: 'test-secret',
});

describe('createDisk with S3_BUCKET', () => {
  it('reads an object that it has stored', async () => {
    await disk.put('member/photo.jpg', Buffer.from([1, 2, 3]));

    expect([...(await disk.getBytes('member/photo.jpg'))]).toEqual([1, 2, 3]);
  });

  it('times out when the store does not respond', async () => {
    await expect(disk.getBytes('unresponsive.jpg')).rejects.toMatchObject({
      cause: { name: 'TimeoutError' },
    });
  });
});
