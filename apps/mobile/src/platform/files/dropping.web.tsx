import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import type { DroppingProps } from './dropping';
import { chosenIn } from './pickers.web';

export function Dropping({ onFiles, children }: DroppingProps): ReactNode {
  const [isOver, setOver] = useState(false);
  const take = useEffectEvent((event: Event, { files }: DataTransfer) => {
    event.preventDefault();
    event.stopPropagation();
    setOver(false);
    onFiles(chosenIn(files));
  });

  useEffect(() => {
    const listening = new AbortController();
    // Before the editor, which would otherwise put the file into the text.
    const options = { capture: true, signal: listening.signal };
    const onDragOver = (event: DragEvent): void => {
      if (!event.dataTransfer?.types.includes('Files')) return;
      event.preventDefault();
      setOver(true);
    };
    const onDrop = (event: DragEvent): void => {
      if (event.dataTransfer?.files.length) take(event, event.dataTransfer);
      else setOver(false);
    };
    const onPaste = (event: ClipboardEvent): void => {
      const data = event.clipboardData;
      // Word and Excel put a picture of the copied text beside the text itself.
      const isText = data?.types.includes('text/html') && data.types.includes('text/plain');
      if (data?.files.length && !isText) take(event, data);
    };
    document.addEventListener('dragover', onDragOver, options);
    document.addEventListener('dragleave', ({ relatedTarget }) => relatedTarget ?? setOver(false), options);
    document.addEventListener('drop', onDrop, options);
    document.addEventListener('paste', onPaste, options);
    return () => listening.abort();
  }, []);

  return (
    isOver &&
    createPortal(
      <div style={{ position: 'fixed', inset: 0, display: 'flex', pointerEvents: 'none' }}>{children}</div>,
      document.body,
    )
  );
}
