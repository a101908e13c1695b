import { resolve } from 'node:path';
import { Disk } from 'flydrive';
import { FSDriver } from 'flydrive/drivers/fs';
import { S3Driver } from 'flydrive/drivers/s3';
import type { Config } from '../config/config.js';

const S3_TIMEOUT_MS = 5000;
const S3_MAX_ATTEMPT_COUNT = 2;

export function createDisk(config: Config): Disk {
  if (!config.S3_BUCKET) {
    return new Disk(
      new FSDriver({ location: resolve(config.PHOTO_DIRECTORY), visibility: 'private' }),
    );
  }
  return new Disk(
    new S3Driver({
      bucket: config.S3_BUCKET,
      endpoint: config.S3_ENDPOINT,
      region: config.S3_REGION,
      credentials: {
        accessKeyId: config.S3_ACCESS_KEY_ID ?? '',
        secretAccessKey: config.S3_SECRET_ACCESS_KEY ?? '',
      },
      forcePathStyle: true,
      visibility: 'private',
      supportsACL: false,
      maxAttempts: S3_MAX_ATTEMPT_COUNT,
      requestHandler: {
        requestTimeout: S3_TIMEOUT_MS,
        throwOnRequestTimeout: true,
        // requestTimeout ends at the response headers; socketTimeout also covers a stalled body.
        socketTimeout: S3_TIMEOUT_MS,
      },
    }),
  );
}
