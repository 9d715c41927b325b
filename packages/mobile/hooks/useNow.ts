import { useEffect, useState } from 'react';

const TICK_MS = 15_000;

/** The time in milliseconds, renewed often enough for what changes when a session starts. */
export function useNow(): number {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, []);

  return nowMs;
}
