import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { useOffline } from '../../data/connection';
import { open } from '../../navigation/navigate';
import type { ScreenProps } from '../../navigation/place';
import { IconButton } from '../../ui/button';
import { Segmented } from '../../ui/choice';
import { dayIn, dayOf, daysFrom, formatAs, mondayOf, nearName, spanOf, type Day } from '../../ui/days';
import { formatMoment, useNow } from '../../ui/format';
import { Divider, Stack } from '../../ui/layout';
import { List, type Pages } from '../../ui/list';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Empty } from '../../ui/states';
import { Text } from '../../ui/text';
import { space, useColors } from '../../ui/tokens';
import { agendaOf, entriesOn, type Entry } from './entries';
import { ItemRow, TicketMomentRow } from './entry-row';
import { feedPlace, newItemPlace, type CalendarParams } from './places';
import { useDated } from './use-dated';
import { WeekStrip } from './week-strip';

const views = [
  { value: undefined, label: 'Agenda' },
  { value: 'day', label: 'Day' },
];
const agendaDays = 28;

export default function CalendarScreen({ params, setParams }: ScreenProps<CalendarParams>): ReactNode {
  const offline = useOffline();
  const today = dayOf(useNow());
  const day = dayIn(params.date) ?? today;
  const view = params.view === 'day' ? 'day' : undefined;
  const length = view ? 1 : agendaDays;

  // The week is read for its dots only, so that a full Monday cannot crowd Friday out of the list.
  const [span, week] = [spanOf(day, length), spanOf(mondayOf(day), 7)];
  const { knownUntil, ...dated } = useDated(span);
  const ofWeek = useDated(week).data;
  const entries: Pages<Entry> = {
    ...dated,
    data: dated.data && agendaOf(daysFrom(day, length), dated.data),
    hasMore: false,
    loadMore: () => undefined,
  };

  const add = { label: 'Add an item', onPress: () => open(newItemPlace, { date: day }) };
  return (
    <Screen
      title="Calendar"
      actions={
        <>
          <IconButton label="Subscribe" icon={CalendarSync} onPress={() => open(feedPlace)} />
          <IconButton {...add} label="New calendar item" icon={Plus} color="accent" disabled={offline} />
        </>
      }
    >
      <Stack gap="xs" style={{ paddingBottom: space.s }}>
        <Stack style={{ paddingHorizontal: space.l }}>
          <Segmented
            label="View"
            choices={views}
            value={view}
            onChange={(next) => setParams({ view: next })}
          />
        </Stack>
        <WeekStrip
          {...{ day, today }}
          isBusy={(each) => ofWeek !== undefined && entriesOn(each, ofWeek).length > 0}
          onChange={(next) => setParams({ date: next === today ? undefined : next })}
        />
      </Stack>
      <Divider />
      <Notice banner message={knownUntil && `Not everything after ${formatMoment(knownUntil)} is listed.`} />
      <List
        pages={entries}
        resetOn={`${day} ${view}`}
        row={(entry) => rowOf(entry, today)}
        empty={
          <Empty
            icon={CalendarDays}
            title={view ? 'Nothing on this day' : 'Nothing in these four weeks'}
            hint="Your call-backs and visits show here, with the tickets that are due or snoozed."
            action={!offline && add}
          />
        }
      />
    </Screen>
  );
}

function rowOf(entry: Entry, today: Day): ReactElement {
  if (entry.kind === 'heading') return <DayHeading day={entry.day} today={today} />;
  if (entry.kind === 'item') return <ItemRow item={entry.item} day={entry.day} />;
  return <TicketMomentRow kind={entry.kind} ticket={entry.ticket} at={entry.at} />;
}

function DayHeading({ day, today }: { day: Day; today: Day }): ReactNode {
  return (
    <Text
      size="small"
      strong
      heading={3}
      color={day === today ? 'accent' : 'muted'}
      style={{ paddingHorizontal: space.l, paddingVertical: space.s, backgroundColor: useColors().sunken }}
    >
      {[nearName(day, today), formatAs('full', day)].filter(Boolean).join(' · ')}
    </Text>
  );
}
