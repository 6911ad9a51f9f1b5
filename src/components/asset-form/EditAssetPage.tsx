import { parseInput, type Asset } from '@racetrack/domain';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { AppButton } from '@/components/ui';
import { useCircuit } from '@/hooks/use-circuit';
import { useFormDraft } from '@/hooks/use-form-draft';

import { useSave } from '@/hooks/use-save';
import { useSubmit } from '@/hooks/use-submit';
import { assetEditRules, editsBetween, valuesOf, type AssetValues } from './asset-values';
import { AssetFormPage } from './AssetFormPage';

export function EditAssetPage({ asset }: { asset: Asset }) {
  const detail = useCircuit().paths.asset(asset.id);
  const router = useRouter();
  const submit = useSubmit();
  const [opened] = useState(() => valuesOf(asset));
  const form = useForm<AssetValues>({ defaultValues: opened });
  const draft = useFormDraft(`asset/${asset.id}`, form);

  const save = useSave(form, async (values) => {
    const edits = editsBetween(opened, parseInput(assetEditRules, values));
    if (Object.keys(edits).length > 0) await submit('asset.update', { ...edits, assetId: asset.id });
    draft.clear();
    router.dismissTo(detail);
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
