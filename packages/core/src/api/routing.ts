import { z } from 'zod';
import { reference } from '../model/fields';
import { pageOf } from '../model/page';
import { absenceSchema, awaySchema, routingSchema } from '../model/routing';
import { gates } from '../rules/permissions';
import type { Endpoints } from './endpoint';

export const routingEndpoints = {
  getRouting: {
    method: 'GET',
    path: '/api/routing-rules',
    summary: 'The rules that a new ticket passes, in order',
    access: gates.editRules,
    response: routingSchema,
  },
  saveRouting: {
    method: 'PUT',
    path: '/api/routing-rules',
    summary: 'Replace the rules',
    access: gates.editRules,
    body: routingSchema,
    response: routingSchema,
  },
  listAway: {
    method: 'GET',
    path: '/api/away',
    summary: 'The members who are away, and so get no tickets from rules',
    access: gates.beAway,
    response: pageOf(absenceSchema),
  },
  setOwnAway: {
    method: 'PUT',
    path: '/api/away',
    summary: 'Mark yourself away, or back',
    access: gates.beAway,
    body: awaySchema,
    response: awaySchema,
  },
  setAway: {
    method: 'PUT',
    path: '/api/away/:uid',
    summary: 'Mark a member away, or back',
    access: { ...gates.lead, ...gates.beAway },
    params: z.object({ uid: reference('Member') }),
    body: awaySchema,
    response: awaySchema,
  },
} satisfies Endpoints;
