import { recordKinds, type RecordKind, type Summary, type Tally } from '../model/import';

const titles: Record<RecordKind, string> = {
  contacts: 'Contacts',
  tickets: 'Tickets',
  messages: 'Messages',
  attachments: 'Attachments',
  articles: 'Articles',
  organizations: 'Organizations',
  agents: 'Agents',
  other: 'Other records',
};

const words: Record<keyof Tally, string> = {
  added: 'added',
  updated: 'updated',
  unchanged: 'here already',
  duplicate: 'repeated in the files',
  skipped: 'skipped',
};

/** The counts of an import in words, such as "Contacts" and "12 added, 1 skipped". */
export function tallyLines(counts: Summary['counts']): { title: string; detail: string }[] {
  return recordKinds.flatMap((kind) => {
    const parts = (Object.keys(words) as (keyof Tally)[]).flatMap((outcome) => {
      const count = counts[kind]?.[outcome];
      return count ? `${count.toLocaleString()} ${words[outcome]}` : [];
    });
    return parts.length > 0 ? { title: titles[kind], detail: parts.join(', ') } : [];
  });
}
