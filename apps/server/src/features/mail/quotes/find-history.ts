import type { Line } from './line';
import * as phrases from './phrases';

/** Lines from `from` up to, but not including, `to`. */
export interface Stretch {
  from: number;
  to: number;
}

const longestAttribution = 300;
const longestHeaderBlock = 12;
const time = /\d[:.h]\d\d/;
const date = /\b(19|20)\d\d(?!\d)|\d[./-]\d\d?[./-]\d|[٠-٩۰-۹]{4}/;

/**
 * The lines that are surely earlier mail. Whatever is in doubt stays in view: quotes between a sender's
 * answers, what they forward, and what follows the quote.
 */
export function findHistory(lines: Line[], isReply: boolean): Stretch | undefined {
  const forwardAt = lines.findIndex(({ text }) => text.length < 200 && phrases.forwardMark.test(text));
  const history = unmarkedHistory(lines, isReply) ?? markedHistory(lines, isReply);
  if (!history || (forwardAt >= 0 && forwardAt <= history.from)) return undefined;
  if (holdsAnswers(lines, history)) return undefined;
  return history.from > 0 || history.to < lines.length ? history : undefined;
}

function holdsAnswers(lines: Line[], { from, to }: Stretch): boolean {
  const own = [...lines.slice(0, from), ...lines.slice(to)].filter(({ quote }) => !quote);
  if (own.some(({ text }) => phrases.answersInline.test(text))) return true;
  return lines.slice(from, to).some(({ text }) => phrases.commentMark.test(text));
}

// Outlook's way: a block of headers, and then the old mail with no marks at all.
function unmarkedHistory(lines: Line[], isReply: boolean): Stretch | undefined {
  const at = lines.findIndex(
    ({ text, quote }, index) =>
      !quote && (phrases.originalMark.test(text) || opensUnmarkedMail(lines, index, isReply)),
  );
  if (at < 0 || lines[headersEnd(lines, at)]?.quote === 'cited') return undefined;
  const above = lines.slice(0, at);
  const marked = above.at(-1)?.quote ? markedHistory(above, isReply) : undefined;
  const ruled = /^[-_=]{8,}$/.test(above.at(-1)?.text ?? '');
  return {
    from: marked?.from ?? attributionStart(lines, at, isReply) ?? (ruled ? at - 1 : at),
    to: lines.length,
  };
}

function opensUnmarkedMail(lines: Line[], at: number, isReply: boolean): boolean {
  if (isHeaderBlock(lines, at))
    return !isIntroduced(lines, at) && (isReply || phrases.sentLabel.test(lines[at + 1]?.text ?? ''));
  const text = lines[at]?.text ?? '';
  const isFull = isAttribution(text) && phrases.wrote.test(text) && time.test(text) && text.includes('@');
  return isReply && isFull && opensAsAttribution(text) && lines[at + 1]?.quote === null;
}

// "This is what I got:" leads into something that the sender has pasted.
function isIntroduced(lines: Line[], at: number): boolean {
  const above = lines[at - 1]?.text ?? '';
  return /[:：]$/.test(above) && !isAttribution(above);
}

// Everyone else's way: "On Monday, Kim wrote:", and the old mail behind quote marks.
function markedHistory(lines: Line[], isReply: boolean): Stretch | undefined {
  const to = lines.findLastIndex(({ quote }) => quote) + 1;
  if (to === 0) return undefined;
  const start = lines.findLastIndex(({ quote }, index) => index < to && !quote) + 1;
  const isOnly = lines.findIndex(({ quote }) => quote) === start;
  const endsMail = to === lines.length || lines[to]?.text === '--';
  if (!endsMail && !isOnly) return undefined;

  const from = attributionStart(lines, start, isReply) ?? headersStart(lines, start, isReply);
  if (from !== undefined) return { from, to };
  // With no attribution, ">" is history only as the rest of an answered quote. Otherwise it may be pasted output.
  const leadsIn = isIntroduced(lines, start) || /^(\S+ ){3,}\S*\p{Ll}$/u.test(lines[start - 1]?.text ?? '');
  if (isReply && endsMail && !isOnly && !leadsIn && lines[start]?.quote === 'cited')
    return { from: start, to };
  // Apple Mail and others put the attribution inside the quote.
  for (let at = start; at < to; at++) {
    const text = lines[at]?.text ?? '';
    const opens = phrases.originalMark.test(text) || isHeaderBlock(lines, at) || isAttribution(text);
    if (opens && (isReply || at === start)) return { from: at, to };
  }
  return undefined;
}

/** Where the attribution that ends just above `below` begins. It is `below` when that line holds new text too. */
function attributionStart(lines: Line[], below: number, isReply: boolean): number | undefined {
  const last = lines[below - 1]?.text ?? '';
  const first = lines[below - 2];
  const isWrapped =
    first &&
    !first.quote &&
    first.text.length > 40 &&
    !time.test(last) &&
    time.test(first.text) &&
    date.test(first.text) &&
    opensAsAttribution(first.text) &&
    !/[.!?]$/.test(first.text);
  if (isWrapped && isAttribution(`${first.text} ${last}`)) return below - 2;
  if (isAttribution(last)) return opensAsAttribution(last) ? below - 1 : below;
  const isBare = last.split(' ').length <= 4 && phrases.wrote.test(last) && /[:：]$/.test(last);
  return isReply && isBare ? below - 1 : undefined;
}

// By shape rather than by words where it can be, so that languages outside the list work too.
function isAttribution(text: string): boolean {
  if (text.length > longestAttribution) return false;
  const [hasDate, hasAddress] = [date.test(text), text.includes('@')];
  if (hasDate && /^\d.*@\S+>:?$/.test(text)) return true;
  if (!/[:：][- ]*$|^--.*--$/.test(text)) return false;
  return phrases.wrote.test(text)
    ? hasDate || hasAddress || time.test(text)
    : hasDate && /@\S+ ?[>)]/.test(text);
}

function opensAsAttribution(text: string): boolean {
  return phrases.attributionOpener.test(text) || /^([^\s!?.,]+ ){0,4}<\S+@/.test(text);
}

// Headers above a marked quote, as older Thunderbirds write them.
function headersStart(lines: Line[], below: number, isReply: boolean): number | undefined {
  for (let at = Math.max(0, below - longestHeaderBlock); at < below; at++) {
    const opens = phrases.originalMark.test(lines[at]?.text ?? '') || (isReply && isHeaderBlock(lines, at));
    if (opens && headersEnd(lines, at) >= below) return at;
  }
  return undefined;
}

// "From: Berlin", "To: Paris" and "Date: 3 May" are a journey, so the sender must look like one or a time be given.
function isHeaderBlock(lines: Line[], at: number): boolean {
  if (!isHeader(lines[at])) return false;
  const headers = lines
    .slice(at, headersEnd(lines, at))
    .filter(isHeader)
    .map(({ text }) => text.slice(0, 300));
  const sender = headers.find((text) => phrases.fromLabel.test(text));
  if (!sender || headers.length < 3) return false;
  return sender.includes('@') || (headers.length > 3 && headers.some((text) => time.test(text)));
}

function headersEnd(lines: Line[], at: number): number {
  let end = at + 1;
  // A long list of recipients runs over several lines.
  const continues = (): boolean =>
    isHeader(lines[end]) || (Boolean(lines[end]?.text.includes('@')) && isHeader(lines[end + 1]));
  while (end < at + longestHeaderBlock && continues()) end++;
  return end;
}

function isHeader(line: Line | undefined): boolean {
  return [phrases.fromLabel, phrases.sentLabel, phrases.subjectLabel, phrases.otherLabel].some((label) =>
    label.test(line?.text ?? ''),
  );
}
