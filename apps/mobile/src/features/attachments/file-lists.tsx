import type { ReactNode } from 'react';
import { useState } from 'react';
import type { LocalFile } from '@desk/core/model/attachment';
import { timelineLimits, type TimelineItem } from '@desk/core/model/timeline';
import { hasPreview } from '@desk/core/rules/attachments';
import { Button } from '../../ui/button';
import { Inline } from '../../ui/layout';
import { FileTile } from './file-tile';

/** The files of a draft, or of a message that waits to be sent. */
export function PickedFiles({
  files,
  onRemove,
}: {
  files: LocalFile[];
  onRemove?: (file: LocalFile) => void;
}): ReactNode {
  return (
    <Tiles label="Attached files">
      {files.map((file) => (
        <FileTile key={file.id} file={file} onRemove={onRemove && (() => onRemove(file))} />
      ))}
    </Tiles>
  );
}

/** Pictures that the text shows in place, such as a signature's logo, are not listed again. */
export function MessageFiles({ item }: { item: TimelineItem }): ReactNode {
  const [most, setMost] = useState(timelineLimits.attachments);
  const files = item.attachments.filter(({ inline }) => !inline);
  const shown = files.slice(0, most);
  return (
    <>
      <Tiles label="Pictures">
        {shown.filter(hasPreview).map((file) => (
          <FileTile key={file.id} large file={file} />
        ))}
      </Tiles>
      <Tiles label="Files">
        {shown
          .filter((file) => !hasPreview(file))
          .map((file) => (
            <FileTile key={file.id} file={file} />
          ))}
      </Tiles>
      {files.length > most && (
        <Button label={`Show all ${files.length} files`} onPress={() => setMost(files.length)} />
      )}
    </>
  );
}

function Tiles({ label, children }: { label: string; children: ReactNode[] }): ReactNode {
  return (
    children.length > 0 && (
      <Inline wrap role="list" aria-label={label}>
        {children}
      </Inline>
    )
  );
}
