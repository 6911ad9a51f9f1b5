import { mayManage, readCoordinates, roundPosition, type LatLng } from '@racetrack/domain';
import FileUp from 'lucide-react-native/icons/file-up';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState } from 'react';
import { View } from 'react-native';
import { AppButton, AppText, FieldFrame, Notice, Panel, TextBox } from '@/components/ui';
import { useCircuit } from '@/hooks/use-circuit';
import { useOutlineFile } from '@/hooks/use-outline-file';
import { useSubmit } from '@/hooks/use-submit';
import { useTask } from '@/hooks/use-task';
import { useFixOffer } from './use-fix-offer';

const COORDINATES_LABEL = 'Or paste its coordinates';
const COORDINATES_HINT = 'Give latitude, then longitude, such as 52.0786, -1.0169.';

/** Asked in place of a blank plan, which would put assets wherever the device happens to be. */
export function WhereQuestion({ onAnswer }: { onAnswer?: (centre: LatLng) => void }) {
  const isAdmin = mayManage(useCircuit().actor);
  const submit = useSubmit();
  const outlineFile = useOutlineFile();
  const [typed, setTyped] = useState('');
  const [unreadable, setUnreadable] = useState(false);

  const answer = useTask(async (position: LatLng) => {
    const centre = roundPosition(position);
    if (isAdmin) await submit('circuit.update', { centre });
    onAnswer?.(centre);
  });
  const here = useFixOffer({ onFix: answer.run, otherwise: 'Paste the coordinates instead.' });

  function answerWithTyped(): void {
    const position = readCoordinates(typed);
    setUnreadable(!position);
    if (position) void answer.run(position);
  }

  return (
    <Panel title="Where is the circuit?">
      <AppText variant="caption" tone="soft">
        {isAdmin ? 'Say once, and the map opens there for everyone.' : 'The map needs somewhere to open.'}
      </AppText>
      <AppButton
        kind="secondary"
        icon={LocateFixed}
        label="I am there now"
        busy={here.locating}
        onPress={here.ask}
      />
      {here.notice}
      <FieldFrame label={COORDINATES_LABEL} error={unreadable ? COORDINATES_HINT : undefined}>
        <View className="flex-row gap-2">
          <TextBox
            aria-label={COORDINATES_LABEL}
            placeholder="52.0786, -1.0169"
            keyboardType="numbers-and-punctuation"
            autoCorrect={false}
            invalid={unreadable}
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={answerWithTyped}
            style={{ flex: 1, minWidth: 0 }}
          />
          <AppButton kind="secondary" label="Go" onPress={answerWithTyped} />
        </View>
      </FieldFrame>
      {isAdmin && (
        <AppButton
          kind="text"
          icon={FileUp}
          label="Load an outline file"
          busy={outlineFile.busy}
          onPress={outlineFile.load}
        />
      )}
      {outlineFile.problem ? <Notice tone="failed" message={outlineFile.problem} /> : null}
    </Panel>
  );
}
