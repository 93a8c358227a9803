/** Cuts a text to `limit` code units without splitting a surrogate pair. */
export const clip = (text: string, limit: number) =>
  text.slice(0, limit).replace(/[\ud800-\udbff]$/, '');
