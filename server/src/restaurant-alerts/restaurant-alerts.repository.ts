import { Injectable } from '@nestjs/common';
import { and, desc, eq } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { isBeforeCursor } from '../database/is-before-cursor.js';
import { requireRow } from '../database/require-row.js';
import type { PageQuery } from '../http/pagination.js';
import { type RestaurantAlertRow, restaurantAlerts } from './restaurant-alerts.table.js';

@Injectable()
export class RestaurantAlertsRepository {
  constructor(private readonly database: Database) {}

  /** Resolves to the stored row, unchanged, when alert.id already exists. */
  findOrInsertAlert(alert: RestaurantAlertRow): Promise<RestaurantAlertRow> {
    const { userId, id } = restaurantAlerts;
    return this.database.client
      .insert(restaurantAlerts)
      .values(alert)
      .onConflictDoUpdate({ target: [userId, id], set: { id: alert.id } })
      .returning()
      .then(requireRow);
  }

  listAlerts(userId: string, { cursor, limit }: PageQuery): Promise<RestaurantAlertRow[]> {
    const { firedAt, id } = restaurantAlerts;
    return this.database.client
      .select()
      .from(restaurantAlerts)
      .where(and(eq(restaurantAlerts.userId, userId), isBeforeCursor(firedAt, id, cursor)))
      .orderBy(desc(firedAt), desc(id))
      .limit(limit + 1);
  }
}
