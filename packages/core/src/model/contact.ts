import { z } from 'zod';
import { emailField, nullableText, requiredLine, versionField } from './fields';
import type { Reason } from './refusal';

export const contactLimits = { name: 120, phone: 40, organization: 120 };

export const contactSchema = z.object({
  id: z.string(),
  workspaceId: z.string(),
  name: z.string(),
  email: z.string(),
  phone: z.string().nullable(),
  organization: z.string().nullable(),
  updatedAt: z.string(),
  version: z.int(),
  sample: z.boolean(),
});
export type Contact = z.infer<typeof contactSchema>;

export const newContactSchema = z.object({
  name: requiredLine('Name', contactLimits.name),
  email: emailField,
  phone: nullableText('Phone', contactLimits.phone).optional(),
  organization: nullableText('Organization', contactLimits.organization).optional(),
});
export type NewContact = z.infer<typeof newContactSchema>;

export const contactEditSchema = newContactSchema.partial().extend({ version: versionField });
export type ContactEdit = z.infer<typeof contactEditSchema>;

export const contactRefusals = {
  /** `details` carries the `id` and `name` of the contact that has the address. */
  knownAddress: { status: 409, code: 'known_address', message: 'A contact already has this email' },
} satisfies Record<string, Reason>;
