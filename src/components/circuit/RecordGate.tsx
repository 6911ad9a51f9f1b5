import type { Entity, RecordOf } from '@racetrack/domain';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { BlankState, Page } from '@/components/ui';
import { useCircuit } from '@/hooks/use-circuit';
import { useRecord } from '@/hooks/use-records';

interface RecordGateProps<E extends Entity> {
  entity: E;
  id: string;
  /** What people call the record, in lower case. */
  noun: string;
  children: (record: RecordOf[E]) => ReactNode;
}

/** Shows a record's screen, or says that the link leads nowhere. */
export function RecordGate<E extends Entity>({ entity, id, noun, children }: RecordGateProps<E>) {
  const record = useRecord(entity, id);
  const { paths } = useCircuit();
  if (record) return children(record);
  return (
    <Page title="Not found" back={paths.home()}>
      <BlankState
        icon={SearchX}
        title={`No such ${noun} here`}
        message="It may have been deleted, or may not have reached this device yet. Go back and choose it from its list."
      />
    </Page>
  );
}
