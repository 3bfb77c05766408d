import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { mfaEndpoints } from '@desk/core/api/mfa';
import type { Grant } from '@desk/core/model/session';
import { useAction } from '../../data/change';
import { Button } from '../../ui/button';
import { Doorway } from '../../ui/screen';
import { Loaded } from '../../ui/states';
import { EnrolmentForm } from './enrolment-form';
import { RecoveryCodes } from './recovery-codes';
import { ask, proceed, startOver, type HalfWay } from './sign-in';

/** For a member without an authenticator, in a workspace that requires one. */
export function EnrolmentStep({ server, challenge }: HalfWay): ReactNode {
  // Not a query: that would be fetched again, with a new key, on coming back from the authenticator app.
  const {
    mutate: askForKey,
    data,
    error,
  } = useMutation({
    mutationFn: () => ask(server, mfaEndpoints.enrolWhileSigningIn, { body: { challenge } }),
  });
  useEffect(() => askForKey(), [askForKey]);
  const [passed, setPassed] = useState<{ grant: Grant; codes: string[] }>();
  const enter = useAction((grant: Grant) => proceed(server, grant));

  async function confirm(enrolment: string, code: string): Promise<void> {
    const body = { challenge, enrolment, code };
    const { recoveryCodes: codes = [], ...grant } = await ask(server, mfaEndpoints.passSecondStep, { body });
    setPassed({ grant, codes });
  }

  if (passed) {
    return (
      <Doorway title="Save your recovery codes">
        <RecoveryCodes codes={passed.codes} onSaved={() => enter.run(passed.grant)} />
      </Doorway>
    );
  }
  return (
    <Doorway title="Set up your second step" intro="This workspace asks for a code at each sign-in.">
      <Loaded query={{ data, error, refetch: async () => askForKey() }}>
        {(offer) => <EnrolmentForm offer={offer} onConfirm={confirm} />}
      </Loaded>
      <Button look="quiet" label="Back to sign-in" onPress={() => startOver()} />
    </Doorway>
  );
}
