import { useEffect, useState } from 'react';

/** True for `durationMs` after `value` changes, and false on the first render. */
export function useHasRecentlyChanged(value: boolean | number, durationMs: number): boolean {
  const [settledValue, setSettledValue] = useState(value);

  useEffect(() => {
    if (value === settledValue) return;
    const timeout = setTimeout(() => setSettledValue(value), durationMs);
    return () => clearTimeout(timeout);
  }, [value, settledValue, durationMs]);

  return value !== settledValue;
}
