import { useRef, type ReactNode } from 'react';
import { calendarEndpoints } from '@desk/core/api/calendar';
import {
  newCalendarItemSchema,
  requireSoundTimes,
  type CalendarItem,
  type CalendarItemEdit,
  type NewCalendarItem,
} from '@desk/core/model/calendar';
import { isRefusal, refusals } from '@desk/core/model/refusal';
import { later } from '@desk/core/model/time';
import { change, useAction } from '../../data/change';
import { useOffline } from '../../data/connection';
import { goBack } from '../../navigation/navigate';
import { useLeaveGuard } from '../../navigation/use-leave-guard';
import { toast } from '../../platform/toast';
import { Button } from '../../ui/button';
import { confirm } from '../../ui/confirm';
import { TextField } from '../../ui/field';
import { Stack } from '../../ui/layout';
import { MomentField } from '../../ui/moment-field';
import { Notice } from '../../ui/notice';
import { Body } from '../../ui/screen';
import { editedPart, useForm, type FieldState } from '../../ui/use-form';
import { topics } from './queries';
import { TicketField } from './ticket-field';
import { useItemDraft, useKeptItem, type ItemValues } from './use-item-draft';

interface Props {
  id: string;
  start: ItemValues & Partial<CalendarItem>;
  onEdit?: () => unknown;
}

/** Edits the item if `start` is a stored one, and otherwise adds one. */
export function ItemForm(props: Props): ReactNode {
  return useKeptItem(props.id, props.start).ready && <Fields {...props} />;
}

function Fields({ id, start, onEdit }: Props): ReactNode {
  const { title, startAt, endAt, ticketId } = start;
  const offline = useOffline();
  const draft = useItemDraft(id, start);
  const { version: draftVersion, ...earlier } = draft.earlier ?? {};
  // Having been told of a conflict, the user may save again over the reloaded item.
  const begunOn = useRef(draftVersion);
  const form = useForm({
    schema: newCalendarItemSchema,
    initial: { title, startAt, endAt, ticketId, ...earlier },
    version: start.version,
    async onSubmit(valid, { typed, version }) {
      requireSoundTimes(valid);
      const changes = { ...editedPart(valid, { ...earlier, ...typed }), version: begunOn.current ?? version };
      await (start.id ? edit(id, changes) : create(id, valid)).catch((error: unknown) => {
        if (isRefusal(error, refusals.changed)) begunOn.current = undefined;
        throw error;
      });
      draft.drop();
      toast('Saved to your calendar');
      goBack();
    },
  });
  const removal = useAction(async () => {
    const message = `“${title}” will be taken off your calendar.`;
    if (!(await confirm({ title: 'Delete this item?', message, yes: 'Delete', danger: true }))) return;
    await change(calendarEndpoints.deleteCalendarItem, { params: { id } }, { topics, done: 'Item deleted' });
    draft.drop();
    goBack();
  });
  const dirty = form.dirty || draft.earlier !== undefined;
  useLeaveGuard({ dirty, busy: form.busy || removal.busy, onDiscard: draft.drop });

  function field<Name extends keyof ItemValues>(name: Name): FieldState<ItemValues[Name]> {
    const own = form.field(name);
    return {
      ...own,
      onChange(value) {
        own.onChange(value);
        draft.add({ [name]: value });
        onEdit?.();
      },
    };
  }

  const [from, to] = [field('startAt'), field('endAt')];
  const moveBoth = (instant: string): void => {
    from.onChange(instant);
    to.onChange(later(instant, Date.parse(to.value) - Date.parse(from.value)));
  };
  return (
    <Body width="form">
      <TextField label="Title" placeholder="Call back, site visit…" {...field('title')} />
      <MomentField label="Start" {...from} onChange={moveBoth} />
      <MomentField label="End" {...to} />
      <TicketField {...field('ticketId')} />
      <Notice tone="error" message={form.problem} />
      <Stack gap="s">
        <Button label="Save" look="primary" busy={form.busy} disabled={offline} onPress={form.submit} />
        {start.id && (
          <Button label="Delete item" look="danger" disabled={offline} onPress={() => removal.run()} />
        )}
      </Stack>
    </Body>
  );
}

function edit(id: string, body: CalendarItemEdit): Promise<CalendarItem> {
  return change(calendarEndpoints.editCalendarItem, { params: { id }, body }, { topics });
}

// If an earlier Save arrived but its answer did not, the server holds the item as it was then.
async function create(id: string, values: NewCalendarItem): Promise<CalendarItem> {
  const stored = await change(calendarEndpoints.createCalendarItem, { body: { ...values, id } }, { topics });
  const same = Object.entries(values).every(([name, value]) => stored[name as keyof ItemValues] === value);
  return same ? stored : edit(id, { ...values, version: stored.version });
}
