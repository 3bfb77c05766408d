import { useState, type ReactNode } from 'react';
import { later, minute } from '@desk/core/model/time';
import type { ScreenProps } from '../../navigation/place';
import { newId } from '../../platform/ids';
import { dateAt, dayIn, dayOf } from '../../ui/days';
import { Screen } from '../../ui/screen';
import { ItemForm } from './item-form';
import type { NewItemParams } from './places';
import type { ItemValues } from './use-item-draft';

const halfHour = 30 * minute;
const morningHour = 9;

export default function NewItemScreen({ params, setParams }: ScreenProps<NewItemParams>): ReactNode {
  const [start] = useState(() => blankItem(params, Date.now()));
  // The draft's id becomes the item's. With it in the address, a reload comes back to the draft.
  const [id] = useState(() => params.draft ?? newId());
  return (
    <Screen title="New calendar item">
      <ItemForm {...{ id, start }} onEdit={() => params.draft === id || setParams({ draft: id })} />
    </Screen>
  );
}

function blankItem({ date, ticketId }: NewItemParams, now: number): ItemValues {
  const day = dayIn(date);
  const soon = new Date(Math.ceil(now / halfHour) * halfHour);
  const startAt = (day && day !== dayOf(now) ? dateAt(day, morningHour) : soon).toISOString();
  return {
    title: ticketId ? 'Follow up' : '',
    startAt,
    endAt: later(startAt, halfHour),
    ticketId: ticketId ?? null,
  };
}
