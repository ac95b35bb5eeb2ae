import type { MinorUnits } from '../schema';

/**
 * Returns amount × numerator ÷ divisor, rounded half up. `amount` and `numerator` are non-negative
 * integers. BigInt keeps the product exact above Number.MAX_SAFE_INTEGER.
 */
export function scaleAmount(amount: MinorUnits, numerator: number, divisor: number): MinorUnits {
  if (!Number.isInteger(divisor) || divisor <= 0) {
    throw new RangeError(`divisor must be a positive integer, received ${divisor}`);
  }
  const product = BigInt(amount) * BigInt(numerator);
  return Number((2n * product + BigInt(divisor)) / (2n * BigInt(divisor)));
}

/** Returns `percent` per cent of `amount`, rounded down. */
export function calculatePercentFloor(amount: MinorUnits, percent: number): MinorUnits {
  return Number((BigInt(amount) * BigInt(percent)) / 100n);
}
