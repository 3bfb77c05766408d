import { z } from 'zod';
import { optionalText, ownIdField, requiredLine, versionField } from './fields';
import type { Reason } from './refusal';
import { messageKinds } from './timeline';
import { alongChangesSchema } from './triage';

export const macroLimits = { name: 80, text: 20_000, perOwner: 500 };

/** As a macro's assignee, whoever uses it. */
export const whoeverUsesIt = 'me';

/** A saved reply is a macro that changes nothing. */
export const macroSchema = z.object({
  id: z.string(),
  name: z.string(),
  shared: z.boolean().describe('The whole team has it; otherwise only its author'),
  kind: z.enum(messageKinds),
  bodyHtml: z.string().describe('May hold fields such as {{first name}}'),
  changes: alongChangesSchema.describe(`The assignee may be \`${whoeverUsesIt}\``),
  updatedAt: z.string(),
  version: z.int(),
});
export type Macro = z.infer<typeof macroSchema>;

export const macroFieldsSchema = z.object({
  name: requiredLine('Name', macroLimits.name),
  shared: z.boolean(),
  kind: z.enum(messageKinds),
  bodyHtml: optionalText('Text', macroLimits.text),
  changes: alongChangesSchema,
});
export type MacroFields = z.infer<typeof macroFieldsSchema>;

export const newMacroSchema = macroFieldsSchema.partial({ shared: true, kind: true, changes: true }).extend({
  id: ownIdField,
});
export type NewMacro = z.infer<typeof newMacroSchema>;

export const macroEditSchema = macroFieldsSchema.partial().extend({ version: versionField });
export type MacroEdit = z.infer<typeof macroEditSchema>;

export const macroRefusals = {
  tooMany: {
    status: 409,
    code: 'too_many_macros',
    message: `A member and the team can each have at most ${macroLimits.perOwner} saved replies`,
  },
} satisfies Record<string, Reason>;
