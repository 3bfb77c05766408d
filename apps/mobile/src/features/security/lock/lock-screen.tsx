import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useAction } from '../../../data/change';
import { signInAfresh } from '../../../data/session/tokens';
import { Topmost } from '../../../platform/owner-check';
import { Button } from '../../../ui/button';
import { Stack } from '../../../ui/layout';
import { Logo } from '../../../ui/logo';
import { Text } from '../../../ui/text';
import { useColors } from '../../../ui/tokens';
import { unlock, useLock } from './lock';

/** Covers the app, which stays as it was underneath, so nothing that was typed is lost. */
export function LockScreen(): ReactNode {
  const { on, locked, away } = useLock();
  const { page } = useColors();
  const ask = useAction(unlock);
  const leave = useAction(signInAfresh);
  const onLocked = useEffectEvent(() => {
    Keyboard.dismiss();
    ask.run();
  });
  useEffect(() => void (locked && onLocked()), [locked]);

  if (!on || !(locked || away)) return null;
  return (
    <Topmost>
      <Stack
        gap="l"
        pad="xl"
        testID="lock-cover"
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: page, alignItems: 'center', justifyContent: 'center' },
        ]}
      >
        <Logo size={56} />
        {locked && (
          <>
            <Text size="title" heading={1}>
              The desk is locked
            </Text>
            <Button label="Unlock" look="primary" busy={ask.busy} onPress={() => ask.run()} />
            <Button
              label="Sign in again instead"
              look="quiet"
              busy={leave.busy}
              onPress={() => leave.run()}
            />
          </>
        )}
      </Stack>
    </Topmost>
  );
}
