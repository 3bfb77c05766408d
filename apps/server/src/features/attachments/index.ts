import type { Feature } from '../../desk/feature';
import { clearAway, letGoOfFiles, loosenFiles } from './clear-away';
import { mountFiles } from './file-routes';
import { attachmentRoutes } from './routes';
import { claimUploads, releaseUploads } from './uploads';

export { filesOf, openAttachment, type StoredAttachment } from './access';
export { attachFiles } from './attach-files';
export { letGoOfFiles } from './clear-away';
export { sendFile } from './file-routes';

export const attachments: Feature = {
  routes: attachmentRoutes,
  mount: mountFiles,
  reactions: { ticketSaved: claimUploads, replyWithdrawn: releaseUploads, ticketDeleting: letGoOfFiles },
  jobs: [loosenFiles],
  chores: [clearAway],
};
