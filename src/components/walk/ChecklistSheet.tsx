import { CHECKLIST_BASIS, INSPECTION_ITEMS, type CheckResult, type SectorProgress } from '@racetrack/domain';
import { useState } from 'react';
import { FindingSheet } from '@/components/finding/FindingSheet';
import { AppButton, AppText, Sheet, showToast } from '@/components/ui';
import { useSubmit } from '@/hooks/use-submit';
import { toastFailure, useTask } from '@/hooks/use-task';

import { ChecklistItemRow } from './ChecklistItemRow';

interface ChecklistSheetProps {
  walkId: string;
  progress: SectorProgress;
  editable: boolean;
  onClose: () => void;
}

export function ChecklistSheet({ walkId, progress, editable, onClose }: ChecklistSheetProps) {
  const { sector, results, unanswered } = progress;
  const submit = useSubmit();
  const [failedItem, setFailedItem] = useState<string | null>(null);

  const answer = (codes: string[], result: CheckResult | null) =>
    submit('walk.answerChecklist', {
      walkId,
      sectorId: sector.id,
      results: Object.fromEntries(codes.map((code) => [code, result])),
    });

  const passTheRest = useTask(async () => {
    await answer(unanswered, 'pass');
    showToast(`${sector.name} checked`, {
      action: { label: 'Undo', onPress: () => answer(unanswered, null) },
    });
    onClose();
  });

  const finish =
    unanswered.length > 0 ? (
      <AppButton
        grow
        label={`Pass the rest (${unanswered.length})`}
        onPress={passTheRest.run}
        busy={passTheRest.busy}
      />
    ) : (
      <AppButton grow label="Done" onPress={onClose} />
    );

  return (
    <Sheet
      title={sector.name}
      subtitle={`${INSPECTION_ITEMS.length - unanswered.length} of ${INSPECTION_ITEMS.length} answered`}
      onClose={onClose}
      footer={editable && finish}
    >
      {INSPECTION_ITEMS.map((item) => (
        <ChecklistItemRow
          key={item.code}
          item={item}
          result={results[item.code]}
          onAnswer={editable ? (result) => answer([item.code], result).catch(toastFailure) : undefined}
          onAddFinding={() => setFailedItem(item.code)}
        />
      ))}
      <AppText variant="caption" tone="muted">
        {CHECKLIST_BASIS}
      </AppText>
      {failedItem && (
        <FindingSheet walkId={walkId} itemCode={failedItem} onClose={() => setFailedItem(null)} />
      )}
    </Sheet>
  );
}
