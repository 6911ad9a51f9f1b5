import { changedFields, parseInput, sectorFields, type Sector } from '@racetrack/domain';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import {
  AppButton,
  AppText,
  askToConfirm,
  FormMessage,
  NumberField,
  Sheet,
  showToast,
  TextField,
} from '@/components/ui';
import { useCircuit } from '@/hooks/use-circuit';
import { useSave } from '@/hooks/use-save';
import { useSubmit } from '@/hooks/use-submit';
import { showMetres } from '@/utils/format';

interface SectorValues {
  name: string;
  startM: number | null;
  endM: number | null;
}

interface SectorSheetProps {
  /** The sector to edit. Left out, one is added. */
  sector?: Sector;
  initial?: Partial<SectorValues>;
  onSaved?: (sector: Sector) => void;
  onClose: () => void;
}

export function SectorSheet({ sector, initial, onSaved, onClose }: SectorSheetProps) {
  const { circuit } = useCircuit();
  const submit = useSubmit();
  const { name = '', startM = null, endM = null } = sector ?? initial ?? {};
  const form = useForm<SectorValues>({ defaultValues: { name, startM, endM } });

  const save = useSave(form, async (values) => {
    const fields = parseInput(sectorFields, values);
    const saved = await (sector
      ? submit('sector.update', { ...changedFields(sector, fields), sectorId: sector.id })
      : submit('sector.create', fields));
    onSaved?.(saved);
    onClose();
  });

  const archive = useSave(form, async () => {
    const message = 'It leaves the lists and the checklist. Past walks and incidents keep its name.';
    const question = { title: `Archive ${name}?`, message, confirmLabel: 'Archive sector', danger: true };
    if (!sector || !(await askToConfirm(question))) return;
    await submit('sector.archive', { sectorId: sector.id });
    showToast(`${name} archived`);
    onClose();
  });

  return (
    <Sheet
      title={sector ? 'Edit sector' : 'Add sector'}
      onClose={onClose}
      dirty={form.formState.isDirty}
      footer={
        <>
          <FormMessage control={form.control} />
          {sector && <AppButton grow kind="danger" label="Archive" onPress={archive.run} />}
          <AppButton grow label="Save sector" onPress={save.run} busy={save.busy} />
        </>
      }
    >
      <TextField control={form.control} name="name" label="Name" placeholder="T1, Pit lane" />
      <View className="flex-row gap-2">
        <NumberField control={form.control} name="startM" label="Start (m)" className="flex-1" />
        <NumberField control={form.control} name="endM" label="End (m)" className="flex-1" />
      </View>
      <AppText variant="caption" tone="muted">
        Metres from the start line, on a lap of {showMetres(circuit.lengthM)}. A start above the end crosses
        the line.
      </AppText>
    </Sheet>
  );
}
