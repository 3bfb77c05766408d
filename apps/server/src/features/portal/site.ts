import { helpPath, pageNames, type PortalSettings } from '@desk/core/model/portal';
import { Refusal, refusals } from '@desk/core/model/refusal';
import { newWorkspaceIdField, type Workspace } from '@desk/core/model/workspace';
import type { Desk, Read, Write } from '../../desk/desk';
import { readSetting, saveSetting } from '../../desk/settings';
import { recordAudit } from '../audit';
import { loadWorkspace } from '../members';
import { portalSettings } from '../private-links';

/** One workspace's pages, as a visitor meets them. */
export interface Site {
  read: Read;
  workspace: Workspace;
  pages: PortalSettings;
  /** The path that every page's address starts with. */
  home: string;
}

/** A page that is off gets the same refusal as a workspace that does not exist. */
export async function openSite(
  desk: Desk,
  workspaceId: string,
  ...anyOf: (keyof PortalSettings)[]
): Promise<Site> {
  const read = desk.read(newWorkspaceIdField.safeParse(workspaceId).data ?? '');
  const pages = await readSetting(read, portalSettings);
  if (!anyOf.some((page) => pages[page])) throw new Refusal(refusals.notFound);
  return { read, workspace: await loadWorkspace(read), pages, home: helpPath(read.workspaceId) };
}

export async function changePages(write: Write, changes: Partial<PortalSettings>): Promise<void> {
  const before = await readSetting(write, portalSettings);
  const pages = { ...before, ...changes };
  const switched = (Object.keys(pages) as (keyof PortalSettings)[])
    .filter((page) => pages[page] !== before[page])
    .map((page) => `${pageNames[page]} ${pages[page] ? 'on' : 'off'}`);
  if (switched.length === 0) return;
  await saveSetting(write, portalSettings, pages);
  await recordAudit(write, "Changed the customer's pages", switched.join(', '));
  write.announce({ topic: 'portal' });
}
