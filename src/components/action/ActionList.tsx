import { inWorkOrder, isOpenAction, mayInspect } from '@racetrack/domain';
import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { AppButton, BlankState, choicesFrom, PageBody, Segments } from '@/components/ui';
import { CardList } from '@/components/ui/CardList';
import { useCircuit } from '@/hooks/use-circuit';
import { useRecords } from '@/hooks/use-records';
import { ActionRow } from './ActionRow';

const SCOPES = choicesFrom({ mine: 'Mine', open: 'Open', all: 'All' });
const EMPTY = {
  mine: { title: 'Nothing for you to do', message: 'Actions show here once they are assigned to you.' },
  open: { title: 'No open actions', message: 'A high or critical finding creates one by itself.' },
  all: {
    title: 'No actions yet',
    message: 'Actions come from findings, incidents and grip surveys, or are created by hand.',
  },
};

export function ActionList() {
  const router = useRouter();
  const { actor, paths } = useCircuit();
  const actions = useRecords('action');
  const [scope, setScope] = useState<keyof typeof EMPTY>(actor.role === 'assignee' ? 'mine' : 'open');
  const lists = useMemo(() => {
    const all = inWorkOrder(actions);
    const open = all.filter(isOpenAction);
    return { all, open, mine: open.filter(({ assigneeId }) => assigneeId === actor.userId) };
  }, [actions, actor.userId]);

  return (
    <PageBody
      scroll={false}
      footer={
        mayInspect(actor) && (
          <AppButton grow icon={Plus} label="Create action" onPress={() => router.push(paths.newAction())} />
        )
      }
    >
      <View className="px-4 py-1">
        <Segments
          label="Actions to show"
          options={SCOPES.map((choice) => ({ ...choice, count: lists[choice.value].length }))}
          value={scope}
          onChange={setScope}
        />
      </View>
      <CardList
        key={scope}
        items={lists[scope]}
        renderRow={(action) => <ActionRow action={action} />}
        empty={<BlankState icon={SquareCheckBig} {...EMPTY[scope]} />}
      />
    </PageBody>
  );
}
