/** Asks before the page is closed or reloaded, until the returned function is called. A phone's app has no such moment. */
export function guardUnloading(): () => void {
  return () => undefined;
}
