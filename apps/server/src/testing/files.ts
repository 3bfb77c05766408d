import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import type { LightMyRequestResponse } from 'fastify';
import { filePaths } from '@desk/core/api/attachments';
import { pathOf } from '@desk/core/api/client';
import type { Attachment } from '@desk/core/model/timeline';
import type { Agent } from './test-client';
import type { TestDesk } from './test-desk';

/** One red pixel. */
export const png = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8DwHwAFBQIAX8jx0gAAAABJRU5ErkJggg==',
  'base64',
);

export interface TestFile {
  id?: string;
  name?: string;
  contentType?: string;
}

export async function tryUpload(
  { http }: TestDesk,
  agent: Agent,
  content: string | Buffer,
  { id = randomUUID(), name = 'log.txt', contentType = 'text/plain' }: TestFile = {},
): Promise<LightMyRequestResponse> {
  return http.inject({
    method: 'PUT',
    url: pathOf(filePaths.attachment, { params: { id }, query: { name, contentType } }),
    headers: { authorization: `Bearer ${await agent.token()}`, 'content-type': 'application/octet-stream' },
    body: content,
  });
}

export async function upload(...given: Parameters<typeof tryUpload>): Promise<Attachment> {
  const response = await tryUpload(...given);
  if (response.statusCode !== 200) throw new Error(response.body);
  return response.json();
}

export async function download(
  { http }: TestDesk,
  agent: Agent,
  { id }: { id: string },
): Promise<LightMyRequestResponse> {
  const url = pathOf(filePaths.attachment, { params: { id } });
  return http.inject({ url, headers: { authorization: `Bearer ${await agent.token()}` } });
}

/** The paths of the attachments on disk, half-written ones too. */
export function filesOnDisk({ desk }: TestDesk): string[] {
  const { dataFolder } = desk.config;
  return readdirSync(dataFolder, { recursive: true, encoding: 'utf8' })
    .filter((path) => /^attachments[\\/](\w\w|incoming)[\\/]/.test(path))
    .map((path) => join(dataFolder, path));
}
