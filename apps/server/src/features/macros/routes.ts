import { macroEndpoints } from '@desk/core/api/macros';
import { serve, type Route } from '../../http/route';
import { listMacros } from './access';
import { createMacro, deleteMacro, editMacro } from './change-macro';

export const macroRoutes: Route[] = serve(macroEndpoints, {
  listMacros: ({ read, caller, query }) => listMacros(read, caller.member.uid, query),
  createMacro: ({ write, body }) => write((it) => createMacro(it, body)),
  editMacro: ({ write, params, body }) => write((it) => editMacro(it, params.id, body)),
  async deleteMacro({ write, params }) {
    await write((it) => deleteMacro(it, params.id));
    return {};
  },
});
