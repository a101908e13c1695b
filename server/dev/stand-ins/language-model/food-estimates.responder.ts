/** The stand-in knows no foods, so text that the catalog cannot match keeps its blank numbers. */
export function respondWithFoodEstimates(): unknown {
  return { foods: [] };
}
