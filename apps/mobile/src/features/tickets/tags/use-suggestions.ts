import { useState } from 'react';
import { queueEndpoints } from '@desk/core/api/queues';
import { pageLimits } from '@desk/core/model/page';
import { fold } from '@desk/core/rules/search-words';
import { usePages } from '../../../data/queries';
import { useQueue } from '../list/queue';

const topics = ['tickets'];

/** The tags that hold what was typed. Those most used in the queue come first. */
export function useTagSuggestions(typed: string): string[] {
  const [usual] = useState(tagsInQueue);
  const text = typed.trim();
  const first = usePages(queueEndpoints.listTags, { query: { limit: pageLimits.most } }, { topics });
  const beyond = usePages(
    queueEndpoints.listTags,
    { query: { q: text } },
    { topics, enabled: first.hasMore && text !== '' },
  );
  const known = new Set([...usual, ...(first.data ?? []), ...(beyond.data ?? [])]);
  return [...known].filter((tag) => fold(tag).includes(fold(text)));
}

function tagsInQueue(): string[] {
  const uses = new Map<string, number>();
  for (const tag of useQueue.getState().tickets.flatMap(({ tags }) => tags))
    uses.set(tag, (uses.get(tag) ?? 0) + 1);
  return [...uses].sort(([, one], [, other]) => other - one).map(([tag]) => tag);
}
