import type {
  CreateMeal,
  CreateWeighIn,
  Meal,
  Quota,
  UpdateMeal,
  UpdateWeighIn,
  WeighIn,
} from '@/api/generated/client.schemas';
import type { Clock } from '@/services/clock/clock.types';
import type { PhotoStorage } from '@/services/photoStorage/photoStorage.types';
import {
  buildMealCreate,
  buildMealUpdate,
  buildWeighInCreate,
  buildWeighInUpdate,
} from './buildWrites';
import { computeQuotaBalance, usesQuota } from './computeQuotaBalance';
import type { WriteQueue } from './WriteQueue';
import type { Write } from './writeQueue.types';

/** With quota_exceeded, nothing was queued. */
export type SaveResult = { status: 'queued'; entryId: string } | { status: 'quota_exceeded' };

/** id defaults to a new UUID, and the time zone is the phone's. */
type NewLog<Body> = Omit<Body, 'id' | 'timeZone'> & { id?: string };

interface LocalPhoto {
  /** A photo on the phone, which is kept until the server has it. */
  localPhotoUri?: string;
}

interface WriteOptions {
  /** The write is persisted at once, and can be cancelled until it is sent after this delay. */
  delayMs?: number;
}

export interface LogActions {
  createWeighIn: (weighIn: NewLog<CreateWeighIn>, options?: WriteOptions) => SaveResult;
  updateWeighIn: (weighIn: WeighIn, changes: UpdateWeighIn) => SaveResult;
  deleteWeighIn: (weighIn: WeighIn, options?: WriteOptions) => SaveResult;
  createMeal: (meal: NewLog<CreateMeal> & LocalPhoto, options?: WriteOptions) => SaveResult;
  updateMeal: (meal: Meal, changes: UpdateMeal & LocalPhoto) => SaveResult;
  deleteMeal: (meal: Meal, options?: WriteOptions) => SaveResult;
  /** Returns false when the entry's delay has ended. */
  cancelWrite: (entryId: string) => boolean;
}

interface LogActionDependencies {
  queue: WriteQueue;
  clock: Clock;
  photoStorage: PhotoStorage;
  createId: () => string;
  getQuota: () => Quota | undefined;
}

export function createLogActions({
  queue,
  clock,
  photoStorage,
  createId,
  getQuota,
}: LogActionDependencies): LogActions {
  function savePhoto(localPhotoUri: string): string {
    const photoId = createId();
    photoStorage.savePhoto(photoId, localPhotoUri);
    return photoId;
  }

  function queueWrite(
    write: Write,
    { delayMs, localPhotoUri }: WriteOptions & LocalPhoto = {},
  ): SaveResult {
    const balance = computeQuotaBalance(getQuota(), queue.getEntries(), clock.now());
    if (usesQuota(write) && balance?.remainingCount === 0) return { status: 'quota_exceeded' };

    const photoId = localPhotoUri ? savePhoto(localPhotoUri) : undefined;
    return { status: 'queued', entryId: queue.enqueue({ ...write, photoId }, delayMs) };
  }

  return {
    createWeighIn: ({ id = createId(), ...weighIn }, options) =>
      queueWrite(buildWeighInCreate({ ...weighIn, id, timeZone: clock.getTimeZone() }), options),
    updateWeighIn: (weighIn, changes) => queueWrite(buildWeighInUpdate(weighIn, changes)),
    deleteWeighIn: (record, options) =>
      queueWrite({ type: 'weighIn', operation: 'delete', record, changes: {} }, options),
    createMeal: ({ id = createId(), localPhotoUri, ...meal }, options) =>
      queueWrite(buildMealCreate({ ...meal, id, timeZone: clock.getTimeZone() }), {
        ...options,
        localPhotoUri,
      }),
    updateMeal: (meal, { localPhotoUri, ...changes }) =>
      queueWrite(buildMealUpdate(meal, changes), { localPhotoUri }),
    deleteMeal: (record, options) =>
      queueWrite({ type: 'meal', operation: 'delete', record, changes: {} }, options),
    cancelWrite: (entryId) => queue.cancelEntry(entryId),
  };
}
