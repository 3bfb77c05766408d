import BellRing from 'lucide-react-native/icons/bell-ring';
import { useRef, useState, type ReactNode } from 'react';
import type { DeliveryStep } from '@desk/core/model/push';
import { useOffline } from '../../data/connection';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { useDelivery } from './queries';
import { runTestAlert, type TestRun } from './run-test-alert';
import { Steps } from './steps';

export function TestAlert(): ReactNode {
  const [run, setRun] = useState<TestRun>();
  // A run goes on after its sheet is closed, and must not open it again.
  const watched = useRef<object>(undefined);

  function start(): void {
    const mark = (watched.current = {});
    void runTestAlert((latest) => watched.current === mark && setRun(latest));
  }
  function close(): void {
    watched.current = undefined;
    setRun(undefined);
  }

  return (
    <>
      <Button label="Send test alert" icon={BellRing} disabled={useOffline()} onPress={start} />
      {run && <TestSheet run={run} onClose={close} />}
    </>
  );
}

function TestSheet({ run, onClose }: { run: TestRun; onClose: () => void }): ReactNode {
  const onServer = useDelivery(run.alertId).data?.steps ?? [];
  const steps: DeliveryStep[] = [...run.before, ...onServer, ...(run.arrival ? [run.arrival] : [])];
  // When nothing arrives because a push is still being retried, that push is the step to name.
  const late = run.arrival?.result === 'failed';
  const failed = steps.find(({ result }) => result === 'failed' || (late && result === 'waiting'));
  return (
    <Sheet title="Test alert" onClose={onClose}>
      {failed ? (
        <Notice tone="error" message={`Failed at this step: ${failed.name}`} />
      ) : (
        <Notice message={run.finished ? 'The test alert arrived' : 'Sending…'} />
      )}
      <Steps steps={steps} />
    </Sheet>
  );
}
