import Paperclip from 'lucide-react-native/icons/paperclip';
import { lazy } from 'react';
import type { AppFeature } from '../../extend/feature';

export { MessageFiles, PickedFiles } from './file-lists';
export { MailText } from './mail-text';
export { AttachButton, FileDrop } from './picking';
export { useFilesProblem } from './queries';

export const attachments: AppFeature = {
  adminSections: [
    {
      id: 'attachments',
      title: 'Attachments',
      detail: 'How much a reply can carry',
      icon: Paperclip,
      Component: lazy(() => import('./attachments-admin')),
    },
  ],
};
