import type {
  CreateMeal,
  CreateWeighIn,
  Meal,
  MealItem,
  MealItemInput,
  UpdateMeal,
  UpdateWeighIn,
  WeighIn,
} from '@/api/generated/client.schemas';
import { toLocalDate } from '@/lib/dates';
import type { MealWrite, WeighInWrite } from './writeQueue.types';

function toMealItem(item: MealItemInput, index: number): MealItem {
  return {
    id: String(index),
    name: item.name,
    portion: item.portion,
    quantity: item.quantity ?? 1,
    grams: item.grams ?? null,
    kcal: item.kcal ?? null,
    proteinG: item.proteinG ?? null,
    carbsG: item.carbsG ?? null,
    fatG: item.fatG ?? null,
  };
}

export function sumKcal(items: MealItemInput[]): number {
  return items.reduce((sum, item) => sum + (item.kcal ?? 0), 0);
}

export function buildWeighInCreate(body: Required<CreateWeighIn>): WeighInWrite {
  const record: WeighIn = {
    ...body,
    localDate: toLocalDate(body.takenAt, body.timeZone),
    source: 'manual',
    status: 'accepted',
    externalId: null,
    sourceApp: null,
  };
  return { type: 'weighIn', operation: 'create', record, changes: {} };
}

export function buildWeighInUpdate(weighIn: WeighIn, changes: UpdateWeighIn): WeighInWrite {
  const { weightKg = weighIn.weightKg, takenAt = weighIn.takenAt } = changes;
  const record = {
    ...weighIn,
    weightKg,
    takenAt,
    localDate: toLocalDate(takenAt, weighIn.timeZone),
  };
  return { type: 'weighIn', operation: 'update', record, changes };
}

export function buildMealCreate(body: CreateMeal & { timeZone: string }): MealWrite {
  const record: Meal = {
    ...body,
    localDate: toLocalDate(body.eatenAt, body.timeZone),
    status: body.status ?? 'saved',
    text: body.text ?? null,
    photoUrl: body.photoUrl ?? null,
    items: body.items.map(toMealItem),
    totalKcal: sumKcal(body.items),
    countsToQuota: false,
  };
  return { type: 'meal', operation: 'create', record, changes: {} };
}

export function buildMealUpdate(meal: Meal, changes: UpdateMeal): MealWrite {
  const {
    eatenAt = meal.eatenAt,
    status = meal.status,
    text = meal.text,
    photoUrl = meal.photoUrl,
    items = meal.items,
  } = changes;
  const record: Meal = {
    ...meal,
    eatenAt,
    localDate: toLocalDate(eatenAt, meal.timeZone),
    status,
    text,
    photoUrl,
    items: items.map(toMealItem),
    totalKcal: sumKcal(items),
  };
  // A status in changes marks the write as using quota, which only saving a draft does.
  const statusChange = meal.status === 'draft' ? changes.status : undefined;
  return {
    type: 'meal',
    operation: 'update',
    record,
    changes: { ...changes, status: statusChange },
  };
}
