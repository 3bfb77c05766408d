import { colord, extend, type Colord } from 'colord';
import a11y from 'colord/plugins/a11y';
import names from 'colord/plugins/names';
import type { Ink } from '@desk/core/rules/mail-markup';
import type { MailElement } from './mail-tree';

extend([a11y, names]);

/** The colours in force at an element. Without a fill, the reader's theme is behind the text. */
export interface Paint {
  fill?: Colord;
  /** What the sender asked for, whether or not it is shown. */
  text?: Colord;
}

export interface Painted {
  paint: Paint;
  css: string[];
  ink?: Ink;
}

const readable = 4.5;
const [black, white] = [colord('#000000'), colord('#ffffff')];

// The hue, in degrees, at which each ink ends.
const inkHues: [number, Ink][] = [
  [18, 'red'],
  [70, 'orange'],
  [175, 'green'],
  [255, 'blue'],
  [330, 'purple'],
  [361, 'red'],
];

/**
 * A text colour is kept only on the fill that it was chosen for, and a fill always gets a text colour
 * that can be read on it. Without a fill, a vivid colour ("my answers are in red") is named, and each
 * theme picks its own shade.
 */
export function paintOf({ tag, attributes, style }: MailElement, around: Paint): Painted {
  const ownText = colourIn(style.color ?? (tag === 'font' ? attributes.color : undefined));
  const asked = colourIn(style['background-color'] ?? style.background ?? attributes.bgcolor);
  const ownFill = asked && (around.fill || !isPaper(asked)) && tag !== 'body' ? asked : undefined;
  const paint = { fill: ownFill ?? around.fill, text: ownText ?? around.text };
  if (!paint.fill)
    return { paint, css: [], ink: ownText && tag !== 'a' ? inkOf(ownText, around) : undefined };
  // A link would otherwise take the theme's colour, which was not chosen for this fill.
  if (!ownFill && !ownText && tag !== 'a') return { paint, css: [] };
  const css = [`color:${readableOn(paint.fill, paint.text).toHex()}`];
  return { paint, css: ownFill ? [...css, `background-color:${ownFill.toHex()}`] : css };
}

function readableOn(fill: Colord, wanted: Colord = black): Colord {
  if (wanted.contrast(fill) >= readable) return wanted;
  return black.contrast(fill) >= white.contrast(fill) ? black : white;
}

// White and the pale greys are the page that the sender imagined, not a choice.
function isPaper(colour: Colord): boolean {
  const { s, v } = colour.toHsv();
  return s < 8 && v > 85;
}

function inkOf(colour: Colord, around?: Paint): Ink | undefined {
  const { h, s, v } = colour.toHsv();
  if (s >= 50 && v >= 40) return inkHues.find(([end]) => h < end)?.[1];
  return around?.text && inkOf(around.text) ? 'plain' : undefined;
}

function colourIn(value: string | undefined): Colord | undefined {
  const words =
    value
      ?.slice(0, 300)
      .replace(/url\([^)]*\)?/g, '')
      .match(/\w+\([^)]*\)|#?\w+/g) ?? [];
  return words
    .map((word) => colord(/^[\da-f]{6}$/i.test(word) ? `#${word}` : word))
    .find((colour) => colour.isValid() && colour.alpha() > 0.5)
    ?.alpha(1);
}
