import { useEffect, useState } from 'react';

interface Countdown {
  remainingSeconds: number;
  restartCountdown: () => void;
}

/** Counts against a deadline, because timers pause while the app is in the background. */
export function useCountdown(durationSeconds: number): Countdown {
  const [startedAt, setStartedAt] = useState(Date.now);
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const intervalId = setInterval(() => {
      const elapsedSeconds = Math.floor((Date.now() - startedAt) / 1000);
      setRemainingSeconds(Math.max(0, durationSeconds - elapsedSeconds));
    }, 1000);
    return () => clearInterval(intervalId);
  }, [durationSeconds, isRunning, startedAt]);

  function restartCountdown(): void {
    setStartedAt(Date.now());
    setRemainingSeconds(durationSeconds);
  }

  return { remainingSeconds, restartCountdown };
}
