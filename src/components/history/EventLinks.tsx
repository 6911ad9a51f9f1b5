import { INCIDENT_TYPE_LABELS, type TimelineEvent } from '@racetrack/domain';
import { useRouter } from 'expo-router';
import { ActionRow } from '@/components/action/ActionRow';
import { FindingRow } from '@/components/finding/FindingRow';
import { MediaStrip } from '@/components/media/MediaStrip';
import { ListRow } from '@/components/ui';
import { useCircuit } from '@/hooks/use-circuit';

/** The records and photos behind an event, each of which opens. */
export function EventLinks({ event }: { event: TimelineEvent }) {
  const router = useRouter();
  const { paths } = useCircuit();
  switch (event.kind) {
    case 'edit':
      return null;
    case 'action':
      return <ActionRow kind="inset" action={event.action} />;
    case 'step':
      return <MediaStrip mediaIds={event.step.status === 'completed' ? event.action.evidenceMediaIds : []} />;
    case 'incident': {
      const { id, type, description, session } = event.incident;
      return (
        <ListRow
          kind="inset"
          title={description || INCIDENT_TYPE_LABELS[type]}
          subtitle={session}
          onPress={() => router.push(paths.incident(id))}
        />
      );
    }
    default:
      return (
        <>
          {event.finding && <FindingRow kind="inset" finding={event.finding} />}
          {event.actions.map((action) => (
            <ActionRow key={action.id} kind="inset" action={action} />
          ))}
        </>
      );
  }
}
