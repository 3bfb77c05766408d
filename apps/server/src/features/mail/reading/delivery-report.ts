import type { Attachment, Email } from 'postal-mime';
import { markHeaders } from '@desk/core/model/mail';
import { headerOf, messageIdsIn } from './headers';
import { isStatusPart } from './mail-kind';

export interface DeliveryReport {
  action: 'failed' | 'delayed' | 'delivered';
  recipients: string[];
  reason: string;
  /** Message-IDs that the reported mail may have had, the likeliest first. */
  messageIds: string[];
}

const longestRead = 100_000;
const delayWords =
  /\bdelay(ed)?\b|^warning\b|\b(will|continue to) (be )?(retr|keep trying)|not yet been delivered/i;
const returnedId = new RegExp(`^[> ]*(?:message-id|${markHeaders.reply}):\\s*(<[^<>]+>)`, 'gim');

/** Reads the status part of RFC 3464, or else the prose of the servers that send none. */
export function deliveryReportOf(email: Email): DeliveryReport {
  const prose = (email.text ?? email.html ?? '').slice(0, longestRead);
  const returned = email.attachments
    .filter(({ mimeType }) => /^(message|text)\//.test(mimeType))
    .slice(0, 5)
    .map(textOf);
  const messageIds = [
    ...[...[...returned, prose].join('\n').matchAll(returnedId)]
      .slice(0, 10)
      .flatMap(([, id]) => messageIdsIn(id)),
    ...messageIdsIn(email.inReplyTo ?? email.references).slice(-1),
  ];
  const status = email.attachments.find(isStatusPart);
  return { ...((status && fromStatus(textOf(status))) ?? fromProse(email, prose)), messageIds };
}

function fromStatus(status: string): Omit<DeliveryReport, 'messageIds'> | undefined {
  const blocks = status.replace(/\r?\n[ \t]+(?=\S)/g, ' ').split(/\r?\n\s*\n/);
  const field = (block: string, name: string): string | undefined =>
    new RegExp(`^${name}:(?:[ \\t]*[\\w-]+;)?(.*)`, 'im').exec(block)?.[1]?.trim();
  for (const action of ['failed', 'delayed'] as const) {
    const concerned = blocks.filter((block) => field(block, 'action')?.toLowerCase().startsWith(action));
    if (concerned.length === 0) continue;
    const entries = concerned.map((block) => ({
      address: (field(block, 'original-recipient') ?? field(block, 'final-recipient') ?? '').replace(
        /[<>]/g,
        '',
      ),
      answer: field(block, 'diagnostic-code') ?? field(block, 'status') ?? action,
    }));
    return {
      action,
      recipients: entries.map(({ address }) => address),
      reason: entries.map(({ address, answer }) => `${address}: ${answer}`).join('; '),
    };
  }
  const saysOtherwise = blocks.some((block) => field(block, 'action'));
  return saysOtherwise ? { action: 'delivered', recipients: [], reason: '' } : undefined;
}

function fromProse(email: Email, prose: string): Omit<DeliveryReport, 'messageIds'> {
  // The returned mail follows, and its words are not the server's.
  const [notice = ''] = prose.split(/^(?:return-path|received|message-id|from):/im);
  const subject = (email.subject ?? '').split(':')[0] ?? '';
  const named = headerOf(email, 'x-failed-recipients');
  return {
    action: !named && (delayWords.test(subject) || delayWords.test(notice)) ? 'delayed' : 'failed',
    recipients: (named ?? notice).split(/[\s<>,:;"]+/).filter((word) => word.includes('@')),
    reason: /\b[45]\d\d[ -].*/.exec(notice)?.[0].trim() ?? email.subject ?? '',
  };
}

function textOf({ content }: Attachment): string {
  return new TextDecoder().decode(new Uint8Array(content as ArrayBuffer).subarray(0, longestRead));
}
