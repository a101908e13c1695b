import { randomUUID } from 'node:crypto';
import { posix } from 'node:path';
import { Inject, Injectable, type OnApplicationBootstrap } from '@nestjs/common';
import { addDays } from 'date-fns/addDays';
import type { Disk } from 'flydrive';
import { CONFIG, type Config } from '../config/config.js';
import { Database } from '../database/database.js';
import { NotFoundError, ValidationError } from '../http/api-error.js';
import { JobQueue } from '../jobs/job-queue.js';
import { type RateLimit, RateLimiter } from '../rate-limit/rate-limiter.js';
import { Clock } from '../time/clock.js';
import { createDisk } from './create-disk.js';
import { normalizePhoto } from './normalize-photo.js';
import { PhotosRepository } from './photos.repository.js';
import type { PhotoRow } from './photos.table.js';

/** Longer than a quota week, so that a meal refused for quota still has its photo at the reset. */
const UNUSED_UPLOAD_LIFETIME_DAYS = 14;
const UPLOAD_RATE_LIMIT: RateLimit = { name: 'photo-upload', maxCount: 120, windowSeconds: 3600 };

function buildKey(userId: string, photoUrl: string): string {
  return `${userId}/${posix.basename(photoUrl)}.jpg`;
}

/** Members' photos, as JPEG files on the file system or in an S3 bucket. */
@Injectable()
export class PhotoStore implements OnApplicationBootstrap {
  private readonly disk: Disk;

  constructor(
    @Inject(CONFIG) config: Config,
    private readonly repository: PhotosRepository,
    private readonly database: Database,
    private readonly rateLimiter: RateLimiter,
    private readonly jobQueue: JobQueue,
    private readonly clock: Clock,
  ) {
    this.disk = createDisk(config);
  }

  async onApplicationBootstrap(): Promise<void> {
    await this.jobQueue.registerSchedule('delete-expired-photos', '17 * * * *', () =>
      this.deleteExpiredPhotos(),
    );
  }

  /** Resolves to the photoUrl of the stored photo. */
  async savePhoto(userId: string, upload: Buffer): Promise<string> {
    await this.rateLimiter.consume(UPLOAD_RATE_LIMIT, userId);
    const jpeg = await normalizePhoto(upload);
    const photoUrl = `/media/${randomUUID()}`;
    const createdAt = this.clock.now();
    const expiresAt = addDays(createdAt, UNUSED_UPLOAD_LIFETIME_DAYS);
    // The row comes first, so that no file exists which expiry cannot find.
    await this.repository.insertPhoto({ userId, photoUrl, createdAt, expiresAt });
    await this.disk.put(buildKey(userId, photoUrl), jpeg, { contentType: 'image/jpeg' });
    return photoUrl;
  }

  async readPhoto(userId: string, photoUrl: string): Promise<Buffer> {
    if (!(await this.repository.hasPhoto(userId, photoUrl))) throw new NotFoundError('Photo');
    return Buffer.from(await this.disk.getBytes(buildKey(userId, photoUrl)));
  }

  /** Omits the row of a failed upload, which has no file and remains until it expires. */
  async listPhotos(userId: string): Promise<PhotoRow[]> {
    const storedPhotos: PhotoRow[] = [];
    for (const photo of await this.repository.listPhotos(userId)) {
      const hasFile =
        photo.expiresAt === null || (await this.disk.exists(buildKey(userId, photo.photoUrl)));
      if (hasFile) storedPhotos.push(photo);
    }
    return storedPhotos;
  }

  /** Cancels the expiry of a photo that a meal now uses. It must be the member's own. */
  async retainPhoto(userId: string, photoUrl: string): Promise<void> {
    if (await this.repository.setExpiry(userId, photoUrl, null)) return;
    const message = 'photoUrl must be an unexpired upload of this member';
    throw new ValidationError([{ path: 'photoUrl', code: 'unknown_photo', message }]);
  }

  /** Lets the next expiry run delete the photo, unless another meal uses it. */
  async releasePhoto(userId: string, photoUrl: string): Promise<void> {
    await this.repository.setExpiry(userId, photoUrl, this.clock.now());
  }

  /** Also works after the member's rows have been deleted. */
  async deleteAllPhotos(userId: string): Promise<void> {
    await this.disk.deleteAll(userId);
    // S3 reports a refused deletion with status 200, and flydrive does not read that report.
    const [remainingFile] = (await this.disk.listAll(userId)).objects;
    if (remainingFile) throw new Error('deleteAll left files in the photo store');
    await this.repository.deleteAllPhotos(userId);
  }

  async deleteExpiredPhotos(): Promise<void> {
    let hasDeletedPhoto = true;
    while (hasDeletedPhoto) hasDeletedPhoto = await this.deleteNextExpiredPhoto();
  }

  private deleteNextExpiredPhoto(): Promise<boolean> {
    return this.database.runInTransaction(async () => {
      const photo = await this.repository.lockExpiredPhoto(this.clock.now());
      if (!photo) return false;
      await this.disk.delete(buildKey(photo.userId, photo.photoUrl));
      await this.repository.deletePhoto(photo.userId, photo.photoUrl);
      return true;
    });
  }
}
