import type { DraftControls } from '@/hooks/use-form-draft';
import { Notice } from './Notice';

interface DraftNoticeProps {
  draft: DraftControls;
  form: { reset(): void };
}

/** A page keeps its draft when it is left, so it must say when values that were given up have come back. */
export function DraftNotice({ draft, form }: DraftNoticeProps) {
  function startAgain(): void {
    form.reset();
    draft.clear();
  }
  if (!draft.restored) return null;
  return (
    <Notice
      message="Your unsaved changes from earlier are back."
      action={{ label: 'Discard them', onPress: startAgain }}
    />
  );
}
