import Ban from 'lucide-react-native/icons/ban';
import Clock from 'lucide-react-native/icons/clock';
import Mail from 'lucide-react-native/icons/mail';
import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactNode } from 'react';
import { statuses, type Status, type TicketChanges } from '@desk/core/model/ticket';
import { canChange } from '@desk/core/rules/ticket-changes';
import { useAction } from '../../../data/change';
import { useViewer } from '../../../data/session/store';
import { ChoiceSheet, type Choice } from '../../../ui/choice';
import { confirm } from '../../../ui/confirm';
import { formatCount } from '../../../ui/format';
import { Row } from '../../../ui/row';
import { Sheet } from '../../../ui/sheet';
import { useAssigneeChoices } from '../assignees';
import { editFromList } from '../list/quick-actions';
import { clearSelection } from '../list/selection';
import { priorityChoices, statusLooks } from '../looks';
import { ResolutionSheet, SnoozeSheet } from '../sheets';
import TagSheet from '../tags/tag-sheet';
import { markTickets } from '../unread/read-marks';
import { askAboutSelection, stopAsking as onClose, useAsking, type Question } from './asking';
import { changeTickets, startChange } from './change-tickets';

/** Asks what the tickets are to become. */
export default function BulkSheet({ about, tickets, swiped }: Question): ReactNode {
  const viewer = useViewer();
  const assignees = useAssigneeChoices();
  const these = formatCount(tickets.length, 'ticket');
  const [only] = swiped ? tickets : [];
  const start = (changes: TicketChanges, done: string): void => startChange(tickets, changes, done);
  const mark = useAction(async (read: boolean) => {
    onClose();
    await markTickets(tickets, read);
    clearSelection();
  });

  function choice<Value>(
    label: string,
    choices: Choice<Value>[],
    choose: (chosen: Choice<Value>) => unknown,
  ): ReactNode {
    const indexed = choices.map((own, value) => ({ ...own, value }));
    const onChange = (index: number): unknown => choices[index] && choose(choices[index]);
    return <ChoiceSheet choices={indexed} value={-1} {...{ label, onChange, onClose }} />;
  }

  async function setStatus({ value: status }: Choice<Status>): Promise<void> {
    if (status === 'resolved') return useAsking.setState({ question: { about: 'resolution', tickets } });
    const closing = {
      title: `Close ${these}?`,
      message: 'A closed ticket is read-only for good.',
      yes: 'Close tickets',
      danger: true,
    };
    if (status !== 'closed' || (await confirm(closing))) start({ status }, `set to ${status}`);
  }

  function snooze(snoozedUntil: string | null): void {
    const changes = { folder: 'snoozed', snoozedUntil } as const;
    if (only) editFromList(only, { ...changes, lastSeenItemId: only.lastSeenItemId }, 'is snoozed');
    else start(changes, 'snoozed');
  }

  switch (about) {
    case 'assignee':
      return choice(`Assign ${these}`, assignees, ({ value, label }) =>
        start({ assigneeUid: value }, value ? `assigned to ${label}` : 'unassigned'),
      );
    case 'priority':
      return choice(`Priority of ${these}`, priorityChoices, ({ value }) =>
        start({ priority: value }, `set to ${value} priority`),
      );
    case 'status': {
      const moves = statuses.filter(
        (status) =>
          status === 'open' ||
          status === 'pending' ||
          tickets.some((ticket) => canChange(ticket, { status }, viewer)),
      );
      return choice(
        `Status of ${these}`,
        moves.map((value) => ({ value, ...statusLooks[value] })),
        setStatus,
      );
    }
    case 'tags':
      return (
        <TagSheet
          title={`Tag ${these}`}
          {...{ tickets, onClose }}
          onSave={(tags) => changeTickets(tickets, tags, 'tagged')}
        />
      );
    case 'resolution':
      return (
        <ResolutionSheet
          title={`Resolve ${these}`}
          onResolve={(resolutionNote) =>
            changeTickets(tickets, { status: 'resolved', resolutionNote }, 'resolved')
          }
          onClose={onClose}
        />
      );
    case 'snooze':
      return (
        <SnoozeSheet
          title={`Snooze ${only ? `#${only.number}` : these}`}
          dueAt={only?.dueAt}
          onChoose={snooze}
          onClose={onClose}
        />
      );
    case 'more':
      return (
        <Sheet flush title={these} onClose={onClose}>
          <Row leads icon={Clock} title="Snooze" onPress={() => askAboutSelection('snooze')} />
          <Row icon={MailOpen} title="Mark as read" onPress={() => mark.run(true)} />
          <Row icon={Mail} title="Mark as unread" onPress={() => mark.run(false)} />
          <Row
            icon={Ban}
            color="danger"
            title="Mark as spam"
            detail="They can be restored from the Spam view"
            onPress={() => {
              onClose();
              start({ folder: 'spam' }, 'marked as spam');
            }}
          />
        </Sheet>
      );
  }
}
