const TICK_STEPS = [10, 20, 50, 100, 200, 500];
const MAX_INTERVAL_COUNT = 4;

/** Returns at least two evenly spaced round values that enclose `minimum` and `maximum`. */
export function calculateTicks(minimum: number, maximum: number): number[] {
  const step =
    TICK_STEPS.find(
      (size) => Math.ceil(maximum / size) - Math.floor(minimum / size) <= MAX_INTERVAL_COUNT,
    ) ?? 1000;
  const firstIndex = Math.floor(minimum / step);
  const intervalCount = Math.max(1, Math.ceil(maximum / step) - firstIndex);
  return Array.from({ length: intervalCount + 1 }, (_, index) => (firstIndex + index) * step);
}

/** Returns at most `maxCount` evenly spaced items, always with the first and the last. */
export function sampleEvenly<Item>(items: Item[], maxCount: number): Item[] {
  if (items.length <= maxCount) return items;
  const stride = (items.length - 1) / (maxCount - 1);
  const indexes = new Set(
    Array.from({ length: maxCount }, (_, index) => Math.round(index * stride)),
  );
  return items.filter((_, index) => indexes.has(index));
}
