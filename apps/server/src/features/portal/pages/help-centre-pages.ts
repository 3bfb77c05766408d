import { html, raw } from 'hono/html';
import { pathOf } from '@desk/core/api/client';
import { articleLimits, type Article, type Category } from '@desk/core/model/article';
import { fieldLimits } from '@desk/core/model/fields';
import type { Page } from '@desk/core/model/page';
import type { Site } from '../site';
import { page, timeOf, type Markup } from './layout';

type Lookup = { q?: string; category?: string; cursor?: string };

export function helpCentrePage(
  site: Site,
  { q, category }: Lookup,
  { items, nextCursor }: Page<Article>,
  categories: Category[],
): Markup {
  const chip = (label: string, name?: string): Markup =>
    html`<a
      href="${pathTo(site, { q, category: name })}"
      aria-current="${String((category || undefined) === name)}"
      >${label}</a
    >`;
  const empty = q
    ? html`No article matches “${q}”. Try fewer or other words.`
    : 'There are no articles here yet.';
  return page(
    site,
    q ? `${q} · Help centre` : 'Help centre',
    html`<h1>How can we help?</h1>
      <form class="search" role="search" action="${site.home}">
        <input
          type="search"
          name="q"
          value="${q}"
          maxlength="${fieldLimits.search}"
          dir="auto"
          aria-label="Search the articles"
          placeholder="Search the articles"
        />
        <button class="button">Search</button>
      </form>
      ${categories.length > 0 && html`<nav class="chips" aria-label="Categories">${chip('All')} ${categories.map(({ name }) => chip(name, name))}</nav>`}
      ${
        items.length === 0
          ? html`<p class="empty">${empty}</p>`
          : html`<ul class="articles">
              ${items.map((article) => articleRow(site, article))}
            </ul>`
      }
      ${nextCursor && html`<a class="button quiet" href="${pathTo(site, { q, category, cursor: nextCursor })}">More articles</a>`}
      ${stillStuck(site)}`,
  );
}

export function articlePage(site: Site, { title, category, bodyHtml, updatedAt }: Article): Markup {
  return page(
    site,
    title,
    html`<nav class="trail" aria-label="Breadcrumb">
        <a href="${site.home}">Help centre</a>
        ${category && html`/ <a href="${pathTo(site, { category })}">${category}</a>`}
      </nav>
      <article>
        <h1 dir="auto">${title}</h1>
        <div class="text" dir="auto">${raw(bodyHtml)}</div>
        <p><small>Updated ${timeOf(site, updatedAt)}</small></p>
      </article>
      ${stillStuck(site)}`,
  );
}

function articleRow({ home }: Site, { id, title, excerpt }: Article): Markup {
  return html`<li>
    <a href="${home}/articles/${id}" dir="auto"
      ><strong>${title}</strong> <span>${shortened(excerpt)}</span></a
    >
  </li>`;
}

// An excerpt is cut wherever its length ends, which may be inside a word.
function shortened(excerpt: string): string {
  return excerpt.length < articleLimits.excerpt - 1
    ? excerpt
    : `${excerpt.replace(/[\s,.;:]+\S{0,20}$/, '')}…`;
}

function stillStuck({ pages, home }: Site): Markup | false {
  return (
    pages.requestForm &&
    html`<aside class="panel">
      <h2>Still need help?</h2>
      <a class="button" href="${home}/new">Send a request</a>
    </aside>`
  );
}

function pathTo({ home }: Site, { q, category, cursor }: Lookup): string {
  return pathOf({ path: home }, { query: { q: q || undefined, category: category || undefined, cursor } });
}
