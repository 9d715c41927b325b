import { useState } from 'react';

/** Returns `value`, or the last one that was not null, such as the content of a closing sheet. */
export function useLastDefined<Value>(value: Value | null): Value | null {
  const [lastValue, setLastValue] = useState(value);
  if (value !== null && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}
