import { randomUUID } from 'node:crypto';
import { fastify } from 'fastify';
import { afterAll, expect, it } from 'vitest';
import { PhotoStore } from '../src/media/photo-store.js';
import { startTestServer } from './support/test-server.js';

const userId = randomUUID();
const keyElement = `<Key>${userId}/photo.jpg</Key>`;

const bucketServer = fastify({ forceCloseConnections: true });
bucketServer.addContentTypeParser('*', { parseAs: 'buffer' }, async (_request, body) => body);
bucketServer.get(
  '/*',
  () => `<ListBucketResult><Contents>${keyElement}</Contents></ListBucketResult>`,
);
bucketServer.post(
  '/*',
  () => `<DeleteResult><Error>${keyElement}<Code>AccessDenied</Code></Error></DeleteResult>`,
);
afterAll(() => bucketServer.close());

const { app } = await startTestServer({
  S3_BUCKET: 'photos',
  S3_ENDPOINT: await bucketServer.listen({ port: 0, host: '127.0.0.1' }),
  S3_ACCESS_KEY_ID: 'test-key',
  S3_SECRET_ACCESS_KEY: 'test-secret',
});

it('fails, so that its job is retried, when S3 refuses a deletion with status 200', async () => {
  await expect(app.get(PhotoStore).deleteAllPhotos(userId)).rejects.toThrow('left files');
});
