import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Copy from 'lucide-react-native/icons/copy';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactNode } from 'react';
import { pathOf } from '@desk/core/api/client';
import { importPaths } from '@desk/core/api/imports';
import type { Import, Notice as ImportNotice } from '@desk/core/model/import';
import { tallyLines } from '@desk/core/rules/import-summary';
import { useAction } from '../../data/change';
import { saveFile } from '../../data/downloads';
import { Button } from '../../ui/button';
import { formatNumber } from '../../ui/format';
import { Notice } from '../../ui/notice';
import { Group, Row, type RowProps } from '../../ui/row';

export const outcomeLooks: Record<ImportNotice['outcome'] | 'added', Pick<RowProps, 'icon' | 'color'>> = {
  added: { icon: CircleCheck, color: 'accent' },
  skipped: { icon: CircleAlert, color: 'note' },
  duplicate: { icon: Copy, color: 'muted' },
  changed: { icon: Info, color: 'muted' },
};

const outcomeWords = { skipped: 'Skipped', duplicate: 'Repeated', changed: 'Adjusted' };
const shownAtFirst = 8;

export function ImportReport({ of: { id, report, dryRun } }: { of: Import }): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const download = useAction(() => downloadReport(id));
  if (!report) return null;
  const { counts, files, notices, noticeCount } = report;
  const lines = tallyLines(counts);
  const shown = isOpen ? notices : notices.slice(0, shownAtFirst);
  return (
    <>
      {files.map(
        ({ name, problem }) =>
          problem && <Notice key={name} tone="error" message={`${name} cannot be imported. ${problem}`} />,
      )}
      <Group title={dryRun ? 'What the dry run found. Nothing was stored.' : 'Result'}>
        {lines.map((line) => (
          <Row key={line.title} {...line} />
        ))}
        {lines.length === 0 && <Row title="No records" />}
      </Group>
      {noticeCount > 0 && (
        <Group
          title={`Skipped, repeated or adjusted (${formatNumber(noticeCount)})`}
          action={
            <Button
              look="quiet"
              label="Download"
              aria-label="Download the report"
              busy={download.busy}
              onPress={() => download.run()}
            />
          }
        >
          {shown.map(({ outcome, file, record, reason }, index) => (
            <Row
              key={index}
              {...outcomeLooks[outcome]}
              title={reason}
              detail={`${outcomeWords[outcome]} · ${file}, ${record}`}
            />
          ))}
          {shown.length < notices.length && (
            <Button look="quiet" label="Show more" onPress={() => setOpen(true)} />
          )}
          {isOpen && noticeCount > notices.length && (
            <Row title={`The download has the other ${formatNumber(noticeCount - notices.length)}`} />
          )}
        </Group>
      )}
    </>
  );
}

async function downloadReport(id: string): Promise<void> {
  await saveFile(pathOf(importPaths.report, { params: { id } }), {
    name: 'Import report.csv',
    contentType: 'text/csv',
  });
}
