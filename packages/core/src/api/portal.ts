import { z } from 'zod';
import { idParams } from '../model/fields';
import { portalSettingsSchema, ratingSchema } from '../model/portal';
import { gates } from '../rules/permissions';
import type { Endpoints } from './endpoint';

const portalSchema = portalSettingsSchema.extend({ url: z.string().describe('Where customers start') });

export const portalEndpoints = {
  getPortal: {
    method: 'GET',
    path: '/api/portal',
    summary: "Which of the customer's pages are on",
    access: gates.anyMember,
    response: portalSchema,
  },
  changePortal: {
    method: 'PATCH',
    path: '/api/portal',
    summary: "Turn the customer's pages on or off",
    access: gates.administer,
    body: portalSettingsSchema.partial(),
    response: portalSchema,
  },
  getCustomerSide: {
    method: 'GET',
    path: '/api/tickets/:id/customer-side',
    summary: "The ticket's private link, if those are on, and the customer's rating",
    access: gates.anyMember,
    params: idParams,
    response: z.object({ link: z.string().nullable(), rating: ratingSchema.nullable() }),
  },
} satisfies Endpoints;
