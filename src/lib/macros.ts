export const MACROS = [
  { key: 'proteinG', colorClassName: 'bg-protein', trackClassName: 'bg-protein/15' },
  { key: 'carbsG', colorClassName: 'bg-carbs', trackClassName: 'bg-carbs/15' },
  { key: 'fatG', colorClassName: 'bg-fat', trackClassName: 'bg-fat/15' },
] as const;

/** Grams of each macro; null or absent means unknown. */
export type MacroAmounts = Partial<Record<(typeof MACROS)[number]['key'], number | null>>;
