import type { ReactNode } from 'react';
import { roles, type Role } from '@desk/core/model/member';
import { Segmented } from '../../../ui/choice';
import { Field } from '../../../ui/field';
import { roleLooks } from './looks';

const choices = roles.map((value) => ({ value, label: roleLooks[value].label }));

export function RoleField({ value, onChange }: { value: Role; onChange: (role: Role) => void }): ReactNode {
  return (
    <Field label="Role" hint={roleLooks[value].hint}>
      <Segmented label="Role" {...{ choices, value, onChange }} />
    </Field>
  );
}
