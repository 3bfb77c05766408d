import { Parser } from 'htmlparser2';

export interface MailElement {
  tag: string;
  attributes: Record<string, string | undefined>;
  style: Record<string, string | undefined>;
  children: MailNode[];
}
export type MailNode = MailElement | string;

interface Tree {
  top: MailNode[];
  elements: number;
}

// The parser's time grows with the depth at every tag, so past this the rest is read as a new document.
const deepest = 400;
// Past this many, the words are kept and their markup is not, which bounds the memory.
const mostElements = 50_000;
const lineBreak: MailElement = { tag: 'br', attributes: {}, style: {}, children: [] };

const unseenTags = new Set(
  'script style title template noscript select textarea iframe object svg math xml'.split(' '),
);

/** What a mail program would show of this HTML, as a tree of bounded depth. */
export function readMailTree(html: string): MailNode[] {
  const tree: Tree = { top: [], elements: 0 };
  for (let start = 0; start < html.length;) start += readPiece(html.slice(start), tree);
  return tree.top;
}

// Returns how much it read.
function readPiece(html: string, tree: Tree): number {
  const open: MailNode[][] = [tree.top];
  let read = html.length;
  const parser = new Parser({
    onopentag(tag, attributes) {
      const element = { tag, attributes, style: styleOf(attributes.style), children: [] };
      const isSeen = !unseenTags.has(tag) && !/^none\b/.test(element.style.display ?? '');
      const siblings = open.at(-1) ?? tree.top;
      const isKept = ++tree.elements <= mostElements;
      if (isSeen && isKept) siblings.push(element);
      else if (isSeen && /^(br|p|div|li|td|th)$/.test(tag) && siblings.at(-1) !== lineBreak)
        siblings.push(lineBreak);
      open.push(isSeen && !isKept ? siblings : element.children);
      if (open.length > (isSeen ? deepest : deepest + 1)) {
        read = parser.endIndex + 1;
        parser.pause();
      }
    },
    ontext(text) {
      const siblings = open.at(-1) ?? tree.top;
      const last = siblings.at(-1);
      // Text arrives in pieces, cut at every entity.
      if (typeof last === 'string') siblings[siblings.length - 1] = last + text;
      else siblings.push(text);
    },
    onclosetag: () => void open.pop(),
  });
  parser.end(html);
  return read;
}

function styleOf(text: string = ''): MailElement['style'] {
  const style: MailElement['style'] = {};
  for (const declaration of text.toLowerCase().split(';')) {
    const colon = declaration.indexOf(':');
    if (colon > 0)
      style[declaration.slice(0, colon).trim()] = declaration
        .slice(colon + 1)
        .replace('!important', '')
        .trim();
  }
  return style;
}

export function isElement(node: MailNode): node is MailElement {
  return typeof node !== 'string';
}
