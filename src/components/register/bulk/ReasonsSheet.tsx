import { counted, groupDigits } from '@racetrack/domain';
import { useState } from 'react';
import { AppButton, AppText, Sheet } from '@/components/ui';

const PAGE_REASONS = 50;

interface ReasonsSheetProps {
  reasons: string[];
  /** What did happen. */
  fact: string;
  onClose: () => void;
}

export function ReasonsSheet({ reasons, fact, onClose }: ReasonsSheetProps) {
  const [shown, setShown] = useState(PAGE_REASONS);
  return (
    <Sheet
      title={`${counted(reasons.length, 'asset')} left alone`}
      subtitle={fact}
      onClose={onClose}
      footer={<AppButton grow label="Done" onPress={onClose} />}
    >
      {reasons.slice(0, shown).map((reason) => (
        <AppText key={reason}>{reason}</AppText>
      ))}
      {shown < reasons.length && (
        <AppButton
          kind="text"
          label={`${groupDigits(reasons.length - shown)} more`}
          onPress={() => setShown(shown * 2)}
        />
      )}
    </Sheet>
  );
}
