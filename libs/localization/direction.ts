const RTL_LETTER = /[\u05D0-\u05F2\u0620-\u064A\u0671-\u06D3\u0750-\u077F]/;
const LTR_LETTER = /[A-Za-z\u00C0-\u052F\u0900-\u1FFF\u3040-\uD7AF]/;

/**
 * Fences off text that runs wholly against the language's direction, so that
 * it keeps its own order and leaves its neighbours' alone.
 */
export function isolate(text: string, rtl: boolean): string {
  const [own, other] = rtl
    ? [RTL_LETTER, LTR_LETTER]
    : [LTR_LETTER, RTL_LETTER];
  return other.test(text) && !own.test(text)
    ? text.replace(/.+/g, '\u2068$&\u2069')
    : text;
}
