import { storable } from '@desk/core/model/fields';
import { inkClass } from '@desk/core/rules/mail-markup';
import { escapeHtml } from '@desk/core/rules/rich-text';
import { paintOf, type Paint } from './mail-colours';
import { disarmedImage, isSpeck, type Embedded } from './mail-images';
import { closeGaps } from './mail-spacing';
import { gridOf, holdsData, spanOf } from './mail-tables';
import { isElement, type MailElement, type MailNode } from './mail-tree';

interface Place {
  embedded: Embedded;
  paint: Paint;
  /** How many tags have been written around this point. */
  depth: number;
  isRightToLeft?: boolean;
  inLink?: boolean;
  keepsLines?: boolean;
}

type Attributes = Record<string, string | undefined>;

// Past this depth only line breaks, links and pictures are written, so the allow-list's own limit cuts nothing.
const deepest = 30;

const words = (list: string): Set<string> => new Set(list.split(' '));
const keptTags = words('p b strong i em u s strike a ul ol li blockquote pre code h1 h2 h3 h4 sub sup');
const blockTags = words(
  'p ul ol li blockquote pre h1 h2 h3 h4 div center table caption tr td th dl dt dd section article header footer main aside nav address figure figcaption form fieldset details summary',
);
const otherNames: Attributes = { h5: 'h4', h6: 'h4', tt: 'code', kbd: 'code', del: 's', ins: 'u', cite: 'i' };

/** Writes a mail anew in the small vocabulary that the app and the customer's pages draw. */
export function rewriteMail(nodes: MailNode[], embedded: Embedded): string {
  closeGaps(nodes);
  return storable(writeNodes(nodes, { embedded, paint: {}, depth: 0 })).trim();
}

function writeNodes(nodes: MailNode[], place: Place): string {
  let html = '';
  for (const node of nodes) html += isElement(node) ? writeElement(node, place) : writeText(node, place);
  return html;
}

function writeText(text: string, { inLink, keepsLines }: Place): string {
  const written = inLink ? escapeHtml(text) : withLinks(text);
  return keepsLines ? written.replace(/\r?\n/g, '<br>') : written;
}

function withLinks(text: string): string {
  return text
    .split(/(https?:\/\/[^\s<>"]{0,4000}[\w/=#-])/)
    .map((piece, index) => (index % 2 ? tagged('a', { href: piece }, escapeHtml(piece)) : escapeHtml(piece)))
    .join('');
}

function writeElement(element: MailElement, around: Place): string {
  if (element.tag === 'br' || element.tag === 'hr') return `<${element.tag}>`;
  if (element.tag === 'img') return writeImage(element, around);
  const tag = nameOf(element, around);
  if (around.depth >= deepest && tag !== 'a') {
    const breakBeside = (child?: MailNode): string =>
      child && blockTags.has(tag) && !isBlock(child) ? '<br>' : '';
    const { children } = element;
    return breakBeside(children[0]) + writeNodes(children, around) + breakBeside(children.at(-1));
  }
  if (element.tag === 'table' && holdsData(element)) return writeTable(element, around);
  const { attributes, place } = dress(element, tag, around);
  const isBare = Object.values(attributes).every((value) => value === undefined);
  const addsNothing = isBare && (tag === 'span' || (tag === 'div' && holdsOnlyBlocks(element)));
  if (addsNothing) return writeNodes(element.children, { ...place, depth: around.depth });
  const inside = writeNodes(element.children, place);
  return isBlank(inside) ? inside : tagged(tag, attributes, inside);
}

function writeTable(table: MailElement, around: Place): string {
  const { rows, strays } = gridOf(table);
  const part = (element: MailElement, outer: Place): string => {
    const { attributes, place } = dress(element, element.tag, outer);
    const isCell = element.tag === 'td' || element.tag === 'th';
    const colspan = isCell && spanOf(element) > 1 ? `${spanOf(element)}` : undefined;
    const inside = isCell
      ? writeNodes(element.children, place)
      : element.children
          .filter(isElement)
          .map((child) => part(child, place))
          .join('');
    return tagged(element.tag, { ...attributes, colspan }, inside);
  };
  return writeNodes(strays, around) + part({ ...table, children: rows }, around);
}

function writeImage(image: MailElement, { embedded }: Place): string {
  const attributes = disarmedImage(image, embedded);
  if (attributes) return `<img${written(attributes)}>`;
  const label = image.attributes.alt?.trim();
  return label && !isSpeck(image) ? escapeHtml(`[${label}]`) : '';
}

function nameOf({ tag: given, attributes, style }: MailElement, { inLink }: Place): string {
  const tag = Object.hasOwn(otherNames, given) ? (otherNames[given] ?? given) : given;
  // A relative link would point into the desk itself.
  if (tag === 'a' && (inLink || !/^\s*(https?:\/\/|mailto:|tel:)/i.test(attributes.href ?? '')))
    return 'span';
  if (keptTags.has(tag)) return tag;
  return blockTags.has(tag) || style.display === 'block' ? 'div' : 'span';
}

function dress(element: MailElement, tag: string, around: Place): { attributes: Attributes; place: Place } {
  const { attributes, style } = element;
  const { paint, css, ink } = paintOf(element, around.paint);
  const direction = /^(rtl|ltr)$/.exec(style.direction ?? attributes.dir?.toLowerCase() ?? '')?.[0];
  const whiteSpace = style['white-space'];
  return {
    attributes: {
      href: tag === 'a' ? attributes.href?.trim() : undefined,
      start: tag === 'ol' ? /^\d{1,6}$/.exec(attributes.start ?? '')?.[0] : undefined,
      dir: direction === 'rtl' || around.isRightToLeft ? direction : undefined,
      class: ink && inkClass(ink),
      style: [...css, ...emphasisOf(element)].join(';') || undefined,
    },
    place: {
      ...around,
      paint,
      depth: around.depth + 1,
      isRightToLeft: direction ? direction === 'rtl' : around.isRightToLeft,
      inLink: around.inLink || tag === 'a',
      keepsLines: tag !== 'pre' && (whiteSpace ? whiteSpace.startsWith('pre') : around.keepsLines),
    },
  };
}

function emphasisOf({ attributes, style }: MailElement): string[] {
  const decoration = /underline|line-through/.exec(style['text-decoration'] ?? '')?.[0];
  return [
    /^(bold|[6-9]00)/.test(style['font-weight'] ?? '') && 'font-weight:bold',
    style['font-style'] === 'italic' && 'font-style:italic',
    decoration && `text-decoration-line:${decoration}`,
    // Outlook's paragraphs are lines: it sets their margins to nothing, in a style sheet that we drop.
    (/^Mso/.test(attributes.class ?? '') || /^0[a-z]*$/.test(style.margin ?? '')) && 'margin:0',
  ].filter((declaration) => typeof declaration === 'string');
}

function holdsOnlyBlocks({ children }: MailElement): boolean {
  return children.every((node) => (isElement(node) ? isBlock(node) : isBlank(node)));
}

function isBlock(node: MailNode): boolean {
  return isElement(node) && (blockTags.has(node.tag) || /^t(head|body|foot)$/.test(node.tag));
}

// A no-break space is not blank: it is how an empty line is written.
function isBlank(html: string): boolean {
  return !/[^ \t\r\n]/.test(html);
}

function tagged(tag: string, attributes: Attributes, inside: string): string {
  return `<${tag}${written(attributes)}>${inside}</${tag}>`;
}

function written(attributes: Attributes): string {
  return Object.entries(attributes)
    .map(([name, value]) => (value === undefined ? '' : ` ${name}="${escapeHtml(value)}"`))
    .join('');
}
