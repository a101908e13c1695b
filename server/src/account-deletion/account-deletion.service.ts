import { Injectable, type OnApplicationBootstrap } from '@nestjs/common';
import { secondsInDay, secondsInHour } from 'date-fns/constants';
import type { Principal } from '../auth/principal.js';
import { Database } from '../database/database.js';
import { JobQueue } from '../jobs/job-queue.js';
import { PhotoStore } from '../media/photo-store.js';
import { AccountDeletionRepository } from './account-deletion.repository.js';

const PHOTO_DELETION_QUEUE = 'delete-account-photos';
/** The delay doubles from one second up to six hours, so 120 retries span about 26 days. */
const RETRY_OPTIONS = {
  retryLimit: 120,
  retryDelay: 1,
  retryBackoff: true,
  retryDelayMax: 6 * secondsInHour,
  retentionSeconds: 30 * secondsInDay,
};

interface PhotoDeletionJob {
  userId: string;
}

@Injectable()
export class AccountDeletionService implements OnApplicationBootstrap {
  constructor(
    private readonly repository: AccountDeletionRepository,
    private readonly photoStore: PhotoStore,
    private readonly database: Database,
    private readonly jobQueue: JobQueue,
  ) {}

  async onApplicationBootstrap(): Promise<void> {
    await this.jobQueue.registerWorker<PhotoDeletionJob>(
      PHOTO_DELETION_QUEUE,
      ({ userId }) => this.photoStore.deleteAllPhotos(userId),
      RETRY_OPTIONS,
    );
  }

  /** Deletes every row at once, which ends sessions and check-ins. A job deletes the photo files. */
  deleteAccount({ account, user }: Principal): Promise<void> {
    return this.database.runInTransaction(async () => {
      await this.repository.deleteAccount(account.id);
      if (!user) return;

      const job: PhotoDeletionJob = { userId: user.id };
      await this.jobQueue.enqueueJob(PHOTO_DELETION_QUEUE, job);
      // A second run deletes the file of an upload that was in progress during the first.
      await this.jobQueue.enqueueJob(PHOTO_DELETION_QUEUE, job, { startAfter: secondsInHour });
    });
  }
}
