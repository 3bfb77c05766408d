import Bot from 'lucide-react-native/icons/bot';
import Inbox from 'lucide-react-native/icons/inbox';
import MailX from 'lucide-react-native/icons/mail-x';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { mailEndpoints } from '@desk/core/api/mail';
import type { MailOutcome, ReceivedMail } from '@desk/core/model/mail';
import { usePages } from '../../../data/queries';
import { Segmented } from '../../../ui/choice';
import { formatMoment } from '../../../ui/format';
import type { Glyph } from '../../../ui/icon';
import { Divider, Inline, Stack } from '../../../ui/layout';
import { List } from '../../../ui/list';
import { Mark } from '../../../ui/marks';
import { Empty } from '../../../ui/states';
import { Text } from '../../../ui/text';
import { space, type Color } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import { ReceivedMailSheet } from './received-mail-sheet';

const looks: Partial<Record<MailOutcome, { label: string; icon: Glyph; color?: Color }>> = {
  created: { label: 'Started a ticket', icon: Inbox, color: 'resolved' },
  appended: { label: 'Added to a ticket', icon: MessageSquare, color: 'resolved' },
  auto_reply: { label: 'Automatic reply', icon: Bot },
  bounce: { label: 'Delivery report', icon: Undo },
  rejected: { label: 'Rejected', icon: MailX, color: 'danger' },
};

const views = [
  { value: 'false', label: 'All' },
  { value: 'true', label: 'Set aside' },
];

export default function LedgerPage(): ReactNode {
  const [setAside, show] = useState('false');
  const [opened, setOpened] = useState<ReceivedMail>();
  const pages = usePages(mailEndpoints.listReceivedMails, { query: { setAside } }, { topics: ['ledger'] });
  return (
    <Stack grow>
      <Inline pad="l">
        <Segmented label="Which mail" choices={views} value={setAside} onChange={show} />
      </Inline>
      <Divider />
      <List
        pages={pages}
        resetOn={setAside}
        row={(mail) => <LedgerRow mail={mail} onPress={() => setOpened(mail)} />}
        empty={
          setAside === 'true' ? (
            <Empty
              icon={Inbox}
              title="Nothing is set aside"
              hint="A mail that makes no ticket is listed here with the reason."
            />
          ) : (
            <Empty
              icon={Inbox}
              title="No mail yet"
              hint="Connect a mailbox, and every mail that arrives is listed here."
            />
          )
        }
      />
      {opened && <ReceivedMailSheet mail={opened} onClose={() => setOpened(undefined)} />}
    </Stack>
  );
}

function LedgerRow({ mail, onPress }: { mail: ReceivedMail; onPress: () => void }): ReactNode {
  const look = looks[mail.outcome] ?? { label: mail.outcome };
  return (
    <>
      <Touchable onPress={onPress} style={{ paddingHorizontal: space.l, paddingVertical: space.m, gap: 2 }}>
        <Inline>
          <Text numberOfLines={1} style={{ flex: 1 }}>
            {mail.subject || '(no subject)'}
          </Text>
          <Text size="caption" color="muted">
            {formatMoment(mail.receivedAt)}
          </Text>
        </Inline>
        <Text size="small" color="muted" numberOfLines={1}>
          {mail.from || 'No sender'}
        </Text>
        <Mark {...look} label={mail.reason ?? look.label} />
      </Touchable>
      <Divider />
    </>
  );
}
