import type { ReactNode } from 'react';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/text';

export function Part({
  title,
  intro,
  children,
}: {
  title: string;
  intro: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Stack gap="m">
      <Stack gap="xs">
        <Text size="title" heading={2}>
          {title}
        </Text>
        <Text color="muted">{intro}</Text>
      </Stack>
      {children}
    </Stack>
  );
}
