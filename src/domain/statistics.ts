export function getSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function getMean(values: readonly number[]): number {
  return getSum(values) / values.length;
}

export function sortAscending(values: readonly number[]): number[] {
  return [...values].sort((first, second) => first - second);
}

/** Interpolates between the two nearest ranks. NaN for an empty `sortedValues`. */
export function getQuantile(sortedValues: readonly number[], probability: number): number {
  const rank = probability * (sortedValues.length - 1);
  const lower = sortedValues[Math.floor(rank)] ?? NaN;
  const upper = sortedValues[Math.ceil(rank)] ?? NaN;
  return lower + (upper - lower) * (rank % 1);
}

export function getMedian(values: readonly number[]): number {
  return getQuantile(sortAscending(values), 0.5);
}
