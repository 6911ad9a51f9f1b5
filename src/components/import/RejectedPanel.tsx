import { counted, csvText, type RejectedLine } from '@racetrack/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppButton, Panel } from '@/components/ui';
import { useTask } from '@/hooks/use-task';
import { shareCsv } from '@/services/device/share';
import { FirstFew } from './FirstFew';
import { LineNote } from './LineNote';

export function RejectedPanel({
  rejected,
  children,
}: {
  rejected: readonly RejectedLine[];
  children?: ReactNode;
}) {
  const save = useTask(() =>
    shareCsv(
      'Rejected rows',
      csvText([['line', 'reason'], ...rejected.map(({ line, reason }) => [line, reason])]),
    ),
  );
  if (rejected.length === 0) return null;
  return (
    <Panel
      title={counted(rejected.length, 'rejected row')}
      aside={
        <View className="-my-3 -mr-2.5">
          <AppButton
            kind="text"
            label="Save list"
            spokenLabel="Save list of rejected rows"
            onPress={save.run}
          />
        </View>
      }
    >
      {children}
      <FirstFew noun="rejected rows" items={rejected}>
        {({ line, reason }) => <LineNote line={line} text={reason} />}
      </FirstFew>
    </Panel>
  );
}
