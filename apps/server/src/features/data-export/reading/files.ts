import pLimit from 'p-limit';
import { attachmentLimits } from '@desk/core/model/attachment';
import { mailLimits } from '@desk/core/model/mail';
import { shelfOf, storeFile } from '../../../files/store';
import { storeAttachment } from '../../../files/store-attachment';
import { DamagedZip } from '../../../zip/read-zip';
import { entryOfFile, type RecordOf } from '../format';
import type { Reading } from './reading';

type Attachment = RecordOf<'tickets'>['attachments'][number];
type Mail = RecordOf<'set-aside-mails'>;

const inTurn = pLimit(16);
const largest = Math.max(attachmentLimits.fileBytes, mailLimits.bytes);

// A record gets the hash of the bytes that came with it, so it cannot name a file that is another's.

export async function storeAttachments(
  reading: Reading,
  of: string,
  given: Attachment[],
): Promise<Attachment[]> {
  const store = (file: Attachment): Promise<Attachment[]> =>
    unpack(
      reading,
      `${file.name} of ${of}`,
      entryOfFile({ shelf: 'attachments', hash: file.hash }),
      file,
      (content) => storeAttachment(reading.run, content, file),
    );
  return (await Promise.all(given.map(store))).flat();
}

export async function storeMails(reading: Reading, of: string, given: Mail[]): Promise<Mail[]> {
  async function store(mail: Mail): Promise<Mail[]> {
    if (!mail.fileHash) return [mail];
    const entry = entryOfFile({ shelf: 'originals', hash: mail.fileHash });
    return unpack(reading, `The original of a mail of ${of}`, entry, mail, async (content) => {
      const { hash, size } = await storeFile(shelfOf(reading.run, 'originals'), content);
      return { fileHash: hash, size };
    });
  }
  return (await Promise.all(given.map(store))).flat();
}

async function unpack<Named>(
  reading: Reading,
  what: string,
  entry: string,
  record: Named,
  store: (content: AsyncIterable<Buffer>) => Promise<object>,
): Promise<Named[]> {
  try {
    const size = reading.zip.sizes.get(entry);
    if (size === undefined) throw new DamagedZip(`${entry} is not in the export`);
    if (size > largest) throw new DamagedZip(`${entry} is larger than a desk takes`);
    return [{ ...record, ...(!reading.run.dryRun && (await inTurn(() => store(reading.zip.read(entry))))) }];
  } catch (error) {
    if (!(error instanceof DamagedZip)) throw error;
    reading.skip('attachments', what, error.message);
    return [];
  }
}
