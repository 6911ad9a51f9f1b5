import { useCallback, useEffect, useState } from 'react';
import type { Fix, LocationProblem } from '@/services/device/fix';
import { watchFixes } from '@/services/device/location';
import { readFix } from '@/services/device/read-fix';

const PROBLEM_WORDS: Record<LocationProblem, string> = {
  denied: 'Location is off for this app. You can allow it in Settings.',
  unavailable: 'Your position could not be found.',
};

interface MyPosition {
  fix: Fix | null;
  problem: string | null;
}

const UNKNOWN: MyPosition = { fix: null, problem: null };

/** Follows the device while enabled. Permission is asked for only then. */
export function useMyPosition(enabled: boolean): MyPosition {
  const [position, setPosition] = useState(UNKNOWN);
  useEffect(() => {
    if (!enabled) return;
    const stop = watchFixes(
      (fix) => setPosition({ fix, problem: null }),
      (problem) => setPosition({ fix: null, problem: PROBLEM_WORDS[problem] }),
    );
    return () => {
      stop();
      setPosition(UNKNOWN);
    };
  }, [enabled]);
  return position;
}

interface Locator {
  /** The fix may be doubtful: ask `doubtAbout` before a record takes it. */
  locate(): Promise<Fix | null>;
  locating: boolean;
  problem: string | null;
}

export function useLocate(): Locator {
  const [locating, setLocating] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);
  const locate = useCallback(async () => {
    setLocating(true);
    setProblem(null);
    const answer = await readFix();
    setLocating(false);
    if (typeof answer !== 'string') return answer;
    setProblem(PROBLEM_WORDS[answer]);
    return null;
  }, []);
  return { locate, locating, problem };
}
