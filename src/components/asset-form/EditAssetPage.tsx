import { parseInput, type Asset } from '@racetrack/domain';
import Archive from 'lucide-react-native/icons/archive';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { AppButton, BlankState, Page } from '@/components/ui';
import { useCircuit } from '@/hooks/use-circuit';
import { useFormDraft } from '@/hooks/use-form-draft';
import { useGoBack } from '@/hooks/use-go-back';
import { useRecord } from '@/hooks/use-records';
import { useSave } from '@/hooks/use-save';
import { useSubmit } from '@/hooks/use-submit';
import { assetEditRules, editsBetween, valuesOf, type AssetValues } from './asset-values';
import { AssetFormPage } from './AssetFormPage';

export function EditAssetPage({ assetId }: { assetId: string }) {
  const { paths } = useCircuit();
  const asset = useRecord('asset', assetId);
  if (asset) return <AssetEditor key={asset.id} asset={asset} />;
  return (
    <Page title="Edit asset" back={paths.home()}>
      <BlankState icon={Archive} title="This asset is not here" message="Go back, and find it in the list." />
    </Page>
  );
}

function AssetEditor({ asset }: { asset: Asset }) {
  const detail = useCircuit().paths.asset(asset.id);
  const goBack = useGoBack(detail);
  const submit = useSubmit();
  const [opened] = useState(() => valuesOf(asset));
  const form = useForm<AssetValues>({ defaultValues: opened });
  const draft = useFormDraft(`asset/${asset.id}`, form);

  const save = useSave(form, async (values) => {
    const edits = editsBetween(opened, parseInput(assetEditRules, values));
    if (Object.keys(edits).length > 0) await submit('asset.update', { ...edits, assetId: asset.id });
    draft.clear();
    goBack();
  });

  return (
    <AssetFormPage
      title={`Edit ${opened.code}`}
      back={detail}
      form={form}
      draft={draft}
      assetId={asset.id}
      buttons={<AppButton grow label="Save" onPress={save.run} busy={save.busy} />}
    />
  );
}
