import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { unresolvedStatuses } from '@desk/core/model/ticket';
import type { Slots } from '../../extend/slots';
import { open } from '../../navigation/navigate';
import { Chip, ChipRow } from '../../ui/chip';
import { useIsCramped } from '../../ui/use-is-cramped';
import { articlePlace } from './places';
import { useSuggestions } from './queries';

export function Suggestions({ ticket }: Slots['ticketFooter']): ReactNode {
  const articles = useSuggestions(ticket);
  const cramped = useIsCramped();
  if (cramped || articles.length === 0 || !unresolvedStatuses.includes(ticket.status)) return null;
  return (
    <ChipRow>
      {articles.map(({ id, title }) => (
        <Chip
          key={id}
          icon={BookOpen}
          label={title}
          name={`Suggested article: ${title}`}
          onPress={() => open(articlePlace, { id })}
        />
      ))}
    </ChipRow>
  );
}
