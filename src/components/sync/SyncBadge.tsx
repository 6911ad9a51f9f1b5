import { router } from 'expo-router';
import { useContext } from 'react';
import { Pill, Tappable } from '@/components/ui';
import { CircuitContext } from '@/hooks/use-circuit';
import { useLasting } from '@/hooks/use-lasting';
import { useSyncStatus } from '@/hooks/use-sync-status';
import { dotted } from '@/utils/format';
import { WAITING_PATH } from '@/utils/paths';

/** "Offline · 2 waiting", for a header. It is absent while the server holds everything. */
export function SyncBadge() {
  const { online, waiting, refused } = useSyncStatus();
  const path = useContext(CircuitContext)?.paths.waiting ?? WAITING_PATH;
  const isSlow = useLasting(waiting > 0);
  if (online && refused === 0 && !isSlow) return null;
  const label = dotted(
    !online && 'Offline',
    refused > 0 ? `${refused} not sent` : waiting > 0 && `${waiting} waiting`,
  );
  return (
    <Tappable aria-label={label} className="justify-center px-1" onPress={() => router.push(path)}>
      {/* On two lines, which leaves a small phone room for the circuit's name. */}
      <Pill label={label.replace(' · ', '\n')} tone={refused > 0 ? 'failed' : online ? 'info' : 'monitor'} />
    </Tappable>
  );
}
