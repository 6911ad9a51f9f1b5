import { nextFreeCode, parseInput, type Asset } from '@racetrack/domain';
import { useRouter } from 'expo-router';
import { useForm } from 'react-hook-form';
import { AppButton, showToast } from '@/components/ui';
import { useCircuit } from '@/hooks/use-circuit';
import { useFormDraft } from '@/hooks/use-form-draft';
import { useRecordsView } from '@/hooks/use-records';
import { useSave } from '@/hooks/use-save';
import { useSubmit } from '@/hooks/use-submit';
import { BLANK_ASSET, newAssetRules, type AssetValues } from './asset-values';
import { AssetFormPage } from './AssetFormPage';

export function NewAssetPage() {
  const router = useRouter();
  const { paths } = useCircuit();
  const records = useRecordsView();
  const submit = useSubmit();
  const form = useForm<AssetValues>({ defaultValues: BLANK_ASSET });
  const draft = useFormDraft('asset/new', form);

  function create(values: AssetValues): Promise<Asset> {
    const { position, ...details } = parseInput(newAssetRules, values);
    return submit('asset.create', { ...details, ...position });
  }

  const save = useSave(form, async (values) => {
    const { id } = await create(values);
    draft.clear();
    router.replace(paths.asset(id));
  });

  const saveAndAddNext = useSave(form, async (values) => {
    const { type, sectorId, code } = await create(values);
    // Against blank defaults, the carried-over fields count as changes, and so join the next draft.
    form.reset(
      { ...BLANK_ASSET, type, sectorId, code: nextFreeCode(records, code) },
      { keepDefaultValues: true },
    );
    draft.clear();
    showToast(`${code} saved`);
  });

  return (
    <AssetFormPage
      title="Add asset"
      back={paths.home()}
      form={form}
      draft={draft}
      buttons={
        <>
          <AppButton
            grow
            kind="secondary"
            label="Save and add next"
            onPress={saveAndAddNext.run}
            busy={saveAndAddNext.busy}
          />
          <AppButton grow label="Save" onPress={save.run} busy={save.busy} />
        </>
      }
    />
  );
}
