import { unescape } from 'node:querystring';
import { pictureTypes } from '@desk/core/model/attachment';
import { imageAttributes } from '@desk/core/rules/mail-markup';
import type { MailElement } from './mail-tree';

/** The attachment id of each embedded picture, by its Content-ID without the angle brackets. */
export type Embedded = ReadonlyMap<string, string>;

// Up to this size, an image is a spacer or is there to report that the mail was read.
const speck = 3;
const longestAddress = 4000;

/** The attributes of an image that asks for nothing by itself, or undefined for one that cannot be shown. */
export function disarmedImage(image: MailElement, embedded: Embedded): Record<string, string> | undefined {
  const source = sourceOf(image.attributes.src?.trim() ?? '', embedded);
  const [width, height] = [pixelsOf(image, 'width'), pixelsOf(image, 'height')];
  if (!source || (source[imageAttributes.remote] && isSpeck(image))) return undefined;
  return {
    ...source,
    alt: image.attributes.alt?.trim().slice(0, 200).toWellFormed() ?? '',
    ...(width && { width: `${width}` }),
    ...(height && { height: `${height}` }),
  };
}

export function isSpeck(image: MailElement): boolean {
  return [pixelsOf(image, 'width'), pixelsOf(image, 'height')].some(
    (size) => size !== undefined && size <= speck,
  );
}

function sourceOf(src: string, embedded: Embedded): Record<string, string> | undefined {
  if (/^cid:/i.test(src)) {
    const contentId = src.slice('cid:'.length);
    // RFC 2392 percent-encodes the id, though few mail programs do.
    const id = embedded.get(contentId) ?? embedded.get(unescape(contentId));
    return id ? { [imageAttributes.attachment]: id } : undefined;
  }
  if (pictureTypes.some((type) => src.startsWith(`data:${type};base64,`)))
    return { src: src.replace(/\s/g, '') };
  const url = URL.parse(src.startsWith('//') ? `https:${src}` : src);
  const isFetchable = url && /^https?:$/.test(url.protocol) && url.href.length <= longestAddress;
  return isFetchable ? { [imageAttributes.remote]: url.href } : undefined;
}

function pixelsOf({ attributes, style }: MailElement, side: 'width' | 'height'): number | undefined {
  const pixels = [style[side], attributes[side]].find((value) => /^\d{1,4}(\.\d+)?(px)?$/.test(value ?? ''));
  return pixels === undefined ? undefined : Number.parseInt(pixels);
}
