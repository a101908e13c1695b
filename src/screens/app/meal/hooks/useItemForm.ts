import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { FoodItem } from '@/api/generated/client.schemas';
import {
  createItemFormSchema,
  formatAmount,
  type ItemFields,
  type ItemFormValues,
  parseAmount,
  toItemFormValues,
} from '../lib/itemForm';
import { mealItemSchema, NUTRIENT_KEYS, type NutrientKey, scaleItem } from '../lib/mealItems';

interface ItemForm {
  form: UseFormReturn<ItemFormValues, unknown, ItemFields>;
  /** Rescales the nutrient fields to a newly typed quantity. */
  applyQuantity: (text: string) => void;
  /** Makes a newly typed nutrient the basis of later rescaling. */
  applyNutrient: (key: NutrientKey, text: string) => void;
  applyPortion: (portion: FoodItem) => void;
  submitForm: () => void;
}

export function useItemForm(initialItem: FoodItem, onSubmit: (item: FoodItem) => void): ItemForm {
  // The fields show rounded numbers, so rescaling from them would accumulate errors.
  const [exactItem, setExactItem] = useState(initialItem);
  const form = useForm({
    defaultValues: toItemFormValues(initialItem),
    resolver: zodResolver(createItemFormSchema()),
  });

  function submitFields(fields: ItemFields): void {
    // The weight of a measure that the member has renamed is unknown.
    const isWeightKnown =
      fields.portion === exactItem.portion &&
      mealItemSchema.shape.grams.safeParse(exactItem.grams).success;
    onSubmit({ ...fields, grams: isWeightKnown ? exactItem.grams : null });
  }

  return {
    form,
    applyQuantity(text): void {
      const quantity = parseAmount(text, 'quantity');
      if (!quantity) return;
      const scaledItem = scaleItem(exactItem, quantity);
      setExactItem(scaledItem);
      for (const key of NUTRIENT_KEYS) form.setValue(key, formatAmount(scaledItem[key]));
      form.clearErrors(NUTRIENT_KEYS);
    },
    applyNutrient(key, text): void {
      const amount = parseAmount(text, key);
      if (!Number.isNaN(amount)) setExactItem({ ...exactItem, [key]: amount });
    },
    applyPortion(portion): void {
      setExactItem(portion);
      form.reset({ ...toItemFormValues(portion), name: form.getValues('name') });
    },
    submitForm: () => void form.handleSubmit(submitFields)(),
  };
}
