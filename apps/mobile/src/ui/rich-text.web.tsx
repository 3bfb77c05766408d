import { useEffect, useMemo, useRef, type ReactNode, type SyntheticEvent } from 'react';
import { imageAttributes } from '@desk/core/rules/mail-markup';
import { paper, type Pictures } from '../platform/files/pictures';
import { inkStyles, richTextCss } from './rich-text-css';
import { space, useColors, type Colors } from './tokens';

export function RichText({ html, pictures }: { html: string; pictures?: Pictures }): ReactNode {
  const colors = useColors();
  const name = `rich-text-${colors.page.slice(1)}`;
  const box = useRef<HTMLDivElement>(null);
  // React writes the HTML again for each new object, which would drop the pictures and the selection.
  const inner = useMemo(() => ({ __html: withStandIns(html) }), [html]);

  useEffect(() => {
    for (const table of box.current?.querySelectorAll('table') ?? []) table.tabIndex = 0;
    for (const image of box.current?.querySelectorAll<HTMLImageElement>('img:not([src])') ?? [])
      show(image, pictures);
  }, [inner, pictures]);

  function follow({ target }: SyntheticEvent): void {
    const link = (target as Element).closest('a');
    const attachmentId = (target as Element).getAttribute(imageAttributes.attachment);
    if (link) Object.assign(link, { target: '_blank', rel: 'noopener noreferrer' });
    else if (attachmentId) pictures?.open(attachmentId);
  }

  return (
    <>
      {/* React keeps one copy of a style that has a name. */}
      <style href={name} precedence="default">
        {richTextCss(`.${name}`, colors) + mailCss(`.${name}`, colors)}
      </style>
      <div
        ref={box}
        className={name}
        dir="auto"
        onClick={follow}
        onKeyDown={(event) => event.key === 'Enter' && follow(event)}
        dangerouslySetInnerHTML={inner}
      />
    </>
  );
}

// A browser draws a picture without a source as a broken one, so its description stands in until it has one.
function withStandIns(html: string): string {
  return html.replace(/<img data-[^>]*? alt="([^"]+)"[^>]*>/g, '$&<small>[$1] </small>');
}

function show(image: HTMLImageElement, pictures?: Pictures): void {
  const attachmentId = image.getAttribute(imageAttributes.attachment) ?? undefined;
  const remoteUrl = image.getAttribute(imageAttributes.remote) ?? undefined;
  pictures?.load({ attachmentId, remoteUrl })?.then(
    (src) => {
      image.src = src;
      if (!attachmentId || image.closest('a')) return;
      Object.assign(image, { tabIndex: 0, role: 'button', ariaLabel: `Open ${image.alt || 'picture'}` });
    },
    // Its description stays in its place.
    () => undefined,
  );
}

function mailCss(selector: string, colors: Colors): string {
  const filled = '[style*=background]';
  const inks = Object.entries(inkStyles(colors)).map(([name, { color }]) => `.${name} { color: ${color} }`);
  return [
    // However deep a mail nests its lists and quotes, it cannot widen the page.
    '{ overflow-x: auto }',
    `h4 { margin: 0 0 ${space.s}px; font-size: inherit }`,
    `hr { border: 0; border-top: 1px solid ${colors.line} }`,
    `img { max-width: 100%; height: auto; vertical-align: middle; background: ${paper} }`,
    'img[role] { cursor: zoom-in }',
    ':is(img:not([src]), img[src] + small) { display: none }',
    `table { display: block; width: fit-content; max-width: 100%; margin-bottom: ${space.s}px; overflow-x: auto; border-collapse: collapse }`,
    // A few columns wrap to fit. More would be squeezed to a word a line, so they keep their width and scroll.
    'tbody:has(tr > :nth-child(4)) { display: table; width: max-content }',
    `:is(td, th) { max-width: 24em; padding: ${space.xs}px ${space.s}px; border: 1px solid ${colors.line}; overflow-wrap: break-word; text-align: start; vertical-align: top }`,
    `div${filled} { padding: ${space.s}px }`,
    `${filled} div${filled} { padding: ${space.xs}px 0 }`,
    `:where(${filled}) :is(blockquote, pre, code) { color: inherit; background: none }`,
    ...inks,
  ]
    .map((rule) => `\n${selector} ${rule}`)
    .join('');
}
