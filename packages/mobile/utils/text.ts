/** Counts Unicode scalar values, as the server and the database do. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Converts full-width characters to ASCII and removes the spaces and hyphens of a pasted code. */
export function normalizeCode(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\s\-‐‑–—―−ー]/g, '')
    .toUpperCase();
}

/** Parses a non-negative integer such as `600`, `６００`, `¥1,000` or `600円`; otherwise null. */
export function parseInteger(text: string): number | null {
  const digits = /^¥?(\d{1,15})円?$/.exec(text.normalize('NFKC').replace(/[\s,]/g, ''))?.[1];
  return digits === undefined ? null : Number(digits);
}
