import { useEffect, useState } from 'react';

import { useRuntime } from '@/runtime/runtime-context';

/** The clock's time, refreshed every `intervalMs`. Keep the component that calls it small. */
export function useNow(intervalMs: number): number {
  const { clock } = useRuntime().services;
  const [nowMs, setNowMs] = useState(() => clock.now());
  useEffect(() => {
    const timer = setInterval(() => setNowMs(clock.now()), intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs]);
  return nowMs;
}
