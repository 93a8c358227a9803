const BASE = 65_599;
/** The largest prime under 2³⁶, which keeps every step an exact integer. */
const MODULUS = 68_719_476_731;

/** A short stand-in for some values, to notice later that they changed. */
export function digest(values: unknown[]): string {
  const text = JSON.stringify(values);
  let sum = 0;
  for (let index = 0; index < text.length; index++) {
    sum = (sum * BASE + text.charCodeAt(index)) % MODULUS;
  }
  return sum.toString(36);
}
