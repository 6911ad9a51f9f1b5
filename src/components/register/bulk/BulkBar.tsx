import { counted, sortAssets, type AssetRegister } from '@racetrack/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';
import { AppButton, AppText, ButtonRow, Glyph, GlyphButton, showToast } from '@/components/ui';
import { useRecordsView } from '@/hooks/use-records';
import { useSubmit } from '@/hooks/use-submit';
import { useTask } from '@/hooks/use-task';
import { undoChange } from './bulk-edit';
import { BulkSheet, type BulkResult } from './BulkSheet';
import { ReasonsSheet } from './ReasonsSheet';
import type { Selection } from './use-selection';

interface UndoBarProps {
  result: BulkResult;
  onUndone: (reasons: string[]) => void;
  onDismiss: () => void;
}

/** Stays until it is dismissed. A toast would be gone before a mistake among thousands is noticed. */
function UndoBar({ result: { change, outcome, fact }, onUndone, onDismiss }: UndoBarProps) {
  const records = useRecordsView();
  const submit = useSubmit();
  const undo = useTask(async () => onUndone(await undoChange(submit, records, change, outcome)));
  return (
    <View role="status" className="flex-row items-center gap-1 border-t border-line bg-raised pl-4 pr-1">
      <Glyph icon={CircleCheck} tone="good" size={20} />
      <AppText variant="label" className="ml-1.5 flex-1 py-2">
        {fact}
      </AppText>
      <AppButton kind="text" label="Undo" busy={undo.busy} onPress={undo.run} />
      <GlyphButton icon={X} label="Dismiss" onPress={onDismiss} />
    </View>
  );
}

/** The foot of the Assets tab during and after a change to many assets. */
export function BulkBar({ selection, register }: { selection: Selection; register: AssetRegister }) {
  const { ids } = selection;
  const [choosing, setChoosing] = useState(false);
  const [result, setResult] = useState<BulkResult | null>(null);
  const [leftAlone, setLeftAlone] = useState<{ reasons: string[]; fact: string } | null>(null);

  function finish(done: BulkResult): void {
    const { changed, reasons } = done.outcome;
    setChoosing(false);
    selection.replace(null);
    setResult(changed.length > 0 ? done : null);
    if (reasons.length > 0)
      setLeftAlone({ reasons, fact: changed.length > 0 ? done.fact : 'Nothing was changed' });
    else if (changed.length === 0) showToast('Nothing needed changing');
  }

  function finishUndo(reasons: string[]): void {
    setResult(null);
    if (reasons.length > 0) setLeftAlone({ reasons, fact: 'For any others, the change is undone' });
    else showToast('Change undone');
  }

  return (
    <>
      {ids && (
        <View className="border-t border-line px-4 py-2">
          <ButtonRow>
            <AppButton grow kind="secondary" label="Cancel" onPress={() => selection.replace(null)} />
            <AppButton
              grow
              label={`Change ${counted(ids.size, 'asset')}`}
              disabled={ids.size === 0}
              onPress={() => setChoosing(true)}
            />
          </ButtonRow>
        </View>
      )}
      {!ids && result && <UndoBar result={result} onUndone={finishUndo} onDismiss={() => setResult(null)} />}
      {ids && choosing && (
        <BulkSheet
          assets={sortAssets(register, 'worst').filter(({ id }) => ids.has(id))}
          onDone={finish}
          onClose={() => setChoosing(false)}
        />
      )}
      {leftAlone && <ReasonsSheet {...leftAlone} onClose={() => setLeftAlone(null)} />}
    </>
  );
}
