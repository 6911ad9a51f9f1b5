import type { LngLat } from '@racetrack/domain';
import { useState } from 'react';
import { showToast } from '@/components/ui';
import { useCircuit } from '@/hooks/use-circuit';
import { useSubmit } from '@/hooks/use-submit';
import { DrawOutline } from './DrawOutline';
import { MoveStart } from './MoveStart';
import { OutlineOverview } from './OutlineOverview';

export function OutlinePage() {
  const { outline } = useCircuit().circuit;
  const submit = useSubmit();
  const [tool, setTool] = useState<'draw' | 'start' | null>(null);
  const close = (): void => setTool(null);

  async function store(next: LngLat[] | null, done: string): Promise<void> {
    await submit('circuit.update', { outline: next });
    showToast(done, { action: { label: 'Undo', onPress: () => submit('circuit.update', { outline }) } });
    close();
  }

  if (tool === 'draw')
    return <DrawOutline onSave={(drawn) => store(drawn, 'Outline saved')} onCancel={close} />;
  if (tool === 'start' && outline) {
    return (
      <MoveStart outline={outline} onSave={(moved) => store(moved, 'Start line moved')} onCancel={close} />
    );
  }
  return <OutlineOverview onTool={setTool} store={store} />;
}
