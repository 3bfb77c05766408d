import Sparkles from 'lucide-react-native/icons/sparkles';
import { lazy } from 'react';
import type { AppFeature } from '../../extend/feature';
import { DraftWithAi } from './draft-with-ai';
import { Summarize } from './summarize';

export const assistant: AppFeature = {
  adminSections: [
    {
      id: 'ai',
      title: 'AI model',
      detail: 'What writes summaries and drafts',
      icon: Sparkles,
      Component: lazy(() => import('./model-section')),
    },
  ],
  fills: { ticketTool: Summarize, composerTool: DraftWithAi },
};
