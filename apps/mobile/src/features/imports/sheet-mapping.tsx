import type { ReactNode } from 'react';
import { contactColumns, type ContactColumn, type Mapping, type Sheet } from '@desk/core/model/import';
import { lineOf } from '@desk/core/rules/imported-contact';
import { ChoiceChip, type Choice } from '../../ui/choice';
import { Notice } from '../../ui/notice';
import { Group, Row } from '../../ui/row';
import { Loaded } from '../../ui/states';
import { useSheet } from './queries';
import { SheetPreview } from './sheet-preview';

const labels: Record<ContactColumn, string> = {
  name: 'Name',
  firstName: 'First name',
  middleName: 'Middle name',
  lastName: 'Last name',
  email: 'Email',
  phone: 'Phone',
  organization: 'Organization',
};

const choices: Choice<ContactColumn | null>[] = [
  ...contactColumns.map((value) => ({ value, label: labels[value] })),
  { value: null, label: 'Leave out' },
];

// An address book has some ninety columns, most of them empty.
const narrowSheet = 12;

interface Props {
  id: string;
  name: string;
  chosen: Mapping | undefined;
  onChange: (mapping: Mapping) => void;
}

export function SheetMapping({ id, name, chosen, onChange }: Props): ReactNode {
  return (
    <Loaded query={useSheet(id, name)}>
      {(sheet) => <Columns {...{ name, onChange }} sheet={{ ...sheet, mapping: chosen ?? sheet.mapping }} />}
    </Loaded>
  );
}

function Columns({ name, sheet, onChange }: Pick<Props, 'name' | 'onChange'> & { sheet: Sheet }): ReactNode {
  const { titles, mapping, rows } = sheet;
  const columns = titles
    .map((title, index) => ({
      title,
      index,
      values: rows.flatMap(({ cells }) => lineOf(cells[index] ?? '', 40) || []),
    }))
    .filter(
      ({ values, index }) => values.length > 0 || titles.length <= narrowSheet || mapping[index] === 'email',
    );
  return (
    <>
      <Group title={`Columns of ${name}`}>
        {columns.map(({ title, index, values }) => (
          <Row
            key={index}
            title={title}
            detail={[...new Set(values)].slice(0, 2).join(' · ')}
            trailing={
              <ChoiceChip
                label={`Column ${title}`}
                choices={choices}
                value={mapping[index] ?? null}
                selected={Boolean(mapping[index])}
                onChange={(column) =>
                  onChange(titles.map((_, at) => (at === index ? column : (mapping[at] ?? null))))
                }
              />
            }
          />
        ))}
      </Group>
      {mapping.includes('email') ? (
        <SheetPreview sheet={sheet} />
      ) : (
        <Notice
          tone="warning"
          message="Choose the column that holds the email address. Every contact needs one."
        />
      )}
    </>
  );
}
