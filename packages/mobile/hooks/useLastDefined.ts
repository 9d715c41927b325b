import { useState } from 'react';

/** Returns `value`, or the last one that was not null: a sheet keeps its content while it closes. */
export function useLastDefined<Value>(value: Value | null): Value | null {
  const [lastValue, setLastValue] = useState(value);
  if (value !== null && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}
