const entities: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"', '#39': "'", nbsp: ' ' };
const escapes = Object.fromEntries(Object.entries(entities).map(([name, text]) => [text, `&${name};`]));

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => escapes[character] ?? character);
}

export function textToHtml(text: string): string {
  return text
    .trim()
    .split(/(?:\r?\n){2,}/)
    .filter(Boolean)
    .map((paragraph) => `<p>${escapeHtml(paragraph).replace(/\r?\n/g, '<br>')}</p>`)
    .join('');
}

/**
 * The words of HTML that our sanitizer or editors wrote, a line per block. Both escape every stray
 * bracket and use only the entities above. This is not a way to make foreign HTML safe.
 */
export function plainText(html: string): string {
  return html
    .replace(/<\/?(?:p|div|br|hr|li|tr|td|th|h[1-6]|pre|blockquote)\b[^<>]*>/g, '\n')
    .replace(/<[^<>]*>/g, '')
    .replace(/&(amp|lt|gt|quot|#39|nbsp);/g, (entity, name: string) => entities[name] ?? entity)
    .replace(/\s+/g, (space) => (space.includes('\n') ? '\n' : ' '))
    .trim();
}
