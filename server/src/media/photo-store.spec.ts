import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { buildMeal } from '../../test/support/builders.js';
import { uploadPhoto } from '../../test/support/photos.js';
import { startTestServer } from '../../test/support/test-server.js';
import { CONFIG } from '../config/config.js';
import { PhotoStore } from './photo-store.js';

const { apiUrl, app, createUser } = await startTestServer();
const photoStore = app.get(PhotoStore);
const photoDirectory = app.get(CONFIG).PHOTO_DIRECTORY;

const AFTER_13_DAYS = '2027-01-19T12:00:00Z';
const AFTER_15_DAYS = '2027-01-21T12:00:00Z';

async function countFilesAfterExpiry(user) {
  await photoStore.deleteExpiredPhotos();
  return (await readdir(join(photoDirectory, user.id))).length;
}

async function createPhotoMeal(user) {
  const photoUrl = await uploadPhoto(apiUrl, user);
  return (await user.post('/meals', buildMeal({ method: 'photo', photoUrl }))).body;
}

describe('deleteExpiredPhotos', () => {
  it('keeps an unused upload for 13 days', async () => {
    const user = await createUser();
    await uploadPhoto(apiUrl, user);
    await user.setTime(AFTER_13_DAYS);

    expect(await countFilesAfterExpiry(user)).toBe(1);
  });

  it('deletes every unused upload after 14 days', async () => {
    const user = await createUser();
    await uploadPhoto(apiUrl, user);
    await uploadPhoto(apiUrl, user);
    await user.setTime(AFTER_15_DAYS);

    expect(await countFilesAfterExpiry(user)).toBe(0);
  });

  it('keeps the photo of a meal', async () => {
    const user = await createUser();
    await createPhotoMeal(user);
    await user.setTime(AFTER_15_DAYS);

    expect(await countFilesAfterExpiry(user)).toBe(1);
  });

  it('deletes the photo of a deleted meal', async () => {
    const user = await createUser();
    const meal = await createPhotoMeal(user);
    await user.delete(`/meals/${meal.id}`);

    expect(await countFilesAfterExpiry(user)).toBe(0);
  });

  it('deletes a photo that was removed from its meal', async () => {
    const user = await createUser();
    const meal = await createPhotoMeal(user);
    await user.patch(`/meals/${meal.id}`, { photoUrl: null });

    expect(await countFilesAfterExpiry(user)).toBe(0);
  });

  it('keeps a photo that a second meal still uses', async () => {
    const user = await createUser();
    const meal = await createPhotoMeal(user);
    await user.post('/meals', buildMeal({ photoUrl: meal.photoUrl }));
    await user.delete(`/meals/${meal.id}`);

    expect(await countFilesAfterExpiry(user)).toBe(1);
  });
});

describe('deleteAllPhotos', () => {
  it("deletes one member's files only", async () => {
    const [user, otherUser] = [await createUser(), await createUser()];
    await createPhotoMeal(user);
    await createPhotoMeal(otherUser);

    await photoStore.deleteAllPhotos(user.id);

    const directoryNames = await readdir(photoDirectory);
    expect(directoryNames).not.toContain(user.id);
    expect(directoryNames).toContain(otherUser.id);
  });
});
