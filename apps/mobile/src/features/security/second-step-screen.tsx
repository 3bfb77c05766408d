import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactNode } from 'react';
import { mfaEndpoints } from '@desk/core/api/mfa';
import { mfaLimits, type Enrolment, type SecondStep } from '@desk/core/model/mfa';
import { call } from '../../data/call';
import { change, useAction } from '../../data/change';
import { useEndpoint } from '../../data/queries';
import { useViewer } from '../../data/session/store';
import { useLeaveGuard } from '../../navigation/use-leave-guard';
import { Button } from '../../ui/button';
import { formatDay } from '../../ui/format';
import { Group, Row } from '../../ui/row';
import { Body, Screen } from '../../ui/screen';
import { Loaded } from '../../ui/states';
import { Text } from '../../ui/text';
import { EnrolmentForm, RecoveryCodes } from '../sign-in';
import { CodeSheet, type GuardedChange } from './code-sheet';

const topics = ['mfa'];
const leaveCodes = {
  title: 'Leave without saving the codes?',
  message: 'They are not shown again, and without them a lost phone locks you out.',
  yes: 'Leave',
  no: 'Stay',
  danger: true,
};

export default function SecondStepScreen(): ReactNode {
  const state = useEndpoint(mfaEndpoints.getSecondStep, {}, { topics });
  const [offer, setOffer] = useState<Enrolment>();
  const [codes, setCodes] = useState<string[]>();
  const begin = async (code?: string): Promise<void> =>
    setOffer(await call(mfaEndpoints.beginEnrolment, { body: { code } }));
  const setUp = useAction(() => begin());
  useLeaveGuard({ dirty: codes !== undefined, busy: false }, leaveCodes);

  async function finish(enrolment: string, code: string): Promise<void> {
    setCodes(
      (await change(mfaEndpoints.finishEnrolment, { body: { enrolment, code } }, { topics })).recoveryCodes,
    );
    setOffer(undefined);
  }

  function content(step: SecondStep): ReactNode {
    if (codes) return <RecoveryCodes codes={codes} onSaved={() => setCodes(undefined)} />;
    if (offer) {
      return (
        <>
          <EnrolmentForm offer={offer} onConfirm={finish} />
          <Button label="Cancel" onPress={() => setOffer(undefined)} />
        </>
      );
    }
    if (step.enrolledAt)
      return <Enrolled {...step} enrolledAt={step.enrolledAt} onReplace={begin} onCodes={setCodes} />;
    return (
      <>
        <Text color="muted">
          With a second step, your password alone is not enough: each sign-in also takes a code from an
          authenticator app. Setting it up signs your other devices out.
        </Text>
        <Button
          label="Set up an authenticator"
          look="primary"
          busy={setUp.busy}
          onPress={() => setUp.run()}
        />
      </>
    );
  }

  return (
    <Screen title="Second step">
      <Loaded query={state}>{(step) => <Body width="form">{content(step)}</Body>}</Loaded>
    </Screen>
  );
}

interface EnrolledProps extends SecondStep {
  enrolledAt: string;
  onReplace: (code: string) => Promise<void>;
  onCodes: (codes: string[]) => void;
}

function Enrolled({ enrolledAt, recoveryCodesLeft, onReplace, onCodes }: EnrolledProps): ReactNode {
  const { mfaRequired } = useViewer().workspace;
  const [asked, setAsked] = useState<GuardedChange>();
  const offering = (guarded: GuardedChange): { title: string; onPress: () => void } => ({
    title: guarded.title,
    onPress: () => setAsked(guarded),
  });
  return (
    <>
      <Group>
        <Row
          icon={ShieldCheck}
          color="accent"
          title="Your second step is on"
          detail={`Set up on ${formatDay(enrolledAt)}${mfaRequired ? '. This workspace requires it' : ''}`}
        />
      </Group>
      <Group>
        <Row
          leads
          icon={KeyRound}
          detail={`${recoveryCodesLeft} of ${mfaLimits.recoveryCodes} left`}
          {...offering({
            title: 'Get new recovery codes',
            consequence: 'The old ones stop working.',
            make: async (code) =>
              onCodes(
                (await change(mfaEndpoints.renewRecoveryCodes, { body: { code } }, { topics })).recoveryCodes,
              ),
          })}
        />
        <Row
          leads
          icon={Smartphone}
          {...offering({
            title: 'Replace the authenticator',
            consequence:
              'Once the new one works, the old one and its recovery codes stop, and your other devices are signed out.',
            make: onReplace,
          })}
        />
        {!mfaRequired && (
          <Row
            icon={ShieldOff}
            color="danger"
            {...offering({
              title: 'Turn the second step off',
              consequence: 'Your password or provider alone will sign you in.',
              make: (code) =>
                change(
                  mfaEndpoints.turnOffSecondStep,
                  { body: { code } },
                  { topics, done: 'Second step turned off' },
                ),
            })}
          />
        )}
      </Group>
      {asked && <CodeSheet {...asked} onClose={() => setAsked(undefined)} />}
    </>
  );
}
