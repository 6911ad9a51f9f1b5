import { useEffect, useId } from 'react';
import { create } from 'zustand';
import { ConfirmationDialog } from './ConfirmationDialog';
import { ToastBar } from './ToastBar';

const useOpenLayers = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Toasts and confirmations. The root and every modal hold one, and only the uppermost draws. */
export function Overlays({ root }: { root?: boolean }) {
  const id = useId();
  useEffect(() => {
    if (root) return;
    useOpenLayers.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useOpenLayers.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id, root]);
  const isUppermost = useOpenLayers(({ ids }) => (root ? ids.length === 0 : ids.at(-1) === id));
  if (!isUppermost) return null;
  return (
    <>
      <ToastBar />
      <ConfirmationDialog />
    </>
  );
}
