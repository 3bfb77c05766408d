import { assistantEndpoints } from '@desk/core/api/assistant';
import { assistantRefusals } from '@desk/core/model/assistant';
import { isRefusal, Refusal } from '@desk/core/model/refusal';
import { change } from '../../data/change';
import { isOffline } from '../../data/connection';

/** Whether the model or the network failed, the agent can only try again, so both read the same. */
export async function ask(task: 'summarizeTicket' | 'draftReply', id: string): Promise<string> {
  try {
    return (await change(assistantEndpoints[task], { params: { id } }, { topics: [] })).text;
  } catch (error) {
    throw isOffline() || (isRefusal(error) && error.status < 500)
      ? error
      : new Refusal(assistantRefusals.unavailable);
  }
}
