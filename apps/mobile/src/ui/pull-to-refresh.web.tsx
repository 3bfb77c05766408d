import { useRef, useState, type ReactNode, type TouchEvent } from 'react';
import { ActivityIndicator } from 'react-native';
import type { PullProps } from './pull-to-refresh';
import { target, useColors } from './tokens';

const pullToRelease = 2 * target;

/** React Native's control does nothing in a browser. The scroll view is this element's last child. */
export function PullToRefresh({ refresh, children }: PullProps): ReactNode {
  const { accent } = useColors();
  const start = useRef<number>(undefined);
  const [pulled, setPulled] = useState(0);
  const yOf = (event: TouchEvent): number => event.touches[0]?.clientY ?? 0;

  function release(): void {
    start.current = undefined;
    if (pulled < pullToRelease) setPulled(0);
    else void refresh().finally(() => setPulled(0));
  }

  return (
    <div
      style={{ display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 }}
      onTouchStart={(event) => {
        const scroller = event.currentTarget.lastElementChild;
        // React also passes up touches from a sheet that was opened from inside.
        const atTop = scroller?.scrollTop === 0 && scroller.contains(event.target as Node);
        start.current = atTop ? yOf(event) : undefined;
      }}
      onTouchMove={(event) =>
        start.current !== undefined &&
        setPulled(Math.max(0, Math.min(yOf(event) - start.current, pullToRelease)))
      }
      onTouchEnd={release}
      onTouchCancel={release}
    >
      {pulled > 0 && (
        <ActivityIndicator
          aria-label="Refreshing"
          color={accent}
          style={{ height: pulled / 2, opacity: pulled / pullToRelease }}
        />
      )}
      {children}
    </div>
  );
}
