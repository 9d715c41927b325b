const MINUS_SIGN = '−';

const groupedFormat = new Intl.NumberFormat('en-US');

export function formatNumber(value: number): string {
  return groupedFormat.format(value);
}

export function formatYen(amount: number): string {
  return `${amount < 0 ? MINUS_SIGN : ''}¥${formatNumber(Math.abs(amount))}`;
}

/** Formats `delta` as `+16`, `−16` or `±0`. */
export function formatDelta(delta: number, fractionDigits = 0): string {
  const magnitude = Math.abs(delta).toFixed(fractionDigits);
  if (Number(magnitude) === 0) return `±${magnitude}`;
  return `${delta > 0 ? '+' : MINUS_SIGN}${magnitude}`;
}

/** Formats a `ratio` from 0 to 1 as a whole percentage. */
export function formatPercent(ratio: number): string {
  return `${Math.round(ratio * 100)}%`;
}
