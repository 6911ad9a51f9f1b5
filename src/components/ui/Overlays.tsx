import { ConfirmationDialog } from './ConfirmationDialog';
import { createLayerStack } from './layer-stack';
import { ToastBar } from './ToastBar';

const useIsUppermost = createLayerStack();

/** Toasts and confirmations. The root and every modal hold one, and only the uppermost draws. */
export function Overlays({ root }: { root?: boolean }) {
  const isUppermost = useIsUppermost(root);
  if (!isUppermost) return null;
  return (
    <>
      <ToastBar />
      <ConfirmationDialog />
    </>
  );
}
