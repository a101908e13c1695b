import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';
import { requireRow } from '../database/require-row.js';
import { type GoalRow, goals, type NewGoalRow } from './goals.table.js';

@Injectable()
export class GoalsRepository {
  constructor(private readonly database: Database) {}

  insertGoal(goal: NewGoalRow): Promise<GoalRow> {
    return this.database.client.insert(goals).values(goal).returning().then(requireRow);
  }
}
