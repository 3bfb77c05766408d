import { assistantRefusals } from '@desk/core/model/assistant';
import type { Member } from '@desk/core/model/member';
import { Refusal } from '@desk/core/model/refusal';
import { visibleToReaderOf } from '@desk/core/rules/customer-view';
import type { Log } from '../../config/log';
import type { Read } from '../../desk/desk';
import { conversationOf, latestItems } from './conversation';
import { briefFor } from './draft-brief';
import { localProvider } from './local/provider';
import { connectedModel } from './model-settings';
import type { AiProvider } from './provider';
import { remoteProvider } from './remote/provider';

export async function summarizeTicket(read: Read, log: Log, ticketId: string): Promise<string> {
  const { ticket, items } = await latestItems(read, ticketId);
  const conversation = conversationOf(ticket, items);
  return ask(read, log, (provider) => provider.summarize(conversation));
}

export async function draftReply(read: Read, log: Log, ticketId: string, agent: Member): Promise<string> {
  const { ticket, items, readable } = await latestItems(read, ticketId);
  const brief = await briefFor(
    read,
    ticket,
    items.filter((item) => visibleToReaderOf(readable, item)),
    agent,
  );
  return ask(read, log, (provider) => provider.draft(brief));
}

async function ask(
  read: Read,
  log: Log,
  question: (provider: AiProvider) => Promise<string>,
): Promise<string> {
  try {
    const model = await connectedModel(read);
    return await question(model ? remoteProvider(model, read.config) : localProvider);
  } catch (error) {
    log.warn({ workspaceId: read.workspaceId, reason: String(error) }, 'the AI provider gave no answer');
    throw new Refusal(assistantRefusals.unavailable);
  }
}
