import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useSession } from '../../data/session/store';
import type { ScreenProps } from '../../navigation/place';
import { takeHomecoming } from '../../platform/provider-trip';
import type { Homecoming } from '../../platform/provider-trip-types';
import { Doorway } from '../../ui/screen';
import { Loading } from '../../ui/states';
import { CodeStep } from './code-step';
import { EnrolmentStep } from './enrolment-step';
import { FirstStep } from './first-step';
import type { Prefill } from './places';
import { finishWithProvider, startOver, useHalfWay } from './sign-in';

export function SignInScreen({ params }: ScreenProps<Prefill>): ReactNode {
  const halfWay = useHalfWay();
  if (useReturnFromProvider()) {
    return (
      <Doorway title="Signing in">
        <Loading />
      </Doorway>
    );
  }
  if (!halfWay) return <FirstStep prefill={params} />;
  return halfWay.enrolled ? <CodeStep {...halfWay} /> : <EnrolmentStep {...halfWay} />;
}

/** Finishes a sign-in that took the page away to a provider, and says whether it is still doing so. */
function useReturnFromProvider(): boolean {
  const [homecoming] = useState(() => takeHomecoming('signIn'));
  const { mutate, isIdle, isPending } = useMutation({
    mutationFn: (given: Homecoming) => finishWithProvider(useSession.getState().server, given),
    onError: ({ message }) => startOver(message),
  });
  useEffect(() => homecoming && mutate(homecoming), [homecoming, mutate]);
  return homecoming !== undefined && (isIdle || isPending);
}
