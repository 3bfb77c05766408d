import type { Reactions, Write } from '../../desk/desk';
import { forgetInvitationTo, revokeInvitationsBy } from './invitations';
import { forgetResetLinks } from './reset-links';

export const accountReactions: Reactions = {
  async memberSaved(write, { before, member }) {
    if (!before) await forgetInvitationTo(write, member.email);
    if (before?.role === 'admin' && member.role !== 'admin') await spoilLinksSeenBy(write, member.uid);
  },
  async memberRemoved(write, { member }) {
    await forgetResetLinks(write, 'memberUid', member.uid);
    await spoilLinksSeenBy(write, member.uid);
  },
};

// A former administrator could otherwise come back in through a link that they made and kept.
async function spoilLinksSeenBy(write: Write, uid: string): Promise<void> {
  await revokeInvitationsBy(write, uid);
  await forgetResetLinks(write, 'shownToUid', uid);
}
