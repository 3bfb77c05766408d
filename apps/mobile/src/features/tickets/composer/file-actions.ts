import type { LocalFile } from '@desk/core/model/attachment';
import type { FileList } from '../../../extend/slots';

interface FileActions {
  onAdd: (added: LocalFile[]) => void;
  onRemove: (removed: LocalFile) => void;
}

export function fileActions(setFiles: FileList['setFiles']): FileActions {
  return {
    onAdd: (added) => setFiles((files) => [...files, ...added]),
    onRemove: (removed) => setFiles((files) => files.filter(({ id }) => id !== removed.id)),
  };
}
