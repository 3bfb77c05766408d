import type { ReactNode } from 'react';
import { memberEditSchema, permissions, type Member, type Role } from '@desk/core/model/member';
import { permissionsAs } from '@desk/core/rules/permissions';
import { useViewer } from '../../../data/session/store';
import { Button } from '../../../ui/button';
import { TextField } from '../../../ui/field';
import { Inline } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { Group } from '../../../ui/row';
import { Sheet } from '../../../ui/sheet';
import { Submit } from '../../../ui/submit';
import { Toggle } from '../../../ui/toggle';
import { editedPart, useForm } from '../../../ui/use-form';
import { editMember } from './changes';
import { permissionLabels } from './looks';
import { RoleField } from './role-field';

interface Props {
  member: Member;
  onResetLink: () => void;
  onRemove: () => void;
  onClose: () => void;
}

export function MemberSheet({ member, onResetLink, onRemove, onClose }: Props): ReactNode {
  const viewer = useViewer();
  const isSelf = member.uid === viewer.member.uid;
  const form = useForm({
    schema: memberEditSchema,
    initial: member,
    onSubmit: (valid, { typed }) => editMember(member, editedPart(valid, typed)).then(onClose),
  });
  const held = form.field('permissions');
  function setRole(role: Role): void {
    held.onChange(permissionsAs(role, form.values));
    form.field('role').onChange(role);
  }
  return (
    <Sheet title={member.email} onClose={onClose}>
      <TextField label="Name" {...form.field('displayName')} />
      <RoleField value={form.values.role} onChange={setRole} />
      {isSelf && form.values.role !== 'admin' && (
        <Notice
          tone="warning"
          message="This is you. You will no longer be able to open the administration."
        />
      )}
      <Group title="Permissions">
        {permissions.map((permission) => (
          <Toggle
            key={permission}
            label={permissionLabels[permission]}
            value={held.value.includes(permission)}
            onChange={(on) =>
              held.onChange(on ? [...held.value, permission] : held.value.filter((it) => it !== permission))
            }
          />
        ))}
      </Group>
      <Submit form={form} label="Save" />
      <Inline wrap>
        {!isSelf && !member.sample && viewer.workspace.allowedSignIn.includes('password') && (
          <Button label="Make a reset link" onPress={onResetLink} style={{ flexGrow: 1 }} />
        )}
        <Button label="Remove" look="danger" onPress={onRemove} style={{ flexGrow: 1 }} />
      </Inline>
    </Sheet>
  );
}
