import { moveOutlineStart, type LatLng, type LngLat } from '@racetrack/domain';
import { useMemo, useState } from 'react';
import { CircuitMap } from '@/components/map/CircuitMap';
import { AppButton, Page } from '@/components/ui';
import { useCircuit } from '@/hooks/use-circuit';
import { useTask } from '@/hooks/use-task';
import { confirmShift } from './confirm-shift';

interface MoveStartProps {
  outline: LngLat[];
  onSave: (outline: LngLat[]) => Promise<void>;
  onCancel: () => void;
}

export function MoveStart({ outline, onSave, onCancel }: MoveStartProps) {
  const { paths } = useCircuit();
  const [tapped, setTapped] = useState<LatLng | null>(null);
  const moved = useMemo(() => tapped && moveOutlineStart(outline, tapped), [outline, tapped]);
  const save = useTask(async () => {
    if (moved && (await confirmShift('Move the start line?', 'Move it'))) await onSave(moved);
  });
  return (
    <Page
      title="Move the start line"
      subtitle="Tap the track where the lap begins"
      back={paths.home()}
      scroll={false}
      wide
      footer={
        <>
          <AppButton grow kind="secondary" label="Cancel" onPress={onCancel} />
          <AppButton grow label="Save start line" disabled={!moved} busy={save.busy} onPress={save.run} />
        </>
      }
    >
      <CircuitMap
        label="Map for choosing the start line"
        style={{ flex: 1 }}
        outline={moved ?? outline}
        onTap={({ position }) => setTapped(position)}
      />
    </Page>
  );
}
