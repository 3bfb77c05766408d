import sanitizeHtml from 'sanitize-html';
import { embeddedImageIds, imageAttributes, inkClass, inks } from '@desk/core/rules/mail-markup';
import type { Embedded } from './mail-images';
import { readMailTree } from './mail-tree';
import { rewriteMail } from './rewrite-mail';
import { richTextRules } from './sanitize';

export interface SafeMail {
  html: string;
  /** The attachments that the HTML shows in place. They are left out of the message's file list. */
  inlineIds: string[];
}

// The rewrite builds every tag and style itself. This list is the guarantee, should it ever slip.
const mailRules: sanitizeHtml.IOptions = {
  ...richTextRules,
  allowedTags: [...(richTextRules.allowedTags || []), ...'span sub sup h4 img table tr td th'.split(' ')],
  allowedAttributes: {
    '*': ['style', 'dir'],
    a: ['href'],
    ol: ['start'],
    td: ['colspan'],
    th: ['colspan'],
    img: ['src', 'alt', 'width', 'height', ...Object.values(imageAttributes)],
  },
  allowedClasses: { '*': inks.map(inkClass) },
  allowedSchemesByTag: { img: ['data'] },
  parseStyleAttributes: false,
};

/** Makes a customer's HTML safe to show, and readable on a phone in either theme. It touches nothing outside. */
export function sanitizeMailHtml(given: string, embedded: Embedded = new Map()): SafeMail {
  const html = sanitizeHtml(rewriteMail(readMailTree(given), embedded), mailRules);
  return { html, inlineIds: embeddedImageIds(html) };
}

/** For a message that says it has been through the desk already. Mere paragraphs stay byte for byte. */
export function sanitizeStoredHtml(html: string): string {
  return /<(?!\/?p>|br( \/)?>)/.test(html) ? sanitizeHtml(html, mailRules) : html;
}
