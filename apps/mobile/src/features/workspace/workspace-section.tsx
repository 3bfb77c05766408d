import type { ReactNode } from 'react';
import { z } from 'zod';
import { workspaceEditSchema } from '@desk/core/model/workspace';
import { planIncludes } from '@desk/core/rules/plans';
import { useViewer } from '../../data/session/store';
import { useLeaveGuard } from '../../navigation/use-leave-guard';
import { confirm } from '../../ui/confirm';
import { TextField } from '../../ui/field';
import { Group } from '../../ui/row';
import { Body } from '../../ui/screen';
import { Submit } from '../../ui/submit';
import { Toggle } from '../../ui/toggle';
import { editedPart, useForm } from '../../ui/use-form';
import { editWorkspace } from './edit-workspace';
import { TimeZoneField } from './time-zone-field';

const schema = workspaceEditSchema.extend({
  closeAfterDays: z
    .string()
    .transform((days) => (days.trim() === '' ? null : Number(days)))
    .pipe(workspaceEditSchema.shape.closeAfterDays.unwrap()),
});

export default function WorkspaceSection(): ReactNode {
  const { id, name, timeZone, aiEnabled, closeAfterDays, plan } = useViewer().workspace;
  const form = useForm({
    schema,
    initial: { name, timeZone, aiEnabled, closeAfterDays: String(closeAfterDays ?? '') },
    async onSubmit(valid, { typed }) {
      const changes = editedPart(valid, typed);
      const days = changes.closeAfterDays;
      if (days && days < (closeAfterDays ?? Infinity) && !(await confirmClosing(days)))
        throw new Error('Nothing was saved');
      await editWorkspace(changes);
    },
  });
  useLeaveGuard(form);
  return (
    <Body width="form">
      <TextField label="Name" hint={`Members still sign in to “${id}”.`} {...form.field('name')} />
      <TimeZoneField label="Time zone" hint="For business hours and holidays." {...form.field('timeZone')} />
      <TextField
        label="Close resolved tickets after (days)"
        placeholder="Never"
        hint="A closed ticket is read-only, and a customer's answer starts a new one."
        inputMode="numeric"
        {...form.field('closeAfterDays')}
      />
      <Group>
        <Toggle
          label="AI assistance"
          detail={
            planIncludes(plan, 'ai') ? 'Summaries and drafts, for members who may use AI' : 'Not in this plan'
          }
          disabled={!planIncludes(plan, 'ai')}
          {...form.field('aiEnabled')}
          value={form.values.aiEnabled && planIncludes(plan, 'ai')}
        />
      </Group>
      <Submit form={form} label="Save" />
    </Body>
  );
}

function confirmClosing(days: number): Promise<boolean> {
  return confirm({
    title: 'Close older tickets now?',
    message: `Every ticket resolved more than ${days === 1 ? 'a day' : `${days} days`} ago will be closed, and cannot be reopened.`,
    yes: 'Save and close them',
    danger: true,
  });
}
