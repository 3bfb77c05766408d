import type { AiProvider } from '../provider';
import { draft } from './draft';
import { summarize } from './summary';

/** Picks sentences and fills templates. It needs no model, and no text leaves the server. */
export const localProvider: AiProvider = {
  summarize: async (conversation) => summarize(conversation),
  draft: async (brief) => draft(brief),
};
