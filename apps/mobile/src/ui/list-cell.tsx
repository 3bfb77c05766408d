import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

/** A row's size is reported late, and FlashList throws if that row has gone from the list by then. */
export function ListCell({ onLayout, ...rest }: ViewProps): ReactNode {
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => void (report.current = undefined);
  }, [onLayout]);
  return <View {...rest} onLayout={(event) => report.current?.(event)} />;
}
