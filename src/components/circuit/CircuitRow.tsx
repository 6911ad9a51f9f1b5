import { counted, ROLE_LABELS, type CircuitView } from '@racetrack/domain';
import { router } from 'expo-router';
import { View } from 'react-native';
import { AppText, ListRow, Pill } from '@/components/ui';
import { dotted, showMetres } from '@/utils/format';
import { circuitPaths } from '@/utils/paths';
import { OutlineThumb } from './OutlineThumb';

function OpenCount({ count, noun }: { count: number; noun: string }) {
  return (
    <AppText variant="caption" tone={count > 0 ? 'monitor' : 'muted'}>
      {counted(count, `open ${noun}`)}
    </AppText>
  );
}

export function CircuitRow({ circuit }: { circuit: CircuitView }) {
  return (
    <ListRow
      title={circuit.name}
      subtitle={dotted(circuit.country, showMetres(circuit.lengthM), circuit.isSample && 'Sample data')}
      left={<OutlineThumb outline={circuit.outline} />}
      badge={<Pill tone="info" label={ROLE_LABELS[circuit.role]} />}
      onPress={() => router.push(circuitPaths(circuit.id).home())}
    >
      <View className="flex-row flex-wrap gap-x-3">
        <OpenCount count={circuit.openActions} noun="action" />
        <OpenCount count={circuit.openIncidents} noun="incident" />
      </View>
    </ListRow>
  );
}
