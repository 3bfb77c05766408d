// Mail programs mark quotes by class, so only Zendesk's own wrapper may have one.
const block = /<\/?(?:p|div)(?: (?:class="zd-comment"|dir="(?:auto|ltr)")){0,2}>/;
const foreign = /[<>]|&(?!(?:amp|lt|gt|quot|#39);)|[\u0590-\u08ff]/;

/**
 * Most comments are paragraphs of left-to-right text and nothing else. Writing those anew is far
 * quicker than sanitizing. Undefined for any other HTML.
 */
export function plainParagraphs(html: string): string | undefined {
  const paragraphs = html.split(block).map((paragraph) => paragraph.trim().split(/<br ?\/?>/));
  if (paragraphs.some((lines) => lines.some((line) => foreign.test(line)))) return undefined;
  return paragraphs
    .map((lines) => (lines.some((line) => line.trim()) ? `<p>${lines.join('<br>')}</p>` : ''))
    .join('');
}
