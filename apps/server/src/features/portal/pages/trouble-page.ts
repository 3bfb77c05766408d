import { html } from 'hono/html';
import { document, type Markup } from './layout';

/** It names no workspace, so it tells nobody which ones exist. */
export function troublePage(title: string, advice: string): Markup {
  return document(
    title,
    html`<main class="alone">
      <h1>${title}</h1>
      <p class="lead">${advice}</p>
    </main>`,
  );
}
