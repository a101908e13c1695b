export function WeighInReviewSheet(): null {
  return null;
}
