import { z } from 'zod';
import { macroFieldsSchema, type Macro, type MacroFields } from '@desk/core/model/macro';
import { tagsField } from '@desk/core/model/ticket';
import { alongChangesSchema, type AlongChanges } from '@desk/core/model/triage';

/** A macro as its form holds it: flat, with undefined for what stays as it is. */
export interface MacroValues
  extends Omit<MacroFields, 'changes'>, Pick<AlongChanges, 'status' | 'priority' | 'type' | 'assigneeUid'> {
  resolutionNote: string;
  addTags: string;
  removeTags: string;
}

const tagList = z
  .string()
  .transform((text) => text.split(',').filter((tag) => tag.trim()))
  .pipe(tagsField)
  .transform((tags) => (tags.length > 0 ? tags : undefined));

export const macroValuesSchema: z.ZodType<MacroFields> = macroFieldsSchema
  .omit({ changes: true })
  .extend({ ...alongChangesSchema.shape, resolutionNote: z.string(), addTags: tagList, removeTags: tagList })
  .transform(({ name, shared, kind, bodyHtml, resolutionNote, ...changes }) => ({
    name,
    shared,
    kind,
    bodyHtml,
    changes: {
      ...changes,
      resolutionNote: (changes.status === 'resolved' && resolutionNote.trim()) || undefined,
    },
  }));

export function valuesOf(macro: Macro | undefined): MacroValues {
  const { name = '', shared = false, kind = 'agent_reply', bodyHtml = '', changes = {} } = macro ?? {};
  const { resolutionNote = '', addTags = [], removeTags = [], ...chosen } = changes;
  return {
    name,
    shared,
    kind,
    bodyHtml,
    resolutionNote,
    assigneeUid: undefined,
    ...chosen,
    addTags: addTags.join(', '),
    removeTags: removeTags.join(', '),
  };
}
