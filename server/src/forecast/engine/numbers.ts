export function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

/** Adding 0 turns −0 into 0. */
export function roundToDecimals(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  return Math.round(value * scale) / scale + 0;
}

export function roundToMultiple(value: number, step: number): number {
  return roundToDecimals(value / step, 0) * step;
}

/** Rounds a derived weight to 10 g, which is finer than the app displays. */
export function roundKg(weightKg: number): number {
  return roundToDecimals(weightKg, 2);
}

/** Returns the exponential moving average at each of values, starting from 0. */
export function smoothExponentially(values: number[], smoothing: number): number[] {
  let average = 0;
  return values.map((value) => {
    average += smoothing * (value - average);
    return average;
  });
}
