import { inkClass, type Ink } from '@desk/core/rules/mail-markup';
import { fontFamily, radius, space, textSizes, type Color, type Colors } from './tokens';

/** How rich text looks under `selector`: the same in both editors and, on the web, when it is read. */
export function richTextCss(selector: string, colors: Colors): string {
  const { body, title, small } = textSizes;
  const rules = {
    '': `font: ${body.fontSize}px/${body.lineHeight}px ${fontFamily ?? 'system-ui'}; color: ${colors.text}; overflow-wrap: anywhere; outline: none`,
    ':is(p, ul, ol, blockquote, pre, h1, h2, h3)': `margin: 0 0 ${space.s}px`,
    ':is(li > p, p:last-child, ul:last-child, ol:last-child)': 'margin-bottom: 0',
    ':is(h1, h2, h3)': `font-size: ${title.fontSize}px; font-weight: 600`,
    ul: `padding-left: ${space.xl}px`,
    // A number stands in the padding, and is cut off where that is too narrow.
    ol: 'padding-left: 4ch',
    'ol[start]': 'padding-left: 6ch',
    a: `color: ${colors.accent}`,
    blockquote: `padding-left: ${space.m}px; border-left: 2px solid ${colors.outline}; color: ${colors.muted}`,
    ':is(pre, code)': `font: ${small.fontSize}px/${small.lineHeight}px ui-monospace, monospace; background: ${colors.pressed}; border-radius: ${radius.s}px`,
    pre: `padding: ${space.s}px; white-space: pre-wrap`,
  };
  return Object.entries(rules)
    .map(([inner, rule]) => `${selector} ${inner} { ${rule} }`)
    .join('\n');
}

const inkColors: Record<Ink, Color> = {
  red: 'danger',
  orange: 'open',
  green: 'resolved',
  blue: 'new',
  purple: 'pending',
  plain: 'text',
};

/** The theme's own shade for each colour that a sender wrote in, by class name. */
export function inkStyles(colors: Colors): Record<string, { color: string }> {
  return Object.fromEntries(
    Object.entries(inkColors).map(([ink, color]) => [inkClass(ink as Ink), { color: colors[color] }]),
  );
}
