import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { guardUnloading } from '../platform/unloading';
import { confirm, type Question } from '../ui/confirm';

const discardChanges: Question = {
  title: 'Discard changes?',
  message: 'What you typed here has not been saved.',
  yes: 'Discard',
  no: 'Keep editing',
  danger: true,
};

/** Asks before a form is left with something typed. A form that leaves by saving is busy, and is let go. */
export function useLeaveGuard(
  { dirty, busy, onDiscard }: { dirty: boolean; busy: boolean; onDiscard?: () => void },
  question: Question = discardChanges,
): void {
  const navigation = useNavigation();
  // A form that has something to discard keeps a draft, which outlives the page.
  const wouldBeLost = dirty && !busy && !onDiscard;
  useEffect(() => (wouldBeLost ? guardUnloading() : undefined), [wouldBeLost]);
  usePreventRemove(dirty && !busy, ({ data }) => {
    void confirm(question).then((leave) => {
      if (!leave) return;
      onDiscard?.();
      navigation.dispatch(data.action);
    });
  });
}

/** The same question, for a form that closes without leaving its screen. */
export async function mayLeave({ dirty }: { dirty: boolean }): Promise<boolean> {
  return !dirty || confirm(discardChanges);
}
