import {
  attachmentSettingsSchema,
  usualAttachmentSettings,
  type AttachmentSettings,
} from '@desk/core/model/attachment';
import type { Setting } from '../../desk/settings';

export const attachmentSettings: Setting<AttachmentSettings> = {
  name: 'attachments',
  schema: attachmentSettingsSchema,
  initial: usualAttachmentSettings,
};
