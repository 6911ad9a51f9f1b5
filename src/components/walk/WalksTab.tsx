import { compareText, mayInspect, type Walk } from '@racetrack/domain';
import { router } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import { useMemo } from 'react';
import { AppButton, BlankState, PageBody } from '@/components/ui';
import { CardList } from '@/components/ui/CardList';
import { useCircuit } from '@/hooks/use-circuit';
import { useRecords } from '@/hooks/use-records';
import { useSubmit } from '@/hooks/use-submit';
import { useTask } from '@/hooks/use-task';
import { WalkRow } from './WalkRow';

const draftsThenLatest = (a: Walk, b: Walk): number =>
  Number(b.status === 'draft') - Number(a.status === 'draft') || compareText(b.startedAt, a.startedAt);

export function WalksTab() {
  const { actor, paths } = useCircuit();
  const submit = useSubmit();
  const unordered = useRecords('walk');
  const walks = useMemo(() => [...unordered].sort(draftsThenLatest), [unordered]);
  const myDraft = walks.find(({ status, inspectorId }) => status === 'draft' && inspectorId === actor.userId);
  const start = useTask(async () => router.push(paths.walk((await submit('walk.start', {})).id)));

  const footer = mayInspect(actor) && (
    <>
      <AppButton
        grow
        kind={myDraft ? 'secondary' : 'primary'}
        label="Start walk"
        onPress={start.run}
        busy={start.busy}
      />
      {myDraft && (
        <AppButton grow label="Continue walk" onPress={() => router.push(paths.walk(myDraft.id))} />
      )}
    </>
  );
  const message = mayInspect(actor)
    ? 'A walk records your route, a checklist for each sector and what you find. It works with no signal.'
    : 'Walks show here once an inspector publishes them.';

  return (
    <PageBody scroll={false} footer={footer}>
      <CardList
        items={walks}
        renderRow={(walk) => <WalkRow walk={walk} />}
        empty={<BlankState icon={Footprints} title="No walks yet" message={message} />}
      />
    </PageBody>
  );
}
