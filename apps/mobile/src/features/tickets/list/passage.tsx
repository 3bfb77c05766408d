import { keepPreviousData, useQuery } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { queueEndpoints } from '@desk/core/api/queues';
import { bestPassage, splitAtMatches } from '@desk/core/rules/passages';
import { searchTerms } from '@desk/core/rules/search-words';
import { useOffline } from '../../../data/connection';
import { reading } from '../../../data/reads';
import { heldTimeline } from '../../../data/timeline';
import { Icon } from '../../../ui/icon';
import { Inline } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useColors } from '../../../ui/tokens';

interface Props {
  ticketId: string;
  q: string;
  /** This ticket's id among its neighbours', who share one request. */
  ticketIds: string;
}

/** Why a search found the ticket. */
export function PassageLine({ ticketId, q, ticketIds }: Props): ReactNode {
  const offline = useOffline();
  const { data } = useQuery({
    ...reading(queueEndpoints.listPassages, { query: { q, ticketIds } }, { topics: [] }),
    placeholderData: keepPreviousData,
    enabled: !offline,
  });
  const passage = offline
    ? bestPassage([...(heldTimeline(ticketId)?.items ?? [])].reverse(), termsOf(q))?.passage
    : data?.items.find((found) => found.ticketId === ticketId);
  if (!passage) return null;
  const internal = passage.kind === 'internal_note' || passage.kind === 'event';
  return (
    <Inline gap="xs" style={{ alignItems: 'flex-start' }}>
      {internal && (
        <View role="img" aria-label="Internal" style={{ paddingTop: 3 }}>
          <Icon of={Lock} size={13} color="note" />
        </View>
      )}
      <Text size="small" color="muted" numberOfLines={2}>
        {passage.kind !== 'customer_message' && `${passage.authorName}: `}
        <Matched size="small" text={passage.text} q={q} />
      </Text>
    </Inline>
  );
}

/** Goes inside a `Text` of the same size. */
export function Matched({ text, q, size }: { text: string; q: string; size?: 'small' }): ReactNode {
  const { accentSoft } = useColors();
  return splitAtMatches(text, termsOf(q)).map((part, index) =>
    part.matches ? (
      <Text key={index} size={size} strong color="accent" style={{ backgroundColor: accentSoft }}>
        {part.text}
      </Text>
    ) : (
      part.text
    ),
  );
}

function termsOf(q: string): string[] {
  return searchTerms(q)[0] ?? [];
}
