import type { ReactNode } from 'react';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { Notice } from '@/components/ui';
import { useLocate } from '@/hooks/use-location';
import { doubtAbout, type Fix } from '@/services/device/fix';

interface FixOfferOptions {
  onFix: (fix: Fix) => void;
  /** What to do in place of a fix, such as "Tap the map instead." */
  otherwise: string;
  /** A doubt of the caller's own. */
  doubt?: (fix: Fix) => string | null;
}

interface FixOffer {
  ask(): Promise<void>;
  /** The user has answered another way, so a fix that is still on its way must not overrule them. */
  withdraw(): void;
  locating: boolean;
  /** Why there is no fix, or the offer of a doubtful one. */
  notice: ReactNode;
}

/** Takes a fix when asked. A doubtful one is only offered, with the reason. */
export function useFixOffer(options: FixOfferOptions): FixOffer {
  const { locate, locating, problem } = useLocate();
  const [offer, setOffer] = useState<{ fix: Fix; reason: string } | null>(null);
  const [wanted, setWanted] = useState(false);
  const request = useRef(0);
  // A fix takes seconds, and must meet the form as it is by then.
  const latest = useRef(options);
  useLayoutEffect(() => void (latest.current = options));
  useEffect(() => () => void request.current++, []);

  function withdraw(): void {
    request.current++;
    setWanted(false);
    setOffer(null);
  }

  function take(fix: Fix): void {
    withdraw();
    latest.current.onFix(fix);
  }

  async function ask(): Promise<void> {
    const mine = ++request.current;
    setWanted(true);
    setOffer(null);
    const fix = await locate();
    if (!fix || mine !== request.current) return;
    const reason = doubtAbout(fix, Date.now()) ?? latest.current.doubt?.(fix);
    if (reason) setOffer({ fix, reason });
    else take(fix);
  }

  const reason = wanted && (offer?.reason ?? problem);
  const notice = reason && (
    <Notice
      tone="monitor"
      message={`${reason} ${options.otherwise}`}
      action={offer ? { label: 'Use it anyway', onPress: () => take(offer.fix) } : undefined}
    />
  );
  return { ask, withdraw, locating: wanted && locating, notice };
}
