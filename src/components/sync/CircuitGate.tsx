import { groupDigits } from '@racetrack/domain';
import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { AppButton, BlankState, BusyState, FailureState, Page } from '@/components/ui';
import { CircuitContext, useCircuitScope } from '@/hooks/use-circuit';
import { useUnsentWrites } from '@/hooks/use-unsent-writes';
import { Unreachable } from '@/services/backend/errors';
import type { Availability } from '@/services/replica/circuit-data';
import { WAITING_PATH } from '@/utils/paths';

function NoAccess({ circuitId }: { circuitId: string }) {
  const unsent = useUnsentWrites(circuitId).length;
  const kept = unsent > 0 ? ' What you had not sent is still on this device, for you to read.' : '';
  return (
    <BlankState
      icon={Lock}
      title="No access to this circuit"
      message={`You are not a member of it. One of its Admins can invite you.${kept}`}
    >
      {unsent > 0 && (
        <AppButton label={`Read ${unsent} not sent`} onPress={() => router.push(WAITING_PATH)} />
      )}
      <AppButton kind="secondary" label="Your circuits" onPress={() => router.dismissTo('/')} />
    </BlankState>
  );
}

interface ObstacleProps {
  circuitId: string;
  availability: Availability;
  onRetry: () => void;
}

function Obstacle({ circuitId, availability, onRetry }: ObstacleProps) {
  if (availability.phase === 'no-access') return <NoAccess circuitId={circuitId} />;
  if (availability.phase !== 'failed') {
    const fetched = availability.phase === 'fetching' ? availability.changesFetched : 0;
    return (
      <BusyState
        label={
          fetched ? `Fetching the circuit: ${groupDigits(fetched)} changes so far` : 'Opening the circuit'
        }
      />
    );
  }
  if (!(availability.failure instanceof Unreachable))
    return <FailureState title="The circuit did not open" error={availability.failure} onRetry={onRetry} />;
  return (
    <BlankState
      icon={CloudOff}
      title="Not on this device yet"
      message="A circuit needs a connection the first time that you open it. It will open by itself when the signal returns."
    >
      <AppButton kind="secondary" label="Try again" onPress={onRetry} />
    </BlankState>
  );
}

/** Opens a circuit for the screens inside it, and stands in for them until it can be shown. */
export function CircuitGate({ circuitId, children }: { circuitId: string; children: ReactNode }) {
  const { availability, scope, retry } = useCircuitScope(circuitId);
  if (scope) return <CircuitContext value={scope}>{children}</CircuitContext>;
  return (
    <Page title="Circuit" back="/">
      <Obstacle circuitId={circuitId} availability={availability} onRetry={retry} />
    </Page>
  );
}
