import type { ReactNode } from 'react';
import type { ChosenFile } from './contract';

export interface DroppingProps {
  onFiles: (files: ChosenFile[]) => void;
  /** Covers the window while files are held over it. */
  children: ReactNode;
}

/** Takes the files that are dropped on the window or pasted into it. Phones have pickers only. */
export function Dropping(_props: DroppingProps): ReactNode {
  return null;
}
