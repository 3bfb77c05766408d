import { attachmentSettingsSchema } from '../model/attachment';
import { gates } from '../rules/permissions';
import type { Endpoints } from './endpoint';

/** These carry bytes, not JSON, so they are paths rather than endpoints. Any member may call them. */
export const filePaths = {
  /** PUT uploads under an id that the client made; GET downloads. */
  attachment: { path: '/api/attachments/:id' },
  /** GET with `url`: a remote image that this message names, fetched by the server. */
  remoteImage: { path: '/api/tickets/:id/timeline/:itemId/image' },
};

export const attachmentEndpoints = {
  getAttachmentSettings: {
    method: 'GET',
    path: '/api/attachment-settings',
    summary: 'What limits the files on a reply',
    access: gates.anyMember,
    response: attachmentSettingsSchema,
  },
  saveAttachmentSettings: {
    method: 'PUT',
    path: '/api/attachment-settings',
    summary: 'Set the largest email that the mail server takes',
    access: gates.administer,
    body: attachmentSettingsSchema,
    response: attachmentSettingsSchema,
  },
} satisfies Endpoints;
