/** The web app knows its server, so it has no code to scan. */
export function QrCamera(): null {
  return null;
}
