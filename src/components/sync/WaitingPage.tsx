import { counted } from '@racetrack/domain';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useContext, useState } from 'react';
import { useStore } from 'zustand';
import { WaitingUploads } from '@/components/media/WaitingUploads';
import { AppButton, BlankState, Notice, Page } from '@/components/ui';
import { CircuitContext } from '@/hooks/use-circuit';
import { useEngine } from '@/hooks/use-engine';
import { useSyncStatus } from '@/hooks/use-sync-status';
import { useUnsentWrites, type UnsentWrite } from '@/hooks/use-unsent-writes';
import { isShownAsUpload } from '@/services/outbox/summary';
import { dotted } from '@/utils/format';
import { FixSheet } from './FixSheet';
import { UnsentCard } from './UnsentCard';

/** Two hours with no signal can queue hundreds of writes. */
const CARDS_PER_STEP = 30;

/** What needs the user comes first, each with what it holds up. */
function urgencyOf({ write, blocker }: UnsentWrite): number {
  const cause = blocker ?? write;
  return cause.state.kind === 'refused' ? cause.order : Number.MAX_SAFE_INTEGER;
}

/** What the server does not hold yet: of the open circuit, or of every circuit when opened from their list. */
export function WaitingPage() {
  const scope = useContext(CircuitContext);
  const { connection, uploads } = useEngine();
  const { pending } = useStore(uploads);
  const { online, waiting, refused } = useSyncStatus();
  const unsent = useUnsentWrites(scope?.circuit.id)
    .filter(({ write }) => !isShownAsUpload(write, pending))
    .sort((a, b) => urgencyOf(a) - urgencyOf(b));
  const [shown, setShown] = useState(CARDS_PER_STEP);
  const [fixingKey, setFixingKey] = useState<string>();
  const fixing = unsent.find(({ write }) => write.key === fixingKey)?.write;
  const timeZone = scope?.circuit.timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone;

  return (
    <Page
      title="Waiting to send"
      subtitle={dotted(
        scope?.circuit.name,
        refused > 0 && `${refused} not sent`,
        waiting > 0 && `${waiting} waiting`,
      )}
      back={scope?.paths.home() ?? '/'}
      footer={
        (waiting > 0 || !online) && (
          <AppButton
            grow
            label={waiting > 0 ? 'Send now' : 'Check the connection'}
            onPress={() => connection.cueRetry()}
          />
        )
      }
    >
      {!online && (
        <Notice
          tone="monitor"
          icon={CloudOff}
          title="The server cannot be reached"
          message="Carry on working. What you save stays on this device, and is sent by itself when the app is open and has a signal."
        />
      )}
      {waiting + refused === 0 && (
        <BlankState
          icon={CloudCheck}
          title="Everything is sent"
          message="The server holds all that you have saved."
        />
      )}
      {unsent.slice(0, shown).map(({ write, blocker }) => (
        <UnsentCard
          key={write.key}
          write={write}
          blocker={blocker}
          circuitName={scope ? undefined : write.circuitName}
          timeZone={timeZone}
          onFix={() => setFixingKey(write.key)}
        />
      ))}
      {unsent.length > shown && (
        <AppButton
          kind="secondary"
          label={`Show more (${counted(unsent.length - shown, 'change')})`}
          onPress={() => setShown(shown + CARDS_PER_STEP)}
        />
      )}
      <WaitingUploads circuitId={scope?.circuit.id} />
      {fixing?.state.kind === 'refused' && (
        <FixSheet
          write={fixing}
          reason={fixing.state.refusal.message}
          onClose={() => setFixingKey(undefined)}
        />
      )}
    </Page>
  );
}
