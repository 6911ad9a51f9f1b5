import { ASSET_SORT_LABELS, type AssetSort } from '@racetrack/domain';
import { useState } from 'react';
import { AppText, choicesFrom, PickerSheet, Tappable } from '@/components/ui';

const SORTS = choicesFrom(ASSET_SORT_LABELS);

export function SortButton({ sort, onSort }: { sort: AssetSort; onSort: (sort: AssetSort) => void }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Tappable
        aria-label={`Sort: ${ASSET_SORT_LABELS[sort]}`}
        onPress={() => setOpen(true)}
        className="min-w-target items-center justify-center px-1.5"
      >
        <AppText variant="label" tone="link" maxFontSizeMultiplier={1.2}>
          {ASSET_SORT_LABELS[sort]}
        </AppText>
      </Tappable>
      {open && (
        <PickerSheet
          title="Sort assets"
          options={SORTS}
          chosen={[sort]}
          onClose={() => setOpen(false)}
          onPick={(picked) => {
            setOpen(false);
            onSort(picked);
          }}
        />
      )}
    </>
  );
}
