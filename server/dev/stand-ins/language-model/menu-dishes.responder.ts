export function respondWithMenuDishes(): unknown {
  return {
    note: 'Sample answer: the development stand-in does not read menus.',
    foods: [
      { name: 'Tomato soup', grams: 300, kcal: 130, proteinG: 3, carbsG: 20, fatG: 4 },
      { name: 'Caesar salad', grams: 250, kcal: 400, proteinG: 11, carbsG: 16, fatG: 33 },
      { name: 'Cheeseburger', grams: 230, kcal: 620, proteinG: 34, carbsG: 42, fatG: 34 },
      { name: 'Grilled salmon', grams: 180, kcal: 370, proteinG: 40, carbsG: 0, fatG: 22 },
      { name: 'Apple pie', grams: 125, kcal: 300, proteinG: 2, carbsG: 43, fatG: 14 },
    ],
  };
}
