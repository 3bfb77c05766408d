import { useRef, useState } from 'react';
import type { CalendarItem } from '@desk/core/model/calendar';
import { useFormDraft, type KeptForm } from '../../data/drafts/use-form-draft';
import { itemPlace, newItemPlace } from './places';

export type ItemValues = Pick<CalendarItem, 'title' | 'startAt' | 'endAt' | 'ticketId'>;

/** `version` is the stored item's when the editing began, so that a reload cannot hide a conflict. */
type Edits = Partial<ItemValues & Pick<CalendarItem, 'version'>>;

export interface ItemDraft {
  /** What was typed before the form was opened this time. */
  earlier: Edits | undefined;
  add(this: void, edits: Edits): void;
  drop(this: void): void;
}

export function useKeptItem(id: string, start: Partial<CalendarItem>): KeptForm<Edits> {
  return useFormDraft(`${start.id ? 'calendar item' : 'new calendar item'}:${id}`);
}

/** A stored item's draft holds only the edited fields, so that saving it overwrites nothing else. */
export function useItemDraft(id: string, start: ItemValues & Partial<CalendarItem>): ItemDraft {
  const { values: earlierNow, save, drop } = useKeptItem(id, start);
  const [earlier] = useState(earlierNow);
  const latest = useRef(earlier);
  return {
    earlier,
    drop,
    add(edits) {
      const values = { ...(start.id ? { version: start.version } : start), ...latest.current, ...edits };
      const where = start.id
        ? { place: itemPlace, params: { id } }
        : { place: newItemPlace, params: { draft: id } };
      latest.current = values;
      save({ label: 'Calendar item', title: values.title ?? start.title, ...where, values });
    },
  };
}
