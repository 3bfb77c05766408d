import { findHistory } from './find-history';
import { htmlLines } from './html-lines';
import { isPassedOn, type Addressed } from './passed-on';
import { replyPrefix } from './phrases';
import { textLines } from './text-lines';

export interface Body extends Addressed {
  text: string;
  html: string;
  /** The Message-IDs that it answers. */
  references: string[];
}

/** Neither half is sanitized yet. */
export interface SplitBody {
  newHtml: string;
  quotedHtml: string | null;
}

export function splitBody({ subject, to, text, html, references }: Body): SplitBody {
  const ofHtml = htmlLines(html);
  if (!ofHtml) return { newHtml: html, quotedHtml: null };
  const hasHtml = ofHtml.lines.length > 0;
  const { lines, html: stretch } = hasHtml ? ofHtml : textLines(text);
  const isReply = references.length > 0 || replyPrefix.test(subject);
  const history = findHistory(lines, isReply);
  if (!history || isPassedOn(lines.slice(history.from), { subject, to }))
    return { newHtml: hasHtml ? html : stretch(0, lines.length), quotedHtml: null };
  return {
    newHtml: stretch(0, history.from) + stretch(history.to, lines.length),
    quotedHtml: stretch(history.from, history.to),
  };
}
