import { lazy, Suspense, type ReactNode } from 'react';
import { useQueue } from '../list/queue';
import { useAsking } from './asking';
import { BulkBar } from './bulk-bar';

const BulkSheet = lazy(() => import('./bulk-sheet'));
const BulkReport = lazy(() => import('./bulk-report'));

/** Under the list: what can be done with the selection, and what came of it. */
export function Bulk(): ReactNode {
  const selecting = useQueue((queue) => queue.selecting);
  const { question, report } = useAsking();
  return (
    <>
      <Suspense>{report && <BulkReport report={report} />}</Suspense>
      {selecting && <BulkBar />}
      <Suspense>{question && <BulkSheet {...question} />}</Suspense>
    </>
  );
}
