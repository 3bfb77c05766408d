import type { CustomerRequest } from '@desk/core/model/portal';
import type { Desk } from '../../desk/desk';
import { openAttachment } from '../attachments';
import { receiveMail } from '../mail';
import type { Sent } from './take-message';

/** A blocked sender's request is kept as a mail, so that it is listed and recovered as their mail is. */
export async function setRequestAside(
  desk: Desk,
  workspaceId: string,
  { id, name, email, subject, message, files }: CustomerRequest & Sent,
): Promise<void> {
  const { default: MailComposer } = await import('nodemailer/lib/mail-composer');
  const mail = new MailComposer({
    from: { name, address: email },
    subject,
    messageId: `<${id}@request-form.invalid>`,
    text: message,
    attachments: await Promise.all(
      files.map(async (file) => ({
        filename: file.name,
        contentType: file.contentType,
        contentTransferEncoding: 'base64' as const,
        content: await openAttachment(desk, file),
      })),
    ),
  });
  await receiveMail(desk, workspaceId, { content: mail.compile().createReadStream() });
}
