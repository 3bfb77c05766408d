import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import type { DeliveryStep } from '@desk/core/model/push';
import { Icon, type Glyph } from '../../ui/icon';
import { Inline, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import type { Color } from '../../ui/tokens';

export const resultLooks: Record<DeliveryStep['result'], { of: Glyph; color: Color }> = {
  passed: { of: CircleCheck, color: 'resolved' },
  waiting: { of: Clock, color: 'muted' },
  stopped: { of: CircleMinus, color: 'muted' },
  failed: { of: CircleX, color: 'danger' },
};

export function Steps({ steps }: { steps: DeliveryStep[] }): ReactNode {
  return (
    <Stack role="list" gap="m">
      {steps.map(({ name, result, text }, index) => (
        <Inline key={index} role="listitem" gap="m" style={{ alignItems: 'flex-start' }}>
          <Icon {...(resultLooks[result] ?? resultLooks.stopped)} />
          <Stack grow>
            <Text size="small" strong>
              {name}
            </Text>
            <Text size="small" color={result === 'failed' ? 'danger' : 'muted'}>
              {text}
            </Text>
          </Stack>
        </Inline>
      ))}
    </Stack>
  );
}
