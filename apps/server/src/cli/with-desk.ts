import { text } from 'node:stream/consumers';
import { destination } from 'pino';
import { parsed } from '@desk/core/model/fields';
import { workspaceField } from '@desk/core/model/workspace';
import { openApp } from '../app';
import { readConfig } from '../config/config';
import { createLog } from '../config/log';
import { OperatorError } from '../config/operator-error';
import type { Desk } from '../desk/desk';
import type { DeskOptions } from '../desk/open-desk';
import { requireDesk } from '../desk/require-desk';
import { findWorkspace } from '../features/members';

/** Standard output is left to the command's own result. */
export function commandOptions(): DeskOptions {
  return { config: readConfig(process.env), log: createLog('error', destination(2)) };
}

/** Opens the desk for one command. */
export async function withDesk(work: (desk: Desk) => Promise<void>): Promise<void> {
  const desk = await openApp(commandOptions());
  try {
    await work(desk);
  } finally {
    await desk.database.close();
  }
}

export async function withWorkspace(
  typed: string,
  work: (desk: Desk, workspaceId: string) => Promise<void>,
): Promise<void> {
  requireDesk(readConfig(process.env), 'work on');
  await withDesk(async (desk) => {
    const workspace = await findWorkspace(desk.read(parsed(workspaceField, typed)));
    if (!workspace) throw new OperatorError(`Workspace not found: ${typed}`);
    await work(desk, workspace.id);
  });
}

/** A password on the command line would show in the process list and the shell's history. */
export async function passwordFromStdin(): Promise<string> {
  return (await text(process.stdin)).replace(/\r?\n$/, '');
}
