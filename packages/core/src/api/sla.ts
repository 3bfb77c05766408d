import { idParams } from '../model/fields';
import { slaAccountSchema, slaPolicySchema } from '../model/sla';
import { gates, type Gate } from '../rules/permissions';
import type { Endpoints } from './endpoint';

const inPlan: Gate = { feature: 'sla' };

export const slaEndpoints = {
  getSlaPolicy: {
    method: 'GET',
    path: '/api/sla-policy',
    summary: 'Targets by priority, business hours and holidays',
    access: inPlan,
    response: slaPolicySchema,
  },
  saveSlaPolicy: {
    method: 'PUT',
    path: '/api/sla-policy',
    summary: 'Replace the policy; running clocks follow it',
    access: { ...gates.administer, ...inPlan },
    body: slaPolicySchema,
    response: slaPolicySchema,
  },
  explainSla: {
    method: 'GET',
    path: '/api/tickets/:id/sla',
    summary: "A ticket's clocks: time counted, pauses and holidays",
    access: inPlan,
    params: idParams,
    response: slaAccountSchema,
  },
} satisfies Endpoints;
