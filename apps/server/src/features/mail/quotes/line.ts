/** A line of a mail as its reader sees it. Blank ones are left out. */
export interface Line {
  /** Without quote marks, and with runs of space made one. */
  text: string;
  /** `cited` is how mail programs mark a quote; `indented` may as well be the writer's own layout. */
  quote: 'cited' | 'indented' | null;
}

/** A body in lines, and the HTML of any stretch of them. */
export interface Lines {
  lines: Line[];
  html(this: void, from: number, to: number): string;
}

export function lineOf(seen: string, quote: Line['quote']): Line {
  const text = seen
    .replace(/\p{Bidi_Control}/gu, '')
    .replace(/[\s\u200b\ufeff]+/g, ' ')
    .trim();
  return text.startsWith('>') ? { text: text.replace(/^[> ]+/, ''), quote: 'cited' } : { text, quote };
}
