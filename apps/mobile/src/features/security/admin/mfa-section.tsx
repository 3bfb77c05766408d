import type { ReactNode } from 'react';
import { mfaEndpoints } from '@desk/core/api/mfa';
import type { Member } from '@desk/core/model/member';
import type { MfaPolicy } from '@desk/core/model/mfa';
import { change, useAction } from '../../../data/change';
import { useMembers } from '../../../data/members';
import { useEndpoint } from '../../../data/queries';
import { useViewer } from '../../../data/session/store';
import { Button } from '../../../ui/button';
import { confirm } from '../../../ui/confirm';
import { Avatar } from '../../../ui/marks';
import { Group, Row } from '../../../ui/row';
import { Body } from '../../../ui/screen';
import { Loaded } from '../../../ui/states';
import { Toggle } from '../../../ui/toggle';

const topics = ['mfa', 'workspace'];

export default function MfaSection(): ReactNode {
  const policy = useEndpoint(mfaEndpoints.getMfaPolicy, {}, { topics });
  const { uid: own } = useViewer().member;
  const members = useMembers().filter(({ removed, sample }) => !removed && !sample);
  const reset = useAction(resetSecondStep);
  const save = useAction(async (body: Partial<MfaPolicy>) => {
    if (body.mfaRequired && !(await confirmRequiring(policy.data?.enrolledUids.includes(own)))) return;
    await change(mfaEndpoints.saveMfaPolicy, { body }, { topics, done: 'Saved' });
  });
  return (
    <Loaded query={policy}>
      {({ mfaRequired, mailedCodes, canSendMail, enrolledUids }) => (
        <Body width="form">
          <Group title="Policy">
            <Toggle
              label="Require a second step"
              detail="For everyone, after a password and after a provider"
              value={mfaRequired}
              disabled={save.busy}
              onChange={(on) => save.run({ mfaRequired: on })}
            />
            <Toggle
              label="Allow codes by email"
              detail={
                canSendMail
                  ? 'Never after a provider sign-in or a password reset'
                  : 'None can be sent until outgoing mail is set up'
              }
              value={mailedCodes}
              disabled={save.busy}
              onChange={(on) => save.run({ mailedCodes: on })}
            />
          </Group>
          <Group title={`Members with an authenticator: ${enrolledUids.length} of ${members.length}`}>
            {members.map((member) => {
              const enrolled = enrolledUids.includes(member.uid);
              return (
                <Row
                  key={member.uid}
                  leading={<Avatar ours name={member.displayName} />}
                  title={member.displayName}
                  detail={
                    enrolled
                      ? 'Has an authenticator'
                      : mfaRequired
                        ? 'Sets one up at the next sign-in'
                        : 'Has none'
                  }
                  trailing={
                    enrolled &&
                    member.uid !== own && (
                      <Button
                        look="quiet"
                        label="Reset"
                        aria-label={`Reset ${member.displayName}`}
                        onPress={() => reset.run(member)}
                      />
                    )
                  }
                />
              );
            })}
          </Group>
        </Body>
      )}
    </Loaded>
  );
}

function confirmRequiring(isEnrolled: boolean | undefined): Promise<boolean> {
  return confirm({
    title: 'Require a second step?',
    message: `Members without an authenticator${isEnrolled ? '' : ', you among them,'} are signed out now, and set one up when they sign in again. Their drafts and unsent replies are kept.`,
    yes: 'Require it',
  });
}

async function resetSecondStep({ uid, displayName }: Member): Promise<void> {
  const agreed = await confirm({
    title: `Reset ${displayName}'s second step?`,
    message:
      'Their authenticator and recovery codes stop working, and their devices are signed out. Make sure that it is really them who asked.',
    yes: 'Reset',
    danger: true,
  });
  if (agreed)
    await change(
      mfaEndpoints.resetSecondStep,
      { params: { id: uid } },
      { topics, done: 'Second step reset' },
    );
}
