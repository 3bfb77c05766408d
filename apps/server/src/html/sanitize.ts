import sanitizeHtml from 'sanitize-html';

const deepestNesting = 50;

/** The allow-list for what members write: replies, notes and articles. */
export const richTextRules: sanitizeHtml.IOptions = {
  allowedTags: 'p div br hr b strong i em u s strike a ul ol li blockquote pre code h1 h2 h3'.split(' '),
  allowedAttributes: { a: ['href'], ol: ['start', 'type'] },
  allowedSchemes: ['http', 'https', 'mailto', 'tel'],
  allowProtocolRelative: false,
  nonTextTags: ['script', 'style', 'textarea', 'option', 'noscript', 'title', 'template'],
  nestingLimit: deepestNesting,
};

export function sanitizeRichText(html: string): string {
  return withLinksAsShown(sanitizeHtml(html, richTextRules));
}

// Correcting an address in an editor leaves its link as it was. One that is shown shortened is no correction.
function withLinksAsShown(html: string): string {
  return html.replace(/<a href="([^"]*)">([^\s<>"…]+)<\/a>/g, (link, href: string, text: string) => {
    const scheme = schemeBefore(text, href);
    return scheme === undefined || text.includes('...') ? link : `<a href="${scheme}${text}">${text}</a>`;
  });
}

/** What the text lacks to be the link's address. Undefined where it is a name, such as "www.acme.com" for one of its pages. */
function schemeBefore(text: string, href: string): string | undefined {
  if (/^https?:\/\//i.test(text)) return '';
  if (/^www\.[^/]+\//i.test(text)) return /^https?:\/\//i.exec(href)?.[0];
  return text.includes('@') && /^mailto:[^?]*$/.test(href) ? 'mailto:' : undefined;
}
