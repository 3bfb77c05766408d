import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import { useState, type ReactNode } from 'react';
import { ticketSorts, type TicketSort } from '@desk/core/model/ticket';
import { usualOrder } from '@desk/core/rules/ticket-selection';
import type { ScreenProps } from '../../../navigation/place';
import { IconButton } from '../../../ui/button';
import { ChoiceSheet } from '../../../ui/choice';
import type { TicketListParams } from '../places';

const sortLabels: Record<TicketSort, string> = {
  updated: 'Recently updated',
  stale: 'Least recently updated',
  waiting: 'Longest waiting',
  priority: 'Highest priority',
  due: 'Due soonest',
};

export function SortButton({ params, setParams }: ScreenProps<TicketListParams>): ReactNode {
  const [choosing, setChoosing] = useState(false);
  const usual = usualOrder(params);
  const sort = params.q ? 'updated' : (ticketSorts.find((known) => known === params.sort) ?? usual);
  return (
    <>
      <IconButton
        label={`Sort: ${sortLabels[sort]}`}
        icon={ArrowDownUp}
        color={sort === usual || params.q ? 'muted' : 'accent'}
        ground={sort === usual || params.q ? undefined : 'accentSoft'}
        disabled={Boolean(params.q)}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <ChoiceSheet
          label="Sort"
          choices={ticketSorts.map((value) => ({ value, label: sortLabels[value] }))}
          value={sort}
          onChange={(chosen) => setParams({ sort: chosen === usual ? undefined : chosen })}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
