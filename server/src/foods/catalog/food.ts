export interface Nutrients {
  kcal: number;
  proteinG: number;
  carbsG: number;
  fatG: number;
}

export interface Portion {
  /** A measure without a number, such as "slice" or "cup, chopped". */
  label: string;
  /** The weight of one label. */
  grams: number;
}

export interface Food {
  id: string;
  source: 'everyday' | 'sr28' | 'fndds';
  /** The name that members see. */
  name: string;
  /** Every name under which the food matches. */
  aliases: string[];
  /** Further words that describe the food but do not identify it. */
  keywords: string;
  /** What the nutrients already include, such as the bun of a burger. */
  ingredients: string;
  /** From 0 to 1. It orders foods whose names match equally well. */
  popularity: number;
  /** Per 100 g. */
  nutrients: Nutrients;
  usualPortion: Portion;
  usualQuantity: number;
  /** Begins with usualPortion. */
  portions: Portion[];
}

export const DEFAULT_PORTION: Portion = { label: 'serving', grams: 100 };
