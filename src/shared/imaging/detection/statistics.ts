'worklet';

/** Returns the element of `values` at rank `fraction` (0..1). `values` must not be empty. */
export function computeQuantile(values: number[], fraction: number): number {
  const sortedValues = new Float64Array(values).sort();
  return sortedValues[Math.round(fraction * (values.length - 1))];
}

export function computeMedian(values: number[]): number {
  return computeQuantile(values, 0.5);
}

export function computeMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}
