import { useIsFocused } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import FileUp from 'lucide-react-native/icons/file-up';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { importEndpoints } from '@desk/core/api/imports';
import { sheetFormat, type Import, type Mapping } from '@desk/core/model/import';
import { formatSize } from '@desk/core/rules/attachments';
import { change, useAction } from '../../data/change';
import { useProgress } from '../../data/transfers';
import { Dropping } from '../../platform/files/dropping';
import { pickFiles } from '../../platform/files/pickers';
import { Button, IconButton } from '../../ui/button';
import { Inline, Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Group, Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/tokens';
import { EncodingChoice } from './encoding-choice';
import { ProgressBar } from './progress-bar';
import { topics } from './queries';
import { ImportReport } from './report';
import { SheetMapping } from './sheet-mapping';
import { useUploads, type Uploads } from './use-uploads';

const formats = [
  ['Contacts', 'CSV from Google, Outlook or any spreadsheet, and vCard'],
  ['Mail', 'An mbox file, as Google Takeout, Thunderbird and Apple Mail write it'],
  [
    'Zendesk and Freshdesk',
    'JSON files of tickets, comments, users, organizations and articles, in any order',
  ],
  ['Another Support Ticket Desk', 'Its export, still zipped'],
] as const;

interface Props {
  draft: Import | undefined;
  onCreated: (id: string) => void;
}

export function Preparing({ draft, onCreated }: Props): ReactNode {
  const uploads = useUploads(draft, onCreated);
  const [colors, isInFront] = [useColors(), useIsFocused()];
  const hasFiles = draft && draft.files.length > 0;
  return (
    <>
      <Text color="muted">
        Bring your history along. Nobody is mailed or alerted, and what the desk has already is not added
        twice.
      </Text>
      {hasFiles ? (
        <Files draft={draft} />
      ) : (
        <Group title="What you can import">
          {formats.map(([title, detail]) => (
            <Row key={title} {...{ title, detail }} />
          ))}
        </Group>
      )}
      {uploads.refused.map((refused, index) =>
        refused.readings ? (
          <EncodingChoice
            key={index}
            refused={refused}
            disabled={uploads.busy}
            onChoose={(encoding) => uploads.retry(refused.file, encoding)}
          />
        ) : (
          <Notice key={index} tone="error" message={refused.message} />
        ),
      )}
      {uploads.current && <Uploading file={uploads.current} />}
      <Inline>
        <Button
          label={hasFiles ? 'Add files' : 'Choose files'}
          look={hasFiles ? 'secondary' : 'primary'}
          icon={FileUp}
          busy={uploads.busy}
          onPress={() => void pickFiles('files').then(uploads.add)}
        />
      </Inline>
      {hasFiles && <Starting key={draft.id} draft={draft} disabled={uploads.busy} />}
      {isInFront && !uploads.busy && (
        <Dropping onFiles={uploads.add}>
          <Stack grow style={{ backgroundColor: colors.scrim }} />
        </Dropping>
      )}
    </>
  );
}

function Uploading({ file }: { file: NonNullable<Uploads['current']> }): ReactNode {
  return <ProgressBar step={`Uploading ${file.name}`} share={useProgress(file) ?? 1} />;
}

function Files({ draft: { id, files } }: { draft: Import }): ReactNode {
  const remove = useAction((name: string) =>
    change(importEndpoints.removeImportFile, { params: { id }, query: { name } }, { topics }),
  );
  return (
    <Group title="Files">
      {files.map(({ name, format, size }) => (
        <Row
          key={name}
          icon={FileText}
          title={name}
          detail={`${format} · ${formatSize(size)}`}
          trailing={<IconButton label={`Remove ${name}`} icon={X} onPress={() => remove.run(name)} />}
        />
      ))}
    </Group>
  );
}

function Starting({ draft, disabled }: { draft: Import; disabled: boolean }): ReactNode {
  const { id, files, state } = draft;
  const [changed, setChanged] = useState<Record<string, Mapping>>({});
  const mappings = Object.fromEntries(
    Object.entries(changed).filter(([name]) => files.some((file) => file.name === name)),
  );
  const start = useAction((dryRun: boolean) =>
    change(importEndpoints.startImport, { params: { id }, body: { dryRun, mappings } }, { topics }),
  );
  const isReported = Object.keys(mappings).length === 0;
  return (
    <>
      {files.map(
        ({ name, format }) =>
          format === sheetFormat && (
            <SheetMapping
              key={name}
              {...{ id, name }}
              chosen={mappings[name]}
              onChange={(mapping) => setChanged({ ...mappings, [name]: mapping })}
            />
          ),
      )}
      <Notice tone="error" message={draft.problem ? `The import stopped: ${draft.problem}` : undefined} />
      {isReported && <ImportReport of={draft} />}
      <Inline wrap>
        <Button
          label={state === 'failed' && !draft.dryRun ? 'Import again' : 'Import'}
          look="primary"
          disabled={disabled || start.busy}
          onPress={() => start.run(false)}
        />
        <Button label="Dry run" disabled={disabled || start.busy} onPress={() => start.run(true)} />
      </Inline>
    </>
  );
}
