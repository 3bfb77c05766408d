import { escapeHtml } from './rich-text';

/** How the HTML of a customer's message names its pictures. Neither makes a browser fetch anything. */
export const imageAttributes = { attachment: 'data-attachment', remote: 'data-remote' } as const;

/** A text colour by name, as `class="ink-red"`, so that each theme can choose a readable shade. */
export const inks = ['red', 'orange', 'green', 'blue', 'purple', 'plain'] as const;
export type Ink = (typeof inks)[number];

export function inkClass(ink: Ink): string {
  return `ink-${ink}`;
}

// The sanitizer escapes brackets everywhere else, so these patterns match only real tags.
const remoteImageStart = `<img ${imageAttributes.remote}="`;
const embeddedImageStart = new RegExp(`<img ${imageAttributes.attachment}="([^"]+)"`, 'g');

export function embeddedImageIds(html: string): string[] {
  return [...new Set(Array.from(html.matchAll(embeddedImageStart), ([, id = '']) => id))];
}

/** For a page that lets the browser fetch the embedded pictures. Remote ones stay without a source. */
export function withEmbeddedImages(html: string, pathOf: (attachmentId: string) => string): string {
  return html.replace(embeddedImageStart, (_, id: string) => `<img src="${escapeHtml(pathOf(id))}"`);
}

export function hasRemoteImages(html: string): boolean {
  return html.includes(remoteImageStart);
}

export function namesRemoteImage(html: string, url: string): boolean {
  return html.includes(`${remoteImageStart}${escapeHtml(url).replaceAll('&#39;', "'")}"`);
}

/** About `length` characters, cut outside any tag and entity. Whoever draws it closes the open tags. */
export function startOfHtml(html: string, length: number): string {
  if (html.length <= length) return html;
  const start = html.slice(0, length);
  const lastTag = start.lastIndexOf('<');
  if (lastTag <= start.lastIndexOf('>')) return start.replace(/&#?\w{0,4}$|\p{Surrogate}$/u, '');
  // A picture held in the text itself is one very long tag, and costs little to draw.
  return html.slice(0, html.indexOf('>', lastTag) + 1);
}
