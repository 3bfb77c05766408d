import { z } from 'zod';
import { reference } from '../model/fields';
import { gates } from '../rules/permissions';
import type { Endpoints } from './endpoint';

export const exportChoiceSchema = z
  .object({
    of: z
      .enum(['workspace', 'contacts', 'contact'])
      .default('workspace')
      .describe('`contacts` is CSV; the others are zips'),
    contactId: reference('Contact').optional().describe('Goes with `contact`'),
    notes: z
      .enum(['with', 'without'])
      .default('without')
      .describe("Whether one contact's export has notes, events and all else that customers never see"),
  })
  .refine(({ of, contactId }) => of !== 'contact' || contactId !== undefined, {
    path: ['contactId'],
    error: 'Contact is required',
  });
export type ExportChoice = z.infer<typeof exportChoiceSchema>;

/** These answer with a file. */
export const exportPaths = { direct: '/api/export', linked: '/api/export/download' };

export const exportEndpoints = {
  linkExport: {
    method: 'POST',
    path: '/api/export/links',
    summary: 'An address from which a browser can download an export, once and within a minute',
    access: gates.administer,
    body: exportChoiceSchema,
    response: z.object({ path: z.string() }),
  },
} satisfies Endpoints;
