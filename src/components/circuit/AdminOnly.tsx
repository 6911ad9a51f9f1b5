import { mayManage } from '@racetrack/domain';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { BlankState, Page } from '@/components/ui';
import { useCircuit } from '@/hooks/use-circuit';

/** Stands in for a whole page that someone reached by a link, or whose role changed while it was open. */
export function AdminOnly({ title, children }: { title: string; children: ReactNode }) {
  const { circuit, actor, paths } = useCircuit();
  if (mayManage(actor)) return children;
  return (
    <Page title={title} subtitle={circuit.name} back={paths.home()}>
      <BlankState
        icon={Lock}
        title="For Admins only"
        message="Ask an Admin of this circuit to make the change."
      />
    </Page>
  );
}
