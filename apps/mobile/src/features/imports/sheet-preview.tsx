import type { ReactNode } from 'react';
import { emailKey } from '@desk/core/model/fields';
import { importLimits, type Notice, type Sheet } from '@desk/core/model/import';
import { contactInRow, judgeContact, nameOrLocalPart } from '@desk/core/rules/imported-contact';
import { Group, Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { outcomeLooks } from './report';

interface Line {
  row: number;
  title: string;
  detail: string;
  outcome?: Notice['outcome'];
}

const mostShown = { good: 3, troubled: 10 };

/** The first contacts as the mapping makes them, and the rows that the import would merge or skip. */
export function SheetPreview({ sheet }: { sheet: Sheet }): ReactNode {
  const lines = linesOf(sheet);
  const troubled = lines.filter(({ outcome }) => outcome);
  const shown = [
    ...lines.filter(({ outcome }) => !outcome).slice(0, mostShown.good),
    ...troubled.slice(0, mostShown.troubled),
  ];
  const count = (outcome: Line['outcome']): number => lines.filter((line) => line.outcome === outcome).length;
  const [skipped, merged] = [count('skipped'), count('duplicate')];
  const isPart = lines.length >= importLimits.previewRows;
  return (
    <Group title="Preview">
      {shown
        .sort((a, b) => a.row - b.row)
        .map(({ row, outcome, title, detail }) => (
          <Row key={row} {...{ title, detail }} {...outcomeLooks[outcome ?? 'added']} />
        ))}
      <Text size="small" color="muted" style={{ padding: space.l }}>
        {isPart ? `In the first ${lines.length} rows: ` : 'In all: '}
        {lines.length - skipped - merged} to import, {merged} to merge, {skipped} to skip.
        {isPart && ' A dry run checks the whole file.'}
      </Text>
    </Group>
  );
}

function linesOf({ rows, mapping }: Sheet): Line[] {
  const firstRows = new Map<string, number>();
  return rows.map(({ row, cells }) => {
    const verdict = judgeContact(contactInRow(cells, mapping));
    if ('problem' in verdict)
      return { row, title: `Row ${row} is skipped`, detail: verdict.problem, outcome: 'skipped' };
    const { contact, remarks } = verdict;
    const earlier = firstRows.get(emailKey(contact.email));
    if (earlier)
      return {
        row,
        title: `Row ${row} is merged with row ${earlier}`,
        detail: `Both have ${contact.email}`,
        outcome: 'duplicate',
      };
    firstRows.set(emailKey(contact.email), row);
    const detail = [contact.email, contact.phone, contact.organization, ...remarks]
      .filter(Boolean)
      .join(' · ');
    return {
      row,
      title: nameOrLocalPart(contact),
      detail,
      outcome: remarks.length > 0 ? 'changed' : undefined,
    };
  });
}
