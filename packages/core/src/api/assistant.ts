import { aiSettingsSchema, aiTextSchema, modelInputSchema, modelTestSchema } from '../model/assistant';
import { idParams } from '../model/fields';
import { gates } from '../rules/permissions';
import type { Endpoints } from './endpoint';

export const assistantEndpoints = {
  summarizeTicket: {
    method: 'POST',
    path: '/api/tickets/:id/summary',
    summary: 'Summarize the last 50 timeline items, notes included; 503 if the provider fails',
    access: gates.useAi,
    params: idParams,
    response: aiTextSchema,
  },
  draftReply: {
    method: 'POST',
    path: '/api/tickets/:id/draft',
    summary: 'Draft a reply from what the customer may see; it stores and sends nothing',
    access: gates.useAi,
    params: idParams,
    response: aiTextSchema,
  },
  getAiSettings: {
    method: 'GET',
    path: '/api/admin/ai',
    summary: 'The connected model, without its key',
    access: gates.administer,
    response: aiSettingsSchema,
  },
  connectModel: {
    method: 'PUT',
    path: '/api/admin/ai/model',
    summary: 'Use a model for summaries and drafts',
    access: gates.administer,
    body: modelInputSchema,
    response: aiSettingsSchema,
  },
  disconnectModel: {
    method: 'DELETE',
    path: '/api/admin/ai/model',
    summary: 'Go back to the local provider and forget the key',
    access: gates.administer,
    response: aiSettingsSchema,
  },
  testModel: {
    method: 'POST',
    path: '/api/admin/ai/test',
    summary: 'Have a model summarize a made-up ticket, without saving the settings',
    access: gates.administer,
    body: modelInputSchema,
    response: modelTestSchema,
  },
} satisfies Endpoints;
