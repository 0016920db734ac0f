import { useEffect, useState } from 'react';
import { useServices } from '../../services';

const CELEBRATION_MS = 2200;

/** True for a moment after `isAchieved` turns true. It stays false if it was true on mount. */
export function useCelebration(isAchieved: boolean): boolean {
  const { haptics } = useServices();
  const [wasAchieved, setWasAchieved] = useState(isAchieved);
  const [isCelebrating, setIsCelebrating] = useState(false);
  if (isAchieved !== wasAchieved) {
    setWasAchieved(isAchieved);
    setIsCelebrating(isAchieved);
  }

  useEffect(() => {
    if (!isCelebrating) return;
    haptics.play('success');
    const timer = setTimeout(() => setIsCelebrating(false), CELEBRATION_MS);
    return () => clearTimeout(timer);
  }, [haptics, isCelebrating]);

  return isCelebrating;
}
