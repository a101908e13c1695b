import { Inject, Injectable } from '@nestjs/common';
import { secondsInHour } from 'date-fns/constants';
import { CONFIG, type Config } from '../config/config.js';
import { Database } from '../database/database.js';
import { type Issue, ValidationError } from '../http/api-error.js';
import { type RateLimit, RateLimiter } from '../rate-limit/rate-limiter.js';
import { Clock } from '../time/clock.js';
import { addDays, toLocalDate } from '../time/local-date.js';
import type { UserRow } from '../users/users.table.js';
import type { ImportRequest, ImportSummary } from './imports.dto.js';
import { ImportsRepository } from './imports.repository.js';
import { readRows } from './reader/read-rows.js';
import { findUnitQuestion, inferDateOrder } from './reader/resolve-ambiguities.js';
import { resolveRowTimes, type TimedRow } from './resolve-row-times.js';
import { type IntakeDay, selectNewIntakeDays } from './select-intake-days.js';
import { type ImportedWeighIn, selectNewWeighIns } from './select-weigh-ins.js';
import { SkippedRows } from './skipped-rows.js';
import { summarizeImport } from './summarize-import.js';

type Questions = Pick<ImportSummary, 'unitQuestion' | 'dateOrderQuestion'>;

/** Previews count too: one import takes up to four requests. */
const IMPORTS_PER_USER: RateLimit = {
  name: 'imports',
  maxCount: 120,
  windowSeconds: secondsInHour,
};

/** One instant can have local dates this many days apart in two time zones. */
const MAX_ZONE_DIFFERENCE_DAYS = 2;

function toIssues({ unitQuestion, dateOrderQuestion }: Questions): Issue[] {
  const issues: Issue[] = [];
  if (unitQuestion) {
    const { amount, lineNumber } = unitQuestion;
    const message = `Weight ${amount} on line ${lineNumber} has no unit; send kg or lb`;
    issues.push({ path: 'unit', code: 'ambiguous_unit', message });
  }
  if (dateOrderQuestion) {
    const { dateText, lineNumber, options } = dateOrderQuestion;
    const orders = options.map(({ dateOrder }) => dateOrder).join(' or ');
    const message = `Date ${dateText} on line ${lineNumber} is ambiguous; send ${orders}`;
    issues.push({ path: 'dateOrder', code: 'ambiguous_date_order', message });
  }
  return issues;
}

@Injectable()
export class ImportsService {
  constructor(
    private readonly repository: ImportsRepository,
    private readonly database: Database,
    private readonly rateLimiter: RateLimiter,
    private readonly clock: Clock,
    @Inject(CONFIG) private readonly config: Config,
  ) {}

  /** For an ambiguous file, a dry run returns the questions and an import throws ValidationError. */
  async importFile(user: UserRow, request: ImportRequest): Promise<ImportSummary> {
    await this.rateLimiter.consume(IMPORTS_PER_USER, user.id);
    const now = this.clock.now();
    const skippedRows = new SkippedRows();
    const rows = await readRows(request.fileContent, request.unit, skippedRows);

    const inference = inferDateOrder(rows, toLocalDate(now, user.timeZone));
    const dateOrder = inference.dateOrder ?? request.dateOrder;
    const unitQuestion = findUnitQuestion(rows);
    if (unitQuestion || !dateOrder) {
      const questions = { unitQuestion, dateOrderQuestion: dateOrder ? null : inference.question };
      if (!request.dryRun) throw new ValidationError(toIssues(questions));
      return { ...summarizeImport([], [], skippedRows), ...questions };
    }

    const timedRows = await resolveRowTimes(rows, { dateOrder, user, now }, skippedRows);
    if (request.dryRun) {
      const { weighIns, intakeDays } = await this.selectNewRecords(user.id, timedRows, skippedRows);
      return summarizeImport(weighIns, intakeDays, skippedRows);
    }
    return this.database.runInTransaction(async () => {
      await this.repository.lockUser(user.id);
      const { weighIns, intakeDays } = await this.selectNewRecords(user.id, timedRows, skippedRows);
      await this.repository.insertWeighIns(user.id, weighIns);
      await this.repository.insertIntakeDays(user.id, intakeDays);
      return summarizeImport(weighIns, intakeDays, skippedRows);
    });
  }

  private async selectNewRecords(
    userId: string,
    rows: TimedRow[],
    skippedRows: SkippedRows,
  ): Promise<{ weighIns: ImportedWeighIn[]; intakeDays: IntakeDay[] }> {
    const dates = rows.map((row) => row.localDate).sort();
    const [firstDate, lastDate] = [dates[0], dates.at(-1)];
    if (!firstDate || !lastDate) return { weighIns: [], intakeDays: [] };

    const fromDate = addDays(firstDate, -MAX_ZONE_DIFFERENCE_DAYS);
    const toDate = addDays(lastDate, MAX_ZONE_DIFFERENCE_DAYS);
    const storedWeighIns = await this.repository.listWeighIns(userId, fromDate, toDate);
    const loggedDates = new Set(await this.repository.listLoggedDates(userId, fromDate, toDate));
    return {
      weighIns: await selectNewWeighIns(rows, storedWeighIns, this.config.AUTH_SECRET, skippedRows),
      intakeDays: await selectNewIntakeDays(rows, loggedDates, skippedRows),
    };
  }
}
