import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { providerEndpoints, type SignInSettings } from '@desk/core/api/providers';
import type { ProviderMethod, ProviderState } from '@desk/core/model/provider';
import { signInMethods, type SignInMethod } from '@desk/core/model/workspace';
import { allowedMethods, methodNames } from '@desk/core/rules/sign-in';
import { useAction } from '../../../data/change';
import { useEndpoint } from '../../../data/queries';
import { takeHomecoming } from '../../../platform/provider-trip';
import { Mark } from '../../../ui/marks';
import { Notice } from '../../../ui/notice';
import { Group, Row } from '../../../ui/row';
import { Body } from '../../../ui/screen';
import { Loaded } from '../../../ui/states';
import { Toggle } from '../../../ui/toggle';
import { ProviderForm } from './provider-form';
import { finishTest, topics, turnMethod } from './sign-in-changes';

export default function SignInSection(): ReactNode {
  const settings = useEndpoint(providerEndpoints.getSignInSettings, {}, { topics });
  const [editing, setEditing] = useState<ProviderMethod>();
  const { mutate: finish, ...test } = useMutation({ mutationFn: finishTest });
  useEffect(() => {
    const homecoming = takeHomecoming('test');
    if (homecoming) finish(homecoming);
  }, [finish]);

  return (
    <Loaded query={settings}>
      {(current) => {
        const edited = current.providers.find(({ method }) => method === editing);
        if (edited) return <ProviderForm state={edited} onClose={() => setEditing(undefined)} />;
        const toTurnOn = test.data && !allowedMethods(current).includes(test.data);
        return (
          <Body width="form">
            <Notice tone="error" message={test.error?.message} />
            <Notice
              message={
                test.data &&
                `${methodNames[test.data]} passed its test.${toTurnOn ? ' You can turn it on now.' : ''}`
              }
            />
            <Methods settings={current} />
            <Group title="Providers">
              {current.providers.map((state) => (
                <Row
                  key={state.method}
                  leads
                  title={methodNames[state.method]}
                  detail={statusOf(state)}
                  trailing={<Mark color="accent" label={state.live || state.draft ? 'Edit' : 'Set up'} />}
                  onPress={() => {
                    test.reset();
                    setEditing(state.method);
                  }}
                />
              ))}
            </Group>
          </Body>
        );
      }}
    </Loaded>
  );
}

function Methods({ settings }: { settings: SignInSettings }): ReactNode {
  const turn = useAction(({ method, on }: { method: SignInMethod; on: boolean }) =>
    turnMethod(settings, method, on),
  );
  return (
    <Group title="Members may sign in with">
      {signInMethods.map((method) => {
        const untested = settings.providers.some((state) => state.method === method && !state.live);
        return (
          <Toggle
            key={method}
            label={methodNames[method]}
            detail={untested ? 'Set it up below first' : undefined}
            value={allowedMethods(settings).includes(method)}
            disabled={untested || turn.busy}
            onChange={(on) => turn.run({ method, on })}
          />
        );
      })}
    </Group>
  );
}

function statusOf({ live, draft }: ProviderState): string {
  if (live && draft) return 'A change waits for its test. The old settings are in use';
  if (draft) return 'Saved, but has not passed its test';
  return live ? 'Passed its test' : 'Not set up';
}
