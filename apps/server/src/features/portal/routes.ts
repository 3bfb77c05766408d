import { portalEndpoints } from '@desk/core/api/portal';
import { helpPath, type PortalSettings } from '@desk/core/model/portal';
import type { Read } from '../../desk/desk';
import { readSetting } from '../../desk/settings';
import { serve, type Route } from '../../http/route';
import { portalSettings, privateLink } from '../private-links';
import { loadTicket } from '../tickets';
import { ratingOf } from './ratings';
import { changePages } from './site';

export const portalRoutes: Route[] = serve(portalEndpoints, {
  getPortal: ({ read }) => describePortal(read),
  async changePortal({ read, write, body }) {
    await write((it) => changePages(it, body));
    return describePortal(read);
  },
  async getCustomerSide({ read, params }) {
    const ticket = await loadTicket(read, params.id);
    return { link: (await privateLink(read, ticket)) ?? null, rating: await ratingOf(read, ticket) };
  },
});

async function describePortal(read: Read): Promise<PortalSettings & { url: string }> {
  return { ...(await readSetting(read, portalSettings)), url: read.config.url + helpPath(read.workspaceId) };
}
