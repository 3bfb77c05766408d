import { html, raw } from 'hono/html';
import type { Site } from '../site';
import { styles } from './styles';

/** What the `html` tag makes. It escapes every value put into it, except other markup and `raw()`. */
export type Markup = ReturnType<typeof html>;

export function page(site: Site, title: string, content: Markup, { offersForm = true } = {}): Markup {
  const { workspace, pages, home } = site;
  const name =
    pages.helpCentre || pages.requestForm ? html`<a href="${home}">${workspace.name}</a>` : workspace.name;
  return document(
    `${title} · ${workspace.name}`,
    html`<header>
        <strong dir="auto">${name}</strong>
        ${pages.requestForm && offersForm && html`<a class="button quiet" href="${home}/new">Contact us</a>`}
      </header>
      <main>${content}</main>`,
  );
}

export function document(title: string, body: Markup): Markup {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <link rel="icon" href="data:," />
        <title>${title}</title>
        ${raw(`<style>${styles}</style>`)}
      </head>
      <body>
        ${body}
      </body>
    </html>`;
}

/** In the workspace's zone, which is named, since a page without scripts cannot know the reader's. */
export function timeOf({ workspace }: Site, instant: string): Markup {
  return html`<time datetime="${instant}">${formatIn(workspace.timeZone).format(new Date(instant))}</time>`;
}

// Building a formatter costs more than the rest of a page.
const formats = new Map<string, Intl.DateTimeFormat>();

function formatIn(timeZone: string): Intl.DateTimeFormat {
  const format =
    formats.get(timeZone) ??
    new Intl.DateTimeFormat('en-GB', {
      day: 'numeric',
      month: 'short',
      year: 'numeric',
      hour: '2-digit',
      minute: '2-digit',
      timeZone,
      timeZoneName: 'short',
    });
  formats.set(timeZone, format);
  return format;
}
