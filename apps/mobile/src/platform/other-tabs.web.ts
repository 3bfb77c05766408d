/** Runs `work` while no other tab runs work of that name. Over plain HTTP, browsers offer no locks. */
export async function inTurn<Result>(name: string, work: () => Promise<Result>): Promise<Result> {
  return await (window.isSecureContext ? navigator.locks.request(name, work) : work());
}

/** Reloads this tab when another stores a value that `outdates` it. */
export function reloadWhen(preference: string, outdates: (value: string | null) => boolean): void {
  window.addEventListener('storage', ({ key, newValue }) => {
    if (key === preference && outdates(newValue)) window.location.reload();
  });
}
