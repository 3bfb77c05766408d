import formBody from '@fastify/formbody';
import multipart from '@fastify/multipart';
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { helpPath, portalLimits } from '@desk/core/model/portal';
import { isRefusal, Refusal, refusals } from '@desk/core/model/refusal';
import { formatSize } from '@desk/core/rules/attachments';
import type { Desk } from '../../desk/desk';
import { mountHelpCentre } from './help-centre-routes';
import { troublePage } from './pages/trouble-page';
import { publicPage, sendPage } from './shared-routes';
import { mountRequestForm } from './request-routes';
import { mountTicketPages } from './ticket-routes';

// No script runs on these pages, whatever a message holds.
const policy =
  "default-src 'none'; img-src 'self' data:; style-src 'unsafe-inline'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'";

export async function mountPages(http: FastifyInstance, desk: Desk): Promise<void> {
  await http.register(
    async (pages) => {
      pages.removeAllContentTypeParsers();
      await pages.register(formBody);
      await pages.register(multipart, {
        limits: { fileSize: portalLimits.formBytes, fields: 40, parts: 200 },
      });
      pages.addHook('onRequest', async ({ headers }, reply) => {
        void reply.header('content-security-policy', policy);
        if (Number(headers['content-length']) > portalLimits.formBytes) throw new Refusal(refusals.tooLarge);
      });
      pages.setErrorHandler(answerWithPage);
      // The web app answers any address that no route has, and would show a customer its sign-in.
      pages.get('/*', publicPage, () => Promise.reject(new Refusal(refusals.notFound)));
      mountHelpCentre(pages, desk);
      mountRequestForm(pages, desk);
      mountTicketPages(pages, desk);
    },
    { prefix: helpPath(':workspace') },
  );
}

function answerWithPage(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const status = isRefusal(error) ? error.status : (error.statusCode ?? 500);
  if (status >= 500) request.log.error({ err: error, route: request.routeOptions.url }, 'page failed');
  return sendPage(reply.status(status), troublePage(...troubleOf(status, error)));
}

function troubleOf(status: number, { message }: Error): [title: string, advice: string] {
  if (status === 404)
    return [
      'This page is not here',
      'If you followed a link from an email, check that all of it was copied.',
    ];
  if (status === 413) {
    return [
      'That is too much to send',
      `Go back and attach at most ${formatSize(portalLimits.filesBytes)} of files.`,
    ];
  }
  if (status === 429) return ['Too many requests', 'Please wait a little, then try again.'];
  if (status < 500) return ['That could not be read', `${message}. Go back and try again.`];
  return ['Something went wrong on our side', 'Go back and try again in a moment.'];
}
