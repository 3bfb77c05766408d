import { hash } from 'node:crypto';
import { z } from 'zod';
import { storable } from '@desk/core/model/fields';
import type { RecordKind } from '@desk/core/model/import';
import type { Member } from '@desk/core/model/member';
import type { Zip } from '../../../zip/read-zip';
import type { ImportRun } from '../../imports';
import { records, type Manifest, type RecordName, type RecordOf } from '../format';

const uuid = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
// `from` and `to` are an event's, and `assignee` is a view's. A Message-ID or another desk's id is not ours.
const idField = /^(id|uid|from|to|assignee)$|(?<!^message|^source)(Id|Uid)s?$/;
const longestLine = 128 * 2 ** 20;
// Some 50 ms of writing.
const batchBytes = 512 * 1024;

/** One export on its way into a workspace. */
export class Reading {
  readonly workspaceId: string;
  /** By their uid here. */
  readonly members = new Map<string, Member>();
  /** The contacts that a dry run would have added. */
  readonly tried = new Set<string>();
  private readonly matches = new Map<string, string>();
  private bytesRead = 0;
  private readonly bytesInAll: number;

  constructor(
    readonly run: ImportRun,
    readonly zip: Zip,
    readonly manifest: Manifest,
    private readonly fileName: string,
  ) {
    this.workspaceId = run.read().workspaceId;
    this.bytesInAll = Object.keys(records).reduce(
      (sum, name) => sum + (zip.sizes.get(`${name}.jsonl`) ?? 0),
      0,
    );
  }

  /**
   * Ids are unique in the whole desk, so a copy in another workspace needs its own. They are derived
   * from the old ones, which lets a second run know what the first has stored.
   */
  idHere(id: string): string {
    const isKept = this.workspaceId === this.manifest.workspace.id || !uuid.test(id);
    const own = isKept ? id : id.slice(0, -12) + hash('sha256', `${this.workspaceId} ${id}`).slice(0, 12);
    return this.matches.get(own) ?? own;
  }

  /** Notes that the workspace has the member or contact of a record under another id. */
  match(recordId: string, id: string): void {
    this.matches.set(recordId, id);
  }

  /** Valid records with the ids that they have here. The others are reported. */
  async *batches<Name extends RecordName>(name: Name, kind: RecordKind): AsyncIterable<RecordOf<Name>[]> {
    let [batch, bytes, number]: [RecordOf<Name>[], number, number] = [[], 0, 0];
    for await (const line of linesOf(this.zip, `${name}.jsonl`)) {
      number++;
      const result = line.trim() ? this.parse(name, line) : undefined;
      if (typeof result === 'string') this.skip(kind, `line ${number} of ${name}.jsonl`, result);
      else if (result) batch.push(result);
      bytes += line.length;
      this.bytesRead += line.length;
      if (bytes < batchBytes) continue;
      if (batch.length > 0) yield batch;
      this.run.progress(Math.min(1, this.bytesRead / this.bytesInAll));
      [batch, bytes] = [[], 0];
    }
    if (batch.length > 0) yield batch;
  }

  skip(kind: RecordKind, record: string, reason: string): void {
    this.run.skip({ kind, file: this.fileName, record, reason });
  }

  remark(kind: RecordKind, record: string, reason: string): void {
    this.run.remark({ kind, file: this.fileName, record, reason });
  }

  /** Counts `added` of `all` as new, and the rest as there already. */
  tally(kind: RecordKind, added: number, all: number): void {
    if (added > 0) this.run.count(kind, 'added', added);
    if (all > added) this.run.count(kind, 'unchanged', all - added);
  }

  private parse<Name extends RecordName>(name: Name, line: string): RecordOf<Name> | string {
    try {
      const { data, error } = records[name].safeParse(this.adopted(JSON.parse(line), false));
      return error ? z.prettifyError(error).replace(/\s+/g, ' ').slice(0, 300) : (data as RecordOf<Name>);
    } catch {
      return 'The line is not a record in JSON';
    }
  }

  private adopted(value: unknown, isId: boolean): unknown {
    if (typeof value === 'string') return isId ? this.idHere(storable(value)) : storable(value);
    if (Array.isArray(value)) return value.map((member) => this.adopted(member, isId));
    if (value === null || typeof value !== 'object') return value;
    const fields = value as Record<string, unknown>;
    for (const name of Object.keys(fields)) fields[name] = this.adopted(fields[name], idField.test(name));
    return fields;
  }
}

// Node's readline has no limit, and also breaks at U+2028, which JSON leaves as it is.
async function* linesOf(zip: Zip, name: string): AsyncIterable<string> {
  const decoder = new TextDecoder();
  let rest = '';
  for await (const chunk of zip.read(name)) {
    const lines = decoder.decode(chunk, { stream: true }).split('\n');
    lines[0] = rest + lines[0];
    rest = lines.pop() ?? '';
    if (rest.length > longestLine) throw new Error(`${name} has a line of over ${longestLine / 2 ** 20} MB`);
    yield* lines;
  }
  yield rest;
}
