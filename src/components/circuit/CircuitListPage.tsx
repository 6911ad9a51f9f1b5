import type { Circuit } from '@racetrack/domain';
import { router } from 'expo-router';
import CircleUser from 'lucide-react-native/icons/circle-user';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Flag from 'lucide-react-native/icons/flag';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { PasskeyOffer } from '@/components/passkey/PasskeyOffer';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { AppButton, BlankState, BusyState, GlyphButton, Page } from '@/components/ui';
import { useBackend } from '@/hooks/use-backend';
import { useCircuitList } from '@/hooks/use-circuit-list';
import { useSession } from '@/hooks/use-session';
import { useTask } from '@/hooks/use-task';
import { circuitPaths } from '@/utils/paths';
import { CircuitRow } from './CircuitRow';

function SampleButton({ kind }: { kind: 'secondary' | 'text' }) {
  const backend = useBackend();
  const { refresh } = useCircuitList();
  const open = useTask(async () => {
    const { id } = await backend.request<Circuit>({ method: 'POST', path: '/circuits/sample' });
    await refresh();
    router.push(circuitPaths(id).home());
  });
  return <AppButton kind={kind} label="Try a sample circuit" onPress={open.run} busy={open.busy} />;
}

export function CircuitListPage() {
  const { user } = useSession();
  const { circuits, status, refresh } = useCircuitList();
  const create = { icon: Plus, label: 'Create circuit', onPress: () => router.push('/circuit/new') };

  function content() {
    if (circuits.length > 0) {
      return (
        <View className="gap-2">
          {circuits.map((circuit) => (
            <CircuitRow key={circuit.id} circuit={circuit} />
          ))}
          {!circuits.some(({ isSample }) => isSample) && <SampleButton kind="text" />}
        </View>
      );
    }
    if (status === 'loading') return <BusyState label="Loading your circuits" />;
    if (status === 'failed') {
      return (
        <BlankState icon={CloudOff} title="Your circuits did not load" message="Check your connection.">
          <AppButton kind="secondary" label="Try again" onPress={refresh} />
        </BlankState>
      );
    }
    return (
      <BlankState
        icon={Flag}
        title="No circuits yet"
        message="Create your own, or ask a circuit's Admin to invite this address."
      >
        <AppButton {...create} />
        <SampleButton kind="secondary" />
      </BlankState>
    );
  }

  return (
    <Page
      title="Circuits"
      subtitle={user?.name || user?.email}
      right={
        <>
          <SyncBadge />
          <GlyphButton icon={CircleUser} label="Account" onPress={() => router.push('/account')} />
        </>
      }
      footer={circuits.length > 0 && <AppButton grow kind="secondary" {...create} />}
    >
      {content()}
      <PasskeyOffer />
    </Page>
  );
}
