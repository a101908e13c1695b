import type { Readable } from 'node:stream';
import { Injectable, Logger } from '@nestjs/common';
import { secondsInHour } from 'date-fns/constants';
import type { MealLogRow } from '../meals/meals.table.js';
import { PhotoStore } from '../media/photo-store.js';
import { type RateLimit, RateLimiter } from '../rate-limit/rate-limiter.js';
import { Clock } from '../time/clock.js';
import type { User } from '../users/users.dto.js';
import type { WeighInRow } from '../weigh-ins/weigh-ins.table.js';
import { type ArchiveEntry, createZipStream } from './create-zip-stream.js';
import { ExportLogsRepository } from './export-logs.repository.js';
import { iteratePages } from './iterate-pages.js';
import { serializeMeals, serializeWeighIns, toPhotoPath } from './log-csv.js';
import { MemberTablesRepository } from './member-tables.repository.js';
import { serializeRecords } from './records-json.js';

const EXPORTS_PER_USER: RateLimit = { name: 'exports', maxCount: 10, windowSeconds: secondsInHour };

@Injectable()
export class ExportService {
  private readonly logger = new Logger(ExportService.name);

  constructor(
    private readonly memberTables: MemberTablesRepository,
    private readonly logs: ExportLogsRepository,
    private readonly photoStore: PhotoStore,
    private readonly rateLimiter: RateLimiter,
    private readonly clock: Clock,
  ) {}

  async createArchive(user: User): Promise<Readable> {
    await this.rateLimiter.consume(EXPORTS_PER_USER, user.id);
    return createZipStream(this.iterateEntries(user)).on('error', (error) =>
      this.logger.error({ err: error }, 'Export failed'),
    );
  }

  private async *iterateEntries(user: User): AsyncGenerator<ArchiveEntry> {
    const records = serializeRecords(this.memberTables, user, this.clock.now());
    yield { name: 'records.json', content: records };

    const weighInPages = iteratePages<WeighInRow>((last) => this.logs.listWeighIns(user.id, last));
    yield { name: 'weigh-ins.csv', content: serializeWeighIns(weighInPages) };

    const mealPages = iteratePages<MealLogRow>((last) => this.logs.listMeals(user.id, last));
    const meals = serializeMeals(mealPages, (ids) => this.logs.listMealItems(user.id, ids));
    yield { name: 'meals.csv', content: meals };

    for (const { photoUrl } of await this.photoStore.listPhotos(user.id)) {
      const photo = await this.photoStore.readPhoto(user.id, photoUrl);
      yield { name: toPhotoPath(photoUrl), content: photo };
    }
  }
}
