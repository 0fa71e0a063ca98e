import { useEffect, useReducer } from 'react';

const TICK_MS = 30_000;

/** The present, for "5m ago" and the like: it renders again as time passes. */
export function useNow() {
  const [, tick] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return Date.now();
}
