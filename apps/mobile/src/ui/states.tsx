import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { isRefusal, refusals } from '@desk/core/model/refusal';
import { Button } from './button';
import { Icon, type Glyph } from './icon';
import { Stack } from './layout';
import { Text } from './text';
import { useColors } from './tokens';

const centred = { flexGrow: 1, alignItems: 'center', justifyContent: 'center' } as const;

export interface EmptyProps {
  icon: Glyph;
  title: string;
  /** What to do next. */
  hint?: string;
  action?: { label: string; onPress: () => void } | false;
}

export function Empty({ icon, title, hint, action }: EmptyProps): ReactNode {
  return (
    <Stack gap="m" pad="xxl" style={centred}>
      <Icon of={icon} size={32} />
      <Stack gap="xs" style={{ maxWidth: 320 }}>
        <Text strong style={{ textAlign: 'center' }}>
          {title}
        </Text>
        {hint && (
          <Text size="small" color="muted" style={{ textAlign: 'center' }}>
            {hint}
          </Text>
        )}
      </Stack>
      {action && <Button look="primary" {...action} />}
    </Stack>
  );
}

export function Loading(): ReactNode {
  return (
    <Stack pad="xxl" style={centred}>
      <ActivityIndicator aria-label="Loading" color={useColors().muted} />
    </Stack>
  );
}

/** The part of a query's result that screens need in order to show its state. */
export interface Loadable<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch(this: void): Promise<unknown>;
}

/** Shows what there is at once. Only when there is nothing does it show loading, or why it failed. */
export function Loaded<Data>({
  query,
  children,
}: {
  query: Loadable<Data>;
  children: (data: Data) => ReactNode;
}): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return <Loading />;
  const title = query.error.message;
  return isRefusal(query.error, refusals.notFound) ? (
    <Empty
      icon={SearchX}
      title={title}
      hint="It may have been deleted. If you followed a link, check that it is whole."
    />
  ) : (
    <Empty
      icon={CloudOff}
      title={title}
      action={{ label: 'Try again', onPress: () => void query.refetch() }}
    />
  );
}
