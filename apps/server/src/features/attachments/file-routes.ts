import type { Readable } from 'node:stream';
import { create as disposition } from 'content-disposition';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { z } from 'zod';
import { filePaths } from '@desk/core/api/attachments';
import {
  attachmentLimits,
  attachmentRefusals,
  unknownType,
  uploadSchema,
  type Upload,
} from '@desk/core/model/attachment';
import { idParams, reference } from '@desk/core/model/fields';
import { found, Refusal, refusalSchema } from '@desk/core/model/refusal';
import { attachmentSchema, type Attachment } from '@desk/core/model/timeline';
import { isPicture, oversizeProblem } from '@desk/core/rules/attachments';
import { gates } from '@desk/core/rules/permissions';
import { scopeOf, type Desk } from '../../desk/desk';
import { storeAttachment } from '../../files/store-attachment';
import { bodyOf, takeBodiesAsStreams } from '../../http/streamed-body';
import { loadForMember, openAttachment } from './access';
import { fetchRemoteImage } from './remote-image';
import { saveUpload } from './uploads';

const config = { access: gates.anyMember };
const security = [{ bearer: [] }];

export async function mountFiles(http: FastifyInstance, desk: Desk): Promise<void> {
  await http.register(async (scope) => {
    takeBodiesAsStreams(scope);
    mountUpload(scope, desk);
  });

  http.get<{ Params: { id: string } }>(
    filePaths.attachment.path,
    {
      config,
      schema: { operationId: 'downloadFile', summary: 'The bytes of a file', security, params: idParams },
    },
    async ({ caller, params }, reply) => {
      const { workspace, member } = found(caller);
      const file = await loadForMember(desk.read(workspace.id), member.uid, params.id.toLowerCase());
      return sendFile(reply, file, await openAttachment(desk, file));
    },
  );

  http.get<{ Params: { id: string; itemId: string }; Querystring: { url: string } }>(
    filePaths.remoteImage.path,
    {
      config,
      schema: {
        operationId: 'getRemoteImage',
        summary: 'A remote image that this message names, fetched by the server',
        security,
        params: idParams.extend({ itemId: reference('Item') }),
        querystring: z.object({ url: z.string('Url is required') }),
      },
    },
    async ({ caller, params, query }, reply) => {
      const read = desk.read(found(caller).workspace.id);
      const { bytes, contentType } = await fetchRemoteImage(read, params.id, params.itemId, query.url);
      return sendFile(reply, { name: 'image', size: bytes.length, contentType }, bytes);
    },
  );
}

function mountUpload(http: FastifyInstance, desk: Desk): void {
  http.put<{ Params: { id: string }; Querystring: Upload }>(
    filePaths.attachment.path,
    {
      config,
      schema: {
        operationId: 'uploadFile',
        summary: "Upload the body as a file under the client's own id; a repeat stores nothing more",
        security,
        params: z.object({ id: z.guid('Id must be a UUID').toLowerCase() }),
        querystring: uploadSchema,
        response: { 200: attachmentSchema, '4xx': refusalSchema },
      },
    },
    async (request) => {
      const { params, query, headers } = request;
      const declared = { contentType: headers['content-type'], ...query };
      const tooLarge = (): Refusal =>
        new Refusal(attachmentRefusals.tooLarge, { message: oversizeProblem(query.name) });
      const file = await storeAttachment(
        desk.config,
        bodyOf(request, attachmentLimits.fileBytes, tooLarge),
        declared,
      );

      return desk.write(scopeOf(found(request.caller)), (write) => saveUpload(write, params.id, file));
    },
  );
}

/** Only a picture is shown in place. The rest is a download, under a type that no browser runs. */
export function sendFile(
  reply: FastifyReply,
  file: Pick<Attachment, 'name' | 'size' | 'contentType'>,
  content: Readable | Uint8Array,
): FastifyReply {
  return reply
    .type(isPicture(file) || file.contentType === 'application/pdf' ? file.contentType : unknownType)
    .headers({
      'content-length': file.size,
      'content-disposition': disposition(file.name, { type: isPicture(file) ? 'inline' : 'attachment' }),
      'content-security-policy': "default-src 'none'; style-src 'unsafe-inline'; sandbox",
      'cache-control': 'private, no-store',
    })
    .send(content);
}
