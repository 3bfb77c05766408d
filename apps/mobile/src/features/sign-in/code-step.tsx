import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { codeSchema, mfaEndpoints } from '@desk/core/api/mfa';
import { mfaLimits, mfaRefusals } from '@desk/core/model/mfa';
import { isRefusal } from '@desk/core/model/refusal';
import { second } from '@desk/core/model/time';
import { Button } from '../../ui/button';
import { Inline } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Doorway } from '../../ui/screen';
import { useForm } from '../../ui/use-form';
import { CodeField } from './code-field';
import { ask, proceed, startOver, type HalfWay } from './sign-in';

export function CodeStep({ server, challenge }: HalfWay): ReactNode {
  const [recovering, setRecovering] = useState(false);
  const resend = useMutation({
    mutationFn: () => ask(server, mfaEndpoints.mailCode, { body: { challenge } }),
  });
  const form = useForm({
    schema: codeSchema,
    initial: { code: '' },
    async onSubmit({ code }) {
      if (resend.isError) resend.reset();
      await proceed(server, await ask(server, mfaEndpoints.passSecondStep, { body: { challenge, code } }));
    },
  });
  const failure = resend.error ?? form.error;
  const secondsLeft = useLockCountdown(failure);
  const locked = secondsLeft > 0;
  const problem = isRefusal(failure, mfaRefusals.locked)
    ? undefined
    : (resend.error?.message ?? form.problem);

  return (
    <Doorway
      title="Enter your code"
      intro={
        recovering
          ? 'Use one of the recovery codes that you saved. Each works once.'
          : `Open your authenticator app, and enter its ${mfaLimits.digits}-digit code.`
      }
    >
      <CodeField
        key={String(recovering)}
        autoFocus
        takes={recovering ? 'recovery code' : 'code'}
        onSubmit={form.submit}
        {...form.field('code')}
      />
      <Notice message={resend.data && `A code is on its way to ${resend.data.sentTo}`} />
      <Notice tone="error" message={locked ? mfaRefusals.locked.message : problem} />
      <Button
        label={
          locked
            ? `Verify in ${Math.floor(secondsLeft / 60)}:${String(secondsLeft % 60).padStart(2, '0')}`
            : 'Verify'
        }
        look="primary"
        disabled={locked}
        busy={form.busy}
        onPress={form.submit}
      />
      <Inline wrap gap="xs" style={{ justifyContent: 'center' }}>
        <Button
          look="quiet"
          label="Resend by email"
          disabled={locked}
          busy={resend.isPending}
          onPress={() => resend.mutate()}
        />
        <Button
          look="quiet"
          label={recovering ? 'Use the authenticator' : 'Use a recovery code'}
          onPress={() => {
            form.field('code').onChange('');
            setRecovering(!recovering);
          }}
        />
        <Button look="quiet" label="Back to sign-in" onPress={() => startOver()} />
      </Inline>
    </Doorway>
  );
}

/** The seconds until the lock that `failure` reports is over; 0 for any other failure. */
function useLockCountdown(failure: unknown): number {
  const [secondsLeft, setSecondsLeft] = useState(0);
  useEffect(() => {
    const seconds = isRefusal(failure, mfaRefusals.locked) ? Number(failure.body.details?.secondsLeft) : 0;
    const endsAt = Date.now() + seconds * second;
    const tick = (): void => setSecondsLeft(Math.max(0, Math.ceil((endsAt - Date.now()) / second)));
    tick();
    const timer = seconds > 0 ? setInterval(tick, second) : undefined;
    return () => clearInterval(timer);
  }, [failure]);
  return secondsLeft;
}
