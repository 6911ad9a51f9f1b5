import type { Walk } from '@racetrack/domain';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Lock from 'lucide-react-native/icons/lock';
import { Pill } from '@/components/ui';
import { useUnsentWrites } from '@/hooks/use-unsent-writes';

/** A walk locks on this device at the tap, but is called published only once the server has taken it. */
export function WalkPill({ walk }: { walk: Walk }) {
  const isUnsent = useUnsentWrites(walk.circuitId).some(
    ({ write }) =>
      write.name === 'walk.publish' && write.input.walkId === walk.id && write.state.kind !== 'refused',
  );
  if (isUnsent) return <Pill tone="monitor" icon={CloudUpload} label="Waiting to publish" />;
  return walk.status === 'draft' ? (
    <Pill tone="info" label="Draft" />
  ) : (
    <Pill tone="good" icon={Lock} label="Published" />
  );
}
