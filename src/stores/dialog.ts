import { create } from 'zustand';
import type { ButtonVariant } from '../components/Button';

interface Wording {
  title: string;
  message?: string;
  /** A bulleted list under the message. */
  points?: readonly string[];
  cancelLabel?: string;
}

interface Choice {
  label: string;
  variant?: ButtonVariant;
}

interface Question extends Wording {
  choices: readonly Choice[];
  /** Takes the index of the choice, or nothing to cancel. */
  answer: (index?: number) => void;
}

export const useDialog = create<{ question: Question | null }>(() => ({
  question: null,
}));

export const cancelDialog = () => useDialog.getState().question?.answer();

/** Resolves to the chosen value, or to null when the user backs out. */
export function choose<const Value>(
  question: Wording & { choices: readonly (Choice & { value: Value })[] },
): Promise<Value | null> {
  cancelDialog();
  return new Promise(resolve => {
    const answer = (index = -1) => {
      useDialog.setState({ question: null });
      resolve(question.choices[index]?.value ?? null);
    };
    useDialog.setState({ question: { ...question, answer } });
  });
}

export async function confirm({
  confirmLabel,
  destructive,
  ...wording
}: Wording & { confirmLabel: string; destructive?: boolean }) {
  const variant = destructive ? 'danger' : 'primary';
  const answer = await choose({
    ...wording,
    choices: [{ value: true, label: confirmLabel, variant }],
  });
  return answer !== null;
}
