import { lapMetresField, parseInput, type LapPosition, type Side } from '@racetrack/domain';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { AppButton, ChipsField, choicesFrom, NumberField, Sheet } from '@/components/ui';
import { useSave } from '@/hooks/use-save';
import { showMetres } from '@/utils/format';

const SIDES = choicesFrom<Side>({ left: "Driver's left", right: "Driver's right" });

interface DistanceSheetProps {
  lengthM: number;
  current: LapPosition | null;
  onPlace: (distanceM: number, side: Side) => void;
  onClose: () => void;
}

export function DistanceSheet({ lengthM, current, onPlace, onClose }: DistanceSheetProps) {
  const form = useForm({
    defaultValues: { distanceM: current && Math.round(current.distanceM), side: current?.side ?? null },
  });
  const place = useSave(form, (values) => {
    const rules = z.object({
      distanceM: lapMetresField.max(lengthM, `The lap is only ${showMetres(lengthM)} long.`),
      side: z.enum(['left', 'right'], 'Choose a side.'),
    });
    const { distanceM, side } = parseInput(rules, values);
    onPlace(distanceM, side);
    onClose();
  });
  return (
    <Sheet
      title="Place by distance"
      onClose={onClose}
      footer={<AppButton grow label="Place pin" onPress={place.run} />}
    >
      <NumberField
        control={form.control}
        name="distanceM"
        label="Metres from the start line"
        hint={`From 0 to ${showMetres(lengthM)}, in the racing direction.`}
      />
      <ChipsField control={form.control} name="side" label="Side" options={SIDES} />
    </Sheet>
  );
}
