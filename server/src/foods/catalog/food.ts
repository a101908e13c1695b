export interface Nutrients {
  kcal: number;
  proteinG: number;
  carbsG: number;
  fatG: number;
}

export interface Portion {
  /** A measure without a number, such as "slice" or "cup, chopped". */
  label: string;
  grams: number;
}

export interface Food {
  id: string;
  name: string;
  /** Per 100 g. */
  nutrients: Nutrients;
  /** The first entry is the usual portion. */
  portions: Portion[];
}
