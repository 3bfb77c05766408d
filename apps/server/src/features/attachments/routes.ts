import { attachmentEndpoints } from '@desk/core/api/attachments';
import { readSetting, saveSetting } from '../../desk/settings';
import { serve, type Route } from '../../http/route';
import { recordAudit } from '../audit';
import { attachmentSettings } from './settings';

export const attachmentRoutes: Route[] = serve(attachmentEndpoints, {
  getAttachmentSettings: ({ read }) => readSetting(read, attachmentSettings),
  saveAttachmentSettings: ({ write, body }) =>
    write(async (it) => {
      await saveSetting(it, attachmentSettings, body);
      await recordAudit(it, 'Changed the largest email', `${body.largestMailMb} MB`);
      it.announce({ topic: 'attachment-settings' });
      return body;
    }),
});
