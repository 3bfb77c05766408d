import type { Email } from 'postal-mime';

const longestId = 250;

export function headerOf({ headers }: Pick<Email, 'headers'>, key: string): string | undefined {
  return headers.find((header) => header.key === key)?.value.trim();
}

/** The ids of a Message-ID, In-Reply-To or References header, without their brackets. */
export function messageIdsIn(value: string = ''): string[] {
  // Long ids get folded in transit, and some programs leave the brackets out.
  const ids = value.includes('<')
    ? (value.match(/<[^<>]+>/g) ?? [])
    : value.split(/[\s,]+/).filter((id) => id.includes('@'));
  return [...new Set(ids.map((id) => id.replace(/[^!-~]|[<>]/g, '')))].filter(
    (id) => id && id.length <= longestId,
  );
}
