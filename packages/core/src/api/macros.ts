import { idParams } from '../model/fields';
import { macroEditSchema, macroSchema, newMacroSchema } from '../model/macro';
import { pageOf, pageQuery } from '../model/page';
import { gates } from '../rules/permissions';
import { done, type Endpoints } from './endpoint';

export const macroEndpoints = {
  listMacros: {
    method: 'GET',
    path: '/api/macros',
    summary: "The team's saved replies and macros and the member's own, by name",
    access: gates.anyMember,
    query: pageQuery,
    response: pageOf(macroSchema),
  },
  createMacro: {
    method: 'POST',
    path: '/api/macros',
    summary: 'Add a saved reply or macro; sharing one takes a lead or administrator',
    access: gates.anyMember,
    body: newMacroSchema,
    response: macroSchema,
    status: 201,
  },
  editMacro: {
    method: 'PATCH',
    path: '/api/macros/:id',
    summary: 'Change a saved reply or macro',
    access: gates.anyMember,
    params: idParams,
    body: macroEditSchema,
    response: macroSchema,
  },
  deleteMacro: {
    method: 'DELETE',
    path: '/api/macros/:id',
    summary: 'Delete a saved reply or macro',
    access: gates.anyMember,
    params: idParams,
    response: done,
  },
} satisfies Endpoints;
