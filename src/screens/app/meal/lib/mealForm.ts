import type {
  FoodItem,
  InputMethod,
  MealItemInput,
  MealMethod,
} from '@/api/generated/client.schemas';
import { ParseMealBody } from '@/api/generated/zod';
import type {
  EstimateRequest,
  ItemRow,
  LogMealParams,
  MealForm,
  RowSource,
} from '../logMeal.types';
import { normalizeItem } from './mealItems';

export function parseInputMethod(method: string | undefined): InputMethod {
  return ParseMealBody.shape.method.catch('chat').parse(method);
}

/** A repeated check-in or imported meal is logged in the app, so it counts as typed. */
export function getRepeatMethod(method: MealMethod): MealMethod {
  return method === 'restaurant' ? method : parseInputMethod(method);
}

/** Returns rows followed by newRows, each with an unused key. */
export function appendRows(rows: ItemRow[], newRows: Omit<ItemRow, 'key'>[]): ItemRow[] {
  const firstKey = Math.max(-1, ...rows.map((row) => row.key)) + 1;
  return [...rows, ...newRows.map((row, index) => ({ ...row, key: firstKey + index }))];
}

export function buildRow(item: MealItemInput, source: RowSource): Omit<ItemRow, 'key'> {
  return { item: normalizeItem(item), source, isSelected: source !== 'menu' };
}

export function createMealForm(
  { method, meal, localPhotoUri, template }: LogMealParams = {},
  lastMethod: InputMethod,
  now: Date,
): MealForm {
  const emptyForm: MealForm = {
    page: { name: 'input' },
    inputMethod: method ?? lastMethod,
    method: method ?? lastMethod,
    eatenAt: meal ? new Date(meal.eatenAt) : now,
    text: '',
    hint: '',
    photos: { meal: null, menu: null },
    rows: [],
    note: null,
    failure: null,
  };
  const content = meal ?? template;
  if (!content) return emptyForm;

  const text = content.text ?? '';
  const buildRows = (source: RowSource): ItemRow[] =>
    appendRows(
      [],
      content.items.map((item) => buildRow(item, source)),
    );
  const form: MealForm = {
    ...emptyForm,
    page: { name: 'items' },
    method: meal?.method ?? getRepeatMethod(content.method),
  };
  if (meal?.photoUrl || localPhotoUri) {
    const photo = { photoUrl: meal?.photoUrl ?? undefined, localUri: localPhotoUri };
    return {
      ...form,
      inputMethod: 'photo',
      hint: text,
      photos: { meal: photo, menu: null },
      rows: buildRows('photo'),
    };
  }
  const inputMethod = content.method === 'voice' ? 'voice' : 'chat';
  return { ...form, inputMethod, text, rows: buildRows(text ? 'text' : 'manual') };
}

/** Returns the input of the selected tab. */
export function getEstimateRequest({
  inputMethod: method,
  text,
  hint,
  photos,
}: MealForm): EstimateRequest {
  if (method === 'photo') return { method, text: hint.trim(), photo: photos.meal };
  if (method === 'menu') return { method, text: '', photo: photos.menu };
  return { method, text: text.trim(), photo: null };
}

export function listSelectedItems({ rows }: MealForm): FoodItem[] {
  return rows.filter((row) => row.isSelected).map((row) => normalizeItem(row.item));
}

export function hasUnsavedChanges(form: MealForm, initialForm: MealForm): boolean {
  const contentKeys = ['eatenAt', 'text', 'hint', 'photos', 'rows'] as const;
  return form.page.name === 'item' || contentKeys.some((key) => form[key] !== initialForm[key]);
}
