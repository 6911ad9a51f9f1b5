import { counted } from '@racetrack/domain';
import { View } from 'react-native';
import { AppText, Panel } from '@/components/ui';

interface TallyPanelProps {
  title: string;
  /** The most first. */
  rows: { key: string; label: string; count: number }[];
}

export function TallyPanel({ title, rows }: TallyPanelProps) {
  const most = rows[0]?.count ?? 1;
  return (
    <Panel title={title}>
      {rows.map(({ key, label, count }) => (
        <View
          key={key}
          accessible
          role="img"
          aria-label={`${label}: ${counted(count, 'incident')}`}
          className="gap-1"
        >
          <View className="flex-row justify-between gap-3">
            <AppText className="flex-1">{label}</AppText>
            <AppText variant="strong">{count}</AppText>
          </View>
          <View className="h-2 rounded-full bg-link" style={{ width: `${(100 * count) / most}%` }} />
        </View>
      ))}
    </Panel>
  );
}
