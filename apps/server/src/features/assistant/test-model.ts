import type { ModelInput, ModelTest } from '@desk/core/model/assistant';
import type { Read } from '../../desk/desk';
import { checkedModel } from './model-settings';
import type { Conversation } from './provider';
import { remoteProvider } from './remote/provider';

// Made up, so that no customer's words go to a model that is only being tried.
const trial: Conversation = {
  subject: 'Receipt printer stops halfway',
  status: 'open',
  customerName: 'Alex Example',
  turns: [
    { voice: 'customer', author: 'Alex Example', text: 'Our receipt printer stops halfway.', files: [] },
    { voice: 'agent', author: 'Sam', text: 'Does it also stop when plugged into the wall?', files: [] },
  ],
};

export async function testModel(read: Read, input: ModelInput): Promise<ModelTest> {
  return remoteProvider(await checkedModel(read, input), read.config)
    .summarize(trial)
    .then(
      (message) => ({ ok: true, message }),
      ({ message }: Error) => ({ ok: false, message }),
    );
}
