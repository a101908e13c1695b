export function respondWithMealPhoto(): unknown {
  return {
    note: 'Sample answer: the development stand-in does not look at photos.',
    foods: [
      { name: 'Grilled salmon', grams: 150, kcal: 310, proteinG: 33, carbsG: 0, fatG: 19 },
      { name: 'White rice', grams: 160, kcal: 208, proteinG: 4, carbsG: 45, fatG: 0 },
      { name: 'Steamed broccoli', grams: 90, kcal: 32, proteinG: 2, carbsG: 6, fatG: 0 },
    ],
  };
}
