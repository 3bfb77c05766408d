import { lazy, Suspense, useRef, useState, type ReactNode, type RefObject } from 'react';
import { View } from 'react-native';
import type { EditorHandle, EditorProps, Format } from '../platform/editor-types';
import { richTextCss } from './rich-text-css';
import { useColors } from './tokens';

/** Call it early to have the editor ready by the time it is shown. */
export const loadEditor = (): Promise<typeof import('../platform/editor')> => import('../platform/editor');

const Editor = lazy(loadEditor);

/** Joins a `RichEditor` and its `FormatBar`, which a layout may place apart. */
export interface Editing {
  handle: RefObject<EditorHandle | null>;
  active: Format[];
  setActive: (active: Format[]) => void;
}

export function useEditing(): Editing {
  const [active, setActive] = useState<Format[]>([]);
  return {
    handle: useRef<EditorHandle>(null),
    active,
    setActive: (next) => setActive((last) => (last.join() === next.join() ? last : next)),
  };
}

type Props = Omit<EditorProps, 'ref' | 'css' | 'placeholderColor' | 'onFormats'> & { editing: Editing };

export function RichEditor({ editing, ...props }: Props): ReactNode {
  const colors = useColors();
  return (
    <Suspense fallback={<View style={{ minHeight: props.minHeight }} />}>
      <Editor
        ref={editing.handle}
        onFormats={editing.setActive}
        css={richTextCss('.editor', colors)}
        placeholderColor={colors.muted}
        {...props}
      />
    </Suspense>
  );
}
