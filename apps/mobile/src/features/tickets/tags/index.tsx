import { lazy, Suspense, type ComponentProps, type ReactNode } from 'react';

const Tags = lazy(() => import('./tag-sheet'));

export function TagSheet(props: ComponentProps<typeof Tags>): ReactNode {
  return (
    <Suspense>
      <Tags {...props} />
    </Suspense>
  );
}
