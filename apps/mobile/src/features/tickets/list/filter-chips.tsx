import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import X from 'lucide-react-native/icons/x';
import { Fragment, lazy, Suspense, useState, type ReactNode } from 'react';
import { dueSpans, openStatuses, statuses, unresolvedStatuses, type DueSpan } from '@desk/core/model/ticket';
import { useMembers } from '../../../data/members';
import { useViewer } from '../../../data/session/store';
import type { ScreenProps } from '../../../navigation/place';
import { Chip, ChipRow } from '../../../ui/chip';
import { ChoiceChip, type Choice } from '../../../ui/choice';
import { useIsDesktop } from '../../../ui/tokens';
import { useContact } from '../../contacts';
import { priorityChoices, statusLooks, typeChoices } from '../looks';
import type { TicketListParams } from '../places';
import { useSavedViews } from '../views/queries';
import { isSameFilter, standardQueues } from '../views/standard-queues';

const TagFilterSheet = lazy(() => import('../tags/tag-filter-sheet'));
const ViewForm = lazy(() => import('../views/view-form'));

type Choices = Choice<string | undefined>[];

const today = 'today';

const statusChoices: Choices = [
  { value: unresolvedStatuses.join(), label: 'Unresolved' },
  { value: openStatuses.join(), label: 'Open or pending' },
  { value: today, label: 'Resolved today' },
  ...statuses.map((value) => ({ value, ...statusLooks[value] })),
];

const priorityFilters: Choices = [
  { value: 'high,urgent', label: 'High or urgent' },
  ...[...priorityChoices].reverse(),
];

const dueLabels: Record<DueSpan, string> = {
  overdue: 'Overdue',
  soon: 'Due within 4 hours',
  today: 'Due today',
  week: 'Due within 7 days',
};
const dueChoices: Choices = dueSpans.map((value) => ({ value, label: dueLabels[value] }));

export function FilterChips({ params, setParams }: ScreenProps<TicketListParams>): ReactNode {
  const [sheet, setSheet] = useState<'tag' | 'view'>();
  const { data: contact } = useContact(params.contactId ?? '');
  const named = [...standardQueues, ...(useSavedViews().data?.items ?? [])];
  const isUnnamed = !named.some(({ filter }) =>
    isSameFilter({ ...filter, q: undefined }, { ...params, q: undefined }),
  );
  const setting = (name: keyof TicketListParams): Pick<FilterProps, 'value' | 'onChange'> => ({
    value: params[name],
    onChange: (value) => setParams({ [name]: value }),
  });
  const onClose = (): void => setSheet(undefined);
  const status = params.resolvedToday ? today : params.status;
  const setStatus = (value: string | undefined): void =>
    setParams(
      value === today
        ? { status: undefined, resolvedToday: 'true' }
        : { status: value, resolvedToday: undefined },
    );
  const assignees = useAssigneeFilters(params.assignee);
  const chips = Object.entries({
    status: (
      <Filter label="Status" any="Any status" choices={statusChoices} value={status} onChange={setStatus} />
    ),
    assignee: <Filter label="Assignee" any="Anyone" choices={assignees} {...setting('assignee')} />,
    priority: (
      <Filter label="Priority" any="Any priority" choices={priorityFilters} {...setting('priority')} />
    ),
    tag: (
      <Chip
        opens
        label={params.tag ?? 'Tag'}
        name={`Tag: ${params.tag ?? 'Any tag'}`}
        selected={Boolean(params.tag)}
        onPress={() => setSheet('tag')}
      />
    ),
    due: <Filter label="Due" any="Any time" choices={dueChoices} {...setting('due')} />,
    type: <Filter label="Type" any="Any type" choices={typeChoices} {...setting('type')} />,
  });
  // On a phone the row scrolls, so the filters that are set come first and it starts over with each new one.
  const values: Record<string, string | undefined> = { ...params, status };
  const first = useIsDesktop() ? [] : chips.filter(([name]) => values[name]);
  return (
    <>
      <ChipRow key={first.map(([name]) => name).join()}>
        {contact && (
          <Chip selected icon={X} label={contact.name} onPress={() => setParams({ contactId: undefined })} />
        )}
        {[...new Set([...first, ...chips])].map(([name, chip]) => (
          <Fragment key={name}>{chip}</Fragment>
        ))}
        {isUnnamed && (
          <Chip icon={BookmarkPlus} color="accent" label="Save view" onPress={() => setSheet('view')} />
        )}
      </ChipRow>
      <Suspense>
        {sheet === 'tag' && <TagFilterSheet {...setting('tag')} onClose={onClose} />}
        {sheet === 'view' && <ViewForm {...{ params, onClose }} />}
      </Suspense>
    </>
  );
}

function useAssigneeFilters(chosen: string | undefined): Choices {
  const me = useViewer().member.uid;
  const others = useMembers().filter(({ uid, removed }) => uid === chosen || (!removed && uid !== me));
  return [
    { value: 'me', label: 'Me' },
    { value: 'unassigned', label: 'Unassigned' },
    ...others.map(({ uid, displayName }) => ({ value: uid, label: displayName })),
  ];
}

interface FilterProps {
  label: string;
  /** The choice that turns the filter off. */
  any: string;
  choices: Choices;
  value: string | undefined;
  onChange: (value: string | undefined) => void;
}

function Filter({ any, choices, ...props }: FilterProps): ReactNode {
  const isSet = props.value !== undefined;
  return (
    <ChoiceChip
      {...props}
      choices={[{ value: undefined, label: any }, ...choices]}
      selected={isSet}
      shown={isSet ? undefined : { label: props.label }}
    />
  );
}
