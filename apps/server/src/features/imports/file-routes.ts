import { open } from 'node:fs/promises';
import type { FastifyInstance } from 'fastify';
import { importPaths } from '@desk/core/api/imports';
import { idParams } from '@desk/core/model/fields';
import {
  importLimits,
  importRefusals,
  importSchema,
  uploadQuery,
  type UploadQuery,
} from '@desk/core/model/import';
import { found, Refusal, refusals, refusalSchema } from '@desk/core/model/refusal';
import { gates } from '@desk/core/rules/permissions';
import { scopeOf, type Desk } from '../../desk/desk';
import { unlessMissing } from '../../files/missing';
import { bodyOf, takeBodiesAsStreams } from '../../http/streamed-body';
import { sendFile } from '../attachments';
import { loadImport } from './access';
import { addFile } from './change-import';
import { reportPath } from './folders';

const config = { access: gates.administer };
const security = [{ bearer: [] }];

export async function mountImportFiles(http: FastifyInstance, desk: Desk): Promise<void> {
  await http.register(async (scope) => {
    takeBodiesAsStreams(scope);
    scope.put<{ Params: { id: string }; Querystring: UploadQuery }>(
      importPaths.files.path,
      {
        config,
        schema: {
          operationId: 'addImportFile',
          summary: 'Add the body to an import, as a file',
          security,
          params: idParams,
          querystring: uploadQuery,
          response: { 200: importSchema, '4xx': refusalSchema },
        },
      },
      (request) => {
        const scope = scopeOf(found(request.caller));
        const content = bodyOf(
          request,
          importLimits.fileBytes,
          () => new Refusal(refusals.tooLarge, { message: 'A file to import can have at most 10 GB' }),
        );
        const file = { ...request.query, id: request.params.id, content };
        return addFile(desk.read(scope.workspaceId), (work) => desk.write(scope, work), file);
      },
    );
  });

  http.get<{ Params: { id: string } }>(
    importPaths.report.path,
    {
      config,
      schema: {
        operationId: 'getImportReport',
        summary: 'All that the last run skipped or changed, as CSV',
        security,
        params: idParams,
      },
    },
    async ({ caller, params }, reply) => {
      const { id, report } = await loadImport(desk.read(found(caller).workspace.id), params.id);
      const file = report && (await open(reportPath(desk.config, id)).catch(unlessMissing));
      if (!file) throw new Refusal(importRefusals.noReport);
      return sendFile(
        reply,
        { name: 'Import report.csv', size: (await file.stat()).size, contentType: 'text/csv' },
        file.createReadStream(),
      );
    },
  );
}
