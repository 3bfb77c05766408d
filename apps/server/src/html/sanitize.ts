import sanitizeHtml from 'sanitize-html';

const deepestNesting = 50;

/** The allow-list for what members write: replies, notes and articles. */
export const richTextRules: sanitizeHtml.IOptions = {
  allowedTags: 'p div br hr b strong i em u s strike a ul ol li blockquote pre code h1 h2 h3'.split(' '),
  allowedAttributes: { a: ['href'], ol: ['start'] },
  allowedSchemes: ['http', 'https', 'mailto', 'tel'],
  allowProtocolRelative: false,
  nonTextTags: ['script', 'style', 'textarea', 'option', 'noscript', 'title', 'template'],
  nestingLimit: deepestNesting,
};

export function sanitizeRichText(html: string): string {
  return sanitizeHtml(html, richTextRules);
}
