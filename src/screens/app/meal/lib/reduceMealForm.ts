import type { FoodItem, InputMethod, Meal, ParsedMeal } from '@/api/generated/client.schemas';
import type { PhotoSubject } from '@/services/camera/camera.types';
import type { ItemRow, MealForm, Photo, RowSource } from '../logMeal.types';
import { appendRows, buildRow, getRepeatMethod } from './mealForm';

export type MealFormAction =
  | { type: 'changeFields'; changes: Partial<Omit<MealForm, 'rows' | 'photos'>> }
  | { type: 'setPhoto'; subject: PhotoSubject; photo: Photo | null }
  | { type: 'applyEstimate'; method: InputMethod; result: ParsedMeal }
  | { type: 'repeatMeal'; meal: Meal }
  | { type: 'addItem'; item: FoodItem; portions?: FoodItem[] }
  | { type: 'changeRow'; key: number; changes: Partial<ItemRow> }
  | { type: 'removeRow'; key: number };

const SOURCES_BY_METHOD: Record<InputMethod, RowSource> = {
  photo: 'photo',
  menu: 'menu',
  chat: 'text',
  voice: 'text',
};

function showRows(form: MealForm, rows: ItemRow[]): MealForm {
  return { ...form, rows, page: { name: 'items' } };
}

function applyEstimate(
  form: MealForm,
  method: InputMethod,
  { items, note, failure }: ParsedMeal,
): MealForm {
  if (items.length === 0) return { ...form, failure: failure ?? 'no_items' };

  const source = SOURCES_BY_METHOD[method];
  const otherRows = form.rows.filter((row) => row.source !== source);
  // A phrase that is still in the text keeps its row, with the member's edits.
  const reusableRows = new Set(
    form.rows.filter((row) => source === 'text' && row.source === 'text' && row.item.kcal !== null),
  );
  const estimatedRows = items.map((estimate) => {
    const previousRow = [...reusableRows].find((row) => row.estimate?.phrase === estimate.phrase);
    if (previousRow) reusableRows.delete(previousRow);
    return previousRow ?? { ...buildRow(estimate, source), estimate };
  });
  return { ...form, rows: appendRows(otherRows, estimatedRows), note };
}

export function reduceMealForm(form: MealForm, action: MealFormAction): MealForm {
  switch (action.type) {
    case 'changeFields':
      return { ...form, ...action.changes };
    case 'setPhoto':
      return { ...form, photos: { ...form.photos, [action.subject]: action.photo } };
    case 'applyEstimate':
      return applyEstimate(form, action.method, action.result);
    case 'repeatMeal': {
      const method = form.rows.length === 0 ? getRepeatMethod(action.meal.method) : form.method;
      const repeatedRows = action.meal.items.map((item) => buildRow(item, 'manual'));
      return showRows({ ...form, method, failure: null }, appendRows(form.rows, repeatedRows));
    }
    case 'addItem': {
      const newRow = { ...buildRow(action.item, 'manual'), portions: action.portions };
      return showRows({ ...form, failure: null }, appendRows(form.rows, [newRow]));
    }
    case 'changeRow':
      return showRows(
        form,
        form.rows.map((row) => (row.key === action.key ? { ...row, ...action.changes } : row)),
      );
    case 'removeRow':
      return showRows(
        form,
        form.rows.filter((row) => row.key !== action.key),
      );
  }
}
