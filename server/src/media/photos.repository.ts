import { Injectable } from '@nestjs/common';
import { and, eq, lte, notExists, type SQL } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { mealLogs } from '../meals/meals.table.js';
import { type PhotoRow, photos } from './photos.table.js';

function matchPhoto(userId: string, photoUrl: string): SQL | undefined {
  return and(eq(photos.userId, userId), eq(photos.photoUrl, photoUrl));
}

@Injectable()
export class PhotosRepository {
  constructor(private readonly database: Database) {}

  async insertPhoto(photo: PhotoRow): Promise<void> {
    await this.database.client.insert(photos).values(photo);
  }

  async hasPhoto(userId: string, photoUrl: string): Promise<boolean> {
    return (await this.database.client.$count(photos, matchPhoto(userId, photoUrl))) > 0;
  }

  listPhotos(userId: string): Promise<PhotoRow[]> {
    return this.database.client
      .select()
      .from(photos)
      .where(eq(photos.userId, userId))
      .orderBy(photos.createdAt);
  }

  /** Resolves to false when the member has no such photo. */
  async setExpiry(userId: string, photoUrl: string, expiresAt: Date | null): Promise<boolean> {
    const { rowCount } = await this.database.client
      .update(photos)
      .set({ expiresAt })
      .where(matchPhoto(userId, photoUrl));
    return rowCount === 1;
  }

  /** Locks one expired photo that no meal uses, until the enclosing transaction ends. */
  async lockExpiredPhoto(now: Date): Promise<PhotoRow | undefined> {
    const mealsWithPhoto = this.database.client
      .select()
      .from(mealLogs)
      .where(and(eq(mealLogs.userId, photos.userId), eq(mealLogs.photoUrl, photos.photoUrl)));
    const [photo] = await this.database.client
      .select()
      .from(photos)
      .where(and(lte(photos.expiresAt, now), notExists(mealsWithPhoto)))
      .limit(1)
      .for('update', { skipLocked: true });
    return photo;
  }

  async deletePhoto(userId: string, photoUrl: string): Promise<void> {
    await this.database.client.delete(photos).where(matchPhoto(userId, photoUrl));
  }

  async deleteAllPhotos(userId: string): Promise<void> {
    await this.database.client.delete(photos).where(eq(photos.userId, userId));
  }
}
