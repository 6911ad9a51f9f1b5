import { create } from 'zustand';

interface Question {
  title: string;
  message?: string;
  /** Names the deed: "Delete", never "OK". */
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

export const useConfirmation = create<{ asked: (Question & { answer: (yes: boolean) => void }) | null }>(
  () => ({
    asked: null,
  }),
);

/** Resolves to true only when the user confirms. */
export function askToConfirm(question: Question): Promise<boolean> {
  useConfirmation.getState().asked?.answer(false);
  return new Promise((resolve) => {
    const answer = (yes: boolean): void => {
      useConfirmation.setState({ asked: null });
      resolve(yes);
    };
    useConfirmation.setState({ asked: { ...question, answer } });
  });
}
