import { z } from 'zod';
import type { ForecastInput } from '../forecast/engine/forecast-input.js';
import { MAINTENANCE_TOLERANCE_KG } from '../forecast/engine/goal-progress.js';
import { planIntake } from '../forecast/engine/intake-target.js';
import { idSchema, localDateSchema, weightKgSchema } from '../http/field-schemas.js';
import { createPageSchema } from '../http/pagination.js';
import { type GoalRow, goalStatusEnum, goalTypeEnum } from './goals.table.js';

export const goalChoiceSchema = z
  .object({
    isMaintenance: z
      .boolean()
      .optional()
      .describe('Keeps the current weight; the target fields are ignored'),
    targetWeightKg: weightKgSchema.optional().describe('Required unless isMaintenance is true'),
    targetDate: localDateSchema.nullish(),
  })
  .meta({ id: 'GoalChoice' });
export type GoalChoice = z.infer<typeof goalChoiceSchema>;

export const newGoalSchema = goalChoiceSchema
  .extend({ id: idSchema.optional().describe('A repeated id has no second effect') })
  .meta({ id: 'NewGoal' });
export type NewGoal = z.infer<typeof newGoalSchema>;

const termsSchema = z.object({
  type: z.enum(goalTypeEnum.enumValues).meta({ id: 'GoalType' }),
  startWeightKg: z.number(),
  targetWeightKg: z.number(),
  targetDate: z.iso.date().nullable(),
});

const planSchema = z.object({
  isPaceCapped: z.boolean().describe('True when targetDate needs a faster pace than is safe'),
  isAtIntakeFloor: z.boolean().describe('True when the intake floor slows the pace'),
  plannedDate: z.iso.date().nullable().describe('When eating the target intake reaches the goal'),
});

const goalSchema = termsSchema
  .extend({
    id: z.uuid(),
    status: z.enum(goalStatusEnum.enumValues).meta({ id: 'GoalStatus' }),
    reachedDate: z.iso.date().nullable(),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'Goal' });
export type Goal = z.infer<typeof goalSchema>;

export const goalPageSchema = createPageSchema('GoalPage', goalSchema);

export const currentGoalSchema = goalSchema
  .extend({
    ...planSchema.shape,
    isCelebrationDue: z.boolean(),
    hasTargetDatePassed: z.boolean(),
    toleranceKg: z.number().describe('Half the width of the maintenance range; otherwise 0'),
  })
  .meta({ id: 'CurrentGoal' });
export type CurrentGoal = z.infer<typeof currentGoalSchema>;

export const goalPreviewSchema = termsSchema
  .extend({
    ...planSchema.shape,
    targetKcal: z.int(),
    paceKgPerWeek: z.number().describe('The pace that targetKcal gives'),
    goalDate: z.iso.date().nullable().describe("The forecast date, at the member's present pace"),
  })
  .meta({ id: 'GoalPreview' });
export type GoalPreview = z.infer<typeof goalPreviewSchema>;

export function isCelebrationDue(goal: GoalRow): boolean {
  return goal.status === 'reached' && goal.celebratedAt === null;
}

export function toGoal(row: GoalRow): Goal {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

export function toCurrentGoal(input: ForecastInput & { goal: GoalRow }): CurrentGoal {
  const { goal, today } = input;
  return {
    ...toGoal(goal),
    ...planIntake(input),
    isCelebrationDue: isCelebrationDue(goal),
    hasTargetDatePassed:
      goal.status === 'active' && goal.targetDate !== null && goal.targetDate <= today,
    toleranceKg: goal.type === 'maintain' ? MAINTENANCE_TOLERANCE_KG : 0,
  };
}
