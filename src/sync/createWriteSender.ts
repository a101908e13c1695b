import { AxiosError, isAxiosError } from 'axios';
import {
  createMeal,
  createWeighIn,
  deleteMeal,
  deleteWeighIn,
  parseMeal,
  updateMeal,
  updateWeighIn,
  uploadPhoto,
} from '@/api/generated/client';
import type { Meal, MealItemInput, WeighIn } from '@/api/generated/client.schemas';
import type { PhotoStorage } from '@/services/photoStorage/photoStorage.types';
import { getFailureCode } from './getFailureCode';
import type { MealWrite, SendWrite, WeighInWrite, Write } from './writeQueue.types';

/** Uploads and estimates take longer than the client's default timeout allows. */
const SLOW_REQUEST_OPTIONS = { timeout: 60_000 };

async function sendDelete({ type, record }: Write, signal: AbortSignal): Promise<void> {
  const deleteRecord = type === 'meal' ? deleteMeal : deleteWeighIn;
  try {
    await deleteRecord(record.id, { signal });
  } catch (error) {
    if (getFailureCode(error) !== 'not_found') throw error;
  }
}

function sendWeighIn(write: WeighInWrite, signal: AbortSignal): Promise<WeighIn> {
  const { id, weightKg, takenAt, timeZone } = write.record;
  return write.operation === 'create'
    ? createWeighIn({ id, weightKg, takenAt, timeZone }, { signal })
    : updateWeighIn(id, write.changes, { signal });
}

/** A parser failure or timeout gives no items, which the member then enters. */
async function estimateItems(draft: Meal, signal: AbortSignal): Promise<MealItemInput[]> {
  const text = draft.text ?? undefined;
  const photoUrl = draft.photoUrl ?? undefined;
  try {
    const method = photoUrl ? 'photo' : 'chat';
    return (await parseMeal({ method, text, photoUrl }, SLOW_REQUEST_OPTIONS, signal)).items;
  } catch (error) {
    if (isAxiosError(error) && error.code === AxiosError.ERR_NETWORK) throw error;
    return [];
  }
}

async function sendMeal(write: MealWrite, signal: AbortSignal): Promise<Meal> {
  const { id, eatenAt, timeZone, method, status, text, photoUrl, items } = write.record;
  const needsEstimate = status === 'draft' && items.length === 0;
  const estimate = needsEstimate ? { items: await estimateItems(write.record, signal) } : {};
  if (write.operation === 'update')
    return updateMeal(id, { ...write.changes, ...estimate }, { signal });
  const body = { id, eatenAt, timeZone, method, status, text, photoUrl, items, ...estimate };
  return createMeal(body, { signal });
}

export function createWriteSender(photoStorage: PhotoStorage): SendWrite {
  async function sendMealWithPhoto(write: MealWrite, signal: AbortSignal): Promise<Meal> {
    const photoUri = write.photoId && photoStorage.findPhotoUri(write.photoId);
    if (!photoUri) return sendMeal(write, signal);

    const { record, changes } = write;
    const isUploaded = Boolean(write.operation === 'create' ? record.photoUrl : changes.photoUrl);
    try {
      if (isUploaded) return await sendMeal(write, signal);
    } catch (error) {
      // An upload expires while no stored meal uses it.
      if (getFailureCode(error) !== 'unknown_photo') throw error;
    }
    const file = await photoStorage.createFormPart(photoUri);
    const { photoUrl } = await uploadPhoto({ file }, SLOW_REQUEST_OPTIONS, signal);
    return sendMeal(
      { ...write, record: { ...record, photoUrl }, changes: { ...changes, photoUrl } },
      signal,
    );
  }

  return async (write, signal) => {
    if (write.operation === 'delete') {
      await sendDelete(write, signal);
      return write;
    }
    return write.type === 'meal'
      ? { ...write, record: await sendMealWithPhoto(write, signal) }
      : { ...write, record: await sendWeighIn(write, signal) };
  };
}
