import { escapeHtml } from '@desk/core/rules/rich-text';
import { lineOf, type Lines } from './line';

export function textLines(text: string): Lines {
  const found = [...text.matchAll(/^.*\S.*$/gm)];
  return {
    lines: found.map(([seen]) => lineOf(seen, null)),
    html: (from, to) => (from < to ? plainToHtml(text.slice(found[from]?.index, found[to]?.index)) : ''),
  };
}

/** Keeps the indentation that logs and code depend on, and shows `>` lines as a quote. */
export function plainToHtml(text: string): string {
  const blocks: { isQuote: boolean; lines: string[] }[] = [];
  for (const line of text.split(/\r\n?|\n/)) {
    const isQuote = line.startsWith('>');
    if (blocks.at(-1)?.isQuote !== isQuote) blocks.push({ isQuote, lines: [] });
    blocks.at(-1)?.lines.push(line.replace(/^> ?/, '').trimEnd());
  }
  return blocks
    .map(({ isQuote, lines }) =>
      isQuote ? `<blockquote>${paragraphs(lines)}</blockquote>` : paragraphs(lines),
    )
    .join('');
}

function paragraphs(lines: string[]): string {
  return escapeHtml(lines.join('\n'))
    .replace(/^[ \t]+/gm, (indent) => '&nbsp;'.repeat(indent.replaceAll('\t', '    ').length))
    .split(/\n{2,}/)
    .map((paragraph) => paragraph.trim())
    .filter(Boolean)
    .map((paragraph) => `<p>${paragraph.replaceAll('\n', '<br>')}</p>`)
    .join('');
}
