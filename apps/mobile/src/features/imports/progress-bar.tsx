import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Progress } from '@desk/core/model/import';
import { Inline, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { radius, space, useColors } from '../../ui/tokens';

export function ProgressBar({ step, share }: Progress): ReactNode {
  const colors = useColors();
  const percent = Math.floor(share * 100);
  const bar = { height: space.s, borderRadius: radius.round };
  return (
    <Stack gap="s">
      <Inline>
        <Text size="small" numberOfLines={1} style={{ flex: 1 }}>
          {step}
        </Text>
        <Text size="small" color="muted">
          {percent}%
        </Text>
      </Inline>
      <View
        role="progressbar"
        aria-label={step}
        aria-valuenow={percent}
        style={[bar, { backgroundColor: colors.pressed }]}
      >
        <View style={[bar, { width: `${Math.max(percent, 2)}%`, backgroundColor: colors.accent }]} />
      </View>
    </Stack>
  );
}
