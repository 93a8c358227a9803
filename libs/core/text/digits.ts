const isDigit = (code: number) => /\p{Nd}/u.test(String.fromCodePoint(code));

/** Rewrites any script's digits as 0-9. */
export const latinDigits = (text: string) =>
  text.replace(/(?![0-9])\p{Nd}/gu, digit => {
    // Unicode keeps each set of digits in order, from its zero.
    const code = digit.codePointAt(0) ?? 0;
    let zero = code;
    while (isDigit(zero - 1)) {
      zero -= 1;
    }
    return String((code - zero) % 10);
  });

/** A whole number typed in any script's digits, or null. */
export function parseWholeNumber(text: string): number | null {
  const digits = latinDigits(text.trim());
  return /^\d+$/.test(digits) ? Number(digits) : null;
}
