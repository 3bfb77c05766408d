import { useState, type ReactNode } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useColors } from './tokens';

export interface PullProps extends Omit<RefreshControlProps, 'refreshing' | 'onRefresh'> {
  refresh: () => Promise<unknown>;
  /** Only there so that a scroll view accepts this as its refresh control. */
  refreshing: false;
}

export function PullToRefresh({ refresh, ...rest }: PullProps): ReactNode {
  const { accent, raised } = useColors();
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = (): void => {
    setRefreshing(true);
    void refresh().finally(() => setRefreshing(false));
  };
  return (
    <RefreshControl
      {...rest}
      {...{ refreshing, onRefresh }}
      tintColor={accent}
      colors={[accent]}
      progressBackgroundColor={raised}
    />
  );
}
