import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { Image } from 'react-native';

/** Behind every picture in both themes, since a logo with a clear background was drawn for white. */
export const paper = '#FFFFFF';

/** How rich text gets the pictures that its HTML names. Without it, none is shown. */
export interface Pictures {
  /** A URI, or undefined for a picture that is not to be shown now. */
  load(picture: { attachmentId?: string; remoteUrl?: string }): Promise<string> | undefined;
  open(attachmentId: string): void;
}

interface Loading {
  uri?: string;
  error: Error | null;
}

/** Loads whenever `key` changes, and not at all without one. */
export function useUri(
  key: unknown,
  load: () => Promise<string> | undefined,
): Loading & { retry: () => Promise<void> } {
  const [state, setState] = useState<Loading>({ error: null });
  const [tries, setTries] = useState(0);
  const start = useEffectEvent(load);
  useEffect(() => {
    if (key === undefined) return;
    let isWanted = true;
    start()?.then(
      (uri) => isWanted && setState({ uri, error: null }),
      (error: Error) => isWanted && setState({ error }),
    );
    return () => void (isWanted = false);
  }, [key, tries]);
  return { ...state, retry: useCallback(async () => setTries((count) => count + 1), []) };
}

/** The picture's own size in pixels, and a guess until that is known. */
export function useShape(uri: string | undefined): { width: number; height: number } {
  const [shape, setShape] = useState({ width: 160, height: 120 });
  useEffect(() => {
    // A picture that cannot be read keeps the guess.
    if (uri)
      Image.getSize(
        uri,
        (width, height) => setShape({ width, height }),
        () => undefined,
      );
  }, [uri]);
  return shape;
}
