import { counted, metresBetween, toLngLat, toOutline, type LatLng, type LngLat } from '@racetrack/domain';
import Undo from 'lucide-react-native/icons/undo-2';
import { useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { CircuitMap } from '@/components/map/CircuitMap';
import { WhereQuestion } from '@/components/map/picker/WhereQuestion';
import { useCircuitAnchor } from '@/components/map/use-ground';
import { AppButton, AppText, askToConfirm, FormMessage, GlyphButton, Page } from '@/components/ui';
import { useCircuit } from '@/hooks/use-circuit';
import { useFormDraft } from '@/hooks/use-form-draft';
import { useRecords } from '@/hooks/use-records';
import { useSave } from '@/hooks/use-save';
import { dotted, showMetres } from '@/utils/format';
import { confirmShift } from './confirm-shift';

interface DrawOutlineProps {
  onSave: (outline: LngLat[]) => Promise<void>;
  onCancel: () => void;
}

export function DrawOutline({ onSave, onCancel }: DrawOutlineProps) {
  const { circuit, paths } = useCircuit();
  const anchor = useCircuitAnchor();
  const assets = useRecords('asset');
  const pins = useMemo(() => assets.filter(({ archivedAt }) => !archivedAt), [assets]);
  const form = useForm<{ points: LatLng[] }>({ defaultValues: { points: [] } });
  const draft = useFormDraft('outline/draw', form);
  const points = useWatch({ control: form.control, name: 'points' });
  const lapM = points.reduce((sum, point, n) => sum + metresBetween(points.at(n - 1)!, point), 0);
  // A lap is seldom more than a third of its length across.
  const focus = useMemo(
    () => (anchor && !circuit.outline ? { position: anchor, spanM: circuit.lengthM / 3 } : null),
    [anchor, circuit.outline, circuit.lengthM],
  );

  function setPoints(next: LatLng[]): void {
    form.setValue('points', next, { shouldDirty: true });
    form.clearErrors();
  }

  const save = useSave(form, async () => {
    const outline = toOutline(points.map(toLngLat));
    if (circuit.outline && !(await confirmShift('Replace the outline?', 'Replace'))) return;
    await onSave(outline);
    draft.clear();
  });

  async function cancel(): Promise<void> {
    const question = { title: 'Discard the drawing?', confirmLabel: 'Discard', cancelLabel: 'Keep drawing' };
    if (points.length > 0 && !(await askToConfirm({ ...question, danger: true }))) return;
    draft.clear();
    onCancel();
  }

  return (
    <Page
      title="Draw the outline"
      subtitle="From the start line, in the racing direction"
      back={paths.home()}
      scroll={!anchor}
      wide={Boolean(anchor)}
      footer={
        <>
          <FormMessage control={form.control} />
          <AppButton grow kind="secondary" label="Cancel" onPress={cancel} />
          <AppButton grow label="Save outline" busy={save.busy} onPress={save.run} />
        </>
      }
    >
      {anchor ? (
        <>
          <CircuitMap
            label="Map for drawing the outline"
            style={{ flex: 1 }}
            pins={pins}
            sketch={points}
            focus={pins.length > 0 ? null : focus}
            chosen={points.at(-1)}
            onChosenMove={(position) => setPoints([...points.slice(0, -1), position])}
            onTap={({ position }) => setPoints([...points, position])}
          />
          <View className="flex-row items-center py-1 pl-4 pr-2">
            <AppText role="status" tone="soft" className="flex-1">
              {points.length === 0
                ? 'Tap the start line first'
                : dotted(
                    counted(points.length, 'point'),
                    `${showMetres(lapM)} of ${showMetres(circuit.lengthM)}`,
                  )}
            </AppText>
            <GlyphButton
              icon={Undo}
              label="Remove the last point"
              disabled={points.length === 0}
              onPress={() => setPoints(points.slice(0, -1))}
            />
          </View>
        </>
      ) : (
        <WhereQuestion />
      )}
    </Page>
  );
}
