import Ban from 'lucide-react-native/icons/ban';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MailSearch from 'lucide-react-native/icons/mail-search';
import Mailbox from 'lucide-react-native/icons/mailbox';
import { lazy } from 'react';
import { screen, type AppFeature } from '../../extend/feature';
import { settingsPlace } from '../settings';
import { MailFooter } from './mail-footer';
import { OutageBanner } from './outage-banner';
import { mailboxSection, signaturePlace } from './places';
import { RecipientsLine, RecipientsPreload } from './recipients-line';
import { SignatureRow } from './signature-row';

export const mail: AppFeature = {
  screens: [
    screen({
      place: signaturePlace,
      title: 'Signature',
      within: settingsPlace,
      Component: lazy(() => import('./signature-screen')),
    }),
  ],
  adminSections: [
    {
      id: mailboxSection,
      title: 'Mailbox',
      detail: 'Where mail comes in and replies go out',
      icon: Mailbox,
      Component: lazy(() => import('./admin/mailbox-page')),
    },
    {
      id: 'received-mail',
      title: 'Received mail',
      detail: 'What became of every mail',
      icon: MailSearch,
      Component: lazy(() => import('./admin/ledger-page')),
    },
    {
      id: 'blocked-senders',
      title: 'Blocked senders',
      detail: 'Addresses and domains that make no ticket',
      icon: Ban,
      Component: lazy(() => import('./admin/blocked-senders-page')),
    },
    {
      id: 'acknowledgement',
      title: 'Acknowledgement',
      detail: 'An automatic answer to a new request',
      icon: MailCheck,
      Component: lazy(() => import('./admin/acknowledgement-page')),
    },
  ],
  fills: {
    banner: OutageBanner,
    composerLine: RecipientsLine,
    itemFooter: MailFooter,
    preferenceRow: SignatureRow,
    ticketFooter: RecipientsPreload,
  },
};
