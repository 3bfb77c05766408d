import Merge from 'lucide-react-native/icons/merge';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { Button } from '../../../ui/button';
import { Notice } from '../../../ui/notice';
import { useDescribeChanges } from '../describe-changes';
import { describeCrossing } from './crossing';
import type { Drafting } from './use-message-draft';

/** What has happened to the ticket since the draft was begun. */
export function NewsNotice({ draft: { begunOn, crossing, acknowledge } }: { draft: Drafting }): ReactNode {
  const seenIt = <Button look="quiet" label="Seen it" onPress={acknowledge} />;
  if (begunOn !== undefined)
    return (
      <Notice tone="warning" icon={Merge} message={`Begun on #${begunOn}, now merged. Check who gets it.`}>
        {seenIt}
      </Notice>
    );
  return crossing.length > 0 && <Notice message={describeCrossing(crossing)}>{seenIt}</Notice>;
}

/** It stands beside Send, so that no change goes along unseen. */
export function ChangesNotice({ draft: { changes, dropChanges } }: { draft: Drafting }): ReactNode {
  const describe = useDescribeChanges();
  return (
    <Notice banner icon={Zap} message={changes && `On sending: ${describe(changes)}`}>
      <Button look="quiet" label="Remove" onPress={dropChanges} />
    </Notice>
  );
}
