import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

/** Lets the sheet that shows the number finish opening first. */
const START_DELAY_MS = 350;
const DURATION_MS = 700;

/** Counts from `start` to `end`, one at a time. With reduced motion it returns `end` at once. */
export function useCountUp(start: number, end: number): number {
  const isMotionReduced = useReducedMotion();
  const [value, setValue] = useState(start);

  useEffect(() => {
    if (isMotionReduced || value === end) return undefined;
    const stepMs = DURATION_MS / Math.max(1, Math.abs(end - start));
    const timer = setTimeout(
      () => setValue(value + Math.sign(end - value)),
      value === start ? START_DELAY_MS : stepMs,
    );
    return () => clearTimeout(timer);
  }, [isMotionReduced, start, end, value]);

  return isMotionReduced ? end : value;
}
