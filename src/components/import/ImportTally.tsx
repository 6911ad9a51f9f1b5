import { groupDigits } from '@racetrack/domain';
import type { RegisterReport } from '@racetrack/domain/files';
import { View } from 'react-native';
import { AppText } from '@/components/ui';

export function ImportTally({
  report: { created, updated, unchanged, rejected },
}: {
  report: RegisterReport;
}) {
  const counts = { New: created, Updated: updated, Same: unchanged, Rejected: rejected.length };
  return (
    <View className="flex-row flex-wrap gap-2">
      {Object.entries(counts).map(([label, count]) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${groupDigits(count)}`}
          className="min-w-16 grow rounded-field border border-line bg-card px-2.5 py-2"
        >
          <AppText variant="heading" tone={count === 0 ? 'muted' : label === 'Rejected' ? 'failed' : 'ink'}>
            {groupDigits(count)}
          </AppText>
          <AppText variant="caption" tone="soft">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}
