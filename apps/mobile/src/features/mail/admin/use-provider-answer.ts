import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { mailboxEndpoints } from '@desk/core/api/mailbox';
import { change } from '../../../data/change';
import type { Params } from '../../../navigation/place';
import { mailboxTopics } from './queries';

interface Progress {
  busy?: boolean;
  problem?: string;
}

/** Finishes connecting when Google or Microsoft has sent the browser back to this page. */
export function useProviderAnswer(): Progress {
  const params = useRoute().params as Params;
  const navigation = useNavigation<{ replaceParams(params: Params): void }>();
  const [progress, setProgress] = useState<Progress>({});
  const { id, state, code, error } = params;
  useEffect(() => {
    if (!state) return;
    // The code is good for one try, so a reload must not find it in the address.
    navigation.replaceParams({ id });
    // Anyone can write a link to this page, so of the provider's words only its short code is shown.
    if (!code)
      return setProgress({ problem: `The provider gave no access (${/^\w{0,40}/.exec(error ?? '')?.[0]}).` });
    setProgress({ busy: true });
    change(
      mailboxEndpoints.finishAuthorizingMailbox,
      { body: { code, state } },
      { ...mailboxTopics, done: 'Mailbox connected' },
    ).then(
      () => setProgress({}),
      ({ message }: Error) => setProgress({ problem: message }),
    );
  }, [navigation, id, state, code, error]);
  return progress;
}
