import type { AdministrationTables } from './administration';
import type { AlertsTables } from './alerts';
import type { ArticlesTables } from './articles';
import type { AttachmentsTables } from './attachments';
import type { CalendarTables } from './calendar';
import type { FoundationTables } from './foundation';
import type { ImportsTables } from './imports';
import type { LiveTables } from './live';
import type { MacrosTables } from './macros';
import type { MailTables } from './mail';
import type { PortalTables } from './portal';
import type { QueuesTables } from './queues';
import type { RoutingTables } from './routing';
import type { SignInTables } from './sign-in';
import type { SlaTables } from './sla';
import type { TicketTables } from './tickets';
import type { TransferTables } from './transfer';
import type { TriageTables } from './triage';
import type { WebhooksTables } from './webhooks';

export interface Schema
  extends
    FoundationTables,
    SignInTables,
    TicketTables,
    AdministrationTables,
    LiveTables,
    MailTables,
    AttachmentsTables,
    AlertsTables,
    ArticlesTables,
    CalendarTables,
    SlaTables,
    QueuesTables,
    TriageTables,
    MacrosTables,
    RoutingTables,
    WebhooksTables,
    ImportsTables,
    TransferTables,
    PortalTables {}
