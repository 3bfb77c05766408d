import type { FastifyInstance } from 'fastify';
import { systemActor } from '@desk/core/model/actor';
import { customerRequestSchema } from '@desk/core/model/portal';
import type { Desk } from '../../desk/desk';
import { isBlocked } from '../mail';
import { canSendMail } from '../outgoing-mail';
import { linkPath } from '../private-links';
import { mayRequest } from './allowances';
import { requestPage, sentPage } from './pages/request-pages';
import { emptyForm, messageIdOf } from './posted-form';
import { setRequestAside } from './set-aside';
import { publicPage, receiveForm, sendPage } from './shared-routes';
import { openSite } from './site';
import { takeRequest } from './take-message';

type OnSite = { Params: { workspace: string } };

export function mountRequestForm(pages: FastifyInstance, desk: Desk): void {
  pages.get<OnSite>('/new', publicPage, async ({ params }, reply) =>
    sendPage(reply, requestPage(await openSite(desk, params.workspace, 'requestForm'), emptyForm())),
  );

  pages.post<OnSite>('/new', publicPage, async (request, reply) => {
    const site = await openSite(desk, request.params.workspace, 'requestForm');
    const isAllowed = await mayRequest(desk, site, request.ip);
    const { form, fields } = await receiveForm({ request, reply, site }, customerRequestSchema, isAllowed);
    if (!fields) return sendPage(reply, requestPage(site, form));
    const workspaceId = site.workspace.id;
    const sent = { ...fields, files: form.files, id: messageIdOf(form, workspaceId) };
    if (await isBlocked(site.read, sent.email)) {
      await setRequestAside(desk, workspaceId, sent);
      return reply.redirect(`${site.home}/sent`, 303);
    }
    const ticket = await desk.write({ workspaceId, actor: systemActor() }, (write) =>
      takeRequest(write, sent),
    );
    // Where mail works, the link goes to the address, so that only its owner reads the team's answers.
    const showsLink = site.pages.ticketPages && !(await canSendMail(site.read));
    return reply.redirect(
      showsLink ? `${linkPath(site.read, 'tickets', ticket)}?sent=request` : `${site.home}/sent`,
      303,
    );
  });

  pages.get<OnSite>('/sent', publicPage, async ({ params }, reply) =>
    sendPage(reply, sentPage(await openSite(desk, params.workspace, 'requestForm'))),
  );
}
