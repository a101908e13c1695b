import { z } from 'zod';
import { createTextSchema, idSchema } from '../http/field-schemas.js';
import { createPageSchema } from '../http/pagination.js';
import { mealSchema } from '../meals/meals.dto.js';
import { coachRoleEnum } from './coach.table.js';

export const coachRequestSchema = z
  .object({
    id: idSchema.optional().describe('A repeated id returns the stored answer'),
    text: createTextSchema(1000),
    method: z.enum(['chat', 'voice']).optional().describe('For a drafted meal; defaults to chat'),
  })
  .meta({ id: 'CoachRequest' });
export type CoachRequest = z.infer<typeof coachRequestSchema>;

const coachMessageSchema = z
  .object({
    id: z.uuid(),
    role: z.enum(coachRoleEnum.enumValues).meta({ id: 'CoachRole' }),
    text: z.string().describe('Markdown for the assistant, plain text for the user'),
    createdAt: z.iso.datetime(),
    draftMeal: mealSchema.optional().describe('In its current state; absent once deleted'),
  })
  .meta({ id: 'CoachMessage' });
export type CoachMessage = z.infer<typeof coachMessageSchema>;

export const coachMessagePageSchema = createPageSchema('CoachMessagePage', coachMessageSchema);

export const coachResponseSchema = z
  .object({
    answer: z.string(),
    draftMeal: mealSchema.optional(),
    messages: z.array(coachMessageSchema).describe('The stored answer and question, in that order'),
  })
  .meta({ id: 'CoachResponse' });
export type CoachResponse = z.infer<typeof coachResponseSchema>;
