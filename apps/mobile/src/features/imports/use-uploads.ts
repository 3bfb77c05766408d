import { useState } from 'react';
import { pathOf } from '@desk/core/api/client';
import { importEndpoints, importPaths } from '@desk/core/api/imports';
import { importRefusals, type Encoding, type Import } from '@desk/core/model/import';
import { isRefusal } from '@desk/core/model/refusal';
import { refresh } from '../../data/cache';
import { change, useAction } from '../../data/change';
import { transfer } from '../../data/transfers';
import type { ChosenFile } from '../../platform/files/contract';
import { sendFile } from '../../platform/files/send-file';
import { topics } from './queries';

export interface Refused {
  file: ChosenFile;
  message: string;
  /** Where its encoding must be named: some of its words, as each encoding reads them. */
  readings?: Record<string, string>;
}

export interface Uploads {
  add(this: void, files: ChosenFile[]): void;
  /** Sends a refused file again. */
  retry(this: void, file: ChosenFile, encoding: Encoding): void;
  busy: boolean;
  /** The one that is going up. Its `id` is that of the transfer. */
  current?: { id: string; name: string; size: number };
  /** Among the last files. */
  refused: Refused[];
}

/** The first file begins an import. One that is refused does not cost the others. */
export function useUploads(draft: Import | undefined, onCreated: (id: string) => void): Uploads {
  const [current, setCurrent] = useState<Uploads['current']>();
  const [refused, setRefused] = useState<Refused[]>([]);
  const { run, busy } = useAction(
    async ({ files, encoding }: { files: ChosenFile[]; encoding?: Encoding }) => {
      if (files.length === 0) return;
      setRefused((earlier) => (encoding ? earlier.filter(({ file }) => !files.includes(file)) : []));
      const { id } = draft ?? (await change(importEndpoints.createImport, {}, { topics }));
      onCreated(id);
      const names = new Set(draft?.files.map(({ name }) => name));
      for (const file of files) {
        const name = freeName(file.name, names);
        setCurrent({ id, name, size: file.size });
        const path = pathOf(importPaths.files, { params: { id }, query: { name, encoding } });
        await transfer<undefined>(id, path, (it) => sendFile(file, it)).then(
          () => names.add(name),
          (error: Error) => {
            const problem = { file, message: `${name}: ${error.message}` };
            const readings = isRefusal(error, importRefusals.unknownEncoding)
              ? error.body.details
              : undefined;
            setRefused((earlier) => [...earlier, { ...problem, readings }]);
          },
        );
        await refresh({ topic: 'imports' });
      }
      setCurrent(undefined);
    },
  );
  return {
    add: (files) => run({ files }),
    retry: (file, encoding) => run({ files: [file], encoding }),
    busy,
    current,
    refused,
  };
}

// Exports in different folders often have the same name.
function freeName(name: string, taken: Set<string>): string {
  let free = name;
  for (let count = 2; taken.has(free); count++) free = name.replace(/(\.\w+)?$/, ` (${count})$1`);
  return free;
}
