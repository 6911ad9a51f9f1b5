import { router } from 'expo-router';
import { Notice } from '@/components/ui';
import { useCircuit } from '@/hooks/use-circuit';
import { useEngine } from '@/hooks/use-engine';
import { useTask } from '@/hooks/use-task';
import { useUnsentWrites } from '@/hooks/use-unsent-writes';
import { titleOf, typedTextsOf } from '@/services/outbox/describe';

/** Tells, on a record's own screen, of this user's changes to it that the server refused or cannot take yet. */
export function RefusalNotice({ recordId }: { recordId: string }) {
  const { circuit, paths } = useCircuit();
  const { outbox } = useEngine();
  const dismiss = useTask((key: string) => outbox.discard(key));
  const review = { label: 'Review', onPress: () => router.push(paths.waiting) };

  return useUnsentWrites(circuit.id).map(({ write }) => {
    const { key, state, changes, input } = write;
    if (!changes.includes(recordId)) return null;
    if (state.kind === 'held') {
      const message = `${state.reason} It will go through by itself.`;
      return (
        <Notice
          key={key}
          tone="monitor"
          title={`Waiting: ${titleOf(write)}`}
          message={message}
          action={{ label: 'Take it back', onPress: () => dismiss.run(key) }}
        />
      );
    }
    if (state.kind !== 'refused') return null;
    // A move that a colleague got to first leaves nothing to mend, unless words were typed with it.
    const isMoot = state.refusal.code === 'state_moved' && typedTextsOf(input).length === 0;
    return (
      <Notice
        key={key}
        tone="failed"
        title={`Not sent: ${titleOf(write)}`}
        message={state.refusal.message}
        action={isMoot ? { label: 'Dismiss', onPress: () => dismiss.run(key) } : review}
      />
    );
  });
}
