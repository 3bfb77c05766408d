import type { ReactNode } from 'react';
import { create } from 'zustand';
import { Button } from './button';
import { Stack } from './layout';
import { Sheet } from './sheet';
import { Text } from './text';

export interface Question {
  title: string;
  message: string;
  /** The label of the button that goes ahead. */
  yes: string;
  no?: string;
  danger?: boolean;
}

const useAsked = create<{ asked?: Question & { answer: (yes: boolean) => void } }>(() => ({}));

/** Asks before something that cannot be undone. iOS shows one sheet at a time, so close any other first. */
export function confirm(question: Question): Promise<boolean> {
  useAsked.getState().asked?.answer(false);
  return new Promise((resolve) => {
    const answer = (yes: boolean): void => {
      useAsked.setState({ asked: undefined });
      resolve(yes);
    };
    useAsked.setState({ asked: { ...question, answer } });
  });
}

export function Confirmations(): ReactNode {
  const { asked } = useAsked();
  if (!asked) return null;
  return (
    <Sheet title={asked.title} onClose={() => asked.answer(false)}>
      <Text color="muted">{asked.message}</Text>
      <Stack gap="s">
        <Button
          label={asked.yes}
          look={asked.danger ? 'danger' : 'primary'}
          onPress={() => asked.answer(true)}
        />
        <Button label={asked.no ?? 'Cancel'} onPress={() => asked.answer(false)} />
      </Stack>
    </Sheet>
  );
}
