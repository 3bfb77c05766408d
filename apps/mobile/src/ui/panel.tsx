import { useState, type ReactNode } from 'react';
import { Stack } from './layout';

/** The form under one of several tabs. Once shown, it keeps what was typed while another tab is chosen. */
export function Panel({ shown, children }: { shown: boolean; children: ReactNode }): ReactNode {
  const [wasShown, setWasShown] = useState(shown);
  if (shown && !wasShown) setWasShown(true);
  return (
    wasShown && (
      <Stack gap="l" style={!shown && { display: 'none' }}>
        {children}
      </Stack>
    )
  );
}
