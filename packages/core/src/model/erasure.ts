import { z } from 'zod';
import { emailField } from './fields';
import type { Reason } from './refusal';

export const erasureSchema = z.object({
  state: z.enum(['not_begun', 'erasing', 'erased']),
  tickets: z.int().describe('How many go with the contact, spam and merged ones included'),
  ticketsErased: z.int(),
});
export type Erasure = z.infer<typeof erasureSchema>;

export const erasureRequestSchema = z.object({
  email: emailField.describe("The contact's address, as a confirmation"),
});

export const erasureRefusals = {
  otherAddress: { status: 409, code: 'other_address', message: "That is not this contact's address" },
} satisfies Record<string, Reason>;
