import { useEffect, useState } from 'react';
import { useServices } from './services-context';

/** Returns the clock's time in milliseconds since the epoch, refreshed every `intervalMs`. */
export function useTimestamp(intervalMs: number): number {
  const { clock } = useServices();
  const [timestamp, setTimestamp] = useState(() => clock.getTimestamp());
  useEffect(() => {
    const timer = setInterval(() => setTimestamp(clock.getTimestamp()), intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs]);
  return timestamp;
}
