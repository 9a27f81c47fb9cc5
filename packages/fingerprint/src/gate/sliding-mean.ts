export interface SlidingMean {
  /** Adds `value` and returns the mean of the last `length` values. Values before the first count as 0. */
  push(value: number): number;
}

export function createSlidingMean(length: number): SlidingMean {
  const values = new Array<number>(length).fill(0);
  let nextIndex = 0;
  let sum = 0;

  return {
    push(value: number): number {
      sum += value - values[nextIndex];
      values[nextIndex] = value;
      nextIndex = (nextIndex + 1) % length;
      // Summing again once per cycle discards the rounding error of the running sum.
      if (nextIndex === 0) sum = values.reduce((total, item) => total + item, 0);
      return sum / length;
    },
  };
}
