import { useEffect, useState } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** True for the length of a double tap after `value` changes, and false on the first render. */
export function useHasRecentlyChanged(value: number): boolean {
  const [settledValue, setSettledValue] = useState(value);

  useEffect(() => {
    if (value === settledValue) return;
    const timeout = setTimeout(() => setSettledValue(value), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, [value, settledValue]);

  return value !== settledValue;
}
