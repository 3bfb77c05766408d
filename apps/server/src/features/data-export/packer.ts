import type { Read } from '../../desk/desk';
import { unlessMissing } from '../../files/missing';
import { isNamed, type ShelvedFile } from '../../files/named-files';
import { openFile, shelfNames, shelfOf, type ShelfName } from '../../files/store';
import type { ZipEntry } from '../../zip/write-zip';
import { loadWorkspace } from '../members';
import { entryOfFile, exportFormat, manifestName, type Manifest } from './format';

interface WithFiles {
  attachments?: { hash: string }[];
  mails?: { fileHash: string | null }[];
  fileHash?: string | null;
}

/** Makes the entries of one export, and remembers which files its records name. */
export class Packer {
  /** The entries that should have been there. */
  readonly missing: string[] = [];
  private readonly hashes: Record<ShelfName, Set<string>> = { attachments: new Set(), originals: new Set() };

  constructor(private readonly read: Read) {}

  /** The first entry, by which the zip is known. */
  async manifest(of: Manifest['of']): Promise<ZipEntry> {
    const { db, workspaceId, now } = this.read;
    const { id, name, timeZone, closeAfterDays, aiEnabled } = await loadWorkspace(this.read);
    const counter = db
      .selectFrom('ticket_counters')
      .select('count')
      .where((eb) => eb.and({ workspaceId, name: 'number' }));
    const manifest: Manifest = {
      format: exportFormat,
      version: 1,
      of,
      exportedAt: now,
      workspace: { id, name, timeZone, closeAfterDays, aiEnabled },
      lastTicketNumber: of === 'workspace' ? ((await counter.executeTakeFirst())?.count ?? 0) : 0,
    };
    return { name: manifestName, content: JSON.stringify(manifest, null, 2) };
  }

  lines(name: string, pages: AsyncIterable<object[]>): ZipEntry {
    return { name: `${name}.jsonl`, content: this.linesOf(pages) };
  }

  /** Comes after all the lines. */
  async *files(): AsyncIterable<ZipEntry> {
    for (const shelf of shelfNames) {
      for (const hash of this.hashes[shelf]) {
        const file: ShelvedFile = { shelf, hash };
        const content = await openFile(shelfOf(this.read.config, shelf), hash).catch(unlessMissing);
        try {
          if (content) yield { name: entryOfFile(file), content };
          else if (await isNamed(this.read.db, file)) this.missing.push(entryOfFile(file));
        } finally {
          content?.destroy();
        }
      }
    }
    if (this.missing.length > 0) yield { name: 'missing-files.txt', content: `${this.missing.join('\n')}\n` };
  }

  private async *linesOf(pages: AsyncIterable<WithFiles[]>): AsyncIterable<string> {
    for await (const page of pages) {
      for (const { attachments = [], mails = [], fileHash } of page) {
        for (const { hash } of attachments) this.hashes.attachments.add(hash);
        for (const mail of [...mails, { fileHash }])
          if (mail.fileHash) this.hashes.originals.add(mail.fileHash);
      }
      yield page.map((record) => `${JSON.stringify(record)}\n`).join('');
    }
  }
}
