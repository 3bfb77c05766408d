import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import type { ReactNode } from 'react';
import { backupEndpoints } from '@desk/core/api/backups';
import type { BackupStatus } from '@desk/core/model/backup';
import { useEndpoint } from '../../data/queries';
import { open } from '../../navigation/navigate';
import { formatMoment } from '../../ui/format';
import { Divider } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Group, Row } from '../../ui/row';
import { Body } from '../../ui/screen';
import { Loaded } from '../../ui/states';
import { ContactField } from '../contacts';
import { DownloadButton } from './download-button';
import { Part } from './part';
import { contactDataPlace } from './places';

export default function ExportAdmin(): ReactNode {
  const backups = useEndpoint(backupEndpoints.getBackupStatus, {}, { topics: ['backups'] });
  return (
    <Body width="form">
      <Part
        title="The whole workspace"
        intro="A zip of tickets, notes, contacts, articles, files and settings, which Import reads back. It has no passwords or keys."
      >
        <DownloadButton label="Export the workspace" look="primary" choice={{ of: 'workspace' }} />
      </Part>
      <Divider />
      <Part title="Contacts" intro="Names, addresses, phone numbers and organizations, for a spreadsheet.">
        <DownloadButton label="Export contacts as CSV" choice={{ of: 'contacts' }} />
      </Part>
      <Divider />
      <Part title="One person" intro="When someone asks for their data, or to be forgotten.">
        <ContactField value="" error={undefined} onChange={(id) => open(contactDataPlace, { id })} />
      </Part>
      <Divider />
      <Part
        title="Backups"
        intro="Whoever runs the server keeps them, and can restore the whole desk from one."
      >
        <Loaded query={backups}>{(status) => <Backups {...status} />}</Loaded>
      </Part>
    </Body>
  );
}

function Backups({ succeededAt, failedAt, nextAt, keep }: BackupStatus): ReactNode {
  if (!nextAt)
    return <Notice tone="warning" message="The daily backup is off on this server (DESK_BACKUP_AT)." />;
  return (
    <>
      <Notice
        tone="error"
        message={
          failedAt
            ? `The backup failed (${formatMoment(failedAt)}). On the server, “ticket-desk backups” says why.`
            : undefined
        }
      />
      <Group>
        <Row
          icon={DatabaseBackup}
          title={succeededAt ? formatMoment(succeededAt) : 'None yet'}
          detail="Last backup"
        />
        <Row
          icon={CalendarClock}
          title={formatMoment(nextAt)}
          detail={`Next backup · the newest ${keep} are kept`}
        />
      </Group>
    </>
  );
}
