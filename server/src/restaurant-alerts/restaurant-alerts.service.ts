import { Injectable } from '@nestjs/common';
import { type Page, type PageQuery, toPage } from '../http/pagination.js';
import { Clock } from '../time/clock.js';
import { parseLogTime } from '../time/log-time.js';
import type { UserRow } from '../users/users.table.js';
import {
  type CreateRestaurantAlert,
  type RestaurantAlert,
  toRestaurantAlert,
} from './restaurant-alerts.dto.js';
import { RestaurantAlertsRepository } from './restaurant-alerts.repository.js';

@Injectable()
export class RestaurantAlertsService {
  constructor(
    private readonly repository: RestaurantAlertsRepository,
    private readonly clock: Clock,
  ) {}

  async createAlert(user: UserRow, body: CreateRestaurantAlert): Promise<RestaurantAlert> {
    const row = await this.repository.findOrInsertAlert({
      id: body.id,
      userId: user.id,
      placeId: body.placeId,
      chainId: body.chainId ?? null,
      firedAt: parseLogTime(body.firedAt, this.clock.now(), 'firedAt'),
    });
    return toRestaurantAlert(row);
  }

  async listAlerts(user: UserRow, query: PageQuery): Promise<Page<RestaurantAlert>> {
    const rows = await this.repository.listAlerts(user.id, query);
    return toPage(rows.map(toRestaurantAlert), query.limit, (alert) => alert.firedAt);
  }
}
