import type { UseQueryResult } from '@tanstack/react-query';
import { attachmentEndpoints } from '@desk/core/api/attachments';
import {
  usualAttachmentSettings,
  type AttachmentSettings,
  type LocalFile,
} from '@desk/core/model/attachment';
import type { ItemKind } from '@desk/core/model/timeline';
import { filesProblem } from '@desk/core/rules/attachments';
import { useEndpoint } from '../../data/queries';

export const settingsTopics = ['attachment-settings'];

export function useAttachmentSettings(): UseQueryResult<AttachmentSettings> {
  return useEndpoint(attachmentEndpoints.getAttachmentSettings, {}, { topics: settingsTopics });
}

/** Why the server would refuse these files, so that the author hears it before sending. */
export function useFilesProblem(files: LocalFile[], kind: ItemKind): string | null {
  return filesProblem(files, kind, useAttachmentSettings().data ?? usualAttachmentSettings);
}
