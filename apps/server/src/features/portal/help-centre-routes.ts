import type { FastifyInstance } from 'fastify';
import { articleFilterSchema } from '@desk/core/model/article';
import { idParams, parsed } from '@desk/core/model/fields';
import { pageQuery } from '@desk/core/model/page';
import { portalLimits } from '@desk/core/model/portal';
import type { Desk } from '../../desk/desk';
import { listArticles, listCategories, loadArticle } from '../articles';
import { articlePage, helpCentrePage } from './pages/help-centre-pages';
import { publicPage, sendPage } from './shared-routes';
import { openSite } from './site';

const lookupSchema = articleFilterSchema
  .pick({ q: true, category: true })
  .extend({ cursor: pageQuery.shape.cursor });

export function mountHelpCentre(pages: FastifyInstance, desk: Desk): void {
  pages.get<{ Params: { workspace: string } }>('/', publicPage, async ({ params, query }, reply) => {
    const site = await openSite(desk, params.workspace, 'helpCentre', 'requestForm');
    if (!site.pages.helpCentre) return reply.redirect(`${site.home}/new`);
    const lookup = parsed(lookupSchema, query);
    const articles = await listArticles(site.read, 'customers', {
      ...lookup,
      limit: portalLimits.articlesShown,
    });
    return sendPage(
      reply,
      helpCentrePage(site, lookup, articles, await listCategories(site.read, 'customers')),
    );
  });

  pages.get<{ Params: { workspace: string } }>('/articles/:id', publicPage, async ({ params }, reply) => {
    const site = await openSite(desk, params.workspace, 'helpCentre');
    return sendPage(
      reply,
      articlePage(site, await loadArticle(site.read, 'customers', parsed(idParams, params).id)),
    );
  });
}
