import { Parser } from 'htmlparser2';
import { lineOf, type Line, type Lines } from './line';

interface OpenTag {
  name: string;
  source: string;
  parent: OpenTag | undefined;
  depth: number;
  quote: Line['quote'];
  isUnseen: boolean;
  keepsBreaks: boolean;
}

interface Place {
  offset: number;
  inside: OpenTag | undefined;
}

// The parser slows with every level. No mail program writes history this deep.
const deepest = 400;
const picture = '\ufffc';
const breaking = /^(br|hr|p|div|blockquote|pre|li|dt|dd|tr|table|h[1-6]|section|article|address|center)$/;
const unseen = /^(title|style|script|xml|template)$/;
// Only where the program writes no blockquote: around one, the holder also takes what is typed below it.
const quoteHolders = /\b(yahoo_quoted|OLK_SRC_BODY_SECTION)\b/;

/** Cuts the source itself, so nothing but the place of the cut is changed. Undefined for HTML nested too deeply. */
export function htmlLines(html: string): Lines | undefined {
  const found: { seen: string; start: Place; end: Place }[] = [];
  let inside: OpenTag | undefined;
  let current: (typeof found)[number] | undefined;
  let tooDeep = false;

  function see(seen: string, from: number, to: number): void {
    if (inside?.isUnseen) return;
    const end = { offset: to, inside };
    if (!/[^\s\u200b\ufeff]/.test(seen)) {
      if (current) current.seen += seen;
    } else if (current) {
      Object.assign(current, { seen: current.seen + seen, end });
    } else {
      found.push((current = { seen, start: { offset: from, inside }, end }));
    }
  }

  const parser = new Parser({
    onopentag(name, attributes) {
      const [from, to] = [parser.startIndex, parser.endIndex + 1];
      if (breaking.test(name)) current = undefined;
      if (name === 'img') see(picture, from, to);
      if (name === 'td' || name === 'th') see(' ', from, to);
      inside = openTag(name, attributes, html.slice(from, to), inside);
      tooDeep = inside.depth > deepest;
      if (tooDeep) parser.pause();
    },
    ontext(text) {
      let from = parser.startIndex;
      if (!inside?.keepsBreaks || !text.includes('\n')) return see(text, from, parser.endIndex + 1);
      for (const [index, piece] of text.split('\n').entries()) {
        if (index > 0) current = undefined;
        see(piece, from, from + piece.length);
        from += piece.length + 1;
      }
    },
    onclosetag(name) {
      if (breaking.test(name)) current = undefined;
      inside = inside?.parent;
    },
  });
  parser.end(html);
  if (tooDeep) return undefined;

  return {
    lines: found.map(({ seen, start }) => lineOf(seen, start.inside?.quote ?? null)),
    html(from, to) {
      const [start, end] = [found[from]?.start, found[to - 1]?.end];
      if (!start || !end || from >= to) return '';
      const opening = ancestry(start).map(({ source }) => source);
      const closing = ancestry(end).map(({ name }) => `</${name}>`);
      return opening.reverse().join('') + html.slice(start.offset, end.offset) + closing.join('');
    },
  };
}

function openTag(
  name: string,
  attributes: Record<string, string>,
  source: string,
  parent?: OpenTag,
): OpenTag {
  const { type, id = '', class: classes = '', style = '' } = attributes;
  const isCited = type === 'cite' || attributes.name === 'quote' || quoteHolders.test(`${id} ${classes}`);
  return {
    name,
    source,
    parent,
    depth: (parent?.depth ?? 0) + 1,
    quote: isCited ? 'cited' : (parent?.quote ?? (name === 'blockquote' ? 'indented' : null)),
    isUnseen: Boolean(parent?.isUnseen) || unseen.test(name) || /display:\s*none/i.test(style),
    keepsBreaks: Boolean(parent?.keepsBreaks) || name === 'pre' || /white-space:\s*pre/i.test(style),
  };
}

function ancestry({ inside }: Place): OpenTag[] {
  const tags = [];
  for (let tag = inside; tag; tag = tag.parent) tags.push(tag);
  return tags;
}
