import { useEffect, useState } from 'react';

/** With a good connection a write is sent well within this, and a mark for it would only flash. */
const LASTING_MS = 700;

/** True once `condition` has held for a moment. */
export function useLasting(condition: boolean): boolean {
  const [hasLasted, setHasLasted] = useState(false);
  useEffect(() => {
    if (!condition) return;
    const timer = setTimeout(() => setHasLasted(true), LASTING_MS);
    return () => {
      clearTimeout(timer);
      setHasLasted(false);
    };
  }, [condition]);
  return condition && hasLasted;
}
