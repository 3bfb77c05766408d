import { setupRefusals, type Setup } from '@desk/core/api/setup';
import { memberActor, systemActor } from '@desk/core/model/actor';
import { everyPage } from '@desk/core/model/portal';
import { Refusal } from '@desk/core/model/refusal';
import { hour } from '@desk/core/model/time';
import type { Db } from '../../db/database';
import type { Desk, Write } from '../../desk/desk';
import type { Sample } from '../../desk/feature';
import { countAgainst } from '../../desk/throttle';
import { hashPassword, setPassword } from '../auth';
import { addMember, createWorkspace, workspaceIds } from '../members';
import { changePages } from '../portal';

export type Founding = Omit<Setup, 'token' | 'sampleData' | 'customerPages'>;

/** The link that creates the first workspace, for as long as there is none. */
export async function setupLink(desk: Desk): Promise<string | undefined> {
  const token = desk.keys.sign('set-up', '');
  return (await needsSetup(desk.database.db)) ? `${desk.config.url}/setup?token=${token}` : undefined;
}

export async function needsSetup(db: Db): Promise<boolean> {
  return (await workspaceIds(db)).length === 0;
}

export async function setUp(
  desk: Desk,
  { token, sampleData, customerPages = false, ...founding }: Setup,
  samples: Sample[],
): Promise<void> {
  if (!desk.keys.verifies('set-up', '', token) || !(await needsSetup(desk.database.db))) {
    throw new Refusal(setupRefusals.badLink);
  }
  await foundWorkspace(desk, founding, async (write) => {
    // Two requests with the one link may both have passed the check above.
    const isFirst = await countAgainst(write, { name: 'set-up link', limit: 1, windowMs: hour });
    if (!isFirst) throw new Refusal(setupRefusals.badLink);
    await changePages(write, everyPage(customerPages));
    for (const sample of sampleData ? samples : []) await sample.add(write);
  });
}

/** Creates a workspace with its first administrator, who is the actor of whatever `furnish` adds. */
export async function foundWorkspace(
  desk: Desk,
  { workspace: workspaceId, workspaceName, timeZone, displayName, email, password }: Founding,
  furnish?: (write: Write) => Promise<void>,
): Promise<void> {
  const passwordHash = await hashPassword(password, [email, displayName, workspaceId, workspaceName]);
  await desk.write({ workspaceId, actor: systemActor() }, async (write) => {
    const workspace = await createWorkspace(write, { name: workspaceName, timeZone });
    const member = await addMember(write, { displayName, email, role: 'admin' });
    await setPassword(write, member.uid, passwordHash);
    await furnish?.({ ...write, actor: memberActor({ member, workspace, client: 'web' }) });
  });
}
