import type { ReactNode } from 'react';
import { z } from 'zod';
import { attachmentEndpoints } from '@desk/core/api/attachments';
import {
  attachmentLimits,
  attachmentSettingsSchema,
  type AttachmentSettings,
} from '@desk/core/model/attachment';
import { formatSize, outgoingBytes } from '@desk/core/rules/attachments';
import { change } from '../../data/change';
import { useLeaveGuard } from '../../navigation/use-leave-guard';
import { TextField } from '../../ui/field';
import { Body } from '../../ui/screen';
import { Loaded } from '../../ui/states';
import { Submit } from '../../ui/submit';
import { Text } from '../../ui/text';
import { useForm } from '../../ui/use-form';
import { settingsTopics, useAttachmentSettings } from './queries';

const schema = z.object({
  largestMailMb: z.preprocess(Number, attachmentSettingsSchema.shape.largestMailMb),
});

export default function AttachmentsAdmin(): ReactNode {
  return <Loaded query={useAttachmentSettings()}>{(settings) => <LimitForm settings={settings} />}</Loaded>;
}

function LimitForm({ settings }: { settings: AttachmentSettings }): ReactNode {
  const form = useForm({
    schema,
    initial: { largestMailMb: String(settings.largestMailMb) },
    onSubmit: (body) =>
      change(attachmentEndpoints.saveAttachmentSettings, { body }, { topics: settingsTopics, done: 'Saved' }),
  });
  useLeaveGuard(form);
  const room = formatSize(outgoingBytes(schema.safeParse(form.values).data ?? settings));
  return (
    <Body width="form">
      <Text color="muted">
        Agents are warned before they send a reply that your mail server would refuse. Notes and new tickets
        take files of up to {formatSize(attachmentLimits.fileBytes)} each.
      </Text>
      <TextField
        label="Largest email that your mail server sends, in MB"
        hint={`Email makes files a third larger, so a reply can carry ${room} of them.`}
        inputMode="numeric"
        onSubmitEditing={form.submit}
        {...form.field('largestMailMb')}
      />
      <Submit form={form} label="Save" />
    </Body>
  );
}
