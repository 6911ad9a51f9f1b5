import { listAssets, registerOf, type Asset, type LatLng } from '@racetrack/domain';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, SearchBox, Sheet } from '@/components/ui';
import { useRecordsView } from '@/hooks/use-records';
import { AssetList } from './AssetList';

interface AssetPickerProps {
  title: string;
  chosenIds: readonly string[];
  onPick: (asset: Asset) => void;
  onClose: () => void;
  /** Several can be chosen. */
  multiple?: boolean;
  /** The nearest to here come first. Without it, assets are in code order. */
  near?: LatLng | null;
  footer?: ReactNode;
}

/** A sheet of the assets in use. Those already chosen when it opens stand first, even if archived since. */
export function AssetPicker({ title, chosenIds, onPick, onClose, multiple, near, footer }: AssetPickerProps) {
  const register = registerOf(useRecordsView());
  const [q, setQ] = useState('');
  // Rows must not move under a finger, as they would with each new fix or tick.
  const [opening] = useState({ near, chosenIds });
  const assets = useMemo(() => {
    const matches = listAssets(register, { q, near: opening.near, sort: opening.near ? 'nearest' : 'code' });
    if (q.trim()) return matches;
    const wasChosen = ({ id }: Asset): boolean => opening.chosenIds.includes(id);
    return register.assets.filter(wasChosen).concat(matches.filter((asset) => !wasChosen(asset)));
  }, [register, q, opening]);

  return (
    <Sheet
      fill
      title={title}
      subtitle={opening.near ? 'Nearest first' : undefined}
      onClose={onClose}
      footer={footer}
    >
      <SearchBox label="Search by code" value={q} onChange={setQ} />
      <View className="flex-1">
        <AssetList
          assets={assets}
          register={register}
          question={q}
          near={opening.near}
          role={multiple ? 'checkbox' : 'radio'}
          chosenIds={new Set(chosenIds)}
          onPress={onPick}
          empty={
            <AppText tone="soft" className="py-6 text-center">
              {q.trim() ? 'No asset matches. Try fewer letters.' : 'This circuit has no assets yet.'}
            </AppText>
          }
        />
      </View>
    </Sheet>
  );
}
