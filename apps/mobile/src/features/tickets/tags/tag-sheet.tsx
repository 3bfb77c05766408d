import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { tagField, ticketLimits, type Ticket, type TicketChanges } from '@desk/core/model/ticket';
import { Chip } from '../../../ui/chip';
import { literalInput, TextField } from '../../../ui/field';
import { Inline } from '../../../ui/layout';
import { Sheet } from '../../../ui/sheet';
import { Submit } from '../../../ui/submit';
import { useForm } from '../../../ui/use-form';
import { useTagSuggestions } from './use-suggestions';

interface Props {
  title: string;
  tickets: Pick<Ticket, 'tags'>[];
  /** The sheet closes once this succeeds, and shows why if it fails. */
  onSave: (changes: Pick<TicketChanges, 'addTags' | 'removeTags'>) => Promise<unknown>;
  onClose: () => void;
}

const mostSuggested = 15;

// A tag that is still in the field is saved too. `choices` says of each tag whether it goes on or comes off.
const schema = z.object({
  typed: z
    .string()
    .trim()
    .transform((text) => text || undefined)
    .pipe(tagField.optional()),
  choices: z.array(z.tuple([z.string(), z.boolean()])),
});

/** A tag that only some of the tickets have stays as it is until it is tapped. */
export default function TagSheet({ title, tickets, onSave, onClose }: Props): ReactNode {
  const form = useForm<z.input<typeof schema>, z.output<typeof schema>>({
    schema,
    initial: { typed: '', choices: [] },
    async onSubmit({ typed, choices }) {
      const all = [...new Map(typed ? [...choices, [typed, true]] : choices)];
      const addTags = all.flatMap(([tag, on]) => (on ? tag : []));
      const removeTags = all.flatMap(([tag, on]) => (!on && countOf(tag) > 0 ? tag : []));
      if (addTags.length + removeTags.length > 0) await onSave({ addTags, removeTags });
      onClose();
    },
  });
  const [typed, choices] = [form.field('typed'), form.field('choices')];
  const chosen = new Map(choices.value);
  const fresh = tagField.safeParse(typed.value).data;
  const suggested = useTagSuggestions(typed.value).slice(0, mostSuggested);
  const held = tickets.flatMap(({ tags }) => tags);
  const shown = new Set(fresh ? suggested : [...held, ...suggested, ...chosen.keys()]);

  function countOf(tag: string): number {
    return tickets.filter(({ tags }) => tags.includes(tag)).length;
  }

  function choose(tag: string, on: boolean): void {
    choices.onChange([...chosen.set(tag, on)]);
    typed.onChange('');
  }

  function chipFor(tag: string): ReactNode {
    const count = countOf(tag);
    const on = chosen.get(tag) ?? count === tickets.length;
    const partly = !on && count > 0 && !chosen.has(tag);
    return (
      <Chip
        key={tag}
        label={partly ? `${tag} (${count} of ${tickets.length})` : tag}
        icon={on ? Check : partly ? Minus : undefined}
        selected={on}
        onPress={() => choose(tag, !on)}
      />
    );
  }

  return (
    <Sheet tall {...{ title, onClose }}>
      <TextField
        autoFocus
        label="Find or add a tag"
        maxLength={ticketLimits.tag}
        blurOnSubmit={false}
        onSubmitEditing={() => (fresh ? choose(fresh, true) : form.submit())}
        {...literalInput}
        {...typed}
      />
      <Inline wrap style={{ rowGap: 0 }}>
        {[...shown].map(chipFor)}
        {fresh && !shown.has(fresh) && (
          <Chip icon={Plus} color="accent" label={`Add “${fresh}”`} onPress={() => choose(fresh, true)} />
        )}
      </Inline>
      <Submit form={form} label="Save" />
    </Sheet>
  );
}
