import {
  INSPECTION_ITEMS,
  inspectionItemsFor,
  SEVERITIES,
  SEVERITY_LABELS,
  type Asset,
  type Severity,
} from '@racetrack/domain';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { MediaField } from '@/components/media/MediaField';
import { ChoiceField, Notice, ScaleField, TextField } from '@/components/ui';
import { useRecord } from '@/hooks/use-records';
import type { FindingForm } from './finding-form';
import { FindingAssetField } from './FindingAssetField';
import { FindingPlaceField } from './FindingPlaceField';
import { SEVERITY_TONES } from './severity';

const SEVERITY_STEPS = SEVERITIES.map((value) => ({
  value,
  label: SEVERITY_LABELS[value],
  tone: SEVERITY_TONES[value],
}));

interface FindingFieldsProps {
  form: FindingForm;
  /** The asset is settled, so it is not asked for. */
  hasAsset: boolean;
  /** What saving with the chosen severity will do, if anything. */
  effectOf: (severity: Severity, asset: Asset | undefined) => string | null;
}

export function FindingFields({ form, hasAsset, effectOf }: FindingFieldsProps) {
  const { control } = form;
  const [severity, assetId] = useWatch({ control, name: ['severity', 'assetId'] });
  const asset = useRecord('asset', assetId ?? '');
  const items = asset ? inspectionItemsFor(asset.type) : INSPECTION_ITEMS;
  const effect = severity && effectOf(severity, asset);
  return (
    <>
      <View className="gap-2">
        <ScaleField control={control} name="severity" label="Severity" steps={SEVERITY_STEPS} />
        <View aria-live="polite">
          {effect ? <Notice tone={SEVERITY_TONES[severity]} message={effect} /> : null}
        </View>
      </View>
      {!hasAsset && <FindingAssetField form={form} />}
      <MediaField control={control} name="mediaIds" label="Photos, video and audio" />
      <TextField control={control} name="note" label="What did you see?" multiline />
      <ChoiceField
        control={control}
        name="itemCode"
        label="Checklist item"
        noneLabel="None"
        options={items.map(({ code, topic, expectation }) => ({
          value: code,
          label: topic,
          detail: expectation,
        }))}
      />
      <FindingPlaceField form={form} asset={asset} />
    </>
  );
}
