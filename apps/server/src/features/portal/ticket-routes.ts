import type { FastifyInstance, FastifyReply } from 'fastify';
import { customerActor } from '@desk/core/model/actor';
import { storable } from '@desk/core/model/fields';
import { customerAnswerSchema, ratingSchema } from '@desk/core/model/portal';
import type { Ticket } from '@desk/core/model/ticket';
import type { Desk, Write } from '../../desk/desk';
import { openAttachment, sendFile } from '../attachments';
import { isBlocked } from '../mail';
import { linkPath, ticketOfLink, type LinkKind } from '../private-links';
import type { StoredTicket } from '../tickets';
import { mayPost } from './allowances';
import { conversationOf, customerFile, pageTicketOf } from './conversation';
import { ratingPage, type RatingView } from './pages/rating-page';
import { ticketPage } from './pages/ticket-page';
import { emptyForm, messageIdOf, type PostedForm } from './posted-form';
import { canBeRated, rate, ratingOf } from './ratings';
import { publicPage, receiveForm, sendPage } from './shared-routes';
import { openSite, type Site } from './site';
import { takeAnswer } from './take-message';

interface Linked {
  Params: { workspace: string; token: string };
  Querystring: { all?: string; sent?: string };
}

interface Visit {
  site: Site;
  ticket: StoredTicket;
}

export function mountTicketPages(pages: FastifyInstance, desk: Desk): void {
  async function follow(
    kind: LinkKind,
    { workspace, token }: Linked['Params'],
    reply: FastifyReply,
  ): Promise<Visit> {
    void reply.header('x-robots-tag', 'noindex');
    const site = await openSite(desk, workspace, kind === 'tickets' ? 'ticketPages' : 'ratings');
    return { site, ticket: await ticketOfLink(site.read, kind, token) };
  }

  function asCustomer<Result>(
    { workspaceId, contactId, contact }: Ticket,
    work: (write: Write) => Promise<Result>,
  ): Promise<Result> {
    return desk.write({ workspaceId, actor: customerActor({ id: contactId, name: contact.name }) }, work);
  }

  pages.get<Linked>('/tickets/:token', publicPage, async ({ params, query }, reply) => {
    const { site, ticket } = await follow('tickets', params, reply);
    const shown = await pageTicketOf(site.read, ticket);
    if (shown.id === ticket.id) return showTicket(reply, { site, ticket }, emptyForm(), query);
    const sent = query.sent === 'answer' ? '?sent=answer' : '';
    return reply.redirect(linkPath(site.read, 'tickets', shown) + sent, 303);
  });

  pages.post<Linked>('/tickets/:token', publicPage, async (request, reply) => {
    const { site, ticket } = await follow('tickets', request.params, reply);
    const isAllowed = await mayPost(desk, site, ticket);
    const { form, fields } = await receiveForm({ request, reply, site }, customerAnswerSchema, isAllowed);
    if (!fields) return showTicket(reply, { site, ticket }, form);
    const { message, score } = fields;
    const isEmpty = !message && form.files.length === 0;
    if (score) {
      if (site.pages.ratings) await asCustomer(ticket, (write) => rate(write, ticket.id, { score }));
      if (isEmpty) return reply.redirect(linkPath(site.read, 'ratings', ticket), 303);
      return showTicket(reply, { site, ticket }, form, { sent: 'rating' });
    }
    if (isEmpty) {
      form.problems.message = 'Message is required';
      return showTicket(reply.status(400), { site, ticket }, form);
    }
    if (await isBlocked(site.read, ticket.contact.email)) {
      form.problems.form = 'This request takes no more answers, so yours was not sent.';
      return showTicket(reply.status(403), { site, ticket }, form);
    }
    const answered = await asCustomer(ticket, (write) =>
      takeAnswer(write, ticket.id, { message, files: form.files, id: messageIdOf(form, ticket.id) }),
    );
    return reply.redirect(`${linkPath(site.read, 'tickets', answered)}?sent=answer#latest`, 303);
  });

  pages.get<Linked & { Params: { itemId: string; fileId: string } }>(
    '/tickets/:token/files/:itemId/:fileId',
    publicPage,
    async ({ params }, reply) => {
      const { site, ticket } = await follow('tickets', params, reply);
      const file = await customerFile(site.read, ticket, storable(params.itemId), params.fileId);
      return sendFile(reply, file, await openAttachment(desk, file));
    },
  );

  // Mail filters open every link that they see, so only a button's POST records a rating.
  pages.get<Linked>('/ratings/:token', publicPage, async ({ params, query }, reply) => {
    const visit = await follow('ratings', params, reply);
    return sendPage(
      reply,
      ratingPage(visit.site, await ratingView(visit), emptyForm(), query.sent === 'comment'),
    );
  });

  pages.post<Linked>('/ratings/:token', publicPage, async (request, reply) => {
    const { site, ticket } = await follow('ratings', request.params, reply);
    const isAllowed = await mayPost(desk, site, ticket);
    const { form, fields } = await receiveForm({ request, reply, site }, ratingSchema, isAllowed);
    if (!fields) return sendPage(reply, ratingPage(site, await ratingView({ site, ticket }), form));
    await asCustomer(ticket, (write) => rate(write, ticket.id, fields));
    return reply.redirect(
      linkPath(site.read, 'ratings', ticket) + (fields.comment ? '?sent=comment' : ''),
      303,
    );
  });
}

async function showTicket(
  reply: FastifyReply,
  visit: Visit,
  form: PostedForm,
  { all, sent }: Linked['Querystring'] = {},
): Promise<FastifyReply> {
  const { site, ticket } = visit;
  const conversation = await conversationOf(site.read, ticket, all !== undefined);
  const rating = site.pages.ratings ? await ratingView(visit) : undefined;
  return sendPage(
    reply,
    ticketPage(site, { conversation, path: linkPath(site.read, 'tickets', ticket), rating, form, sent }),
  );
}

async function ratingView({ site: { read }, ticket }: Visit): Promise<RatingView> {
  return {
    path: linkPath(read, 'ratings', ticket),
    number: ticket.number,
    isOpenToRating: canBeRated(ticket),
    given: await ratingOf(read, ticket),
  };
}
