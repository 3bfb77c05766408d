import { assistantEndpoints } from '@desk/core/api/assistant';
import { serve, type Route } from '../../http/route';
import { draftReply, summarizeTicket } from './assist';
import { aiSettings, checkedModel, connectModel, disconnectModel } from './model-settings';
import { testModel } from './test-model';

export const assistantRoutes: Route[] = serve(assistantEndpoints, {
  summarizeTicket: async ({ desk, read, params }) => ({
    text: await summarizeTicket(read, desk.log, params.id),
  }),
  draftReply: async ({ desk, read, params, caller }) => ({
    text: await draftReply(read, desk.log, params.id, caller.member),
  }),
  getAiSettings: ({ read }) => aiSettings(read),
  async connectModel({ read, write, body }) {
    const model = await checkedModel(read, body);
    return write((it) => connectModel(it, model));
  },
  disconnectModel: ({ write }) => write(disconnectModel),
  testModel: ({ read, body }) => testModel(read, body),
});
