import { useEffect, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';

/** Counts down from mounting. It reads the clock, because timers stop while the app is suspended. */
export function useCountdown(durationSeconds: number): {
  remainingSeconds: number;
  restartCountdown: () => void;
} {
  const { clock } = useServices();
  const [startMs, setStartMs] = useState(() => clock.now().getTime());
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const isRunning = elapsedSeconds < durationSeconds;

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(
      () => setElapsedSeconds(Math.round((clock.now().getTime() - startMs) / 1000)),
      1000,
    );
    return () => clearInterval(timer);
  }, [clock, isRunning, startMs]);

  function restartCountdown(): void {
    setStartMs(clock.now().getTime());
    setElapsedSeconds(0);
  }

  return { remainingSeconds: Math.max(0, durationSeconds - elapsedSeconds), restartCountdown };
}
