import type { Status } from '@desk/core/model/ticket';

/** Writes plain text about a conversation. It throws when it has no whole answer. */
export interface AiProvider {
  summarize(conversation: Conversation): Promise<string>;
  draft(brief: DraftBrief): Promise<string>;
}

export interface Turn {
  voice: 'customer' | 'agent' | 'note';
  author: string;
  text: string;
  files: string[];
}

export interface Conversation {
  /** Without "Re:"; empty where the mail had none. */
  subject: string;
  status: Status;
  customerName: string;
  /** Oldest first. */
  turns: Turn[];
}

/** All that a draft may draw on. `briefFor` is its only maker, and lets in only what the customer may see. */
export interface DraftBrief extends Conversation {
  /** Absent where the agent's own signature will end the mail. */
  agentName?: string;
  article?: { title: string; text: string; url: string | null };
}
