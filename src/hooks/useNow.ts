import { useEffect, useState } from 'react';

import { useForegroundEffect } from './useForegroundEffect';

/** Returns the time in epoch milliseconds, refreshed every `intervalMs` and when the app resumes. */
export function useNow(intervalMs: number): number {
  const [nowMs, setNowMs] = useState(() => Date.now());

  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  useForegroundEffect(() => setNowMs(Date.now()));
  return nowMs;
}
