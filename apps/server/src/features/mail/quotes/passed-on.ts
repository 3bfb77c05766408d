import { wordsOf } from '@desk/core/rules/search-words';
import type { Line } from './line';
import * as phrases from './phrases';

export interface Addressed {
  subject: string;
  to: string[];
}

const most = { headers: 12, letters: 300 };

/** Whether what looks like history is another mail that the sender wants read, and may have written on below. */
export function isPassedOn(history: Line[], mail: Addressed): boolean {
  const valueOf = (label: RegExp): string =>
    history
      .slice(0, most.headers)
      .find(({ text, quote }) => !quote && label.test(text))
      ?.text.slice(0, most.letters)
      .replace(label, '') ?? '';
  // "VS:" answers in Finnish, and forwards in Danish and Norwegian.
  const isNordicForward = /(^|\] ?)vs:/i.test(mail.subject) && valueOf(/^\*?fra\*?:/i) !== '';
  if (isNordicForward || phrases.forwardPrefix.test(mail.subject)) return true;
  return (
    isOutsider(valueOf(phrases.fromLabel), mail) && areUnrelated(valueOf(phrases.subjectLabel), mail.subject)
  );
}

// With "[mailto:", it was Outlook that wrote the line, and it puts nothing below its history.
function isOutsider(sender: string, { to }: Addressed): boolean {
  const domain = /@[\w.-]+/.exec(sender.toLowerCase())?.[0];
  if (!domain || sender.includes('[mailto:')) return false;
  return !to.some((address) => address.toLowerCase().endsWith(domain));
}

function areUnrelated(...subjects: [string, string]): boolean {
  const [one = [], other = []] = subjects.map((it) => wordsOf(it.trim().replace(phrases.replyPrefix, '')));
  return one.length > 0 && other.length > 0 && !one.some((word) => other.includes(word));
}
