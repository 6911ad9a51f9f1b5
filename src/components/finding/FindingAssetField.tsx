import { inspectionItem, metresBetween, positionOf, selectAssets } from '@racetrack/domain';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { AssetField } from '@/components/register/AssetField';
import { Chip, ChipRow } from '@/components/ui';
import { useRecordsView } from '@/hooks/use-records';
import { showMetres } from '@/utils/format';
import type { FindingForm } from './finding-form';

const SUGGESTED = 3;
const WITHIN_M = 75;

/** The nearest assets are offered, but never chosen unasked: a critical finding would fail the wrong barrier. */
export function FindingAssetField({ form }: { form: FindingForm }) {
  const records = useRecordsView();
  const [near, assetId, itemCode] = useWatch({
    control: form.control,
    name: ['position', 'assetId', 'itemCode'],
  });
  const nearby = useMemo(() => {
    if (!near || assetId) return [];
    return selectAssets(records, {
      sort: 'nearest',
      near,
      types: inspectionItem(itemCode ?? null)?.assetTypes,
    })
      .slice(0, SUGGESTED)
      .flatMap((asset) => {
        const position = positionOf(asset);
        const metres = position ? metresBetween(near, position) : Infinity;
        return metres <= WITHIN_M ? [{ asset, metres }] : [];
      });
  }, [records, near, assetId, itemCode]);

  return (
    <View className="gap-2">
      <AssetField control={form.control} name="assetId" label="Asset (optional)" near={near} />
      {nearby.length > 0 && (
        <ChipRow>
          {nearby.map(({ asset, metres }) => (
            <Chip
              key={asset.id}
              label={`${asset.code}, ${showMetres(metres)} away`}
              onPress={() => form.setValue('assetId', asset.id, { shouldDirty: true })}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}
