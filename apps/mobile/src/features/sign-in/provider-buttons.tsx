import type { ReactNode } from 'react';
import type { ProviderMethod } from '@desk/core/model/provider';
import { Button } from '../../ui/button';
import { Divider, Inline, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';

const labels: Record<ProviderMethod, string> = {
  google: 'Continue with Google',
  microsoft: 'Continue with Microsoft',
  sso: 'Continue with single sign-on',
};

interface Props {
  methods: ProviderMethod[];
  /** No password form stands above them. */
  alone: boolean;
  busy: ProviderMethod | undefined;
  onChoose: (method: ProviderMethod) => void;
}

export function ProviderButtons({ methods, alone, busy, onChoose }: Props): ReactNode {
  if (methods.length === 0) return null;
  const rule = (
    <Stack grow>
      <Divider />
    </Stack>
  );
  return (
    <>
      {!alone && (
        <Inline gap="m">
          {rule}
          <Text size="small" color="muted">
            or
          </Text>
          {rule}
        </Inline>
      )}
      <Stack gap="s">
        {methods.map((method) => (
          <Button
            key={method}
            label={labels[method]}
            look={alone && methods.length === 1 ? 'primary' : 'secondary'}
            busy={busy === method}
            onPress={() => onChoose(method)}
          />
        ))}
      </Stack>
    </>
  );
}
