import { Clipboard } from 'react-native';

/** Resolves to whether it worked. */
export async function writeClipboard(text: string): Promise<boolean> {
  // Over plain HTTP a browser has only the old way of copying.
  if (!isSecureContext) return (Clipboard.setString as (text: string) => unknown)(text) === true;
  return navigator.clipboard.writeText(text).then(
    () => true,
    () => false,
  );
}
