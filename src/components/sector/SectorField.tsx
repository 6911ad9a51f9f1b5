import { mayManage, sectorsInOrder } from '@racetrack/domain';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { ChoiceField, type FieldProps } from '@/components/ui';
import { useCircuit } from '@/hooks/use-circuit';
import { useRecordsView } from '@/hooks/use-records';
import { SectorSheet } from './SectorSheet';

/** Picks a sector. An Admin can add one without leaving the form. */
export function SectorField<Values extends FieldValues>(
  props: FieldProps<Values> & { onPick?: (sectorId: string | null) => void },
) {
  const { actor } = useCircuit();
  const records = useRecordsView();
  const { field } = useController(props);
  const [adding, setAdding] = useState(false);
  const present = records.get('sector', field.value);
  const sectors = [...sectorsInOrder(records), ...(present?.archivedAt ? [present] : [])];
  return (
    <>
      <ChoiceField
        {...props}
        hint={sectors.length === 0 && !mayManage(actor) ? 'An Admin must add the sectors first.' : undefined}
        options={sectors.map(({ id, name }) => ({ value: id, label: name }))}
        add={mayManage(actor) ? { label: 'Add sector', onPress: () => setAdding(true) } : undefined}
      />
      {adding && (
        <SectorSheet
          onSaved={({ id }) => {
            field.onChange(id);
            props.onPick?.(id);
          }}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}
